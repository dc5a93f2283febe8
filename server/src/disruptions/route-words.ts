import { stationName } from '@perron/domain/station';
import type { Timetable } from '../timetable/timetable';
import { namedStations, stationsOfRoute, type Target } from './targets';

const MOST_LISTED = 4;

function listed(names: string[]): string {
  const unique = [...new Set(names)].filter(Boolean);
  if (unique.length <= MOST_LISTED) return unique.join(', ');
  return `${unique.slice(0, MOST_LISTED - 1).join(', ')} +${unique.length - MOST_LISTED + 1}`;
}

/** "Birch, Cedar", "IC Alder – Harbour" or "IC 215: Birch"; empty for a general notice. */
export function routeInWords(plan: Timetable, targets: Target[], language: string): string {
  const name = (station: number) => stationName(plan.stations[station], language);
  const stations = listed(namedStations(targets).map(name));
  const ends = (calledAt: number[]) => [...calledAt.slice(0, 1), ...calledAt.slice(-1)].map(name).join(' – ');

  const line = ({ trains, route, direction }: Target): string => {
    if (trains) return `${trains[0].train.routeName} ${stations ? '' : ends(trains[0].stations)}`;
    if (!route) return '';
    const { shortName, longName } = route;
    if (stations) return shortName || longName;
    if (`${longName} `.startsWith(`${shortName} `) && longName) return longName;
    return `${shortName} ${longName || ends(stationsOfRoute(plan, route, direction).longest)}`;
  };
  return [listed(targets.map((target) => line(target).trim())), stations].filter(Boolean).join(': ');
}
