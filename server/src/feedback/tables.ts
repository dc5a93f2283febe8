import type { SentAnswer } from '@perron/domain/editing';
import type { FeedbackCategory, FeedbackStatus } from '@perron/domain/feedback';
import type { Language } from '@perron/domain/language';
import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { wordsColumn } from '../db/word-search';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    category: text().$type<FeedbackCategory>().notNull(),
    status: text().$type<FeedbackStatus>().notNull().default('new'),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    version: integer().notNull().default(1),
    words: wordsColumn().notNull(),
    message: text().notNull(),
    appVersion: text().notNull(),
    language: text().$type<Language>().notNull(),
    answers: jsonb().$type<SentAnswer[]>().notNull().default([]),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.category, table.createdAt, table.id),
    index().using('gin', table.words),
  ],
);

/** Apart from the message, so that deleting the account takes both the link and the address with it. */
export const feedbackSenders = pgTable(
  'feedback_senders',
  {
    feedbackId: uuid()
      .primaryKey()
      .references(() => feedback.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    replyTo: text(),
  },
  (table) => [index().on(table.userId), index().on(table.replyTo)],
);
