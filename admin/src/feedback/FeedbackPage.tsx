import { Stack, Typography } from '@mui/material';
import type { FeedbackRecord } from '@perron/domain/editing';
import { FeedbackStatus } from '@perron/domain/feedback';
import { useDelete, useNotify, useRefresh, useUpdate } from 'react-admin';
import { Navigate } from 'react-router';
import { History } from '../changes/History';
import { useWhen } from '../shell/network';
import { SecondLine } from '../ui/cells';
import { Notice } from '../ui/Notice';
import { Columns, Page, Section } from '../ui/Page';
import { RemoveButton } from '../ui/RemoveButton';
import { Routed } from '../ui/Routed';
import { Segments } from '../ui/Segments';
import { inWords } from '../words';
import { AnswerForm } from './AnswerForm';

const TITLES = { bug: 'Bug report', idea: 'Idea', question: 'Question' };
const STATUSES = FeedbackStatus.options.map((value) => ({ value, label: inWords(value) }));

function Letter({ from, at, text }: { from: string; at: string; text: string }) {
  const when = useWhen();
  return (
    <Section>
      <Stack direction="row" flexWrap="wrap" justifyContent="space-between" columnGap={2}>
        <Typography variant="subtitle2">{from}</Typography>
        <SecondLine>{when(at)}</SecondLine>
      </Stack>
      <Typography whiteSpace="pre-wrap" dir="auto">
        {text}
      </Typography>
    </Section>
  );
}

function Status({ message }: { message: FeedbackRecord }) {
  const refresh = useRefresh();
  const [update, { error }] = useUpdate<FeedbackRecord>(undefined, undefined, { onSettled: refresh });
  const { id, version, status, userId, appVersion } = message;
  return (
    <Section title="Status">
      <Segments
        fullWidth
        label="Status"
        segments={STATUSES}
        value={status}
        onChange={(next) =>
          update('feedback', { id, data: { status: next, version }, previousData: message })
        }
      />
      {error && <Notice tone="critical">{error.message}</Notice>}
      <SecondLine>
        {userId ? 'Sent from an account' : 'Not linked to an account'}
        {'\n'}
        {appVersion ? `App version ${appVersion}` : 'No app version attached'}
      </SecondLine>
    </Section>
  );
}

function Message({ message }: { message: FeedbackRecord }) {
  const notify = useNotify();
  const refresh = useRefresh();
  const { id, category, replyTo, createdAt, answers } = message;
  const [remove, { isSuccess }] = useDelete(
    'feedback',
    { id, previousData: message },
    { returnPromise: true },
  );
  if (isSuccess) return <Navigate to="/feedback" replace />;

  const onRemove = () =>
    remove().then(
      () => notify('Message removed'),
      (error: Error) => {
        notify(error.message);
        refresh();
      },
    );

  return (
    <Page
      title={TITLES[category]}
      back={{ to: '/feedback', label: 'Feedback' }}
      actions={
        <RemoveButton
          noun="message"
          consequence="It goes for good, with its answers and its sender’s address."
          onRemove={onRemove}
        />
      }
    >
      <Columns
        aside={
          <>
            <Status message={message} />
            <History recordId={id} />
          </>
        }
      >
        <Letter from={replyTo ?? 'A traveller'} at={createdAt} text={message.message} />
        {answers.map(({ text, sentAt, sentBy }, position) => (
          <Letter key={position} from={`Answer by ${sentBy}`} at={sentAt} text={text} />
        ))}
        {replyTo ? (
          <AnswerForm message={message} />
        ) : (
          <Notice tone="neutral">There is no e-mail address to answer to.</Notice>
        )}
      </Columns>
    </Page>
  );
}

export const FeedbackPage = () => (
  <Routed<FeedbackRecord>>{(message) => <Message key={message.id} message={message} />}</Routed>
);
