import type { FeedbackRecord } from '@perron/domain/editing';
import { toInstant } from '@perron/domain/time';
import { eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { feedback, feedbackSenders } from './tables';

export interface Message {
  row: typeof feedback.$inferSelect;
  sender: { userId?: string | null; replyTo?: string | null } | null;
}

export const selectMessages = (db: Database | Transaction, condition: SQL) =>
  db
    .select({ row: feedback, sender: feedbackSenders })
    .from(feedback)
    .leftJoin(feedbackSenders, eq(feedbackSenders.feedbackId, feedback.id))
    .where(condition);

export const describeMessage = ({
  row: { words, language, createdAt, ...shown },
  sender,
}: Message): FeedbackRecord => ({
  ...shown,
  createdAt: toInstant(createdAt.getTime()),
  userId: sender?.userId ?? undefined,
  replyTo: sender?.replyTo ?? undefined,
});
