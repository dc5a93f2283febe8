import { localMoment, toInstant } from '@perron/domain/time';

/** A Wednesday. */
export const TEST_DAY = '2026-06-10';

/** The instant at which the test networks' clocks show `HH:mm`. */
export const at = (time: string, day = TEST_DAY) => toInstant(localMoment(day, time, 'Europe/Amsterdam'));
