import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation';
import { size, space, themedStyles } from '../../lib/theme';
import { useRoom } from '../../lib/use-room';
import { IconButton } from './design-system/Button';
import { Text } from './design-system/Text';
import { usePullToRefresh } from './use-pull-to-refresh';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a large title and no Back. */
  tab?: boolean;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Stays in place under the title. */
  header?: ReactNode;
  /** Stays in place at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Off for a map, or a list that scrolls by itself. The content then has no gutter. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** The frame of every screen: title, safe areas, keyboard, and a readable width on a wide display. */
export function Screen({
  title,
  subtitle,
  tab,
  actions,
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { narrow } = useRoom();
  const refreshControl = usePullToRefresh(onRefresh);
  const safe = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      <View style={[styles.filling, safe]}>
        <View style={[styles.column, styles.titleRow, tab && styles.tabTitleRow]}>
          {!tab && <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
          <View style={styles.filling}>
            <Text variant={tab ? 'display' : 'title'} level={1} numberOfLines={subtitle ? 2 : 3}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted" numberOfLines={narrow ? 1 : 2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
        {header ? <View style={[styles.column, styles.header]}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.filling]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  filling: { flex: 1 },
  column: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.xs,
  },
  tabTitleRow: { minHeight: size.touch + space.lg, paddingLeft: space.md },
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: { gap: space.sm, padding: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
