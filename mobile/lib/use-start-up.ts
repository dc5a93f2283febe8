import AsyncStorage from '@react-native-async-storage/async-storage';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { secretStorage } from './account/secret-storage';
import { createTraveller } from './account/traveller';
import { createApi } from './api/client';
import { readInstallId } from './api/install-id';
import { loadFonts } from './fonts';
import { i18n, useSystemLanguage } from './i18n';
import { keepQueries } from './query/kept-queries';
import { followDevice, readConnection } from './query/online';
import { createQueryClient } from './query/query-client';
import { useServices, type Services } from './services';
import { storeOpener } from './storage/use-store';

function createParts({ backend, clock, crashes }: Services) {
  let installId: Promise<string> | undefined;
  const api = createApi(backend, {
    installId: () => (installId ??= readInstallId()),
    language: () => i18n.language,
  });
  return {
    api,
    traveller: createTraveller(api, clock, AsyncStorage, secretStorage),
    queryClient: createQueryClient(crashes),
    openStore: storeOpener(),
  };
}

/** Builds what the screens share, and holds the splash screen until fonts and stored data are read. */
export function useStartUp() {
  const services = useServices();
  const [parts] = useState(() => createParts(services));
  const [ready, setReady] = useState(false);

  useSystemLanguage();
  useEffect(() => followDevice(), []);
  useEffect(() => {
    const reads = [loadFonts(), keepQueries(parts.queryClient), parts.traveller.load(), readConnection()];
    void Promise.all(reads).then(() => setReady(true));
  }, [parts]);
  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return { ready, ...parts };
}
