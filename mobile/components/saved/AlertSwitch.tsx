import type { TripAlerts } from '../../lib/saved/use-trip-alerts';
import { SwitchRow } from '../ui';

export function AlertSwitch({ label, detail, on, toggle }: TripAlerts) {
  const icon = on ? 'bell-ring-outline' : 'bell-off-outline';
  return <SwitchRow icon={icon} label={label} detail={detail} value={on} onChange={() => toggle()} />;
}
