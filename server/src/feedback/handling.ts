import type { EditSummary } from '@perron/domain/edit-log';
import { FeedbackAnswer, FeedbackMark, FeedbackRecord, Versioned } from '@perron/domain/editing';
import { toInstant } from '@perron/domain/time';
import { eq } from 'drizzle-orm';
import { editorOnly } from '../accounts/guards';
import type { Transaction } from '../db/database';
import { authorOf, logEdits, type Author } from '../editing/edit-log';
import { RecordPath, requireVersion, SeenVersion } from '../editing/versions';
import type { Context } from '../feature';
import { endpoint } from '../http/endpoint';
import { Refusal } from '../http/refusal';
import { mailAnswer } from './answer-mail';
import { describeMessage, selectMessages, type Message } from './messages';
import { feedback } from './tables';

function existing([message]: Message[]): Message {
  if (!message) throw new Refusal('not_found', 'This message does not exist, or has been removed.');
  return message;
}

const locked = async (tx: Transaction, id: string) =>
  existing(await selectMessages(tx, eq(feedback.id, id)).for('no key update', { of: feedback }));

/** The log is kept for good, so it gets neither what a traveller wrote nor their address. */
const log = (tx: Transaction, by: Author, { row }: Message, what: Pick<EditSummary, 'action' | 'fields'>) =>
  logEdits(tx, by, [
    { ...what, subject: 'feedback', recordId: row.id, label: row.category, place: '', stationIds: [] },
  ]);

async function change(tx: Transaction, { row, sender }: Message, values: Partial<Message['row']>) {
  const [changed] = await tx
    .update(feedback)
    .set({ ...values, version: row.version + 1 })
    .where(eq(feedback.id, row.id))
    .returning();
  return describeMessage({ row: changed, sender });
}

/** Read, mark, answer and remove. */
export function handlingEndpoints(context: Context) {
  const { db, clock } = context;
  const one = { path: '/v1/admin/feedback/:id', guard: editorOnly(context), params: RecordPath };
  return [
    endpoint(
      { ...one, method: 'get', summary: 'One message', response: FeedbackRecord },
      async ({ params }) => describeMessage(existing(await selectMessages(db, eq(feedback.id, params.id)))),
    ),

    endpoint(
      { ...one, method: 'put', summary: 'Mark a message', body: FeedbackMark, response: FeedbackRecord },
      ({ actor, params, body: { status, version } }) =>
        db.transaction(async (tx) => {
          const message = await locked(tx, params.id);
          if (message.row.status === status) return describeMessage(message);
          requireVersion(message.row, version);
          const fields = [{ name: 'status', before: message.row.status, after: status }];
          await log(tx, authorOf(actor, clock), message, { action: 'changed', fields });
          return change(tx, message, { status });
        }),
    ),

    endpoint(
      {
        ...one,
        method: 'post',
        path: `${one.path}/answers`,
        summary: 'Answer a message by mail',
        status: 201,
        body: FeedbackAnswer.extend(Versioned.shape),
        response: FeedbackRecord,
      },
      ({ actor, params, body: { text, version } }) =>
        db.transaction(async (tx) => {
          const message = await locked(tx, params.id);
          requireVersion(message.row, version);
          const by = authorOf(actor, clock);
          const answers = [
            ...message.row.answers,
            { text, sentBy: by.editor, sentAt: toInstant(by.at.getTime()) },
          ];
          await log(tx, by, message, { action: 'answered', fields: [] });
          const answered = await change(tx, message, { status: 'answered', answers });
          // Last, and inside the transaction: a mail that fails leaves the message unanswered.
          await mailAnswer(context, message, text);
          return answered;
        }),
    ),

    endpoint(
      { ...one, method: 'delete', summary: 'Remove a message', query: SeenVersion },
      ({ actor, params, query }) =>
        db.transaction(async (tx) => {
          const message = await locked(tx, params.id);
          requireVersion(message.row, query.version);
          await log(tx, authorOf(actor, clock), message, { action: 'removed', fields: [] });
          await tx.delete(feedback).where(eq(feedback.id, params.id));
        }),
    ),
  ];
}
