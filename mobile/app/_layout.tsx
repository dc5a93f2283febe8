import { Stack } from 'expo-router';
import { TripWatcher } from '../components/saved/TripWatcher';
import { AppProviders } from '../components/shell/AppProviders';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

/** Puts the tabs behind a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
      <TripWatcher />
    </AppProviders>
  );
}
