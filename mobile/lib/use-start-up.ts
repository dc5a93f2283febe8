import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { createApi } from './api/client';
import { readInstallId } from './api/install-id';
import { fonts } from './fonts';
import { i18n, useSystemLanguage } from './i18n';
import { keepQueries } from './query/kept-queries';
import { followDevice, readConnection } from './query/online';
import { createQueryClient } from './query/query-client';
import { useServices, type Services } from './services';
import { storeOpener } from './storage/use-store';

function createParts({ backend, crashes }: Services) {
  let installId: Promise<string> | undefined;
  return {
    api: createApi(backend, {
      installId: () => (installId ??= readInstallId()),
      language: () => i18n.language,
    }),
    queryClient: createQueryClient(crashes),
    openStore: storeOpener(),
  };
}

/** Builds what the screens share, and holds the splash screen until fonts and kept answers are read. */
export function useStartUp() {
  const services = useServices();
  const [parts] = useState(() => createParts(services));
  const [restored, setRestored] = useState(false);
  const [fontsLoaded, fontError] = useFonts(fonts);
  const ready = restored && (fontsLoaded || fontError !== null);

  useSystemLanguage();
  useEffect(() => followDevice(), []);
  useEffect(() => {
    void Promise.all([keepQueries(parts.queryClient), readConnection()]).then(() => setRestored(true));
  }, [parts]);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return { ready, ...parts };
}
