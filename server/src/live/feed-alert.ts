import { hash } from 'node:crypto';
import { decodeHTMLStrict } from 'entities';
import bindings, { type transit_realtime as Realtime } from 'gtfs-realtime-bindings';
import { epochSeconds, plainText } from './message';

const { Alert, EntitySelector } = bindings.transit_realtime;

/** `language` is a lower-case tag, or '' when the feed gives none. */
export type Translations = { language: string; text: string }[];

/** From `start` up to `end`, in seconds since 1970. An open end is infinite. */
export interface Span {
  start: number;
  end: number;
}

export type Cause = keyof typeof Realtime.Alert.Cause;

/** It holds only the fields that were sent. */
export type Selector = Realtime.IEntitySelector;

/** An alert as its feed words it, not yet held against the timetable. */
export interface FeedAlert {
  /** From its content, because feeds deal new ids. */
  id: string;
  /** The feed's id, which copies of one alert in several languages share. */
  entityId: string;
  /** When it was first seen, in seconds since 1970. */
  since: number;
  title: Translations;
  advice: Translations;
  cause: Cause | undefined;
  causeDetail: Translations;
  mayNotRun: boolean;
  selectors: Selector[];
  /** When trains are affected, in order. */
  periods: Span[];
  /** When travellers are to be told. */
  shownDuring: Span[];
}

/** Texts should be plain, yet feeds that are cut from web pages leave their character references in. */
const translationsOf = (words: Realtime.ITranslatedString | null | undefined): Translations =>
  (words?.translation ?? [])
    .map(({ language, text }) => ({
      language: language?.trim().toLowerCase() ?? '',
      text: plainText(decodeHTMLStrict(text))
        .replace(/\r\n?/g, '\n')
        .replace(/\n\s*\n/g, '\n\n'),
    }))
    .filter(({ text }) => text !== '');

/** Feeds write "no end" as the year 9999, or as the largest number that they have. */
const FOR_EVER = Date.UTC(2200, 0) / 1000;

/** Ranges that touch become one. With none at all, the alert holds for as long as it is in the feed. */
function spansOf(ranges: Realtime.ITimeRange[] | null | undefined): Span[] {
  if (!ranges?.length) return [{ start: -Infinity, end: Infinity }];
  const given = ranges
    .map((range) => ({
      start: epochSeconds(range.start) ?? -Infinity,
      end: epochSeconds(range.end) ?? Infinity,
    }))
    .filter(({ start, end }) => start < Math.min(end, FOR_EVER))
    .sort((a, b) => a.start - b.start || 0);
  const spans: Span[] = [];
  for (const range of given) {
    const end = range.end < FOR_EVER ? range.end : Infinity;
    const last = spans.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, end);
    else spans.push({ start: range.start, end });
  }
  return spans;
}

const inAnyOrder = (items: object[]) => items.map((item) => JSON.stringify(item)).sort();

export function readAlert(
  entityId: string,
  alert: Realtime.IAlert,
  firstSeen: (id: string) => number,
): FeedAlert {
  const { impactPeriod, communicationPeriod, activePeriod } = alert;
  const content = {
    title: translationsOf(alert.headerText),
    advice: translationsOf(alert.descriptionText),
    cause: Alert.Cause[alert.cause ?? Alert.Cause.UNKNOWN_CAUSE] as Cause | undefined,
    causeDetail: translationsOf(alert.causeDetail),
    mayNotRun: alert.effect === Alert.Effect.NO_SERVICE,
    selectors: (alert.informedEntity ?? []).map((each): Selector =>
      EntitySelector.toObject(new EntitySelector(each)),
    ),
    periods: spansOf([impactPeriod, communicationPeriod, activePeriod].find((ranges) => ranges?.length)),
    shownDuring: spansOf(communicationPeriod),
  };
  const parts = Object.values(content).map((part) => (Array.isArray(part) ? inAnyOrder(part) : part));
  const id = hash('sha256', JSON.stringify(parts)).slice(0, 20);
  return { ...content, id, entityId, since: firstSeen(id) };
}
