import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { projectPath } from '@perron/dev/testing/builds';
import type { TestServer } from '@perron/dev/testing/test-server';
import type { Moment } from '@perron/domain/time';
import type { Page } from '@playwright/test';
import { look } from './look';

const APP_FOLDER = projectPath('dev/mobile/dist');
const SERVER_PATHS = /^\/(v1|admin|dev|legal|shared|pages)(\/|$)/;

function appFile(url: string): string {
  const file = join(APP_FOLDER, decodeURIComponent(new URL(url).pathname));
  return extname(file) && existsSync(file) ? file : join(APP_FOLDER, 'index.html');
}

export type Phone = Awaited<ReturnType<typeof installApp>>;

/** Makes a page act as a phone: the app's own files come from disk, so it also starts without a network. */
export async function installApp(page: Page, server: TestServer) {
  const context = page.context();
  await context.clock.install({ time: server.clock.now() });
  await context.route(
    ({ origin, pathname }) => origin === server.url && !SERVER_PATHS.test(pathname),
    (route) => route.fulfill({ path: appFile(route.request().url()) }),
  );

  return {
    page,
    /** Starts the app afresh, keeping what it has stored. */
    open: (path = '/') => page.goto(server.url + path),
    tab: (name: string) => page.getByRole('tab', { name, exact: true }).last().click(),
    setOffline: (offline: boolean) => context.setOffline(offline),
    look: (name: string) => look(page, name),

    /** Sets the clocks of both the server and the phone. */
    async setTime(moment: Moment) {
      server.clock.set(moment);
      await context.clock.setSystemTime(server.clock.now());
    },
  };
}
