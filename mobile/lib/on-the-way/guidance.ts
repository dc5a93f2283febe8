import type { Journey, Ride } from '@perron/domain/journey';
import { departureMs, ridesOf } from '@perron/domain/journey-state';
import type { PlanB } from '@perron/domain/planning';
import { MINUTE_MS } from '@perron/domain/time';
import type { JourneyWords } from '../journey/journey-words';
import { endOf, startOf, stopsBetween, type Stop } from '../journey/stops';
import { fallbackWords, newRides, troubleWords } from '../way-out/way-out-words';
import { nextStep } from './next-step';

interface Guidance {
  headline: string;
  detail?: string;
  stops: { stop: Stop; role: 'departs' | 'arrives'; detail?: string }[];
  warning?: { title?: string; text: string };
}

/** The next tight change with its fallback, or else that there is no later train to fall back on. */
function warningOf(
  journey: Journey,
  planB: PlanB | undefined,
  nowMs: number,
  words: JourneyWords,
): Guidance['warning'] {
  const rides = ridesOf(journey);
  const isToBoard = (ride: Ride | undefined) => ride !== undefined && nowMs < departureMs(ride);
  const index = journey.changes.findIndex(({ state }, at) => state === 'tight' && isToBoard(rides[at + 1]));
  const [change, before] = [journey.changes[index], rides[index]];
  if (!change || !before) {
    return planB?.lastOfDay && rides.some(isToBoard) ? { text: words.t('saved.wayOut.last') } : undefined;
  }
  const title = words.change(change, before);
  const fallback = planB?.fallbacks.find(({ changeIndex }) => changeIndex === index);
  return fallback ? { title, text: fallbackWords(journey, fallback.journey, words) } : { text: title };
}

/** What the On the way card says. It needs no network: `planB` only adds to it. */
export function guidance(
  journey: Journey,
  planB: PlanB | undefined,
  nowMs: number,
  words: JourneyWords,
): Guidance | undefined {
  const { t, format } = words;
  const boarding = (ride: Ride | undefined) =>
    ride ? [{ stop: startOf(ride), role: 'departs', detail: words.ride(ride) } as const] : [];

  const trouble = troubleWords(journey, words);
  if (trouble) {
    const [ride] = planB?.replacement ? newRides(journey, planB.replacement) : [];
    const headline = ride
      ? t('saved.onTheWay.instead', { time: words.shownTime(startOf(ride)) })
      : t('saved.onTheWay.broken');
    return { headline, detail: trouble, stops: boarding(ride) };
  }

  const step = nextStep(journey, nowMs);
  if (!step) return undefined;
  const minutes = Math.floor(step.atMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS);
  const when =
    minutes > 0 ? t('saved.onTheWay.in', { duration: format.duration(minutes) }) : t('saved.onTheWay.now');
  const headline = t(`saved.onTheWay.${step.kind}`, { when });
  const warning = warningOf(journey, planB, nowMs, words);

  switch (step.kind) {
    case 'leave':
      return { headline, warning, detail: words.walk(step.walk), stops: boarding(step.ride) };
    case 'board':
    case 'change':
      return { headline, warning, stops: boarding(step.ride) };
    case 'walk':
      return {
        headline,
        stops: [{ stop: endOf(step.walk), role: 'arrives', detail: words.walk(step.walk) }],
      };
    case 'alight': {
      const { ride, onward, nextStop } = step;
      const [next = endOf(ride)] = stopsBetween(nextStop ? [nextStop] : []);
      // A tight change has the warning.
      const atEnd =
        onward?.change.state === 'ok'
          ? t('journey.change', { duration: format.duration(onward.change.minutes) })
          : t('saved.onTheWay.arrival');
      return {
        headline,
        warning,
        detail: t('saved.onTheWay.nextStop', { name: words.name(next) }),
        stops: [{ stop: endOf(ride), role: 'arrives', detail: atEnd }, ...boarding(onward?.ride)],
      };
    }
  }
}
