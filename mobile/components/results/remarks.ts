import type { Disruption } from '@perron/domain/disruption';
import type { Journey } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import type { Platforms } from '@perron/domain/trip';
import { SEVERITY_LOOKS, severityOf, worstOf } from '../../lib/disruptions/severity';
import type { JourneyWords } from '../../lib/journey/journey-words';
import { startOf } from '../../lib/journey/stops';
import type { Tone } from '../../lib/theme';
import { CHANGE_LOOKS } from '../journey/ChangeRow';
import { RIDE_ICONS, type IconName } from '../ui';

export interface Remark {
  text: string;
  icon: IconName;
  tone: Tone;
  platforms?: Platforms;
}

/** What the traveller should know before choosing this option. */
export function remarksOn(journey: Journey, disruptions: Disruption[], words: JourneyWords): Remark[] {
  const { t } = words;
  const remarks: Remark[] = [];

  ridesOf(journey).forEach((ride, index) => {
    if (index === 0 && journey.legs[0]?.kind === 'walk') {
      const stop = startOf(ride);
      remarks.push({
        tone: 'neutral',
        icon: RIDE_ICONS[ride.kind],
        text: t('results.boardAt', { time: words.shownTime(stop), station: words.name(stop) }),
        platforms: ride.cancelled ? undefined : ride,
      });
    }
    if (ride.cancelled) {
      remarks.push({
        tone: 'critical',
        icon: 'close-circle-outline',
        text: t('journey.rideCancelled', { service: words.service(ride) }),
      });
    }
    const change = journey.changes[index];
    if (change && change.state !== 'ok')
      remarks.push({ ...CHANGE_LOOKS[change.state], text: words.change(change, ride) });
  });

  const worst = worstOf(disruptions);
  if (worst) {
    const severity = severityOf(worst);
    remarks.push({ ...SEVERITY_LOOKS[severity], text: t(`results.${severity}`) });
  }
  if (journey.status === 'alternative')
    remarks.push({ tone: 'neutral', icon: 'directions-fork', text: t('results.alternative') });
  return remarks;
}
