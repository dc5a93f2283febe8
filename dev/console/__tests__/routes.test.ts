import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { sampleTimetable } from '../../sample/timetable';
import { SampleTraffic } from '../../sample/traffic';
import { serverForTest } from '../../testing/server-for-test';
import { at, TEST_DAY } from '../../testing/test-day';
import { plannedJourney, signedInPhone } from '../../testing/traveller';
import { consoleRoutes } from '../routes';

test("lists a saved trip's train, delays it, and shows the code and the push", async () => {
  const server = await serverForTest({ timetable: sampleTimetable(at('07:00')) });
  const traffic = new SampleTraffic(server.clock);
  server.feed.live = traffic.entities;
  const devConsole = supertest(express().use(consoleRoutes(server, server.context, traffic)));
  const state = async () => (await devConsole.get('/state?station=UT')).text;

  const phone = await signedInPhone(server);
  await phone.save(
    await plannedJourney(server, 'IC811', server.query('ASD', 'BD', { dateTime: at('07:30') })),
  );
  expect(await state()).toContain('07:38 IC 811 to Breda');
  expect(await state()).toContain(server.inbox.codeFor(phone.email));

  await devConsole
    .post('/incident')
    .type('form')
    .send({ tripId: 'IC811', day: TEST_DAY, stationId: 'ASD', what: 'delay6' })
    .expect(204);
  await expect.poll(state).toContain('07:38 to Breda is 6 min late');

  const { departures } = (await server.api.get('/v1/stations/UT/departures')).body;
  expect(departures.some(({ delayMin }) => delayMin === 7)).toBe(true);
  expect(departures.some(({ cancelled }) => cancelled)).toBe(true);
  expect(departures.some((row) => (row.platformActual ?? row.platformPlanned) !== row.platformPlanned)).toBe(
    true,
  );
});
