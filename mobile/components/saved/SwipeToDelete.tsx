import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, size, space, themedStyles } from '../../lib/theme';
import { useGesturesReady } from '../shell/Gestures';
import { Icon, Text } from '../ui';

interface Props {
  onDelete(): void;
  /** A swipe by mouse ends in a click on whatever it began on, so each press inside goes through `unlessSwiped`. */
  children(unlessSwiped: (press: () => void) => void): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [swiping, setSwiping] = useState(false);
  const content = children((press) => swiping || press());
  if (!useGesturesReady()) return content;
  return (
    <Swipeable
      rightThreshold={2 * size.control}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={styles.beneath}>
          <Icon name="trash-can-outline" color="critical" />
          <Text variant="smallLabel" color="critical">
            {t('saved.swipeDelete')}
          </Text>
        </View>
      )}
    >
      {content}
    </Swipeable>
  );
}

const useStyles = themedStyles((colors) => ({
  beneath: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.critical.fill,
  },
}));
