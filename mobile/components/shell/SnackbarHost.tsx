import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarContext, type Snack } from '../../lib/snackbar';
import { radius, size, space, themedStyles } from '../../lib/theme';
import { Announced, Tappable, Text } from '../ui';

const READING_MS = 5000;
const ACTING_MS = 10_000;

/** Clear of the tab bar, and of a screen's main button. */
const LIFT = size.control + 2 * space.md + space.sm;

export function SnackbarHost({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [snack, setSnack] = useState<Snack>();

  useEffect(() => {
    if (!snack) return;
    const timer = setTimeout(() => setSnack(undefined), snack.action ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [snack]);

  function act() {
    setSnack(undefined);
    snack?.action?.onPress();
  }

  return (
    <SnackbarContext value={setSnack}>
      {children}
      {snack && (
        <View style={[styles.place, { bottom: insets.bottom + LIFT }]}>
          <Announced text={snack.text} style={styles.bar}>
            <Text variant="small" color="card" style={styles.text}>
              {snack.text}
            </Text>
            {snack.action && (
              <Tappable onPress={act} style={styles.action}>
                <Text variant="smallLabel" color="card" style={styles.actionLabel}>
                  {snack.action.label}
                </Text>
              </Tappable>
            )}
          </Announced>
        </View>
      )}
    </SnackbarContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.page,
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.ink,
  },
  text: { flex: 1, padding: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
