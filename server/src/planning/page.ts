import type { Journey } from '@perron/domain/journey';
import type { PageRequest } from '@perron/domain/journey-query';
import type { JourneyPage } from '@perron/domain/planning';
import { disruptionsOf } from '../disruptions/affected';
import type { Snapshot } from '../live/snapshot';
import { readCursor, writeCursor, type Bookmark } from './cursor';
import { askedSide, compareRanks, otherSide, type Listed } from './listed';
import { listPast } from './listing';
import { isPastLastTrain, isPastTimetable, noService, timetableEnds } from './notices';
import { journeyOf, onFoot } from './parts';
import { searchOf, type Search, type Surroundings } from './search';

/** Of the timetable's options. Alternatives, and others that leave with the last, fill the page up. */
const USUAL_OPTIONS = 6;
const MOST_OPTIONS = 8;

type Page = Pick<JourneyPage, 'journeys' | 'earlier' | 'later'>;

/** Walking all the way, unless a train that works gets there as soon or lets the traveller leave as late. */
function walkIfQuicker(search: Search, list: Listed[]): Journey[] {
  const { walk, mode, askedSec } = search;
  if (!walk) return [];
  const startSec = mode === 'depart' ? askedSec : askedSec - walk.seconds;
  const isBeaten = list.some(
    (listed) =>
      listed.expectedDepartureSec >= startSec &&
      listed.expectedArrivalSec <= startSec + walk.seconds &&
      listed.works,
  );
  return isBeaten ? [] : [journeyOf(search, onFoot(search, walk, startSec))];
}

async function pageAt(search: Search, cursor: Bookmark | undefined): Promise<Page> {
  const bookmark = cursor ?? {
    heading: search.mode === 'depart' ? 'later' : 'earlier',
    side: askedSide(search),
  };
  let list = await listPast(search, bookmark, USUAL_OPTIONS);
  if (list.length >= USUAL_OPTIONS && !list.some(({ works }) => works)) {
    list = await listPast(search, bookmark, Infinity);
  }

  const walks = cursor ? [] : walkIfQuicker(search, list);
  const shown = list.slice(0, MOST_OPTIONS - walks.length);
  if (shown.length === 0) return { journeys: walks };

  const { heading } = bookmark;
  const back = heading === 'later' ? 'earlier' : 'later';
  const [nearest, farthest] = [shown[0], shown[shown.length - 1]];
  const behind = cursor ? { side: nearest.side, past: nearest.rank } : { side: otherSide(bookmark.side) };

  const working = walks.length === 0 && list.find(({ works }) => works);
  if (working && !shown.includes(working)) shown.push(working);
  const rides = shown.sort((a, b) => compareRanks(a.rank, b.rank)).map(({ journey }) => journey);
  return {
    journeys: heading === 'later' ? [...walks, ...rides] : [...rides, ...walks],
    [back]: writeCursor({ heading: back, ...behind }),
    [heading]: writeCursor({ heading, side: farthest.side, past: farthest.rank }),
  };
}

export async function planPage(
  snapshot: Snapshot,
  request: PageRequest,
  surroundings: Surroundings & { languages: string[] },
): Promise<JourneyPage> {
  const { plan, live } = snapshot;
  const search = await searchOf(snapshot, request, surroundings);
  const { askedSec, horizonSeconds, from, to, nowMs } = search;
  const cursor = request.cursor === undefined ? undefined : readCursor(request.cursor, askedSec);

  const page: Page = isPastLastTrain(plan, askedSec) ? { journeys: [] } : await pageAt(search, cursor);

  const notices = [from.notice, to.notice].filter((notice) => notice !== undefined);
  const isEmpty = page.journeys.length === 0;
  const ranOutAtSec = isEmpty && cursor?.heading === 'later' ? cursor.past?.[1] : undefined;
  if (isPastTimetable(plan, ranOutAtSec === undefined ? askedSec : ranOutAtSec + horizonSeconds)) {
    notices.push(timetableEnds(plan));
  } else if (isEmpty) {
    notices.push(cursor ? { code: 'no_service' } : await noService(snapshot, request, surroundings));
  }

  const disruptions = disruptionsOf(snapshot, page.journeys, surroundings.languages, nowMs);
  return { ...page, notices, disruptions, live };
}
