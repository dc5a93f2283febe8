import type { PushData } from '@perron/domain/saved-trip';

export interface PushChannel {
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushData) => void): () => void;
  permissionState(): Promise<'granted' | 'denied' | 'undetermined'>;
}
