import { sampleTimetable } from '@perron/dev/sample/timetable';
import { at } from '@perron/dev/testing/test-day';
import { startTestServer, type TestServer, type TestServerOptions } from '@perron/dev/testing/test-server';
import { test as base, expect } from '@playwright/test';
import { installApp, type Phone } from './phone';

interface Fixtures {
  /** By default the sample network at 07:00 on the test day, with a live feed that says nothing. */
  serverOptions: TestServerOptions;
  server: TestServer;
  app: Phone;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const timetable = serverOptions.timetable ?? sampleTimetable(serverOptions.now ?? at('07:00'));
    const server = await startTestServer({ ...serverOptions, timetable });
    await provide(server);
    await server.stop();
  },

  async app({ server, page }, provide) {
    const crashes: string[] = [];
    page.on('pageerror', ({ message }) => crashes.push(message));
    await provide(await installApp(page, server));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
