import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { size, space, themedStyles } from '../../lib/theme';
import { Icon, Tappable, Text } from '../ui';

export const TABS = [
  { route: 'index', word: 'planner', icon: 'train', activeIcon: 'train' },
  { route: 'departures', word: 'departures', icon: 'clock-outline', activeIcon: 'clock' },
  { route: 'disruptions', word: 'disruptions', icon: 'alert-outline', activeIcon: 'alert' },
  { route: 'saved', word: 'saved', icon: 'bookmark-outline', activeIcon: 'bookmark' },
  { route: 'account', word: 'account', icon: 'account-outline', activeIcon: 'account' },
] as const;

/** Unlike the stock bar, it gives a long label more room, so that none is cut on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, word, icon, activeIcon }, index) => {
          const active = state.index === index;
          const color = active ? 'accentInk' : 'muted';
          const label = t(`common.tabs.${word}`);
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={active}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => navigation.navigate(route, state.routes[index]?.params)}
              style={styles.tab}
            >
              <Icon name={active ? activeIcon : icon} color={color} />
              <Text variant="tab" color={color} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.page },
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
}));
