import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const dependenciesOf = (manifest) => Object.keys(JSON.parse(readFileSync(manifest, 'utf8')).dependencies);

const [main = 'src/main.ts', outdir = 'dist'] = process.argv.slice(2);

await build({
  entryPoints: { main, ops: 'src/ops/main.ts', 'import-worker': 'src/timetable/worker.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // domain/ is TypeScript source, so it goes into the bundle; packages from npm stay outside.
  external: ['package.json', '../domain/package.json']
    .flatMap(dependenciesOf)
    .filter((name) => name !== '@perron/domain'),
});
