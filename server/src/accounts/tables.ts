import type { Language } from '@perron/domain/language';
import { DEFAULTS } from '@perron/domain/limits';
import { boolean, index, pgTable, primaryKey, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  phone: text().unique(),
  editor: boolean().notNull().default(false),
  notify: boolean().notNull().default(true),
  thresholdMin: smallint().notNull().default(DEFAULTS.thresholdMin),
  eveningBefore: boolean().notNull().default(true),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** The column of a row that is deleted with its account. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    usedAt: timestamp({ withTimezone: true }).notNull(),
    pushToken: text().unique('sessions_push_token_unique'),
    platform: text({ enum: ['ios', 'android'] })
      .notNull()
      .default('android'),
    language: text().$type<Language>().notNull().default('en'),
  },
  (table) => [index().on(table.userId)],
);

/** The installs that have signed in to an account, which strangers must not be able to lock out. */
export const knownInstalls = pgTable(
  'known_installs',
  {
    userId: ownerId(),
    installHash: text().notNull(),
    signedInAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.installHash] })],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    addressHash: text().notNull(),
    installHash: text().notNull(),
    /** Only the install that asked may try this code, so nobody else can use up its tries. */
    reserved: boolean().notNull(),
    codeHash: text().notNull(),
    triesLeft: smallint().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.addressHash, table.installHash] })],
);
