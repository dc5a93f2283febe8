import type { Journey, Ride } from '@perron/domain/journey';
import {
  arrivalMs,
  departureMs,
  journeyArrivalMs,
  journeyDepartureMs,
  ridesOf,
} from '@perron/domain/journey-state';
import { localDay } from '@perron/domain/time';
import type { News } from '@perron/domain/trip-news';
import type { Voice } from './voice';

function takeInstead(voice: Voice, lost: Ride, wayOn: Journey): string {
  const { say, rides, time, date, name, platform, timeZone } = voice;
  const last = ridesOf(wayOn).at(-1);
  const arrives = time(journeyArrivalMs(wayOn), (last ?? lost).toPlace);
  if (!last) return say.walk(time(journeyDepartureMs(wayOn), lost.fromPlace), arrives);
  const isTakenAnyway = ({ tripId, plannedDep }: Ride) =>
    rides.some((own) => own.tripId === tripId && own.plannedDep === plannedDep);
  const ride = ridesOf(wayOn).find((each) => !isTakenAnyway(each));
  if (!ride) return say.getOff(name(last.toPlace), arrives);

  const leavesMs = departureMs(ride);
  const leaves = time(leavesMs, ride.fromPlace);
  const isSameDay = localDay(leavesMs, timeZone) === localDay(lost.plannedDep, timeZone);
  const isElsewhere = ride.fromPlace.stationId !== lost.fromPlace.stationId;
  const spot = [isElsewhere && name(ride.fromPlace), platform(ride)].filter(Boolean).join(', ');
  return say.take(isSameDay ? leaves : say.onDay(leaves, date(leavesMs)), arrives, spot);
}

/** What to do about it, if anything. */
export function advice(voice: Voice, news: News[], wayOn: Journey | undefined): string[] {
  const { say, rides, missedChange, name } = voice;
  const isJustCancelled = (index: number) =>
    news.some((item) => item.reason === 'cancelled' && item.ride === index);
  const cancelled = rides.find(
    (ride, index) => isJustCancelled(index) || (ride.cancelled && arrivalMs(ride) > voice.nowMs),
  );
  const instead = (lost: Ride, otherwise: string) => (wayOn ? takeInstead(voice, lost, wayOn) : otherwise);
  if (cancelled) return [instead(cancelled, say.noWayOn)];
  if (missedChange !== undefined) {
    return [say.missed(name(rides[missedChange].toPlace)), instead(rides[missedChange + 1], say.noWayOn)];
  }
  return news.some(({ reason }) => reason === 'works') ? [instead(rides[0], say.checkFirst)] : [];
}
