import type { Disruption } from '@perron/domain/disruption';
import { isRide } from '@perron/domain/journey';
import { stagesOf } from '@perron/domain/journey-state';
import type { PlannedJourney } from '@perron/domain/planning';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { needsOf } from '../../lib/journey/access';
import { useJourneyWords } from '../../lib/journey/journey-words';
import { disruptionsOf } from '../../lib/journey/outlook';
import { tripsPerBoarding } from '../../lib/journey/stops';
import { space } from '../../lib/theme';
import { Card } from '../ui';
import { ChangeRow } from './ChangeRow';
import { RideLeg } from './RideLeg';
import { WalkLeg } from './WalkLeg';

export function JourneyLegs({ query, journey, disruptions }: PlannedJourney & { disruptions: Disruption[] }) {
  const day = useJourneyWords().day(journey);
  const stages = stagesOf(journey);
  const rides = stages.filter(isRide);
  const trips = tripsPerBoarding(journey);

  return (
    <Card style={styles.card}>
      {/* Keyed by position, so that a refresh keeps the focus and the unfolded stops. */}
      {stages.map((stage, position) => {
        const [first, last] = [position === 0, position === stages.length - 1];
        if (!isRide(stage))
          return <WalkLeg key={position} walk={stage} day={day} first={first} last={last} />;
        const index = rides.indexOf(stage);
        const change = journey.changes[index];
        return (
          <Fragment key={position}>
            <RideLeg
              ride={stage}
              trips={trips[index] ?? [stage]}
              day={day}
              disruptions={disruptionsOf(stage, disruptions)}
              needs={needsOf(query.options)}
              above={first ? undefined : 'walk'}
              below={last ? undefined : 'walk'}
            />
            {change && <ChangeRow change={change} before={stage} />}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.sm } });
