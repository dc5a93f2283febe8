import type { PushChannel } from '@perron/mobile/lib/push/push-channel';

export const standInPush = (_serverUrl?: string): PushChannel => ({
  register: async () => 'stand-in-push-token',
  onMessage: () => () => undefined,
  permissionState: async () => 'granted',
});
