// These two set themselves up, which must not wait for their first use.
import './lib/announce';
import './lib/i18n';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { loadFonts } from './lib/fonts';
import { ServicesContext, type Services } from './lib/services';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();
// The files are read while the router starts.
void loadFonts();

/** The whole app. Each entry point hands in its own services. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
