import { expect, test } from 'vitest';
import { readSettings } from '../settings';

const required = { DATABASE_URL: 'postgres://db/perron', GTFS_URL: 'this-year.zip, next-year.zip' };

test('needs only the database and the timetable', () => {
  expect(readSettings({ ...required, PORT: '' })).toMatchObject({
    GTFS_URL: ['this-year.zip', 'next-year.zip'],
    PORT: 3000,
    GTFS_RT_POLL_SECONDS: [20],
    DELAY_CHECK_SECONDS: 120,
  });
});

test.each([
  [{ GTFS_URL: ' ' }, /GTFS_URL is not set/],
  [{ DELAY_CHECK_SECONDS: 'often' }, /DELAY_CHECK_SECONDS is not valid. Expected a number of seconds/],
  [{ FEED_HEADERS: '{key' }, /FEED_HEADERS is not valid/],
  [{ TRUST_PROXY: 'my proxy' }, /TRUST_PROXY is not valid/],
  [{ MAP_BOUNDS: '3,54,7,50' }, /MAP_BOUNDS is not valid/],
  [{ SMTP_URL: 'smtp://mail.example' }, /MAIL_FROM is needed with SMTP_URL/],
  [{ GTFS_RT_URLS: 'a,b,c', GTFS_RT_POLL_SECONDS: '20,60' }, /one for each of GTFS_RT_URLS/],
])('names the setting and what is expected for %j', (wrong, message) => {
  expect(() => readSettings({ ...required, ...wrong })).toThrow(message);
});
