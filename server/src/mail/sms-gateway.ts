import { Refusal } from '../http/refusal';
import type { Settings } from '../settings';

/** Mail to the gateway would be an SMS to any number, past the prefixes and the limit on SMS. */
export function refuseSmsGateway(settings: Settings, email: string): void {
  const gateway = settings.SMS_GATEWAY_DOMAIN?.replace(/\.$/, '');
  if (gateway && email.replace('@', '.').endsWith(`.${gateway}`)) {
    throw new Refusal('address_refused', 'This is not an e-mail address.');
  }
}
