import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, without moving its focus. */
export const announce = (text: string) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
