import { FeedbackDraft, FeedbackReceipt } from '@perron/domain/feedback';
import { spokenLanguage } from '@perron/domain/language';
import { LIMITS } from '@perron/domain/limits';
import { HOUR_MS } from '@perron/domain/time';
import { maybeSignedIn } from '../accounts/guards';
import type { Database } from '../db/database';
import type { Context } from '../feature';
import { callerLanguages, clientAddress, installId } from '../http/caller';
import { endpoint } from '../http/endpoint';
import { scaled, sharedLimit, spend } from '../limits/limit';
import { refuseSmsGateway } from '../mail/sms-gateway';
import { describeMessage, type Message } from './messages';
import { feedback, feedbackSenders } from './tables';

const HOURLY_PER_ADDRESS = 100;

const store = (db: Database, values: typeof feedback.$inferInsert, sender: NonNullable<Message['sender']>) =>
  db.transaction(async (tx): Promise<Message> => {
    const [row] = await tx.insert(feedback).values(values).returning();
    if (sender.userId ?? sender.replyTo)
      await tx.insert(feedbackSenders).values({ feedbackId: row.id, ...sender });
    return { row, sender };
  });

export function submitEndpoint(context: Context) {
  const { db, clock, settings } = context;
  const perSender = sharedLimit('feedback-per-sender', LIMITS.feedbackPerHour, HOUR_MS);
  const perClient = sharedLimit('feedback-per-client', scaled(HOURLY_PER_ADDRESS, settings), HOUR_MS);

  return endpoint(
    {
      method: 'post',
      path: '/v1/feedback',
      summary: 'Send a bug report, an idea or a question',
      status: 201,
      guard: maybeSignedIn(context),
      body: FeedbackDraft,
      response: FeedbackReceipt,
    },
    async ({ actor, body: { category, message, appVersion = '', replyTo }, request }) => {
      if (replyTo) refuseSmsGateway(settings, replyTo);
      const user = actor?.user;
      const client = clientAddress(request);
      const caller = user ? ['account', user.id] : ['install', installId(request) || client];
      const giveBack = await spend(
        context,
        [perSender(...caller), perClient(client)],
        'too_much_feedback',
        'Too many messages in one hour.',
      );

      const language = spokenLanguage(callerLanguages(request));
      const values = {
        category,
        message,
        words: message,
        appVersion,
        language,
        createdAt: new Date(clock.now()),
      };
      try {
        const stored = await store(db, values, { userId: user?.id, replyTo: replyTo ?? user?.email });
        return FeedbackReceipt.parse({ feedback: describeMessage(stored) });
      } catch (error) {
        await giveBack();
        throw error;
      }
    },
  );
}
