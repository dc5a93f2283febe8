import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../lib/format/use-format';
import { WEEK } from '../../lib/saved/trip-words';
import { radius, space, themedStyles } from '../../lib/theme';
import { Tappable, Text } from '../ui';

/** Narrower than other targets, so that a week fits on one line of most phones. */
const DAY_WIDTH = 44;

export function WeekdayPicker({ chosen, onToggle }: { chosen: number[]; onToggle(weekday: number): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="group" aria-label={t('saved.repeat.days')} style={styles.week}>
      {WEEK.map((weekday) => {
        const checked = chosen.includes(weekday);
        return (
          <Tappable
            key={weekday}
            role="checkbox"
            aria-checked={checked}
            aria-label={format.weekday(weekday, 'wide')}
            onPress={() => onToggle(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, checked && styles.checked]}>
              <Text variant="smallLabel" color={checked ? 'card' : 'muted'}>
                {format.weekday(weekday).slice(0, 2)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexBasis: '14%', minWidth: DAY_WIDTH, alignItems: 'center', justifyContent: 'center' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DAY_WIDTH - space.xs,
    minHeight: DAY_WIDTH - space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
