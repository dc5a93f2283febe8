import { at, SAMPLE_NOW } from '@perron/dev-mobile/backend/sample-network';
import { toMs } from '@perron/domain/time';
import { i18n } from '../../i18n';
import { formatter } from '../formatter';

const [en, nl] = ['en', 'nl'].map((language) =>
  formatter(i18n.getFixedT(language), language, 'Europe/Amsterdam', { now: () => toMs(SAMPLE_NOW) }),
);

test('writes dates as each language does', () => {
  expect([en.date('2027-06-28'), en.weekday(3), en.weekday(3, 'wide')]).toEqual([
    'Mon 28 Jun',
    'Wed',
    'Wednesday',
  ]);
  expect([nl.date('2027-06-28'), nl.weekday(3), nl.weekday(3, 'wide')]).toEqual([
    'ma 28 jun',
    'wo',
    'woensdag',
  ]);
});

test("names the day by the station's calendar", () => {
  expect(en.moment(at('23:30'))).toBe('23:30');
  expect(en.moment(at('23:30'), 'Europe/Helsinki')).toBe('Tomorrow 00:30');
  expect(en.moment(at('08:02', '2027-05-04'))).toBe('Tue 4 May 08:02');
});

test.each([
  [59, '59 min', '59 minutes'],
  [60, '1 h', '1 hour'],
  [121, '2 h 1 min', '2 hours 1 minute'],
])('%i minutes read "%s"', (minutes, written, spoken) => {
  expect([en.duration(minutes), en.spokenDuration(minutes)]).toEqual([written, spoken]);
});

test.each([
  [447, '450 m'],
  [996, '1 km'],
  [2440, '2,4 km'],
  [80_400, '80 km'],
])('%i metres read "%s" in Dutch', (metres, words) => {
  expect(nl.distance(metres)).toBe(words.replace(' ', '\u00A0'));
});
