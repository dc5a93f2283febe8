/** Plain text only, so that what people typed stays text. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

/** The receiving side will never take messages for this address or number. */
export class RecipientRefused extends Error {}
