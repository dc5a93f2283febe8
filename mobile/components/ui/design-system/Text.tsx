import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typography, useInk, type Ink } from '../../../lib/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: Ink;
  /** Tabular figures, for times, delays and platforms. */
  figures?: boolean;
  struck?: boolean;
  centered?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  figures,
  struck,
  centered,
  level,
  style,
  ...rest
}: Props) {
  const serif = variant === 'display' || variant === 'title';
  return (
    <NativeText
      // Titles are large already, and at twice the size one word would not fit a line.
      maxFontSizeMultiplier={serif ? 1.4 : undefined}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles[variant],
        figures && styles.figures,
        struck && styles.struck,
        centered && styles.centered,
        { color: useInk(color) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  figures: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  centered: { textAlign: 'center' },
});
