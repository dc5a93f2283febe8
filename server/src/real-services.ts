import { systemClock } from '@perron/domain/time';
import { gatewayPushSender } from './alerts/gateway';
import { createLog } from './log';
import { smtpServices } from './mail/smtp';
import type { Services } from './services';
import type { Settings } from './settings';

export const realServices = (settings: Settings): Services => ({
  settings,
  clock: systemClock,
  log: createLog(settings.LOG_LEVEL),
  push: gatewayPushSender(settings),
  ...smtpServices(settings),
});
