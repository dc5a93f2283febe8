import type { Archive } from './archive';
import type { Stop } from './stops';
import { tidyName } from './values';

/** A stop's other names, by language tag. */
export type Translator = (stop: Stop) => Map<string, string>;

export async function readTranslations(archive: Archive): Promise<Translator> {
  const byId = new Map<string, [string, string][]>();
  const byName = new Map<string, [string, string][]>();
  await archive.read(
    {
      file: 'translations.txt',
      needs: ['translation'],
      // The last two are the layout from before the standard, which translates a text wherever it stands.
      may: ['table_name', 'field_name', 'language', 'record_id', 'field_value', 'trans_id', 'lang'],
    },
    (row) => {
      const language = row.language || row.lang;
      const isStopName =
        row.trans_id !== '' || (row.table_name === 'stops' && row.field_name === 'stop_name');
      if (!isStopName || !language || !row.translation) return;
      const [names, key] = row.record_id
        ? [byId, row.record_id]
        : [byName, tidyName(row.field_value || row.trans_id)];
      if (!names.has(key)) names.set(key, []);
      names.get(key)?.push([language.toLowerCase(), tidyName(row.translation)]);
    },
  );
  // The later entry wins, and a match by id beats one by name.
  return ({ id, name }) => new Map([...(byName.get(name) ?? []), ...(byId.get(id) ?? [])]);
}
