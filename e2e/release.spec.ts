import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { scratchDatabase } from '@perron/dev/database';
import { sampleStation } from '@perron/dev/sample/stations';
import { sampleTimetable } from '@perron/dev/sample/timetable';
import { expo, npm, projectPath } from '@perron/dev/testing/builds';
import { spawnServer } from '@perron/dev/testing/server-process';
import { stationPlace } from '@perron/domain/station';
import { expect, test } from '@playwright/test';

const PRODUCTION = { EXPO_PUBLIC_API_URL: 'https://perron.example' };

const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(ending))
    .map((file) => join(folder, file));

/** The project's own files in the bundles of this folder, by their source maps. */
const bundledFiles = (folder) =>
  filesIn(folder, '.map')
    .flatMap((map) => JSON.parse(readFileSync(map, 'utf8')).sources)
    .map((source) => source.replace(projectPath('.'), '/'))
    .filter((source) => !source.includes('node_modules'));

const isTooling = (file) => /(^|\/)(dev|e2e|bench|__tests__)\//.test(file);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the app and nothing of dev/`, async () => {
    const folder = projectPath(`mobile/dist/${platform}`);
    await expo(
      'mobile',
      ['export', '--platform', platform, '--source-maps', '--no-bytecode', '--output-dir', folder],
      PRODUCTION,
    );
    const files = bundledFiles(folder);
    expect(files).toContainEqual(expect.stringMatching(/components\/map\/MapCanvas\.tsx$/));
    expect(files.filter(isTooling)).toEqual([]);
    expect(readFileSync(filesIn(folder, '.js')[0], 'utf8')).not.toMatch(/\/dev\/(pushes|tiles)/);
  });
}

test('the app asks for no media, storage or background location', async () => {
  const config = JSON.parse(await expo('mobile', ['config', '--type', 'introspect', '--json'], PRODUCTION));
  const { android, ios } = config._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const names = (removed) =>
    permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === removed)
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

  expect(names(false).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(names(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES']),
  );
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    // The development client adds this one, with a build step that takes it out of releases.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test('the built server plans from a folder with neither dev/ nor the development dependencies', async () => {
  await npm('server', ['run', 'build']);
  expect(bundledFiles(projectPath('server/dist'))).toContain('../src/main.ts');
  expect(bundledFiles(projectPath('server/dist')).filter(isTooling)).toEqual([]);

  const folder = mkdtempSync(join(tmpdir(), 'perron-release-'));
  const listed = await npm('.', ['ls', '--all', '--parseable', '--omit=dev', '--workspace=server']);
  const packages = listed.split('\n').flatMap((path) => path.match(/node_modules\/(?!@perron).*/) ?? []);
  for (const path of [
    'server/package.json',
    'server/dist',
    'server/drizzle',
    'server/pages',
    'admin/dist',
    ...packages,
  ]) {
    cpSync(projectPath(path), join(folder, path), {
      recursive: true,
      filter: (source) => basename(source) !== 'node_modules',
    });
  }
  expect(packages).not.toContain('node_modules/tsx');
  writeFileSync(join(folder, 'gtfs.zip'), sampleTimetable(Date.now()).zip());

  const database = await scratchDatabase();
  const server = await spawnServer(
    { DATABASE_URL: database.url, GTFS_URL: 'gtfs.zip', METRICS_PORT: '0' },
    { folder, words: ['server/dist/main.js'] },
  );
  try {
    await server.ready();
    const [from, to] = ['ASD', 'MT'].map(sampleStation).map(stationPlace);
    const { body } = await server.api
      .post('/v1/journeys')
      .send({ from, to, dateTime: new Date(), mode: 'depart' });
    expect(body.journeys.length).toBeGreaterThanOrEqual(5);
    await server.api.get('/admin/').expect(200, /Perron/);
    await server.api.get('/legal/privacy').expect(200);
    await server.api.get('/metrics').expect(404);

    const metrics = await fetch(`http://127.0.0.1:${/"metricsPort":(\d+)/.exec(server.output())[1]}/metrics`);
    expect(await metrics.text()).toContain(
      'perron_request_seconds_count{route="POST /v1/journeys",status="200"} 1',
    );
    const checked = await promisify(execFile)(
      process.execPath,
      ['server/dist/ops.js', 'check-feed', 'gtfs.zip'],
      { cwd: folder },
    );
    expect(checked.stdout).toContain('Sample network');
  } finally {
    await server.end();
    await database.drop();
    rmSync(folder, { recursive: true });
  }
});
