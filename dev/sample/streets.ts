import type { Point } from '@perron/domain/geo';
import { offset } from '../feeds/offset';
import { SAMPLE_STATIONS } from './stations';

/** A town's main station takes the first twelve, its second station the next twelve, and so on. */
const NAMES = `
  Molenweg Kerkstraat Stationsweg Spoorstraat Parklaan Singel Havenkade Schoolstraat Hoogstraat Nieuwstraat Lindelaan Marktstraat
  Beukenlaan Eikenlaan Berkenweg Wilgenkade Iepstraat Kastanjelaan Tulpstraat Rozenlaan Irisstraat Leliekade Klaverweg Varenstraat
  Merelstraat Zwaluwlaan Reigerkade Vinkenweg Lijsterstraat Kievitlaan Weversweg Bakkerstraat Smedenstraat Kuiperskade Brouwerslaan Visserskade
  Ankerkade Kompasweg Maststraat Roerstraat Zeillaan Sloepstraat Dijkweg Polderlaan Sluiskade Vaartweg Weidestraat Rietlaan
  Zonlaan Maanweg Sterrenlaan Komeetstraat Planetenweg Wolkenkade Lenteweg Zomerlaan Herfststraat Winterkade Ochtendweg Avondlaan
`
  .trim()
  .split(/\s+/);

/** How far from the station the streets of each direction run. */
const LINES_M = [-780, -420, -90, 110, 400, 760];

interface SampleStreet {
  name: string;
  town: string;
  postcode: string;
  /** Its crossings, in order. */
  points: Point[];
}

type SampleStation = (typeof SAMPLE_STATIONS)[number];

const isMain = ({ name, town }: SampleStation) => name === town || / Centr/.test(name);
const MAIN_FIRST = SAMPLE_STATIONS.toSorted((a, b) => Number(isMain(b)) - Number(isMain(a)));

/** Twelve invented streets around each station, in a grid that is turned and bent a little. */
function streetsAround(station: SampleStation, index: number): SampleStreet[] {
  const { town } = station;
  const earlierInTown = MAIN_FIRST.slice(0, index).filter((other) => other.town === town).length;
  const [sin, cos] = [Math.sin(index), Math.cos(index)];
  function crossing(a: number, b: number) {
    const [x, y] = [a + 45 * Math.sin(b / 330), b + 35 * Math.sin(a / 280)];
    return offset(station, x * cos - y * sin, x * sin + y * cos);
  }
  const courses = [
    ...LINES_M.map((a) => LINES_M.map((b) => crossing(a, b))),
    ...LINES_M.map((b) => LINES_M.map((a) => crossing(a, b))),
  ];
  return courses.map((points, at) => ({
    name: NAMES[(earlierInTown * courses.length + at) % NAMES.length],
    town,
    postcode: `${1011 + index * 90} A${'ABCDEGHJKLMN'[at]}`,
    points,
  }));
}

export const sampleStreets = () => MAIN_FIRST.flatMap(streetsAround);
