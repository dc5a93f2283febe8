import { isRide, type Journey } from '@perron/domain/journey';
import { stagesOf } from '@perron/domain/journey-state';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UNNAMED_TRAIN } from '../../lib/journey/journey-words';
import { durationMin } from '../../lib/journey/outlook';
import { radius, space, themedStyles } from '../../lib/theme';
import { Icon, PlatformSign, RIDE_ICONS, Row, Text } from '../ui';

/** The journey at a glance: each ride's type, each walk's minutes, and the platform that it starts on. */
export function StageStrip({ journey }: { journey: Journey }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [first] = journey.legs;
  return (
    <Row style={styles.strip}>
      <Row gap="xs" style={styles.stages}>
        {stagesOf(journey).map((stage, position) => (
          <View key={position} style={[styles.stage, styles.joined]}>
            {position > 0 && <Icon name="chevron-right" color="muted" size="small" />}
            {isRide(stage) ? (
              <View style={[styles.stage, styles.ride]}>
                <Icon
                  name={RIDE_ICONS[stage.kind]}
                  color={stage.cancelled ? 'muted' : 'accentInk'}
                  size="medium"
                />
                {stage.trainType !== UNNAMED_TRAIN && (
                  <Text
                    variant="smallLabel"
                    color={stage.cancelled ? 'muted' : 'ink'}
                    struck={stage.cancelled}
                    numberOfLines={1}
                    style={styles.type}
                  >
                    {stage.trainType}
                  </Text>
                )}
              </View>
            ) : (
              <View style={styles.stage}>
                <Icon name="walk" color="muted" size="medium" />
                <Text variant="small" color="muted">
                  {durationMin({ legs: [stage] })}
                </Text>
              </View>
            )}
          </View>
        ))}
      </Row>
      {first && isRide(first) && !first.cancelled && (
        <PlatformSign platforms={first} caption={t('results.platform')} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { alignItems: 'flex-start' },
  stages: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  joined: { gap: space.xs },
  stage: { flexDirection: 'row', alignItems: 'center', minHeight: space.xl, maxWidth: '100%' },
  ride: {
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.paper,
  },
  type: { flexShrink: 1 },
}));
