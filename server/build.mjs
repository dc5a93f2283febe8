import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';

const dependenciesOf = (manifest) => Object.keys(JSON.parse(readFileSync(manifest, 'utf8')).dependencies);

const [main = 'src/main.ts', outdir = 'dist'] = process.argv.slice(2);

const { outputFiles } = await build({
  entryPoints: { main, ops: 'src/ops/main.ts', 'import-worker': 'src/timetable/worker.ts' },
  outdir,
  write: false,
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

// Replays that start together build into one folder, and none of them may load half a file.
mkdirSync(outdir, { recursive: true });
for (const { path, contents } of outputFiles) {
  writeFileSync(`${path}.${process.pid}`, contents);
  renameSync(`${path}.${process.pid}`, path);
}
