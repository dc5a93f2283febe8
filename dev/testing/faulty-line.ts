import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `deaf` passes a request on, and loses its answer. */
export type LineState = 'working' | 'refusing' | 'hanging' | 'rubbish' | 'deaf';

const RUBBISH = 'HTTP/1.1 200 OK\r\nContent-Length: 20\r\n\r\n<html>Sign in</html>';

/** A relay in front of one of the test's own services, which breaks when told to. */
export async function faultyLine(serviceUrl: string, usualPort = 0) {
  const { hostname, port } = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  const tracked = (socket: Socket) => {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  };
  let state: LineState = 'working';
  let calls = 0;

  const relay = createServer((caller) => {
    calls++;
    tracked(caller);
    if (state === 'refusing') return caller.resetAndDestroy();
    if (state === 'hanging') return caller.resume();
    if (state === 'rubbish') return caller.resume().end(RUBBISH);
    const service = tracked(connect(Number(port) || usualPort, hostname));
    caller.on('close', () => service.destroy()).pipe(service);
    return state === 'deaf' ? service.resume() : service.pipe(caller);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function become(next: LineState) {
    [state, calls] = [next, 0];
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(serviceUrl), { host: `127.0.0.1:${(relay.address() as AddressInfo).port}` })
      .href,
    /** Also cuts the connections that are open. */
    become,
    callsSinceChange: () => calls,
    close() {
      become('refusing');
      relay.close();
    },
  };
}
