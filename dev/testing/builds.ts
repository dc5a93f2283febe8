import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

/** A path in the project. */
export const projectPath = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Runs npm in a folder of the project. A failure carries all that it printed. */
export async function npm(
  folder: string,
  words: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)('npm', words, {
    cwd: projectPath(folder),
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  return stdout;
}

export const expo = (
  project: 'mobile' | 'dev/mobile',
  words: string[],
  environment: NodeJS.ProcessEnv = {},
) =>
  npm(project, ['exec', '--', 'expo', ...words], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...environment,
  });
