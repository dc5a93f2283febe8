import type { PushData } from '@perron/domain/saved-trip';

/** A push that arrives while the app is open, a tap on one (also the tap that started the app), or a new token. */
export type PushMessage = { event: 'arrived' | 'tapped'; data: PushData } | { event: 'token'; token: string };

/** `denied` is when only the system's settings can change it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushChannel {
  /** Asks for permission if that is undetermined. Null without permission, or when no token can be had. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PushPermission>;
}
