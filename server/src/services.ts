import type { Clock } from '@perron/domain/time';
import type { Logger } from 'pino';
import type { PushSender } from './alerts/push-sender';
import type { Mailer, SmsSender } from './mail/mailer';
import type { Settings } from './settings';

/** All that the server takes from outside. A service that the operator has not set up is left out. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  mail?: Mailer;
  sms?: SmsSender;
  push?: PushSender;
}
