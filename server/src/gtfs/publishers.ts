import type { Credit } from '@perron/domain/network';
import type { Archive } from './archive';

export const creditFor = (name: string, url: string): Credit => ({
  subject: 'timetable',
  name,
  // The app opens this address.
  url: /^https?:\/\//i.test(url) ? url : undefined,
});

/** Whom the feed wants credited, and the language it says it is in. */
export async function readPublishers(archive: Archive) {
  const credits: Credit[] = [];
  let language = '';
  await archive.read(
    {
      file: 'feed_info.txt',
      needs: [],
      may: ['feed_publisher_name', 'feed_publisher_url', 'feed_lang', 'default_lang'],
    },
    (row) => {
      credits.push(creditFor(row.feed_publisher_name, row.feed_publisher_url));
      language = row.feed_lang === 'mul' ? row.default_lang : row.feed_lang;
    },
  );
  await archive.read(
    { file: 'attributions.txt', needs: ['organization_name'], may: ['attribution_url'] },
    (row) => {
      credits.push(creditFor(row.organization_name, row.attribution_url));
    },
  );
  return { credits: credits.filter(({ name }) => name), language };
}
