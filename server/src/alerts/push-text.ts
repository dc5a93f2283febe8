import type { Journey } from '@perron/domain/journey';
import { arrivalMs, departureMs, outerLegs } from '@perron/domain/journey-state';
import type { Language } from '@perron/domain/language';
import { isGone, type News, type Sighting } from '@perron/domain/trip-news';
import { watchedFromMs } from '@perron/domain/watching';
import { advice } from './advice';
import type { Check } from './check';
import { voiceOf, type Voice } from './voice';

/** A feed's words can hold anything at any length, and APNs and FCM refuse a push of over 4 kB. */
function oneLine(text: string, longest: number): string {
  const line = text.replace(/[\p{Cc}\s]+/gu, ' ');
  const characters = [...line];
  return characters.length > longest ? `${characters.slice(0, longest - 1).join('')}…` : line;
}

const tightChanges = ({ say, journey, rides, nowMs, name }: Voice) =>
  journey.changes.flatMap(({ state, minutes }, index) => {
    const isAhead = departureMs(rides[index + 1]) >= nowMs;
    return state === 'tight' && isAhead ? say.tight(minutes, name(rides[index].toPlace)) : [];
  });

function timetableSentences(voice: Voice): string[] {
  const { say, rides, train, time } = voice;
  const gone = rides.find(isGone);
  if (gone) return [say.gone(train(gone))];
  const retimed = rides.flatMap((ride) => {
    if (ride.timetableChange?.kind !== 'retimed') return [];
    const known = train(ride, ride.timetableChange.formerDep);
    return say.retimed(known, time(ride.plannedDep, ride.fromPlace), time(ride.plannedArr, ride.toPlace));
  });
  return retimed.length > 0 ? [...retimed, ...tightChanges(voice)] : [say.usualTimes(train(rides[0]))];
}

function delaySentences(voice: Voice, delay: News & { reason: 'delay' }, news: News[]): string[] {
  const { say, journey, rides, nowMs, train, time, name } = voice;
  const { delayMin, isOver } = delay;
  const ride = rides[delay.ride];
  const moved = news.findLast((item) => item.reason === 'platform');
  const [subject, spot] =
    moved && rides[moved.ride].plannedDep === ride.plannedDep
      ? [say.sameTrain]
      : [train(ride), voice.platform(ride)];
  const leaves =
    departureMs(ride) < nowMs ? '' : say.andLeaves(time(departureMs(ride), ride.fromPlace), spot);
  const sentences = [isOver ? say.onTime(subject, leaves) : say.late(subject, delayMin, leaves)];
  if (voice.missedChange !== undefined || rides.some(({ cancelled }) => cancelled)) return sentences;

  sentences.push(...tightChanges(voice));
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
    say.works(train(ride), oneLine(title, 120).replace(/[.\s]+$/, '')),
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
      return delaySentences(voice, item, news);
    case 'timetable':
      return timetableSentences(voice);
    case 'works':
      return worksSentences(voice);
    case 'missed_change':
      // Said with the advice.
      return [];
  }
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
  return { title: oneLine(title, 120), text: oneLine(sentences.join(' '), 600) };
}
