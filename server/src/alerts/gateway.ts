import type { Settings } from '../settings';
import type { PushSender } from './push-sender';

export const gatewayPushSender = (_settings: Settings): PushSender | undefined => undefined;
