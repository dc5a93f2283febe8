import { clockTime, localDay, localMoment, shiftDay } from '@perron/domain/time';
import { LRUCache } from 'lru-cache';

const MORNING = '07:00';
const EVENING = '19:00';
const NIGHT = '22:00';

// Thousands of trips ask for the same few moments, and each takes several time zone look-ups.
const moments = new LRUCache<string, number>({
  max: 1000,
  memoMethod(key) {
    const [day, time, timeZone] = key.split(' ');
    return localMoment(day, time, timeZone);
  },
});

const momentOf = (day: string, time: string, timeZone: string) => moments.memo(`${day} ${time} ${timeZone}`);

export const eveningOf = (day: string, timeZone: string) => ({
  fromMs: momentOf(day, EVENING, timeZone),
  untilMs: momentOf(day, NIGHT, timeZone),
});

/** When news that can wait may be pushed: now by day, and at night not before the morning. */
export function nextDaytimeMs(nowMs: number, timeZone: string): number {
  const [today, time] = [localDay(nowMs, timeZone), clockTime(nowMs, timeZone)];
  if (time >= MORNING && time < NIGHT) return nowMs;
  return momentOf(time < MORNING ? today : shiftDay(today, 1), MORNING, timeZone);
}
