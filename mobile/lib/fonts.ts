// One import for each weight: a package's index would bundle all of its files.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import createIconSet from '@expo/vector-icons/createIconSet';
import { loadAsync } from 'expo-font';
import glyphs from '../assets/icon-glyphs.json';

/** The Material Community Icons that the app names. After naming another, run `npm run icons`. */
export const IconFont = createIconSet(glyphs, 'perron-icons', require('../assets/icons.ttf'));

const fonts = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  PlayfairDisplay_600SemiBold,
  PlayfairDisplay_700Bold,
  ...IconFont.font,
};

let loading: Promise<void> | undefined;

/** Never rejects: the system's font stands in for one that fails. */
export const loadFonts = () => (loading ??= loadAsync(fonts).catch(() => undefined));
