import { z } from 'zod';
import { Disruption } from './disruption';
import { Feedback, FeedbackStatus } from './feedback';
import { OpeningHours } from './opening-hours';
import { Facility, FacilityCategory, Shop } from './station-content';
import { toMs } from './time';
import { Availability, Id, Instant, Text } from './values';

const prose = (most: number, tidy: (text: string) => string) =>
  Text.overwrite((text) => tidy(text.normalize()).trim())
    .max(most, `Keep to ${most} characters`)
    .refine((text) => !/[^\P{Cc}\n\t]/u.test(text), 'Contains a control character');

const Line = (most: number) => prose(most, (text) => text.replace(/\s+/g, ' '));
const Paragraphs = (most: number) => prose(most, (text) => text.replace(/\r\n?/g, '\n'));

const StationChoice = z.string('Choose a station').min(1, 'Choose a station').pipe(Id);

const PeriodEdge = z.iso
  .datetime({ offset: true, error: 'Enter a date and a time' })
  .refine((instant) => instant.startsWith('20'), 'Enter a year from 2000 to 2099');

/** Counts up with each change. A write names the version it builds on, and is refused if that is past. */
export const Versioned = z.object({ version: z.int32().min(1) });

const Stamp = Versioned.extend({ id: z.string(), updatedAt: Instant, updatedBy: z.string() });
export type Stamp = z.infer<typeof Stamp>;

const NamedStation = z.object({ id: z.string(), name: z.string() });
export type NamedStation = z.infer<typeof NamedStation>;

export const PageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), total: z.int() });

export const FacilityDraft = z.object({
  stationId: StationChoice,
  category: FacilityCategory,
  description: Paragraphs(500).default(''),
  location: Line(200).default(''),
});
export type FacilityDraft = z.infer<typeof FacilityDraft>;

export const FacilityRecord = Facility.extend({ ...Stamp.shape, stationName: z.string() });
export type FacilityRecord = z.infer<typeof FacilityRecord>;

export const ShopDraft = z.object({
  stationId: StationChoice,
  name: Line(120).min(1, 'Enter a name'),
  category: Line(60).default(''),
  openingHours: OpeningHours.default([]),
});
export type ShopDraft = z.infer<typeof ShopDraft>;

export const ShopRecord = Shop.extend({ ...Stamp.shape, stationName: z.string() });
export type ShopRecord = z.infer<typeof ShopRecord>;

export const DisruptionDraft = z
  .object({
    kind: Disruption.shape.kind,
    title: Line(200).min(1, 'Enter a title'),
    route: Line(200).default(''),
    cause: Line(200).default(''),
    advice: Paragraphs(2000).default(''),
    alternativeTransport: Paragraphs(1000).default(''),
    affectedStationIds: z.array(Id).max(500).default([]),
    mayNotRun: z.boolean().default(false),
    start: PeriodEdge,
    end: PeriodEdge.nullish(),
  })
  .refine(({ start, end }) => !(toMs(end ?? Infinity) <= toMs(start)), {
    path: ['end'],
    error: 'The end must come after the start',
  });
export type DisruptionDraft = z.infer<typeof DisruptionDraft>;

/** The editor's own words, else the first and the last station that they listed. */
export function routeInWords({ route, stations }: { route: string; stations: NamedStation[] }): string {
  const ends = stations.filter((_, index) => index === 0 || index === stations.length - 1);
  return route || ends.map(({ name }) => name).join(' – ');
}

export const DisruptionRecord = Disruption.extend({ ...Stamp.shape, stations: z.array(NamedStation) });
export type DisruptionRecord = z.infer<typeof DisruptionRecord>;

export const StationSummary = NamedStation.extend({
  code: z.string(),
  timeZone: z.string(),
  /** The timetable no longer has it, so travellers do not see its content. */
  gone: z.boolean(),
  dailyDepartures: z.int(),
  facilityCount: z.int(),
  shopCount: z.int(),
  timetableStepFree: Availability,
  /** Overrules the timetable's. */
  editedStepFree: Availability.nullable(),
});
export type StationSummary = z.infer<typeof StationSummary>;

export const StationRecord = StationSummary.extend({
  facilities: z.array(FacilityRecord),
  shops: z.array(ShopRecord),
});
export type StationRecord = z.infer<typeof StationRecord>;

/** `null` follows the timetable. `was` is what the editor saw, and does the job of a version. */
export const StepFreeChoice = z.object({ stepFree: Availability.nullable(), was: Availability.nullable() });
export type StepFreeChoice = z.infer<typeof StepFreeChoice>;

export const ContentMove = z.object({ toStationId: StationChoice });

const SentAnswer = z.object({ text: z.string(), sentAt: Instant, sentBy: z.string() });
export type SentAnswer = z.infer<typeof SentAnswer>;

export const FeedbackRecord = Feedback.extend({
  ...Versioned.shape,
  /** Left out when no answer can be mailed. */
  replyTo: z.string().optional(),
  answers: z.array(SentAnswer),
});
export type FeedbackRecord = z.infer<typeof FeedbackRecord>;

export const FeedbackMark = Versioned.extend({ status: FeedbackStatus });

export const FeedbackAnswer = z.object({ text: Paragraphs(5000).min(1, 'Write an answer') });
