export interface Line {
  type: 'IC' | 'SPR' | 'Night' | 'Bus';
  /** Its trains are numbered upwards from here, and it is the route's id. */
  series: number;
  stations: string[];
  /** When the first and last trains leave either end, in minutes of the service day. */
  firstMin: number;
  lastMin: number;
  everyMin: number;
}

const HALF_HOURLY = { from: 5, until: 24, everyMin: 30 };
const NIGHTLY = { from: 24, until: 28, everyMin: 60 };

function line(type: Line['type'], series: number, minute: number, stations: string): Line {
  const { from, until, everyMin } = type === 'Night' ? NIGHTLY : HALF_HOURLY;
  return {
    type,
    series,
    stations: stations.split(' '),
    firstMin: from * 60 + minute,
    lastMin: until * 60 + minute,
    everyMin,
  };
}

/** Invented lines. */
export const SAMPLE_LINES = [
  line('IC', 200, 0, 'ASD ASA UT HT EHV WT RM STD MT'),
  line('IC', 300, 13, 'HDR AMR CAS ZD ASS ASD ASA UT ED AH NM'),
  line('IC', 400, 5, 'RTD RTA GD UT AMF ZL ASN GN'),
  line('IC', 500, 22, 'GVC GD UT AMF APD DV AML HGL ES'),
  line('IC', 600, 3, 'GVC LEDN SHL ASDZ ALM LLS ZL MP SWK HR LW'),
  line('IC', 700, 19, 'ASD ASS HLM LEDN GV DT SDM RTD DDR RSD BGN GS MDB VS'),
  line('IC', 800, 8, 'ASD SHL RTD BD'),
  line('IC', 900, 17, 'GVC GV DT RTD BD TB EHV HM VL'),
  line('IC', 1000, 20, 'ZL DV ZP DR AH NM O HT TB BD RSD'),
  line('IC', 1100, 15, 'SHL ASDZ ASB UT HT EHV'),
  line('IC', 1200, 26, 'ASD HVS AMF APD DV'),
  line('SPR', 4000, 11, 'ASD ASA ASB BKL UT DB ED'),
  line('SPR', 4100, 24, 'UT HTN CL GDM ZBM HT BTL EHV'),
  line('SPR', 4200, 6, 'UT DLD AMF HD ZL'),
  line('SPR', 4300, 14, 'LEDN APN WD UT'),
  line('SPR', 4400, 9, 'GVC ZTM GD WD UT'),
  line('SPR', 4500, 2, 'LEDN HFD SHL ASS ASD WP NDB HVS BRN AMF'),
  line('SPR', 4600, 28, 'ASD WP ALM LLS DRON ZL'),
  line('SPR', 4700, 27, 'GVC GV DT SDM RTD RTB DDR'),
  line('SPR', 4800, 4, 'ASD ASS ZD HN'),
  line('SPR', 4900, 10, 'AH EST NM'),
  line('SPR', 5000, 21, 'STD HRL MT'),
  line('Night', 9000, 35, 'UT ASD SHL LEDN GV DT RTD'),
  line('Bus', 9500, 12, 'HLM ZVT'),
];
