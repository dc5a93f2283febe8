import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** For saving and pulling to refresh. Some phones have no motor. */
export const lightHaptic = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
