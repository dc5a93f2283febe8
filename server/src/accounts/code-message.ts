import type { CodeRequest } from '@perron/domain/account';
import type { Language } from '@perron/domain/language';
import { Refusal } from '../http/refusal';
import { refuseSmsGateway } from '../mail/sms-gateway';
import type { Services } from '../services';

export const CODE_LIFETIME_MIN = 10;

const WORDS = {
  en: {
    subject: 'Your Perron sign-in code',
    code: (code: string) =>
      `${code} is your Perron sign-in code. It works once, for ${CODE_LIFETIME_MIN} minutes.`,
    footer: 'If you did not ask for it, you can ignore this message. Never pass the code on.',
  },
  nl: {
    subject: 'Je inlogcode voor Perron',
    code: (code: string) =>
      `${code} is je inlogcode voor Perron. Hij werkt eenmalig, ${CODE_LIFETIME_MIN} minuten lang.`,
    footer: 'Heb je er niet om gevraagd? Dan kun je dit bericht negeren. Geef de code nooit door.',
  },
} satisfies Record<Language, object>;

/** How a code gets to this address. It refuses an address that none may go to. */
export function codeSender(
  { mail, sms, settings }: Services,
  address: CodeRequest,
  language: Language,
): (code: string) => Promise<void> {
  const words = WORDS[language];
  if ('phone' in address) {
    if (!sms) throw new Refusal('sign_in_method_off', 'Signing in by SMS is not set up.');
    if (!settings.SMS_PREFIXES?.some((prefix) => address.phone.startsWith(prefix))) {
      throw new Refusal('address_refused', 'No SMS is sent to numbers with this prefix.');
    }
    return (code) => sms.send(address.phone, words.code(code));
  }

  if (!mail) throw new Refusal('sign_in_method_off', 'Signing in by e-mail is not set up.');
  refuseSmsGateway(settings, address.email);
  return (code) =>
    mail.send({
      to: address.email,
      subject: words.subject,
      text: `${words.code(code)}\n\n${words.footer}\n`,
    });
}
