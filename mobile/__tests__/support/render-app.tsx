import { sampleBackend } from '@perron/dev-mobile/backend/sample-backend';
import { SAMPLE_NOW } from '@perron/dev-mobile/backend/sample-network';
import { standInPush } from '@perron/dev-mobile/push';
import { SettableClock } from '@perron/dev/stand-ins/clock';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext, type Services } from '../../lib/services';
import { device } from './device';

/** Starts the whole app at `url` on stand-ins and Jest's fake timers, and waits for its first screen. */
export async function renderApp(url = '/', replaced: Partial<Services> = {}) {
  const services = {
    backend: sampleBackend(),
    clock: new SettableClock(SAMPLE_NOW),
    crashes: { record: jest.fn() },
    push: standInPush(),
    tiles: undefined,
    ...replaced,
  };
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await screen.findAllByRole('heading');
  await pass(50);

  return {
    ...services,
    pathname: view.getPathname,
    /** Closes the app and opens it again, with the same storage and services. */
    async restart(at = '/') {
      await pass(1000);
      view.unmount();
      return renderApp(at, services);
    },
  };
}

export const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export const setOnline = (online: boolean) =>
  act(async () => {
    device.online = online;
    for (const listener of device.networkListeners) listener({ isConnected: online });
  });
