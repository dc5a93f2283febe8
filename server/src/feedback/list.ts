import { Email } from '@perron/domain/account';
import { FeedbackRecord, PageOf } from '@perron/domain/editing';
import { FeedbackCategory, FeedbackStatus } from '@perron/domain/feedback';
import { and, eq, inArray } from 'drizzle-orm';
import { editorOnly } from '../accounts/guards';
import type { Database } from '../db/database';
import { hasWords } from '../db/word-search';
import { listQuery, paged } from '../editing/paging';
import type { Context } from '../feature';
import { endpoint } from '../http/endpoint';
import { describeMessage, selectMessages } from './messages';
import { feedback, feedbackSenders } from './tables';

const SORTS = { createdAt: [], status: [feedback.status], category: [feedback.category] };

/** A whole e-mail address finds what its owner sent; anything else is looked for in the messages. */
function matching(db: Database, typed: string | undefined) {
  const { data: address } = Email.safeParse(typed);
  if (!address) return hasWords(feedback.words, typed);
  const theirs = db.select({ id: feedbackSenders.feedbackId }).from(feedbackSenders);
  return inArray(feedback.id, theirs.where(eq(feedbackSenders.replyTo, address)));
}

export const listEndpoint = (context: Context) =>
  endpoint(
    {
      method: 'get',
      path: '/v1/admin/feedback',
      summary: 'A page of feedback',
      guard: editorOnly(context),
      query: listQuery(['createdAt', 'status', 'category'], 'desc').extend({
        status: FeedbackStatus.optional(),
        category: FeedbackCategory.optional(),
      }),
      response: PageOf(FeedbackRecord),
    },
    async ({ query }) => {
      const { db } = context;
      const wanted = and(
        query.status && eq(feedback.status, query.status),
        query.category && eq(feedback.category, query.category),
        matching(db, query.q),
      );
      const keys = [...SORTS[query.sort], feedback.createdAt, feedback.id];
      // The ids come from an index alone, so a late page does not read the messages that it skips.
      const ids = paged(db.select({ id: feedback.id }).from(feedback).where(wanted).$dynamic(), keys, query);
      const [messages, total] = await Promise.all([
        paged(selectMessages(db, inArray(feedback.id, ids)).$dynamic(), keys, { ...query, page: 1 }),
        db.$count(feedback, wanted),
      ]);
      return { items: messages.map(describeMessage), total };
    },
  );
