import type { PushData } from '@perron/domain/saved-trip';

export interface Push {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  text: string;
  data: PushData;
  /** How long it is worth delivering to a phone that is offline. */
  lifetimeSeconds: number;
}

/** A `mismatch` is a token that does not fit the gateway's app or environment, where either may be wrong. */
export type PushOutcome = 'sent' | 'dead_token' | 'mismatch' | 'failed';

export const PUSHES_PER_CALL = 100;

export interface PushSender {
  /**
   * Takes up to `PUSHES_PER_CALL` pushes, all for one platform, and gives their outcomes in order.
   * Rejects when the gateway cannot be reached.
   */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}
