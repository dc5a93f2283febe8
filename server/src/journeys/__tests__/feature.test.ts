import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { alert, delayed } from '@perron/dev/feeds/live-message';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { expect, test } from 'vitest';

test('up to 50 planned journeys come back in order and up to date, with their disruptions', async () => {
  const { api, query, publish } = await serverForTest({
    timetable: new GtfsFeed().trip('IC1', 'Alder 08:00, Birch 08:30').trip('IC2', 'Alder 09:00, Birch 09:30'),
  });
  const [first, second] = (await api.post('/v1/journeys').send(query('Alder', 'Birch'))).body.journeys;
  const refresh = (journeys) =>
    api.post('/v1/journeys/refresh').set('Accept-Language', 'nl').send({ journeys });
  await publish(
    delayed('IC1', 7),
    alert({ title: { en: 'Short train', nl: 'Korte trein' }, about: [{ trip: { tripId: 'IC2' } }] }),
  );

  const { body } = await refresh([second, first]).expect(200);
  expect(body.disruptions).toMatchObject([{ title: 'Korte trein' }]);
  expect(body.journeys).toMatchObject([
    { id: second.id, status: 'normal', disruptionIds: [body.disruptions[0].id] },
    { id: first.id, status: 'delayed', disruptionIds: [] },
  ]);
  await refresh(Array(50).fill(first)).expect(200);
  await refresh(Array(51).fill(first)).expect(422);
});
