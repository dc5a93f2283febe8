import { open } from 'node:fs/promises';
import { localDay, systemClock } from '@perron/domain/time';
import { Command } from 'commander';
import { importInWorker } from '../feeds/timetable-import';
import { problemLine } from '../gtfs/problems';
import type { FeedReport } from '../gtfs/read-feed';
import type { Omission } from '../gtfs/routes';
import { readSomeSettings } from '../settings';
import { dateOf, dayOf } from '../timetable/calendar';
import type { Timetable } from '../timetable/timetable';
import { progressLine } from './progress';

const OMISSIONS: [Omission, string][] = [
  ['otherAgency', 'of agencies that are not kept'],
  ['otherMode', 'of modes that Perron does not plan, such as ferries'],
  ['onDemand', 'on demand'],
  ['neverRuns', 'without a day to run on'],
  ['broken', 'broken'],
];

const count = (amount: number) => amount.toLocaleString('en');

function validity({ firstDay, lastDay, timeZone }: Timetable): string {
  const today = dayOf(localDay(systemClock.now(), timeZone));
  const period = `${dateOf(firstDay)} to ${dateOf(lastDay)}`;
  if (today > lastDay) return `${period} (ended)`;
  return `${period} (${today < firstDay ? 'not begun' : `days left: ${count(lastDay - today)}`})`;
}

function describe(plan: Timetable, { trips, omitted, problems, problemCount }: FeedReport): string[] {
  const facts = [
    ['Agencies', plan.agencies.map(({ id, name }) => (id ? `${name} (${id})` : name)).join(', ')],
    ['Time zone', plan.timeZone],
    ['Valid', validity(plan)],
    ['Stations', count(plan.stations.length)],
    ['Routes', count(new Set(plan.routes.map(({ id }) => id)).size)],
    ['Trips', count(trips)],
    ['Stop times', count(plan.calls.stop.length)],
    ...OMISSIONS.filter(([why]) => omitted[why] > 0).map(([why, words]) => [
      'Trips left out',
      `${count(omitted[why])} ${words}`,
    ]),
    ['Problems', count(problemCount)],
  ];
  const inOrder = problems.toSorted((a, b) => a.file.localeCompare(b.file) || a.line - b.line);
  const unlisted = problemCount - problems.length;
  return [
    ...inOrder.map(problemLine),
    ...(unlisted > 0 ? [`… and ${count(unlisted)} more`] : []),
    'The file is usable.',
    ...facts.map(([name, value]) => `${name.padEnd(16)}${value}`),
  ];
}

async function checkFeed(path: string): Promise<void> {
  const { GTFS_AGENCIES: agencies } = readSomeSettings(process.env, ['GTFS_AGENCIES']);
  const zip = await open(path);
  const progress = progressLine();
  const { plan, used, refused } = await importInWorker(
    { files: [{ hash: path, zip }], agencies },
    { onProgress: (fraction) => progress.show('Reading', fraction) },
  ).finally(() => zip.close());
  progress.clear();
  if (!plan) throw new Error(`The file is unusable. ${refused[0].reason}`);
  console.log(describe(plan, used[0].report).join('\n'));
}

export const checkFeedCommand = new Command('check-feed')
  .description('read a GTFS file as the server would, and report its counts, validity and problems')
  .argument('<file>', 'a GTFS zip')
  .action(checkFeed);
