import { z } from 'zod';
import { Email } from './account';
import { LIMITS } from './limits';
import { Instant, Text } from './values';

export const FeedbackCategory = z.enum(['bug', 'idea', 'question']);
export type FeedbackCategory = z.infer<typeof FeedbackCategory>;

export const FeedbackStatus = z.enum(['new', 'read', 'answered']);
export type FeedbackStatus = z.infer<typeof FeedbackStatus>;

/** Unicode code points after trimming, so that "🚆" counts once. */
export const feedbackLength = (message: string) => Array.from(message.trim()).length;

export const FeedbackDraft = z.object({
  category: FeedbackCategory,
  message: Text.trim()
    .min(1, 'Write a message')
    .refine(
      (message) => feedbackLength(message) <= LIMITS.feedbackLength,
      `Keep to ${LIMITS.feedbackLength} characters`,
    ),
  appVersion: Text.trim().max(100).optional(),
  /** Where the answer goes; by default, the account's address. */
  replyTo: Email.optional(),
});
export type FeedbackDraft = z.infer<typeof FeedbackDraft>;

export const Feedback = z
  .object({
    id: z.uuid(),
    userId: z.string().optional(),
    category: FeedbackCategory,
    message: z.string(),
    /** Empty when the sender attached none. */
    appVersion: z.string(),
    createdAt: Instant,
    status: FeedbackStatus,
  })
  .meta({ id: 'Feedback' });
export type Feedback = z.infer<typeof Feedback>;

export const FeedbackReceipt = z.object({ feedback: Feedback });
