import { punctuality } from './delay';
import type { Journey, Ride } from './journey';
import { arrivalMs, departureMs, journeyDelayMin, ridesOf } from './journey-state';
import type { PushData } from './saved-trip';
import { clockTime, MINUTE_MS, toMs } from './time';

const DELAY_STEP_MIN = 5;

/** What an account has been told about a journey. Rides and changes are known by their index. */
export interface Told {
  delayMin?: number;
  /** The ride that had that delay. */
  lateRide?: number;
  cancelled?: number[];
  /** The check that first found the cancellation left out of the feed. */
  omittedIn?: number;
  missed?: number[];
  platforms?: Record<number, string>;
  /** A `timetableMark`. */
  timetable?: string;
  works?: boolean;
}

/** A fresh, matching feed has an update for a run or leaves it out. A stale or empty one says nothing. */
export type FeedWord = 'updated' | 'omitted' | 'silent';

/** What one check sees of a journey. It is the same for everyone who has saved it. */
export type Sighting = ReturnType<typeof sight>;

/** What one traveller wants to hear at this moment. */
export interface Interest {
  thresholdMin: number;
  /** The trip is being watched, so everything but works is news. */
  watched: boolean;
  /** It is the evening before, and the traveller wants its warning. */
  evening: boolean;
  /** A new timetable has come in, and it is not night. */
  imported: boolean;
  /** The `timetableMark` that a repeating trip was last made with, which is no news the next time. */
  familiarMark?: string;
  /** It was made with that mark twice running, so the traveller no longer counts on the saved times. */
  isHabit?: boolean;
}

export type News =
  | { reason: 'cancelled' | 'reinstated'; ride: number }
  | { reason: 'platform'; ride: number; platform: string; former: string }
  | { reason: 'delay'; ride: number; delayMin: number; isOver: boolean }
  | { reason: 'missed_change' | 'timetable' | 'works' };

interface Finding {
  news?: News[];
  told?: Told;
}

export const isGone = (ride: Ride) => ride.timetableChange?.kind === 'gone';

/** How the timetable differs from the one that a journey was saved on, whatever the day; '' if it does not. */
export function timetableMark(rides: Ride[], timeZone: string): string {
  if (rides.every((ride) => !ride.timetableChange)) return '';
  const times = (ride: Ride) =>
    `${clockTime(ride.plannedDep, timeZone)}-${clockTime(ride.plannedArr, timeZone)}`;
  return rides.map((ride) => (isGone(ride) ? 'gone' : times(ride))).join(' ');
}

export function sight(
  journey: Journey,
  check: { id: number; nowMs: number; timeZone: string; hasWorks: boolean; feedWord(ride: number): FeedWord },
) {
  const rides = ridesOf(journey);
  const isMissed = (change: number) =>
    journey.changes[change]?.state === 'missed' && !rides[change]?.cancelled && !rides[change + 1]?.cancelled;
  // Feeds drop the calls that a train has left, so a change that was made can look missed afterwards.
  const missedChange = rides.findIndex((ride, index) => isMissed(index) && arrivalMs(ride) >= check.nowMs);
  return {
    ...check,
    journey,
    rides,
    missedChange: missedChange < 0 ? undefined : missedChange,
    delaysMin: rides.map((ride) => journeyDelayMin({ legs: [ride] }, check.nowMs)),
    mark: timetableMark(rides, check.timeZone),
  };
}

function cancellation({ rides, nowMs, id, feedWord }: Sighting, told: Told): Finding {
  // A cancelled train loses its expected times, so it counts as being as late as it last was.
  const lateMs = (told.delayMin ?? 0) * MINUTE_MS;
  const isAhead = (ride: Ride) => ride === rides.at(-1) || arrivalMs(ride) + lateMs > nowMs;
  const known = told.cancelled ?? [];
  const cancelled = rides.flatMap((ride, index) =>
    ride.cancelled && !isGone(ride) && isAhead(ride) ? index : [],
  );
  const fresh = cancelled.find((index) => !known.includes(index));
  if (fresh !== undefined) {
    const all = [...new Set([...known, ...cancelled])];
    return { news: [{ reason: 'cancelled', ride: fresh }], told: { cancelled: all, omittedIn: undefined } };
  }
  if (known.length === 0) return {};
  if (rides.some((ride) => ride.cancelled)) {
    return told.omittedIn === undefined ? {} : { told: { omittedIn: undefined } };
  }

  // Feeds drop a train once its time has passed, which does not mean that it ran.
  const canBeBoarded = rides.every((ride, index) => !known.includes(index) || departureMs(ride) > nowMs);
  const words = known.map(feedWord);
  if (!canBeBoarded || words.includes('silent')) return {};
  if (words.includes('omitted') && (told.omittedIn ?? id) === id) return { told: { omittedIn: id } };
  return {
    news: [{ reason: 'reinstated', ride: Math.min(...known) }],
    told: { cancelled: undefined, omittedIn: undefined },
  };
}

