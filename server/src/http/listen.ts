import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { MessageClasses } from './message-classes';

const DRAIN_MS = 10_000;

export interface Listener {
  port: number;
  /** Stops accepting, and resolves once the requests under way are answered or the patience runs out. */
  close(patienceMs?: number): Promise<void>;
}

export async function listen(
  handler: RequestListener,
  port: number,
  host: string,
  classes?: MessageClasses,
): Promise<Listener> {
  // Longer than the usual proxy's 60 seconds, so that the proxy is the one to close an idle connection.
  const server = createServer({ ...classes, keepAliveTimeout: 65_000 }, handler);
  await once(server.listen({ port, host, backlog: 4096 }), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close(patienceMs = DRAIN_MS) {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), patienceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
