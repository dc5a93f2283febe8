import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { RecipientRefused, type Mailer, type SmsSender } from './mailer';

// Someone is waiting for the answer, and the app gives up after 10 seconds.
const STEP_TIMEOUT_MS = 4000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
// No such mailbox, not served here, and a name that is not allowed. Other refusals are the operator's to mend.
const BAD_MAILBOX_REPLIES = [550, 551, 553];

function isBadMailbox(error: unknown): boolean {
  const { command, responseCode = 0 } = Object(error) as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && BAD_MAILBOX_REPLIES.includes(responseCode);
}

export function smtpServices(settings: Settings): { mail?: Mailer; sms?: SmsSender } {
  const { SMTP_URL: url, MAIL_FROM: from, SMS_GATEWAY_DOMAIN: gateway } = settings;
  if (!url) return {};
  const transport = createTransport({
    url,
    requireTLS: !LOOPBACK.test(new URL(url).hostname),
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  const mail: Mailer = {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (cause) {
        throw isBadMailbox(cause) ? new RecipientRefused('The recipient was refused', { cause }) : cause;
      }
    },
  };
  if (!gateway) return { mail };
  return {
    mail,
    sms: { send: (phone, text) => mail.send({ to: `${phone}@${gateway}`, subject: '', text }) },
  };
}
