import { describe, expect, test } from 'vitest';
import { searchWords } from '../search-text';
import { stationMatcher, stationSearch } from '../station-search';

const station = (name, more = {}) => ({
  id: name,
  code: '-',
  name,
  names: {},
  lat: 52,
  lon: 5,
  dailyDepartures: 50,
  ...more,
});

const STATIONS = [
  station('Amsterdam Centraal', { code: 'ASD', dailyDepartures: 900 }),
  station('Amsterdam Zuid', { dailyDepartures: 500 }),
  station('Nieuw Amsterdam', { dailyDepartures: 950 }),
  station('Asdorf'),
  station("'s-Hertogenbosch"),
  station('Den Haag HS'),
  station('Ede'),
  station('Ede-Wageningen', { dailyDepartures: 400 }),
  station('Goes'),
  station('Gestel'),
  station('Liège-Guillemins', { names: { nl: 'Luik-Guillemins', de: 'Lüttich-Guillemins' } }),
  station('München Hbf'),
  station('Gießen'),
  station('Baden'),
  station('Baden-Baden'),
  station('Łódź Fabryczna'),
  station('København H'),
  station('Gare de St-Malo'),
  station('Gare de Lyon-Part-Dieu', { dailyDepartures: 400 }),
  station('Lyons-la-Forêt', { dailyDepartures: 4 }),
  station('Київ-Пасажирський'),
  station('Λάρισσας'),
  station('新宿'),
  station('नई दिल्ली'),
];
const search = stationSearch(STATIONS);
const names = (typed, options?) => search(typed, options).map(({ name }) => name);

describe('what finds a station', () => {
  test.each([
    ['LIEGE', 'Liège-Guillemins'],
    ['lie\u0300ge', 'Liège-Guillemins'],
    ['guil, lie', 'Liège-Guillemins'],
    ['luik', 'Liège-Guillemins'],
    ['luettich', 'Liège-Guillemins'],
    ['s hertogenbosch', "'s-Hertogenbosch"],
    ['shertogenb', "'s-Hertogenbosch"],
    ['’s-Hertogen bosch', "'s-Hertogenbosch"],
    ['denhaag', 'Den Haag HS'],
    ['den haag h.s.', 'Den Haag HS'],
    ['giessen', 'Gießen'],
    ['GIEẞEN', 'Gießen'],
    ['muenchen hauptbahnhof', 'München Hbf'],
    ['saint malo', 'Gare de St-Malo'],
    ['station goes', 'Goes'],
    ['lodz', 'Łódź Fabryczna'],
    ['kobenhavn', 'København H'],
    ['киів', 'Київ-Пасажирський'],
    ['ΛΑΡΙΣ', 'Λάρισσας'],
    ['新', '新宿'],
    ['दिल्ली', 'नई दिल्ली'],
    ['amstredam zuid', 'Amsterdam Zuid'],
    ['amsterrdam zuid', 'Amsterdam Zuid'],
    ['guilem', 'Liège-Guillemins'],
    ['asmterdam zuid', 'Amsterdam Zuid'],
  ])('%s finds %s', (typed, name) => expect(names(typed)[0]).toBe(name));

  test('any one letter of a name may be wrong or missing', () => {
    for (const { name } of STATIONS.filter(({ name }) => name.length > 2)) {
      const plain = searchWords(name).join(' ');
      for (const { index } of plain.matchAll(/\S/g)) {
        for (const slip of ['', 'q']) {
          const typed = plain.slice(0, index) + slip + plain.slice(index + 1);
          expect(names(typed), typed).toContain(name);
        }
      }
    }
  });

  test.each(['', ' ', '%', '(.*', 'amxterdxm', 'amxterdam zuiq', 'goes 12', 'constructor'])(
    '"%s" finds nothing',
    (typed) => expect(names(typed)).toEqual([]),
  );

  test('a word that a thousand names share hides none of them', () => {
    const many = Array.from({ length: 1000 }, (_, at) =>
      station(`Gare de Ville ${at}`, { dailyDepartures: at }),
    );
    expect(stationSearch(many)('ville 0 gare')[0]).toBe(many[0]);
    expect(stationSearch(many)('gare')[0]).toBe(many[999]);
  });

  test('a row number is no code', () => {
    const numbered = [station('Alder', { id: '21', code: '21' }), station('Birch', { code: '22' })];
    expect(['21', '22'].map((typed) => stationSearch(numbered)(typed).length)).toEqual([0, 1]);
  });
});

describe('the order', () => {
  test('the whole name comes before a busier station', () => {
    expect(names('ede')).toEqual(['Ede', 'Ede-Wageningen']);
    expect(names('baden baden')).toEqual(['Baden-Baden']);
  });

  test('a code comes before the start of a name', () => {
    expect(names('asd')).toEqual(['Amsterdam Centraal', 'Asdorf']);
  });

  test('the start of a name comes first, then the busier station', () => {
    expect(names('amst')).toEqual(['Amsterdam Centraal', 'Amsterdam Zuid', 'Nieuw Amsterdam']);
    expect(names('amst', { limit: 1 })).toEqual(['Amsterdam Centraal']);
  });

  test('a name starts after its word for "station"', () => {
    expect(names('lyo')).toEqual(['Gare de Lyon-Part-Dieu', 'Lyons-la-Forêt']);
  });

  test('of two namesakes the nearer comes first', () => {
    const namesakes = [station('Neustadt', { lat: 49 }), station('Neustadt', { lat: 54 })];
    for (const near of namesakes) expect(stationSearch(namesakes)('neust', { near })[0]).toBe(near);
  });

  test('a forgiven slip comes last, and is marked', () => {
    const match = stationMatcher([station('Halle', { dailyDepartures: 900 }), station('Halen')]);
    expect(match('hale').map(({ station, doubt }) => [station.name, doubt])).toEqual([
      ['Halen', 0],
      ['Halle', 1],
    ]);
    expect(stationMatcher(STATIONS)('guilem')).toMatchObject([{ doubt: 2 }]);
  });
});
