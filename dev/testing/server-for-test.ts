import { onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

/** A server that lasts as long as the running Vitest test. */
export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}
