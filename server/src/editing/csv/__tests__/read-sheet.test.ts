import fc from 'fast-check';
import { expect, test } from 'vitest';
import { writeCsv } from '../cells';
import { readSheet } from '../read-sheet';
import { SHOP_SHEET } from '../sheets';

const read = (file) => readSheet(Buffer.from(file), SHOP_SHEET);

const CLEAN = 'station_id,name\nA,Café Zoë\nB,"Tom, Dick & Co"\n';
const CELLS = [
  { station_id: 'A', name: 'Café Zoë' },
  { station_id: 'B', name: 'Tom, Dick & Co' },
];

test.each([
  ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`, [2, 3]],
  ['old Mac line ends, and none at the end', CLEAN.trim().replaceAll('\n', '\r'), [2, 3]],
  ['semicolons', 'station_id;name\nA;Café Zoë\nB;Tom, Dick & Co', [2, 3]],
  ['tabs, and an empty first column', '\tstation_id\t\tname\n\tA\t\tCafé Zoë\n\tB\t\tTom, Dick & Co', [2, 3]],
  ['the line that tells Excel the separator', `sep=,\n${CLEAN}`, [3, 4]],
  ['a title with other separators and a quote', `Shops; "June; 2026\n,\n\n${CLEAN}`, [5, 6]],
  ['empty rows', 'station_id,name\n\nA,Café Zoë\n , \n,\nB,"Tom, Dick & Co"\n,,\n', [3, 6]],
  [
    'a header in words, in another order',
    '"NAME" , Station ID,\nCafé Zoë , A,\n "Tom, Dick & Co", B,',
    [2, 3],
  ],
])('reads a file with %s', async (_name, file, numbers) => {
  expect((await read(file)).rows).toEqual(
    CELLS.map((cells, index) => ({ row: numbers[index], cells, overflows: false })),
  );
});

test('counts a cell with line breaks as one row, as a spreadsheet does', async () => {
  const { rows } = await read('station,name\nA,"One\r\n\r\ntwo"\nB,Three');
  expect(rows).toMatchObject([{ row: 2, cells: { name: 'One\n\ntwo' } }, { row: 3 }]);
});

test('reports unknown columns, and rows whose cells have shifted', async () => {
  expect(await read('station,name,Phone\nA,Tom, Dick & Co,555')).toMatchObject({
    ignoredColumns: ['Phone'],
    rows: [{ overflows: true }],
  });
});

test.each([
  ['nothing', '\n\n', 'empty'],
  ['a Windows code page', Buffer.from(CLEAN, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'CSV UTF-8'],
  ['no header', 'A,Kiosk', 'No header row'],
  ['a column twice', 'station,name,Name', '"name" twice'],
  ['some days only', 'station,name,mon,tue,wed,thu,fri', 'lacks saturday, sunday'],
  ['an open quotation mark', 'Title\nstation,name\nA,Deli\nB,"Kiosk\nC,Books', 'Row 4'],
  ['an endless line', `station,name\n${','.repeat(30_000)}`, 'Line 2 is too long'],
  ['too many lines', `station,name\n${'A,x\n'.repeat(50_000)}`, 'over 50,000 lines'],
])('refuses %s, and says why', async (_name, file, why) => {
  await expect(read(file)).rejects.toThrow(why);
});

test.each(['=1+1', '+31 20', '-x', '@SUM(A1)', '008400058', '7-11', '1e5', '123456789012', 'TRUE'])(
  'an export keeps %s as text',
  (text) => {
    expect(writeCsv([[text]], ',')).toBe(`\ufeff'${text}\r\n`);
  },
);

test.each(["'s-Hertogenbosch", '8400058', '09:00-17:00'])('an export leaves %s as it is', (text) => {
  expect(writeCsv([[text]], ',')).toBe(`\ufeff${text}\r\n`);
});

test('any text comes back from an export as it went in', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n 07e:é'), maxLength: 8 })
    .map((typed) => typed.trim());
  await fc.assert(
    fc.asyncProperty(text, text, fc.constantFrom(',', ';'), async (name, category, delimiter) => {
      const { rows } = await read(
        writeCsv(
          [
            ['name', 'station', 'category'],
            [name, 'A', category],
          ],
          delimiter,
        ),
      );
      expect(rows).toMatchObject([{ cells: { name, category } }]);
    }),
    { seed: 6, numRuns: 500 },
  );
});
