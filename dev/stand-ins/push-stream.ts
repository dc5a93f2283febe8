import { EventEmitter } from 'node:events';
import type { Push, PushOutcome, PushSender } from '@perron/server/alerts/push-sender';

/** Stands in for the push gateway: it keeps each push, and tells the dev app of it. */
export class PushStream extends EventEmitter<{ push: [Push] }> implements PushSender {
  readonly sent: Push[] = [];

  async send(pushes: Push[]): Promise<PushOutcome[]> {
    return pushes.map((push) => {
      this.sent.push(push);
      this.emit('push', push);
      return 'sent';
    });
  }
}
