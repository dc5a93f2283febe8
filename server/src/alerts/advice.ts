import type { Journey, Ride } from '@perron/domain/journey';
import {
  arrivalMs,
  departureMs,
  journeyArrivalMs,
  journeyDepartureMs,
  ridesOf,
} from '@perron/domain/journey-state';
import { localDay } from '@perron/domain/time';
import { isGone, type News } from '@perron/domain/trip-news';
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

/** What to do, if anything. It repeats what is wrong, since each push replaces the one before on the phone. */
export function advice(voice: Voice, news: News[], wayOn: Journey | undefined): string[] {
  const { say, rides, missedChange, name, train } = voice;
  const isNews = (reason: News['reason']) => news.some((item) => item.reason === reason);
  const isJustTold = (ride: Ride) =>
    isGone(ride)
      ? isNews('timetable')
      : news.some((item) => item.reason === 'cancelled' && rides[item.ride] === ride);
  const cancelled = rides.find(
    (ride) => ride.cancelled && (isJustTold(ride) || arrivalMs(ride) > voice.nowMs),
  );
  const instead = (lost: Ride, otherwise: string) => (wayOn ? takeInstead(voice, lost, wayOn) : otherwise);

  const lost = rides.find((ride, index) => ride === cancelled || index - 1 === missedChange);
  if (!lost) return isNews('works') ? [instead(rides[0], say.checkFirst)] : [];
  return [
    ...(cancelled && !isJustTold(cancelled) ? [say.cancelled(train(cancelled))] : []),
    ...(missedChange === undefined ? [] : [say.missed(name(rides[missedChange].toPlace))]),
    instead(lost, say.noWayOn),
  ];
}
