import type { PushChannel } from './push-channel';

export const devicePush = (): PushChannel => ({
  register: async () => null,
  onMessage: () => () => undefined,
  permissionState: async () => 'undetermined',
});
