import { NO_ANSWER, refusal } from '@perron/dev-mobile/backend/memory-backend';
import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { SAMPLE_NOW } from '@perron/dev-mobile/backend/sample-network';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { button, press } from './support/planning';
import { renderApp, setOnline } from './support/render-app';
import { flip, type } from './support/saving';

const SEND = 'POST /v1/feedback';
const ADDRESS = 'Email address (optional)';
const accept = ({ body }) => ({
  feedback: { appVersion: '', ...body, id: randomUUID(), createdAt: SAMPLE_NOW, status: 'new' },
});

async function writeFeedback(answer) {
  const app = await renderApp('/feedback', { backend: sampleBackend().on(SEND, answer) });
  await type('Message', 'More night trains');
  return app;
}

test('sends what was chosen once the address is right, and then forgets the draft', async () => {
  const { backend, restart } = await writeFeedback(accept);
  await press('Idea', 'radio');
  await flip('Attach app version');
  await type(ADDRESS, 'ada@');
  await press('Submit');
  expect(backend.requestsTo(SEND)).toEqual([]);

  await type(ADDRESS, ' Ada@example.com ');
  await press('Submit');
  expect(backend.requestsTo(SEND)[0].body).toEqual({
    category: 'idea',
    message: 'More night trains',
    replyTo: 'ada@example.com',
  });
  expect(screen.getByText(/Any answer goes to ada@example.com/)).toBeOnTheScreen();
  await restart('/feedback');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test.each([
  ['the hourly limit', refusal('too_much_feedback'), /^You can send 5 messages an hour/],
  ['a lost connection', NO_ANSWER, /^Perron cannot be reached/],
])('%s is explained, and the draft outlives a restart', async (_, answer, explanation) => {
  const { restart } = await writeFeedback(() => answer);
  await press('Submit');
  expect(screen.getByText(explanation)).toBeOnTheScreen();
  await restart('/feedback');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('More night trains');
});

test('offline, Submit waits and says why', async () => {
  await writeFeedback(accept);
  await setOnline(false);
  expect(button('Submit')).toBeDisabled();
  expect(screen.getByText(/^Your draft is kept/)).toBeOnTheScreen();
});
