import { exitWith } from './exit';
import { realServices } from './real-services';
import { serve } from './serve';
import { readSettings } from './settings';

try {
  await serve(realServices(readSettings(process.env)));
} catch (error) {
  exitWith(error);
}
