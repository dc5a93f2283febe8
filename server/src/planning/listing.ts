import { runKey } from '../live/snapshot';
import { isLiveDuring } from '../router/changed-runs';
import type { Option } from '../router/find-options';
import type { Bookmark } from './cursor';
import { driftAround } from './drift';
import { compareRanks, Listed, otherSide } from './listed';
import { ANY_TIME, optionsOf, type Search } from './search';

const LEAST_OVERRUN_SECONDS = 12 * 3600;

const signOf = ({ heading }: Bookmark) => (heading === 'later' ? 1 : -1);

const headsOutwards = ({ heading, side }: Bookmark) => (heading === 'later') === (side === 'after');

/** Whether the list reaches the asked time within the horizon, and so goes on along its other side. */
const crossesOver = ({ askedSec, horizonSeconds }: Search, bookmark: Bookmark) =>
  !headsOutwards(bookmark) && Math.abs((bookmark.past?.[0] ?? askedSec) - askedSec) <= horizonSeconds;

/** When the options past the bookmark, on its side and within the horizon, can leave and arrive. */
function periodsPast(search: Search, bookmark: Bookmark) {
  const { snapshot, from, to, askedSec, horizonSeconds } = search;
  const { heading, side, past } = bookmark;
  const departure = { ...ANY_TIME };
  const arrival = { ...ANY_TIME };

  const [asked, around] =
    search.mode === 'depart'
      ? [departure, driftAround(snapshot, from.stations, 'from', askedSec)]
      : [arrival, driftAround(snapshot, to.stations, 'to', askedSec)];
  if (side === 'after') asked.fromSec = around.fromSec;
  else asked.untilSec = around.untilSec;

  const mark = past ? driftAround(snapshot, from.stations, 'from', past[0]) : ANY_TIME;
  const [leftSec, arrivedSec] = past && !crossesOver(search, bookmark) ? past : [askedSec, askedSec];
  if (heading === 'later') {
    departure.fromSec = Math.max(departure.fromSec, mark.fromSec);
    arrival.untilSec = Math.min(
      arrival.untilSec,
      Math.min(arrivedSec, leftSec + horizonSeconds) + horizonSeconds,
    );
  } else {
    departure.untilSec = Math.min(departure.untilSec, mark.untilSec);
    departure.fromSec = Math.max(departure.fromSec, leftSec - horizonSeconds);
  }
  return { departure, arrival };
}

/** The next `count` of the timetable's options on the bookmark's side, with the alternatives among them. */
async function listSide(search: Search, bookmark: Bookmark, count: number): Promise<Listed[]> {
  const { snapshot, from } = search;
  const { heading, side, past } = bookmark;
  const sign = signOf(bookmark);
  const isDeleted = ({ spans }: Option) =>
    spans.some(({ trip, day }) => snapshot.overlay.get(runKey(trip, day))?.state === 'deleted');
  const isWanted = (listed: Listed) =>
    listed.side === side &&
    (!past || sign * compareRanks(listed.rank, past) > 0) &&
    !isDeleted(listed.option);

  const { departure, arrival } = periodsPast(search, bookmark);
  // The next page starts from this one's last departure, so a slow option that leaves before it must be here.
  const overrunSeconds = Math.max(LEAST_OVERRUN_SECONDS, snapshot.plan.longestRunSeconds);
  const sought = {
    departure,
    arrival,
    take: heading === 'later' ? 'first' : 'last',
    overrunSeconds,
  } as const;
  const counts = (option: Option) => isWanted(new Listed(search, option, false));
  const planned = await optionsOf(search, 'planned', { ...sought, count, counts });
  const timetable = planned.map((option) => new Listed(search, option, false));
  const list = timetable.filter(isWanted);

  const farthest = list.length >= count ? list.at(heading === 'later' ? -1 : 0)?.rank[0] : undefined;
  if (farthest !== undefined) {
    const around = driftAround(snapshot, from.stations, 'from', farthest);
    if (heading === 'later') departure.untilSec = Math.min(departure.untilSec, around.untilSec);
    else departure.fromSec = Math.max(departure.fromSec, around.fromSec);
  }
  if (isLiveDuring(snapshot, { fromSec: departure.fromSec, untilSec: arrival.untilSec })) {
    for (const option of await optionsOf(search, 'expected', { ...sought, count: Infinity })) {
      const live = new Listed(search, option, true);
      const isWithin = farthest === undefined || sign * (farthest - live.rank[0]) >= 0;
      if (isWithin && isWanted(live) && !timetable.some((known) => known.matches(live))) list.push(live);
    }
  }
  return list.sort((a, b) => sign * compareRanks(a.rank, b.rank));
}

/** The query's options past the bookmark, nearest first. Nothing is left out between the first and the last. */
export async function listPast(search: Search, bookmark: Bookmark, count: number): Promise<Listed[]> {
  const list = await listSide(search, bookmark, count);
  if (list.length >= count || !crossesOver(search, bookmark)) return list;
  const across = { heading: bookmark.heading, side: otherSide(bookmark.side) };
  return [...list, ...(await listSide(search, across, count - list.length))];
}
