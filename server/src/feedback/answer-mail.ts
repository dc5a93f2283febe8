import type { Language } from '@perron/domain/language';
import { Refusal } from '../http/refusal';
import { RecipientRefused } from '../mail/mailer';
import type { Services } from '../services';
import type { Message } from './messages';

const WORDS = {
  en: { subject: 'An answer to your message to Perron', quoting: 'You wrote:' },
  nl: { subject: 'Antwoord op je bericht aan Perron', quoting: 'Je schreef:' },
} satisfies Record<Language, object>;

/** Mails an editor's answer above the message that it answers, or refuses with the reason. */
export async function mailAnswer(
  { mail, log }: Services,
  { row, sender }: Message,
  answer: string,
): Promise<void> {
  if (!sender?.replyTo)
    throw new Refusal('invalid', 'The sender left no address, or has deleted their account.');
  if (!mail) throw new Refusal('unavailable', 'Mail is not set up on this server.');
  const { subject, quoting } = WORDS[row.language];
  const quote = row.message.split(/\r\n?|\n/).map((line) => `> ${line}`);
  try {
    await mail.send({ to: sender.replyTo, subject, text: [answer, '', quoting, ...quote, ''].join('\n') });
  } catch (err) {
    if (err instanceof RecipientRefused) throw new Refusal('address_refused', 'This address takes no mail.');
    log.warn({ err }, 'An answer to feedback was not sent');
    throw new Refusal('unavailable', 'The mail server did not take the answer. Try again in a moment.');
  }
}
