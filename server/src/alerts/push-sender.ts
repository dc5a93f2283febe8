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

export type PushOutcome = 'sent' | 'dead_token' | 'failed';

export interface PushSender {
  /** One outcome for each push, in order. Rejects when the gateway cannot be reached. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}
