import { exitWith } from '@perron/server/exit';
import { realServices } from '@perron/server/real-services';
import { serve } from '@perron/server/serve';
import { readSettings } from '@perron/server/settings';
import { replayClock } from './stand-ins/clock';

try {
  await serve({ ...realServices(readSettings(process.env)), clock: replayClock(process.env.REPLAY_AT) });
} catch (error) {
  exitWith(error);
}
