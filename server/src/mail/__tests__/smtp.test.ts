import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { RecipientRefused } from '../mailer';
import { smtpServices } from '../smtp';

const received = [];
const relay = new SMTPServer({
  authOptional: true,
  allowInsecureAuth: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, _session, done) => done(null, { user: `${username} ${password}` }),
  onRcptTo({ address }, _session, done) {
    const responseCode = Number(/^refuse-(\d+)/.exec(address)?.[1]);
    done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : undefined);
  },
  async onData(stream, { user, envelope }, done) {
    received.push({ user, to: envelope.rcptTo.map(({ address }) => address), message: await text(stream) });
    done();
  },
});
beforeAll(async () => void (await once(relay.listen(0, '127.0.0.1'), 'listening')));
afterAll(() => new Promise((done) => relay.close(done)));

const services = (host = '127.0.0.1', more = {}) =>
  smtpServices({
    SMTP_URL: `smtp://${host}:${relay.server.address().port}`,
    MAIL_FROM: 'Perron <perron@rail.example>',
    ...more,
  });
const mailTo = (to) => ({ to, subject: 'Hello', text: 'A line' });

test('mail goes out as plain text, under the credentials in the address', async () => {
  await services('perron:p%40ss@127.0.0.1').mail.send(mailTo('kim@rail.example'));
  const { user, to, message } = received.at(-1);
  expect({ user, to }).toEqual({ user: 'perron p@ss', to: ['kim@rail.example'] });
  expect(message).toMatch(/From: Perron <perron@rail.example>.*Content-Type: text\/plain.*A line/s);
});

test("an SMS is a mail to the number at the gateway's domain", async () => {
  await services('127.0.0.1', { SMS_GATEWAY_DOMAIN: 'sms.example' }).sms.send('+31612345678', 'A line');
  expect(received.at(-1).to).toEqual(['+31612345678@sms.example']);
});

test('what is not set up is left out', () => {
  expect([smtpServices({}), services().sms]).toEqual([{}, undefined]);
});

test('only a lasting refusal blames the recipient', async () => {
  const { mail } = services();
  await expect(mail.send(mailTo('refuse-550@rail.example'))).rejects.toBeInstanceOf(RecipientRefused);
  await expect(mail.send(mailTo('refuse-451@rail.example'))).rejects.not.toBeInstanceOf(RecipientRefused);
});

test('a host that is not known as loopback must offer TLS', async () => {
  const { mail } = services('[::ffff:127.0.0.1]');
  await expect(mail.send(mailTo('kim@rail.example'))).rejects.toMatchObject({ code: 'ETLS' });
});
