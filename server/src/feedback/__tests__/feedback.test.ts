import { randomUUID } from 'node:crypto';
import { editorApi } from '@perron/dev/testing/editor';
import { startTestServer } from '@perron/dev/testing/test-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { RecipientRefused } from '../../mail/mailer';

let server, editor;

beforeAll(async () => {
  server = await startTestServer({
    settings: {
      REQUESTS_PER_MINUTE: '120',
      LOG_LEVEL: 'silent',
      SMTP_URL: 'smtp://127.0.0.1',
      MAIL_FROM: 'perron@rail.example',
      SMS_GATEWAY_DOMAIN: 'sms.example',
    },
  });
  editor = await editorApi(server, 'ann@rail.example');
});
afterAll(() => server.stop());
beforeEach(() =>
  server.context.db.execute('delete from feedback; delete from allowances; delete from edit_log'),
);

const submit = (draft = {}, headers = {}) =>
  server.api
    .post('/v1/feedback')
    .set({ 'X-Install-Id': randomUUID(), ...headers })
    .send({ category: 'bug', message: 'The lift is broken', ...draft });
const sent = async (draft, headers) => (await submit(draft, headers).expect(201)).body.feedback;
const account = async (email) => ({ Authorization: `Bearer ${await server.signIn(email)}` });
const answer = ({ id }, text = 'It is mended.', version = 1) =>
  editor.post(`/feedback/${id}/answers`).send({ text, version });
const read = async (path) => (await editor.get(`/feedback${path}`).expect(200)).body;
const accepted = async (tries, headers) => {
  const replies = await Promise.all(Array.from({ length: tries }, () => submit({}, headers)));
  return replies.filter(({ status }) => status === 201).length;
};

test('a message is stored trimmed and whole, or refused', async () => {
  expect(await sent({ message: ' Hello\n', appVersion: '1.2.0' })).toEqual({
    id: expect.any(String),
    category: 'bug',
    message: 'Hello',
    appVersion: '1.2.0',
    createdAt: expect.stringContaining('2026-06-10T05:0'),
    status: 'new',
  });
  for (const message of ['🚆'.repeat(1000), '駅'.repeat(1000)])
    expect((await sent({ message })).message).toBe(message);
  for (const wrong of [
    { message: 'x'.repeat(1001) },
    { message: 'a\0' },
    { category: 'rant' },
    { replyTo: '4915112345678@sms.example' },
    { replyTo: 'a@b.example\nBcc: c@d.example' },
  ]) {
    await submit(wrong).expect(422);
  }
});

describe('the hourly limit', () => {
  test('is five per install, also at once, and refused messages do not count', async () => {
    const install = { 'X-Install-Id': 'one-phone' };
    await submit({ message: '' }, install).expect(422);
    expect(await accepted(8, install)).toBe(5);
    const { body, headers } = await submit({}, install).expect(429);
    expect(body.code).toBe('too_much_feedback');
    expect(Number(headers['retry-after'])).toBeGreaterThan(3000);
    await submit().expect(201);
  });

  test('is five per account, whichever phone it uses', async () => {
    expect(await accepted(7, await account('sam@mail.example'))).toBe(5);
  });

  test('is wider for a client address', async () => {
    expect(await accepted(22, { 'X-Forwarded-For': '203.0.113.1' })).toBe(20);
    await submit({}, { 'X-Forwarded-For': '203.0.113.2' }).expect(201);
  });
});

test('a session that has ended sends as nobody', async () => {
  expect(await sent({}, { Authorization: 'Bearer ended' })).not.toHaveProperty('userId');
});

test('a deleted account’s feedback stays, without link or address', async () => {
  const sam = await account('sam@mail.example');
  const first = await sent({}, sam);
  await sent({ replyTo: 'sam@work.example' }, sam);
  await answer(first).expect(201);
  expect((await read('')).items.map(({ userId }) => userId)).toEqual([first.userId, first.userId]);

  await server.api.delete('/v1/me').set(sam).expect(204);
  expect((await read('')).total).toBe(2);
  for (const table of ['feedback', 'feedback_senders', 'edit_log']) {
    const { rows } = await server.context.db.execute(`select * from ${table}`);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`sam@|${first.userId}`));
  }
  await answer(first, 'Again', 2).expect(422);
});

test('editors filter, search, sort and page it', async () => {
  const lift = await sent();
  await sent({ category: 'idea', message: 'A café near the lifts' });
  await sent({ category: 'question', message: 'Bikes?', replyTo: 'Sam@Mail.example' });
  await editor.put(`/feedback/${lift.id}`).send({ status: 'read', version: 1 }).expect(200);

  const found = async (query) => (await read(`?${query}`)).items.map(({ category }) => category);
  expect(await found('')).toEqual(['question', 'idea', 'bug']);
  expect(await found('perPage=2&page=2')).toEqual(['bug']);
  expect(await found('sort=status&order=desc')).toEqual(['bug', 'question', 'idea']);
  expect(await found('q=LIFT')).toEqual(['idea', 'bug']);
  expect(await found('q=lift&status=new')).toEqual(['idea']);
  expect(await found('q=cafe&category=bug')).toEqual([]);
  expect(await found('q=sam@mail.example')).toEqual(['question']);
});

test('a mark or a removal that has not seen the last change is refused', async () => {
  const path = `/feedback/${(await sent()).id}`;
  await editor.put(path).send({ status: 'answered', version: 1 }).expect(200);
  await editor.put(path).send({ status: 'read', version: 1 }).expect(409);
  await editor.delete(`${path}?version=1`).expect(409);
  await editor.delete(`${path}?version=2`).expect(204);
  expect((await editor.get('/changes')).body.items).toMatchObject([
    { action: 'removed', editor: 'ann@rail.example' },
    { action: 'changed', fields: [{ name: 'status', before: 'new', after: 'answered' }] },
  ]);
});

describe('an answer', () => {
  test('is mailed as plain text, in the sender’s language', async () => {
    const message = await sent(
      { message: '<b>Hoi</b>\nDag', replyTo: 'sam@mail.example' },
      { 'Accept-Language': 'nl-BE' },
    );
    const { body } = await answer(message, '<script>alert(1)</script>').expect(201);
    expect(server.inbox.messages.at(-1)).toEqual({
      to: 'sam@mail.example',
      subject: 'Antwoord op je bericht aan Perron',
      text: '<script>alert(1)</script>\n\nJe schreef:\n> <b>Hoi</b>\n> Dag\n',
    });
    expect(body).toMatchObject({ status: 'answered', answers: [{ sentBy: 'ann@rail.example' }] });
  });

  test('goes out once when two editors send at the same moment', async () => {
    const message = await sent({ replyTo: 'once@mail.example' });
    const replies = await Promise.all([answer(message, 'One'), answer(message, 'Two')]);
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(server.inbox.messages.filter(({ to }) => to === 'once@mail.example')).toHaveLength(1);
  });

  test.each([
    [new Error('Timed out'), 503],
    [new RecipientRefused(), 422],
  ])('that cannot be mailed leaves the message unanswered (%#)', async (failure, status) => {
    const message = await sent({ replyTo: 'sam@mail.example' });
    vi.spyOn(server.inbox.mail, 'send').mockRejectedValueOnce(failure);
    await answer(message).expect(status);
    expect(await read(`/${message.id}`)).toMatchObject({ status: 'new', answers: [], version: 1 });
  });
});
