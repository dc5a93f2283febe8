import type { NamedStation } from '@perron/domain/editing';
import { searchWords } from '@perron/domain/search-text';
import { perPlan } from '../../timetable/per-plan';
import type { PlanStation, Timetable } from '../../timetable/timetable';
import { planStation } from '../station-ids';
import { quoted, type Complain } from './sheets';

// A spreadsheet drops the leading zeros of an id that was typed into it.
const keyOf = (text: string) =>
  searchWords(text)
    .join('')
    .replace(/^0+(?=\d+$)/, '');

const indexBy = (textsOf: (station: PlanStation) => string[]) =>
  perPlan((plan) => {
    const index = new Map<string, PlanStation[]>();
    for (const station of plan.stations) {
      for (const key of new Set(textsOf(station).map(keyOf)))
        index.set(key, [...(index.get(key) ?? []), station]);
    }
    return (typed: string) => index.get(keyOf(typed)) ?? [];
  });

const byCode = indexBy(({ id, code }) => [id, code]);
const byName = indexBy(({ name, names }) => [name, ...Object.values(names)]);

function withId(plan: Timetable, id: string, kept?: NamedStation): NamedStation[] {
  const exact = planStation(plan, id) ?? (kept?.id === id ? kept : undefined);
  return exact ? [exact] : byCode(plan)(id);
}

/**
 * The station that a row means, by its id or code, or else by its name. `kept` is where the row's record is
 * now, which may be a station that has gone.
 */
export function stationOfRow(
  plan: Timetable,
  { station_id: id = '', station: name = '' }: Partial<Record<string, string>>,
  kept: NamedStation | undefined,
  complain: Complain,
): NamedStation | undefined {
  const [column, typed] = id ? ['station_id', id] : ['station', name];
  if (!typed) return complain(column, "Enter the station's name or id.");

  const named = byName(plan)(name);
  const found = id || named.length === 0 ? withId(plan, typed, kept) : named;
  const [station] = found;
  if (!station) return complain(column, `The timetable has no station ${quoted(typed)}.`);
  if (found.length > 1) {
    const ids = found.map((each) => each.id).join(', ');
    return complain(
      column,
      `${quoted(typed)} can be several stations. Put one of these under station_id: ${ids}.`,
    );
  }
  const isNamed = keyOf(station.name) === keyOf(name) || named.some((each) => each.id === station.id);
  if (named.length > 0 && !isNamed) {
    return complain(
      'station',
      `The id ${quoted(id)} is ${station.name}, not ${name}. Clear the one that is wrong.`,
    );
  }
  return station;
}
