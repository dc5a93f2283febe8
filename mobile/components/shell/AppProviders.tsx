import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { TravellerContext } from '../../lib/account/traveller';
import { ApiContext } from '../../lib/api/use-api';
import { StationsProvider } from '../../lib/stations/use-stations';
import { StoresContext } from '../../lib/storage/use-store';
import { useStartUp } from '../../lib/use-start-up';
import { Gestures } from './Gestures';
import { SnackbarHost } from './SnackbarHost';
import { Themed } from './Themed';

export function AppProviders({ children }: PropsWithChildren) {
  const { ready, api, queryClient, openStore, traveller } = useStartUp();
  return (
    <Themed>
      {ready && (
        <ApiContext value={api}>
          <QueryClientProvider client={queryClient}>
            <StoresContext value={openStore}>
              <TravellerContext value={traveller}>
                <StationsProvider>
                  <Gestures>
                    <SnackbarHost>{children}</SnackbarHost>
                  </Gestures>
                </StationsProvider>
              </TravellerContext>
            </StoresContext>
          </QueryClientProvider>
        </ApiContext>
      )}
    </Themed>
  );
}
