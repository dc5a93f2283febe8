import { isRide, type Journey } from '@perron/domain/journey';
import { stagesOf } from '@perron/domain/journey-state';
import { Fragment } from 'react';
import { View } from 'react-native';
import { durationMin } from '../../lib/journey/outlook';
import { radius, space, themedStyles } from '../../lib/theme';
import { Icon, RIDE_ICONS, Row, Text } from '../ui';

/** The journey at a glance: each ride's type, and each walk's minutes. */
export function StageStrip({ journey }: { journey: Journey }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {stagesOf(journey).map((stage, position) => (
        <Fragment key={position}>
          {position > 0 && <Icon name="chevron-right" color="muted" size="small" />}
          {isRide(stage) ? (
            <View style={[styles.stage, styles.ride]}>
              <Icon
                name={RIDE_ICONS[stage.kind]}
                color={stage.cancelled ? 'muted' : 'accentInk'}
                size="medium"
              />
              <Text
                variant="smallLabel"
                color={stage.cancelled ? 'muted' : 'ink'}
                struck={stage.cancelled}
                numberOfLines={1}
                style={styles.type}
              >
                {stage.trainType}
              </Text>
            </View>
          ) : (
            <View style={styles.stage}>
              <Icon name="walk" color="muted" size="medium" />
              <Text variant="small" color="muted">
                {durationMin({ legs: [stage] })}
              </Text>
            </View>
          )}
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flexDirection: 'row', alignItems: 'center', minHeight: space.xl, maxWidth: '100%' },
  ride: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.paper,
  },
  type: { flexShrink: 1 },
}));
