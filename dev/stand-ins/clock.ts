import { toMs, type Clock, type Moment } from '@perron/domain/time';
import { Instant } from '@perron/domain/values';

/** A clock that can be set, and runs on from there. */
export class SettableClock implements Clock {
  /** How far it is ahead of the system's clock. */
  offsetMs = 0;

  constructor(start?: Moment) {
    if (start) this.set(start);
  }

  now = () => Date.now() + this.offsetMs;

  set(moment: Moment): void {
    this.offsetMs = toMs(moment) - Date.now();
  }
}

export function replayClock(replayAt: string | undefined): SettableClock {
  if (replayAt && !Instant.safeParse(replayAt).success) {
    throw new Error('REPLAY_AT is not valid. Expected an instant such as 2019-06-04T15:14:08Z.');
  }
  return new SettableClock(replayAt);
}
