import type { Context, Feature } from '../feature';
import { dropLapsedAllowances } from '../limits/limit';
import { dropExpiredCodes } from './codes';
import { meEndpoints } from './me-endpoints';
import { dropLapsedSessions } from './sessions';
import { signInEndpoints } from './sign-in-endpoints';

const CLEAN_UP_SECONDS = 3600;

export function accountsFeature(context: Context): Feature {
  const { db, clock, schedule } = context;
  return {
    endpoints: [...signInEndpoints(context), ...meEndpoints(context)],
    start: () =>
      schedule.every(CLEAN_UP_SECONDS, 'clean up accounts', async () => {
        await dropExpiredCodes(db, clock.now());
        await dropLapsedSessions(db, clock.now());
        await dropLapsedAllowances(db, clock.now());
      }),
  };
}
