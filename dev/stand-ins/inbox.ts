import type { Mail, Mailer, SmsSender } from '@perron/server/mail/mailer';

export const codeIn = (mail?: Mail) => mail?.text.match(/\b\d{6}\b/)?.[0];

/** Stands in for mail and SMS by keeping what would have been sent. */
export class Inbox {
  readonly messages: Mail[] = [];
  readonly mail: Mailer = { send: async (mail) => void this.messages.push(mail) };
  readonly sms: SmsSender = { send: (to, text) => this.mail.send({ to, subject: 'SMS', text }) };

  /** The newest sign-in code sent to this address or number. */
  codeFor(recipient: string): string | undefined {
    return codeIn(this.messages.findLast(({ to }) => to === recipient));
  }
}
