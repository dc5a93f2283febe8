import { at } from '@perron/dev/testing/test-day';
import { toMs } from '@perron/domain/time';
import type { Snapshot } from '../../live/snapshot';
import { findStation } from '../../timetable/lookup';
import { randomOptions, type Dice } from './random-railway';

const HOUR = 3600;

export function randomQuestion(dice: Dice, { plan }: Snapshot, day: string) {
  const { int, oneIn, pick } = dice;
  const free = [...plan.stations.keys()];
  const ends = () =>
    Array.from({ length: free.length > 3 && oneIn(3) ? 2 : 1 }, (_, index) => {
      const minutes = index * int(1, 20);
      return {
        station: free.splice(int(0, free.length - 1), 1)[0],
        seconds: minutes * 60,
        distanceM: minutes * 75,
      };
    });
  const { via, ...wishes } = randomOptions(
    dice,
    plan.stations.map(({ id }) => id),
  );
  const midnight = toMs(at('00:00', day)) / 1000;
  const period = () => {
    if (!oneIn(3)) return { fromSec: midnight - 24 * HOUR, untilSec: midnight + 60 * HOUR };
    const fromSec = midnight + int(5 * 12, 9 * 12) * 300;
    return { fromSec, untilSec: fromSec + int(12, 6 * 12) * 300 };
  };
  return {
    origins: ends(),
    destinations: ends(),
    wishes: { ...wishes, viaStation: via === undefined ? undefined : findStation(plan, via) },
    running: oneIn(4) ? ('planned' as const) : ('expected' as const),
    departure: period(),
    arrival: period(),
    slowerSeconds: pick([600, HOUR, Infinity]),
    longestSeconds: pick([2, 30, 30]) * HOUR,
  };
}
