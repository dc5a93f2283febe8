import { useTranslation } from 'react-i18next';
import { useAccount } from '../../lib/account/traveller';
import type { DeviceTrip } from '../../lib/saved/device-trip';
import { useTripActions } from '../../lib/saved/use-trip-actions';
import { useTripAlerts } from '../../lib/saved/use-trip-alerts';
import { useNow } from '../../lib/use-now';
import { ThresholdRow } from '../account/ThresholdRow';
import { ListRow, RowsCard, Sheet } from '../ui';
import { AlertSwitch } from './AlertSwitch';
import { RepeatSettings } from './RepeatSettings';

interface Props {
  trip: DeviceTrip;
  onClose(): void;
  onDeleted?(): void;
}

/** Every change holds at once, so there is nothing to confirm. */
export function TripSettingsSheet({ trip, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { change, remove } = useTripActions();
  const nowMs = useNow();
  const alerts = useTripAlerts(trip, nowMs);

  function toggleAlerts() {
    if (alerts?.hindered) onClose();
    alerts?.toggle();
  }

  function deleteTrip() {
    onClose();
    onDeleted?.();
    remove(trip);
  }

  return (
    <Sheet title={t('saved.settings.title')} onClose={onClose}>
      <RepeatSettings trip={trip} nowMs={nowMs} onChange={(repetition) => change(trip, repetition)} />
      {alerts && (
        <RowsCard>
          <AlertSwitch {...alerts} toggle={toggleAlerts} />
          {alerts.on && user && (
            <ThresholdRow
              thresholdMin={trip.thresholdMin ?? user.thresholdMin}
              onChange={(thresholdMin) => change(trip, { thresholdMin })}
            />
          )}
        </RowsCard>
      )}
      <RowsCard>
        <ListRow icon="trash-can-outline" color="critical" title={t('saved.delete')} onPress={deleteTrip} />
      </RowsCard>
    </Sheet>
  );
}
