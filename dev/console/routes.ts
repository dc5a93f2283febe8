import { readFileSync } from 'node:fs';
import { clockTime } from '@perron/domain/time';
import type { Context } from '@perron/server/feature';
import express, { Router } from 'express';
import Mustache from 'mustache';
import { z } from 'zod';
import { SAMPLE_EDITOR } from '../sample/editor';
import type { Incident } from '../sample/incidents';
import { SAMPLE_STATIONS } from '../sample/stations';
import type { SampleTraffic } from '../sample/traffic';
import type { StandIns } from '../stand-in-server';
import { codeIn } from '../stand-ins/inbox';
import { savedTrains, trainsLeaving } from './trains';

const NEWEST = 8;

const read = (file: string) => readFileSync(new URL(file, import.meta.url), 'utf8');
const newest = <Item>(items: Item[]) => items.slice(-NEWEST).reverse();

const Press = z.object({
  tripId: z.string(),
  day: z.string(),
  stationId: z.string(),
  what: z.enum(['delay6', 'delay7', 'delay20', 'platform', 'cancel', 'restore']),
});

const incidentOf = ({ what, stationId }: z.infer<typeof Press>): Incident =>
  ({
    delay6: { delayMin: 6 },
    delay7: { delayMin: 7 },
    delay20: { delayMin: 20 },
    platform: { movedAt: stationId },
    cancel: { cancelled: true },
    restore: { delayMin: 0, movedAt: undefined, cancelled: false },
  })[what];

/** The dev console. `traffic` is left out when a real feed is in use. */
export function consoleRoutes(
  { feed, inbox, pushes }: StandIns,
  context: Context,
  traffic?: SampleTraffic,
): Router {
  const sampleState = async (stationId: string) => ({
    cut: feed.cut,
    staleSeconds: context.settings.GTFS_RT_STALE_SECONDS,
    lists: [
      {
        title: 'Trains of saved trips',
        trains: await savedTrains(context),
        empty: 'Sign in and save a trip in the app, then delay its train here.',
      },
      {
        title: 'Leaving',
        stations: SAMPLE_STATIONS.map(({ id, name }) => ({ id, name, chosen: id === stationId })).sort(
          (a, b) => a.name.localeCompare(b.name),
        ),
        trains: trainsLeaving(context, stationId),
        empty: 'No departures in the next 2 hours.',
      },
    ],
  });

  return Router()
    .get('/', (_request, response) => response.send(read('page.html')))
    .get('/state', async (request, response) => {
      const { plan, live } = context.snapshots.current();
      response.send(
        Mustache.render(read('state.mustache'), {
          network: plan.name,
          timeZone: plan.timeZone,
          time: clockTime(context.clock.now(), plan.timeZone),
          liveState: live.state,
          editor: SAMPLE_EDITOR,
          messages: newest(inbox.messages).map((message) => ({ ...message, code: codeIn(message) })),
          pushes: newest(pushes.sent),
          sample: traffic && (await sampleState(String(request.query.station))),
        }),
      );
    })
    .post('/incident', express.urlencoded(), (request, response) => {
      const press = Press.parse(request.body);
      traffic?.cause(press.tripId, press.day, incidentOf(press));
      response.sendStatus(204);
    })
    .post('/feed', (_request, response) => {
      feed.cut = !feed.cut;
      response.sendStatus(204);
    });
}
