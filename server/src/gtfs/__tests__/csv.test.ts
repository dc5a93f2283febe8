import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CsvReader } from '../csv';
import { Problems } from '../problems';

function read(text, pieceLength = Infinity) {
  const rows = [];
  const table = { file: 'stops.txt', needs: ['id'], may: ['name', 'code'] };
  const reader = new CsvReader(
    table,
    (row, line) => void rows.push([line, row.id, row.name, row.code]),
    new Problems(),
  );
  for (let from = 0; from < text.length; from += pieceLength)
    reader.write(text.slice(from, from + pieceLength));
  reader.end();
  return rows;
}

test('rows keep their line numbers past blank lines and values of several lines', () => {
  expect(read('id,name\n\n1,"Two\nlines"\n,,\n2,Birch')).toEqual([
    [3, '1', 'Two\nlines', ''],
    [6, '2', 'Birch', ''],
  ]);
});

test('short rows and mixed line ends lose nothing', () => {
  expect(read('id,name,code\f\r\r\n1\r\n2,Birch\n3,Cedar,c\r', 1)).toEqual([
    [2, '1', '', ''],
    [3, '2', 'Birch', ''],
    [4, '3', 'Cedar', 'c'],
  ]);
});

test.each(['""Alder ""North""""', '"" Alder ""', '"Alder', 'Alder "North"', '"Alder" North'])(
  'the stray quotes of %s cost no row and shift no column',
  (name) => {
    for (const after of ['Birch', '"Birch"']) {
      expect(read(`id,name,code\n1,${name},a\n2,${after},b\n`)).toEqual([
        [2, '1', expect.stringContaining('Alder'), 'a'],
        [3, '2', 'Birch', 'b'],
      ]);
    }
  },
);

test('names the column that a table lacks', () => {
  expect(() => read('name,code\nAlder,a\n')).toThrow('stops.txt has no column id.');
});

test('refuses a line without end', () => {
  expect(() => read(`id\n${'x'.repeat(1_100_000)}`, 65_536)).toThrow('stops.txt line 2 is over a million');
});

test('any table reads back the same, wherever its pieces are cut', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab é,;"\n'), maxLength: 6 }).map((text) => `<${text}>`);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(cell, cell, cell)),
      fc.record({
        delimiter: fc.constantFrom(',', ';', '\t'),
        record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
        quoted: fc.boolean(),
      }),
      fc.integer({ min: 1, max: 40 }),
      (rows, dialect, pieceLength) => {
        const text = stringify([['id', 'name', 'code'], ...rows], { ...dialect, quoted_match: '\n' });
        expect(read(text, pieceLength).map(([, ...cells]) => cells)).toEqual(rows);
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});
