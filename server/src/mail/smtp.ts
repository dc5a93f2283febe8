import type { Settings } from '../settings';
import type { Mailer, SmsSender } from './mailer';

export const smtpServices = (_settings: Settings): { mail?: Mailer; sms?: SmsSender } => ({});
