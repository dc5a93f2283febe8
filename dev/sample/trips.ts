import { distanceM } from '@perron/domain/geo';
import { SAMPLE_LINES, type Line } from './lines';
import { sampleStation } from './stations';

/** As the crow flies. */
const SPEED_KMH = { IC: 105, Night: 95, SPR: 85, Bus: 25 };

export interface SampleTrip {
  id: string;
  number: number;
  line: Line;
  /** Counts a day's departures in one direction from 0. */
  turn: number;
  outward: boolean;
  calls: { stationId: string; stopId: string; arrivalMin: number; departureMin: number }[];
}

const trainLinesAt = (stationId: string) =>
  SAMPLE_LINES.filter(({ type, stations }) => type !== 'Bus' && stations.includes(stationId));

/** Each line has an island platform of its own, with a side for each direction. */
function stopId(line: Line, stationId: string, outward: boolean): string {
  const island = trainLinesAt(stationId).indexOf(line);
  return `${stationId}/${island < 0 ? '' : island * 2 + (outward ? 1 : 2)}`;
}

function callsOf(line: Line, outward: boolean, startMin: number): SampleTrip['calls'] {
  const stations = (outward ? line.stations : line.stations.toReversed()).map(sampleStation);
  let minute = startMin;
  return stations.map((station, index) => {
    if (index > 0)
      minute += 2 + Math.round((distanceM(stations[index - 1], station) * 0.06) / SPEED_KMH[line.type]);
    const arrivalMin = minute;
    if (index > 0 && index < stations.length - 1) minute += trainLinesAt(station.id).length > 3 ? 2 : 1;
    return {
      stationId: station.id,
      stopId: stopId(line, station.id, outward),
      arrivalMin,
      departureMin: minute,
    };
  });
}

export const SAMPLE_TRIPS: SampleTrip[] = SAMPLE_LINES.flatMap((line) =>
  Array.from({ length: (line.lastMin - line.firstMin) / line.everyMin + 1 }).flatMap((_, turn) =>
    [true, false].map((outward) => {
      const number = line.series + turn * 2 + (outward ? 1 : 2);
      const calls = callsOf(line, outward, line.firstMin + turn * line.everyMin);
      return { id: `${line.type}${number}`, number, line, turn, outward, calls };
    }),
  ),
);
