import { GtfsFeed, zipFiles } from '@perron/dev/feeds/gtfs-feed';
import { fileOf, timetableOf } from '@perron/dev/testing/timetable-of';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { expect, test } from 'vitest';
import { problemLine } from '../problems';
import { readFeed } from '../read-feed';

const clean = new GtfsFeed()
  .station('A', { stop_name: 'Liège, "Guillemins"', stop_lat: 50.62 })
  .trip('IC1', 'A/4 08:00, B 08:30-08:32, C 09:00')
  .files();

const each = (change) =>
  Object.fromEntries(Object.entries(clean).map(([name, text]) => [name, change(text)]));
const renamed = (rename) =>
  Object.fromEntries(Object.entries(clean).map(([name, text]) => [rename(name), text]));
const rewritten = (change, dialect = {}) => each((text) => stringify(change(parse(text)), dialect));
const eachCell = (change, dialect) => rewritten((rows) => rows.map((row) => row.map(change)), dialect);
const without = (file) => Object.fromEntries(Object.entries(clean).filter(([name]) => name !== file));

const planOf = async (zip) => ({ ...(await timetableOf(zip)), version: '' });
const problemsOf = async (files) =>
  (await readFeed(fileOf(zipFiles(files)).zip, {})).report.problems.map(problemLine);

/** Changes the zip's own record of its first table. */
function withFirstEntry(change) {
  const zip = Buffer.from(zipFiles(clean));
  change(zip.subarray(zip.indexOf('PK\x01\x02')));
  return zip;
}

test.each(
  Object.entries({
    'a byte-order mark': each((text) => `\uFEFF${text}`),
    'a byte-order mark before quotes': eachCell(String, { quoted: true, bom: true }),
    'Windows line ends': each((text) => text.replaceAll('\n', '\r\n')),
    'old Mac line ends': each((text) => text.replaceAll('\n', '\r')),
    'empty rows': each((text) => `\n${text.replaceAll('\n', '\n\n')},,,\n`),
    'no last line end': each((text) => text.trimEnd()),
    'a title above the header': each((text) => `Timetable, summer\n\n${text}`),
    'semicolons and decimal commas': eachCell((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'), {
      delimiter: ';',
    }),
    tabs: eachCell(String, { delimiter: '\t' }),
    padding: eachCell((cell) => ` ${cell}  `),
    'times as a spreadsheet shows them': each((text) => text.replace(/\b0(\d:\d\d):00/g, '$1')),
    'whole numbers with a point': eachCell((cell) => cell.replace(/^\d+$/, '$&.0')),
    'headers in words': each((text) => text.replaceAll('_', ' ')),
    'accents as separate marks': each((text) => text.normalize('NFD')),
    'capital headers': rewritten(([header, ...rows]) => [header.map((name) => name.toUpperCase()), ...rows]),
    'other columns, in another order': rewritten((rows) => rows.map((row) => ['note', ...row.toReversed()])),
    'capital file names': renamed((name) => name.toUpperCase()),
    'a folder zipped on Windows': renamed((name) => `gtfs\\${name}`),
    'a folder zipped on a Mac': {
      ...renamed((name) => `gtfs/${name}`),
      '__MACOSX/gtfs/stop_times.txt': '\0\x05',
    },
    'an older copy in a folder': { 'old/stop_times.txt': '', 'old/stops.txt': '', ...clean },
    'empty optional tables': { ...clean, 'transfers.txt': '', 'frequencies.txt': '\n' },
  }),
)('a feed with %s reads like a clean one', async (_name, files) => {
  expect(await planOf(zipFiles(files))).toEqual(await planOf(zipFiles(clean)));
});

test('a page after the zip, or headers that disagree, do no harm', async () => {
  const plan = await planOf(zipFiles(clean));
  expect(await planOf(Buffer.concat([zipFiles(clean), Buffer.from('<html></html>')]))).toEqual(plan);
  expect(await planOf(withFirstEntry((entry) => (entry[9] ^= 8)))).toEqual(plan);
});

test.each([
  ['a web page', Buffer.from('<html>Sign in</html>'), 'not a zip file'],
  ['nothing', new Uint8Array(), 'not a zip file'],
  ['half a download', zipFiles(clean).slice(0, 400), 'only part of one'],
  ['a wrong checksum', withFirstEntry((entry) => (entry[16] ^= 1)), 'agency.txt cannot be unpacked'],
  [
    'a table larger than it says',
    withFirstEntry((entry) => entry.writeUInt32LE(5, 24)),
    'agency.txt cannot be unpacked',
  ],
  [
    'a table of filler',
    withFirstEntry((entry) => entry.writeUInt32LE(2 ** 31, 24)),
    'over 200 times its packed size',
  ],
  ['no stops', zipFiles(without('stops.txt')), 'The zip has no stops.txt.'],
  ['no calendar', zipFiles(without('calendar.txt')), 'neither calendar.txt nor calendar_dates.txt'],
  ['no stop times', zipFiles({ ...clean, 'stop_times.txt': '' }), 'no usable trip'],
  [
    'two feeds',
    zipFiles({ ...renamed((name) => `a/${name}`), ...renamed((name) => `b/${name}`) }),
    'holds 2 feeds',
  ],
  ['UTF-16', zipFiles(each((text) => Buffer.from(text, 'utf16le'))), 'Save it as UTF-8'],
  ['an unknown time zone', zipFiles(each((text) => text.replace('Amsterdam', 'Alder'))), 'not a time zone'],
  [
    'unclear dates',
    zipFiles(each((text) => text.replace('20260101', '01/02/2026'))),
    'calendar.txt line 2: "01/02/2026"',
  ],
])('%s is refused, with the cause', async (_name, zip, cause) => {
  await expect(timetableOf(zip)).rejects.toThrow(cause);
});

test('a table in a Windows encoding is reported', async () => {
  expect(await problemsOf({ ...clean, 'stops.txt': Buffer.from(clean['stops.txt'], 'latin1') })).toEqual([
    'stops.txt line 2: this text is not UTF-8. Save the file as UTF-8.',
  ]);
});

test('a comma that shifts the columns is reported', async () => {
  const routes = 'route_id,route_type,route_long_name\nIC,2,Alder, Birch';
  expect(await problemsOf({ ...clean, 'routes.txt': routes })).toEqual([
    expect.stringMatching(/^routes.txt line 2: .* needs quotes/),
  ]);
});

test('unreadable translations cost only the translations', async () => {
  expect(await problemsOf({ ...clean, 'translations.txt': 'a,b\n1,2' })).toEqual([
    expect.stringContaining('no column translation'),
  ]);
});
