import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../../lib/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const CHOICE_ROLES = ['radio', 'tab', 'checkbox'];

/** In a browser, Pressable answers the space bar only for buttons. */
const PRESS_ON_SPACE = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  },
});

/** The base of everything that is tapped: large enough for a thumb, and it shows the press. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps) {
  return (
    <Pressable
      role={role}
      {...(CHOICE_ROLES.includes(role) && PRESS_ON_SPACE)}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
});
