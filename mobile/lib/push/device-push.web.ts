import type { PushChannel } from './push-channel';

/** The gateway reaches only phones. */
export const devicePush = (): PushChannel => ({
  register: async () => null,
  onMessage: () => () => undefined,
  permissionState: async () => 'unsupported',
});
