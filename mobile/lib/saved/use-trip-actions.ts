import type { Disruption } from '@perron/domain/disruption';
import type { Journey } from '@perron/domain/journey';
import { LIMITS } from '@perron/domain/limits';
import { dayOfJourney } from '@perron/domain/moved-journey';
import type { PlannedJourney } from '@perron/domain/planning';
import { isRepeating } from '@perron/domain/repeats';
import type { TripPreferences } from '@perron/domain/saved-trip';
import { isExpired } from '@perron/domain/watching';
import { useTranslation } from 'react-i18next';
import { useAccount, useTraveller } from '../account/traveller';
import { useOffer } from '../account/use-offer';
import { lightHaptic } from '../haptics';
import { disruptionsOf } from '../journey/outlook';
import { usePushPermission } from '../push/use-push-permission';
import { useServices } from '../services';
import { useSnackbar } from '../snackbar';
import { useStations } from '../stations/use-stations';
import type { DeviceTrip } from './device-trip';
import { openSaved } from './links';
import { isAtLimit } from './trip-list';
import { tripZone } from './use-saved-trips';

/** The edits of saved trips, with what the traveller sees, feels and is asked when making them. */
export function useTripActions() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { edits, store } = useTraveller();
  const { user } = useAccount();
  const { alerts } = useOffer();
  const { ask } = usePushPermission();
  const stations = useStations();
  const showSnack = useSnackbar();

  const askForAlerts = () => void (alerts && user?.notify && ask());

  async function warnUnless(stored: Promise<boolean>) {
    if (!(await stored)) showSnack({ text: t('common.notStored') });
  }

  /** False at the limit, which it explains. */
  function add(trip: Parameters<typeof edits.add>[0]): boolean {
    const nowMs = clock.now();
    if (!isExpired(trip, nowMs) && isAtLimit(store.snapshot().trips, user?.id, nowMs)) {
      const action = { label: t('saved.limit.action'), onPress: openSaved };
      showSnack({ text: t('saved.limit.text', { limit: LIMITS.savedTrips }), action });
      return false;
    }
    void warnUnless(edits.add(trip).stored);
    return true;
  }

  return {
    save({ query, journey }: PlannedJourney, known: Disruption[] = []) {
      const disruptions = disruptionsOf(journey, known);
      if (!add({ query, journey, disruptions, notify: true, userId: user?.id })) return;
      lightHaptic();
      showSnack({ text: t('saved.done') });
      openSaved();
      askForAlerts();
    },

    change(trip: DeviceTrip, preferences?: Partial<TripPreferences>) {
      void warnUnless(edits.change(trip.id, preferences));
      if (preferences?.notify) askForAlerts();
    },

    remove(trip: DeviceTrip) {
      showSnack({ text: t('saved.deleted'), action: { label: t('common.undo'), onPress: () => add(trip) } });
      void warnUnless(edits.remove(trip.id));
    },

    /** Returns the new trip's id. */
    keepNewTimes(trip: DeviceTrip): string {
      const { id, stored } = edits.keepNewTimes(trip);
      showSnack({ text: t('saved.retimed.kept') });
      void warnUnless(stored);
      return id;
    },

    /** Returns the new trip's id. */
    swap(trip: DeviceTrip, journey: Journey): string {
      const { id, stored } = edits.swap(
        trip,
        dayOfJourney(trip.journey, tripZone(trip.journey, stations)),
        journey,
      );
      lightHaptic();
      showSnack({ text: t(isRepeating(trip) ? 'saved.wayOut.swappedOnce' : 'saved.wayOut.swapped') });
      void warnUnless(stored);
      return id;
    },
  };
}
