import { GtfsFeed } from '@perron/dev/feeds/gtfs-feed';
import { at } from '@perron/dev/testing/test-day';
import { plannedJourney, signedInPhone } from '@perron/dev/testing/traveller';

export const QUICK = { DELAY_CHECK_SECONDS: '0.1', GTFS_RT_POLL_SECONDS: '0.05' };

/** `first` holds the morning's first trains, which tests retime, rename and take out. */
export function lines(first = { IC1: 'Alder/4 08:00, Birch 08:30' }) {
  const feed = new GtfsFeed().platform('Alder/4').platform('Alder/6');
  feed
    .trip('IC3', 'Alder/5 08:17, Birch 09:02')
    .trip('S2', 'Birch 08:33, Harbour 09:00')
    .trip('S4', 'Birch 09:03, Harbour 09:30')
    .trip('S9', 'Elm 12:00, Fenwick 12:30')
    .trip('S11', 'Fenwick 22:10, Elm 22:40')
    .trip('S13', 'Fenwick 22:40, Elm 23:10')
    .add('translations', {
      table_name: 'stops',
      field_name: 'stop_name',
      language: 'nl',
      translation: 'Berk',
      record_id: 'Birch',
    });
  for (const [id, calls] of Object.entries(first)) feed.trip(id, calls);
  return feed;
}

const ENDS = {
  IC1: ['Alder', 'Birch'],
  'IC1 S2': ['Alder', 'Harbour'],
  S9: ['Elm', 'Fenwick'],
  S11: ['Fenwick', 'Elm'],
};

export const journeyOn = (server, trips = 'IC1', day = undefined) =>
  plannedJourney(server, trips, server.query(...ENDS[trips], { dateTime: at('07:30', day) }));

/** A new traveller who has saved that journey. */
export async function watcher(server, { trips, device, ...preferences } = {}) {
  const [phone, planned] = [await signedInPhone(server, device), await journeyOn(server, trips)];
  return {
    ...phone,
    planned,
    tripId: await phone.save(planned, preferences),
    texts: () => phone.pushes().map(({ text }) => text),
    reasons: () => phone.pushes().map(({ data }) => data.reason),
  };
}
