import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { listen } from '@perron/server/http/listen';
import supertest from 'supertest';
import { projectPath } from './builds';
import { until } from './until';

const REPLAY = { folder: projectPath('.'), words: ['--import', 'tsx', 'dev/replay.ts'] };

async function freePort(): Promise<number> {
  const probe = await listen(() => undefined, 0, '127.0.0.1');
  await probe.close();
  return probe.port;
}

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** The server with its real services, in a process of its own. */
export async function spawnServer(settings: Record<string, string>, { folder, words } = REPLAY) {
  const port = await freePort();
  const env = {
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: String(port),
    REQUESTS_PER_MINUTE: '100000000',
    ...settings,
  };
  const child = spawn(process.execPath, words, { cwd: folder, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const url = `http://127.0.0.1:${port}`;

  const answers = (path: string) =>
    until(
      path,
      async () => {
        if (child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
        return (await fetch(url + path).catch(() => undefined))?.ok;
      },
      120_000,
    );

  return {
    url,
    pid: child.pid,
    api: supertest(url),
    output: () => output,
    alive: () => answers('/healthz'),
    ready: () => answers('/readyz'),

    /** Resolves to the exit code. */
    async end(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
