import { ImportedData } from '@perron/server/places/imported-data';
import { createWalking } from '@perron/server/walking/walking';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/server-for-test';
import { seedAddresses } from '../addresses';
import { sampleStation } from '../stations';

test('a sample address is found once, however often it is seeded, and streets lead to its station', async () => {
  const { api, context } = await serverForTest({
    settings: { LOG_LEVEL: 'silent', GTFS_REFRESH_SECONDS: '600' },
  });
  await seedAddresses(context.db);
  await seedAddresses(context.db);

  const { places } = (await api.get('/v1/places?q=kerkstraat 12 utrecht')).body;
  expect(places.map(({ label }) => label)).toEqual(['Kerkstraat 12, Utrecht']);
  const [walk] = await createWalking(new ImportedData(context)).from(places[0], [sampleStation('UT')], {});
  expect(walk.trace().streets[0]).toBe('Kerkstraat');
});
