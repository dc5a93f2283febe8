import { isRepeating } from '@perron/domain/repeats';
import { toMs } from '@perron/domain/time';
import { hasArrived, watchedFromMs } from '@perron/domain/watching';
import { useTranslation } from 'react-i18next';
import { useAccount, useTraveller } from '../account/traveller';
import { useOffer } from '../account/use-offer';
import { useFormat } from '../format/use-format';
import { usePushPermission } from '../push/use-push-permission';
import { useStations } from '../stations/use-stations';
import { isAnothers, type DeviceTrip } from './device-trip';
import { openAccount, openSignIn } from './links';
import { tripZone } from './use-saved-trips';
import { useTripActions } from './use-trip-actions';

export interface TripAlerts {
  label: string;
  detail?: string;
  /** True only when an alert would really be sent. */
  on: boolean;
  /** Something else stands in the way, which `toggle` leads to. */
  hindered?: boolean;
  toggle(): void;
}

/** A trip's alert switch, which explains itself. Nothing where there can be no alerts. */
export function useTripAlerts(trip: DeviceTrip, nowMs: number): TripAlerts | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = tripZone(trip.journey, useStations());
  const offer = useOffer();
  const { user } = useAccount();
  const { edits } = useTraveller();
  const { permission, enable } = usePushPermission();
  const { change } = useTripActions();

  const hindered = (label: string, toggle: () => void, detail?: string) => ({
    label,
    detail,
    toggle,
    on: false,
    hindered: true,
  });

  function watch() {
    const fromMs = watchedFromMs(trip.journey);
    if (trip.syncState === 'local') return t('saved.alerts.afterSync');
    if (nowMs < fromMs) return t('saved.alerts.from', { time: format.time(fromMs, zone) });
    if (!trip.checkedAt || toMs(trip.checkedAt) < fromMs) return t('saved.alerts.watching');
    return t('saved.alerts.checked', { time: format.time(trip.checkedAt, zone) });
  }

  if (!offer.alerts || (!isRepeating(trip) && hasArrived(trip.journey, nowMs))) return undefined;
  if (!user) return hindered(t('saved.alerts.signIn'), openSignIn);
  if (isAnothers(trip, user.id)) {
    const copy = () => edits.copyTo(user.id, { ...trip, notify: true });
    return hindered(t('saved.alerts.copy'), copy, t('saved.alerts.anothers'));
  }
  if (trip.refusal) return hindered(t('saved.alerts.retry'), () => change(trip, { notify: true }));
  if (!user.notify) return hindered(t('saved.alerts.muted'), openAccount);
  if (trip.notify && (permission === 'denied' || permission === 'undetermined')) {
    return hindered(t(`saved.alerts.${permission}`), enable, t('saved.alerts.notAllowed'));
  }
  return {
    label: t('saved.alerts.label'),
    detail: trip.notify ? watch() : t('saved.alerts.off'),
    on: trip.notify,
    toggle: () => change(trip, { notify: !trip.notify }),
  };
}
