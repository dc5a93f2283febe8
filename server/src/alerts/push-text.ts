import { TZDate } from '@date-fns/tz';
import type { Journey, Ride } from '@perron/domain/journey';
import {
  arrivalMs,
  departureMs,
  journeyArrivalMs,
  journeyDepartureMs,
  outerLegs,
  rideEndsOf,
  ridesOf,
} from '@perron/domain/journey-state';
import type { Language } from '@perron/domain/language';
import type { Place } from '@perron/domain/place';
import { stationName } from '@perron/domain/station';
import { clockTime, localDay, type Moment, toMs } from '@perron/domain/time';
import { isGone, type News, type Sighting } from '@perron/domain/trip-news';
import { watchedFromMs } from '@perron/domain/watching';
import { format } from 'date-fns/format';
import { stationAt, zoneAt } from '../saved-trips/occurrence';
import { worksOn, type Check } from './check';
import { PHRASES } from './phrases';

/** Names a journey's stations, times and trains in one language, each time in its station's zone. */
function voiceOf(check: Check, sighting: Sighting, language: Language) {
  const { plan } = check.snapshot;
  const say = PHRASES[language];
  const name = (place: Place) =>
    stationName(stationAt(plan, place) ?? { name: place.label, names: {} }, language);
  const time = (moment: Moment, place: Place) => clockTime(moment, zoneAt(plan, place));
  return {
    ...sighting,
    say,
    name,
    time,
    works: () => worksOn(check, sighting.journey, [language]),
    date: (moment: Moment) =>
      format(new TZDate(toMs(moment), sighting.timeZone), 'EEE d MMM', { locale: say.dateLocale }),
    platform({ platformActual, platformPlanned }: Ride) {
      const platform = platformActual ?? platformPlanned;
      return platform && say.platform(platform);
    },
    /** By the time that the traveller knows it by. */
    train({ fromPlace, toPlace, plannedDep }: Ride, departure = plannedDep) {
      return plannedDep === sighting.journey.plannedDeparture
        ? say.train(time(departure, fromPlace), name(toPlace))
        : say.laterTrain(time(departure, fromPlace), name(fromPlace), name(toPlace));
    },
  };
}

type Voice = ReturnType<typeof voiceOf>;

function timetableSentences({ say, rides, train, time }: Voice): string[] {
  const gone = rides.find(isGone);
  if (gone) return [say.gone(train(gone))];
  const retimed = rides.flatMap((ride) => {
    if (ride.timetableChange?.kind !== 'retimed') return [];
    const known = train(ride, ride.timetableChange.formerDep);
    return say.retimed(known, time(ride.plannedDep, ride.fromPlace), time(ride.plannedArr, ride.toPlace));
  });
  return retimed.length > 0 ? retimed : [say.usualTimes(train(rides[0]))];
}

function delaySentences(voice: Voice, delayMin: number, isOver: boolean, news: News[]): string[] {
  const { say, journey, rides, nowMs, train, time, name } = voice;
  const worst = rideEndsOf(journey).find((end) => end.atMs >= nowMs && end.delayMin === delayMin);
  const ride = worst?.ride ?? rides[0];
  const moved = news.findLast((item) => item.reason === 'platform');
  const [subject, spot] =
    moved && rides[moved.ride].plannedDep === ride.plannedDep
      ? [say.sameTrain]
      : [train(ride), voice.platform(ride)];
  const leaves =
    departureMs(ride) < nowMs ? '' : say.andLeaves(time(departureMs(ride), ride.fromPlace), spot);
  const sentences = [isOver ? say.onTime(subject, leaves) : say.late(subject, delayMin, leaves)];
  if (voice.missedChange !== undefined) return sentences;

  journey.changes.forEach(({ state, minutes }, index) => {
    const isAhead = departureMs(rides[index + 1]) >= nowMs;
    if (state === 'tight' && isAhead) sentences.push(say.tight(minutes, name(rides[index].toPlace)));
  });
  const { last } = outerLegs(journey);
  const isArrivalKnown = last.expectedArr !== undefined || last.expectedDep === undefined;
  if (isArrivalKnown) sentences.push(say.arrives(name(last.toPlace), time(arrivalMs(last), last.toPlace)));
  return sentences;
}

function worksSentences({ say, works, train, rides }: Voice): string[] {
  const all = works();
  const { id, title, mayNotRun } = all.find((work) => work.mayNotRun) ?? all[0];
  const ride = rides.find(({ disruptionIds }) => disruptionIds?.includes(id)) ?? rides[0];
  return [
    say.works(train(ride), clipped(title, 120).replace(/[.\s]+$/, '')),
    ...(mayNotRun ? [say.mayNotRun] : []),
  ];
}

function sentencesOf(voice: Voice, item: News, news: News[]): string[] {
  const { say, rides, train } = voice;
  switch (item.reason) {
    case 'cancelled':
    case 'reinstated':
      return [say[item.reason](train(rides[item.ride]))];
    case 'platform':
      return [say.newPlatform(train(rides[item.ride]), item.platform, item.former)];
    case 'delay':
      return delaySentences(voice, item.delayMin, item.isOver, news);
    case 'timetable':
      return timetableSentences(voice);
    case 'works':
      return worksSentences(voice);
    case 'missed_change':
      // Said with the advice, also in later pushes, since each replaces the one before on the phone.
      return [];
  }
}

function takeInstead(voice: Voice, lost: Ride, wayOn: Journey): string {
  const { say, rides, time, date, name, platform, timeZone } = voice;
  const [ride, last] = [ridesOf(wayOn).at(0), ridesOf(wayOn).at(-1)];
  const arrives = time(journeyArrivalMs(wayOn), (last ?? lost).toPlace);
  if (!ride || !last) return say.walk(time(journeyDepartureMs(wayOn), lost.fromPlace), arrives);
  const needsNoOtherTrain = rides
    .slice(0, rides.indexOf(lost) + 1)
    .some(({ tripId, plannedDep }) => tripId === last.tripId && plannedDep === last.plannedDep);
  if (needsNoOtherTrain) return say.getOff(name(last.toPlace), arrives);

  const leavesMs = departureMs(ride);
  const leaves = time(leavesMs, ride.fromPlace);
  const isSameDay = localDay(leavesMs, timeZone) === localDay(lost.plannedDep, timeZone);
  const isElsewhere = ride.fromPlace.stationId !== lost.fromPlace.stationId;
  const spot = [isElsewhere && name(ride.fromPlace), platform(ride)].filter(Boolean).join(', ');
  return say.take(isSameDay ? leaves : say.onDay(leaves, date(leavesMs)), arrives, spot);
}

function advice(voice: Voice, news: News[], wayOn: Journey | undefined): string[] {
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

/** APNs and FCM refuse a push of over 4 kB. */
function clipped(text: string, length: number): string {
  const characters = text.length > length ? [...text] : [];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

/** What happened, what that means for the trip, and what to take instead. */
export function pushText(
  check: Check,
  sighting: Sighting,
  news: News[],
  wayOn: Journey | undefined,
  language: Language,
) {
  const voice = voiceOf(check, sighting, language);
  const { journey } = sighting;
  const { first, last } = outerLegs(journey);
  const route = `${voice.name(first.fromPlace)} → ${voice.name(last.toPlace)}`;
  const title =
    check.nowMs < watchedFromMs(journey) ? `${voice.date(journey.plannedDeparture)} · ${route}` : route;
  const sentences = [
    ...news.flatMap((item) => sentencesOf(voice, item, news)),
    ...advice(voice, news, wayOn),
  ];
  return { title: clipped(title, 120), text: clipped(sentences.join(' '), 600) };
}
