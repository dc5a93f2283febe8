import { useUserRefresh } from '../../lib/account/use-preferences';
import { usePushes } from '../../lib/push/use-pushes';
import { useTripUpdates } from '../../lib/saved/use-trip-updates';
import { useTripUpkeep } from '../../lib/saved/use-trip-upkeep';
import { useDrawn } from '../../lib/use-drawn';
import { useNow } from '../../lib/use-now';

/** Looks after the saved trips for as long as the app is open, whichever screen shows. */
export function TripWatcher() {
  const nowMs = useNow();
  useTripUpdates(nowMs, useDrawn());
  useTripUpkeep(nowMs);
  useUserRefresh();
  usePushes();
  return null;
}