/** Whether the timetable differs from what the traveller was told, or else from what they are used to. */
export function isTimetableNews(mark: string, told: Told, habit: Pick<Interest, 'familiarMark' | 'isHabit'>) {
  if (told.timetable !== undefined) return mark !== told.timetable;
  const expected = habit.isHabit ? [habit.familiarMark] : ['', habit.familiarMark];
  return !expected.includes(mark);
}

const timetableChange = ({ mark }: Sighting, told: Told, interest: Interest): Finding =>
  isTimetableNews(mark, told, interest) ? { news: [{ reason: 'timetable' }], told: { timetable: mark } } : {};

/** A ride that was told as cancelled stays off until it is told as running again. */
const isOff = ({ rides }: Sighting, { cancelled = [] }: Told, ride: number) =>
  rides[ride]?.cancelled === true || cancelled.includes(ride);

function missedConnection(sighting: Sighting, told: Told): Finding {
  const [change, missed] = [sighting.missedChange, told.missed ?? []];
  if (change === undefined || missed.includes(change)) return {};
  if (isOff(sighting, told, change) || isOff(sighting, told, change + 1)) return {};
  return { news: [{ reason: 'missed_change' }], told: { missed: [...missed, change] } };
}

function platformChanges(sighting: Sighting, told: Told): Finding {
  const { rides, nowMs, feedWord } = sighting;
  const news: News[] = [];
  let { platforms } = told;
  rides.forEach((ride, index) => {
    const former = platforms?.[index] ?? ride.platformPlanned;
    const platform = ride.platformActual ?? ride.platformPlanned;
    if (platform === undefined || platform === former || departureMs(ride) < nowMs) return;
    if (isOff(sighting, told, index)) return;
    // Losing live data does not move a train back.
    if (platform === ride.platformPlanned && feedWord(index) !== 'updated') return;
    platforms = { ...platforms, [index]: platform };
    if (former !== undefined) news.push({ reason: 'platform', ride: index, platform, former });
  });
  return platforms === told.platforms ? {} : { news, told: { platforms } };
}

/** The ride whose delay was pushed is cancelled, or has lost its live data. Neither is catching up. */
function isLateRideLost(sighting: Sighting, told: Told): boolean {
  const { lateRide = -1, delayMin = 0 } = told;
  const ride = sighting.rides[lateRide];
  if (isOff(sighting, told, lateRide)) return true;
  if (!ride || ride.expectedArr || sighting.delaysMin[lateRide] !== undefined) return false;
  return toMs(ride.plannedArr) + delayMin * MINUTE_MS >= sighting.nowMs;
}

function delayChange(sighting: Sighting, told: Told, { thresholdMin }: Interest): Finding {
  const delays = sighting.delaysMin.map((minutes = -1, ride) => (isOff(sighting, told, ride) ? -1 : minutes));
  const [delayMin, lastMin] = [Math.max(...delays), told.delayMin];
  if (delayMin < 0 || (delayMin < (lastMin ?? 0) && isLateRideLost(sighting, told))) return {};
  const reachesThreshold = delayMin >= thresholdMin && (lastMin ?? 0) < thresholdMin;
  const hasMoved = lastMin !== undefined && Math.abs(delayMin - lastMin) >= DELAY_STEP_MIN;
  if (!reachesThreshold && !hasMoved) return {};
  const isOver = delayMin < thresholdMin && punctuality(delayMin) === 'on_time';
  const ride = delays.indexOf(delayMin);
  return { news: [{ reason: 'delay', ride, delayMin, isOver }], told: { delayMin, lateRide: ride } };
}

const plannedWorks = ({ hasWorks }: Sighting, told: Told): Finding =>
  hasWorks && !told.works ? { news: [{ reason: 'works' }], told: { works: true } } : {};

/**
 * Decides what to push. All the news of one check goes out as one push, and `told` is the record to keep
 * with it: the very same object when nothing has changed.
 */
export function newsFor(sighting: Sighting, before: Told, interest: Interest): { news: News[]; told: Told } {
  const news: News[] = [];
  let told = before;
  const look = (rule: (sighting: Sighting, told: Told, interest: Interest) => Finding) => {
    const finding = rule(sighting, told, interest);
    if (finding.news) news.push(...finding.news);
    if (finding.told) told = { ...told, ...finding.told };
  };

  const { watched, evening, imported } = interest;
  if (watched || evening) look(cancellation);
  if (watched || evening || imported) look(timetableChange);
  if (watched || news.length > 0) look(missedConnection);
  if (watched) [platformChanges, delayChange].forEach(look);
  if (evening) look(plannedWorks);
  return { news, told };
}

/** The record of a traveller who has seen this journey as it stands. */
export function toldBySeeing(journey: Journey, thresholdMin: number, timeZone: string, nowMs: number): Told {
  const sighting = sight(journey, { id: 0, nowMs, timeZone, hasWorks: false, feedWord: () => 'updated' });
  return newsFor(sighting, {}, { thresholdMin, watched: true, evening: false, imported: false }).told;
}

const GRAVEST_FIRST = ['cancelled', 'timetable', 'missed_change', 'reinstated', 'platform', 'delay'] as const;

export const gravestReason = (news: News[]): PushData['reason'] =>
  GRAVEST_FIRST.find((reason) => news.some((item) => item.reason === reason)) ?? 'works';
