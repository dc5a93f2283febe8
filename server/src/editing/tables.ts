import type { Disruption } from '@perron/domain/disruption';
import type { LoggedEdit } from '@perron/domain/edit-log';
import type { NamedStation } from '@perron/domain/editing';
import type { OpeningSpan } from '@perron/domain/opening-hours';
import type { FacilityCategory } from '@perron/domain/station-content';
import type { Availability } from '@perron/domain/values';
import { bigint, boolean, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { wordsColumn } from '../db/word-search';

const edited = () => ({
  id: uuid().primaryKey(),
  version: integer().notNull(),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
  updatedBy: text().notNull(),
  words: wordsColumn().notNull(),
});

/** As they were when last saved, and no foreign key: content outlives the timetable that named its station. */
const atStation = () => ({ stationId: text().notNull(), stationName: text().notNull() });

export const facilities = pgTable(
  'facilities',
  {
    ...edited(),
    ...atStation(),
    category: text().$type<FacilityCategory>().notNull(),
    description: text().notNull(),
    location: text().notNull(),
  },
  (table) => [index().on(table.stationId)],
);

export const shops = pgTable(
  'shops',
  {
    ...edited(),
    ...atStation(),
    name: text().notNull(),
    category: text().notNull(),
    openingHours: jsonb().$type<OpeningSpan[]>().notNull(),
  },
  (table) => [index().on(table.stationId)],
);

export const stepFreeStates = pgTable('step_free_states', {
  ...edited(),
  ...atStation(),
  stepFree: text().$type<Availability>().notNull(),
});

export const writtenDisruptions = pgTable(
  'written_disruptions',
  {
    ...edited(),
    kind: text().$type<Disruption['kind']>().notNull(),
    title: text().notNull(),
    route: text().notNull(),
    cause: text().notNull(),
    advice: text().notNull(),
    alternativeTransport: text().notNull(),
    stations: jsonb().$type<NamedStation[]>().notNull(),
    mayNotRun: boolean().notNull(),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.endsAt)],
);

export const editLog = pgTable(
  'edit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: timestamp({ withTimezone: true }).notNull(),
    /** An address and no link to the account, so that the log outlives it. */
    editor: text().notNull(),
    via: text().$type<NonNullable<LoggedEdit['via']>>(),
    action: text().$type<LoggedEdit['action']>().notNull(),
    subject: text().$type<LoggedEdit['subject']>().notNull(),
    recordId: uuid().notNull(),
    stationIds: text().array().notNull(),
    label: text().notNull(),
    place: text().notNull(),
    fields: jsonb().$type<LoggedEdit['fields']>().notNull(),
    words: wordsColumn().notNull(),
  },
  (table) => [
    index().on(table.recordId),
    index().on(table.subject, table.id),
    index().using('gin', table.stationIds),
    index().using('gin', table.words),
  ],
);
