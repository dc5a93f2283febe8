import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { readAddressCsv } from './address-csv';
import { readOsm } from './osm-file';
import { UnreadableFile, type Batch } from './source';

/** What people bring by mistake, known by its first bytes. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^$/, 'It is empty.'],
  [/^(PK[^ -~]|\xd0\xcf)/, 'It is a zip archive or a spreadsheet. Unpack it, or save it as CSV.'],
  [
    /^(BZh\d1AY|\xfd7zXZ|7z\xbc\xaf|\x28\xb5\x2f\xfd)/,
    'It is compressed, but not with gzip. Unpack it first.',
  ],
  [/^\s*<(!doctype|html)/i, 'It is a web page, so its download has probably failed.'],
  [/^\s*[{[]\s*["{]/, 'It is JSON. Take the CSV edition of these addresses.'],
  [/^\s*</, 'It is XML. Convert OpenStreetMap data with: osmium cat FILE -o map.osm.pbf'],
];

const CAUSES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EACCES: 'You have no permission to read it.',
  EISDIR: 'It is a folder. Name the files in it.',
  Z_BUF_ERROR: 'It is cut short. Download it again.',
  Z_DATA_ERROR: 'It is damaged. Download it again.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'It is not text in UTF-8. Save it as "CSV UTF-8".',
};

/** Says which file an error is about, if it is about the file at all. */
function aboutFile(path: string, error: unknown): unknown {
  const cause =
    error instanceof UnreadableFile ? error.message : CAUSES[String((error as { code?: unknown }).code)];
  return cause ? new UnreadableFile(`Cannot read ${path}. ${cause}`) : error;
}

export interface PlacesFile {
  path: string;
  /** Each batch comes with the share of the file that has been read. */
  batches(): AsyncGenerator<[Batch, number]>;
}

function readerFor(head: string): (bytes: Readable) => AsyncIterable<Batch> {
  if (head.includes('OSMHeader')) return readOsm;
  // The reader meets the pipeline's error when it reads on.
  if (head.startsWith('\x1f\x8b'))
    return (bytes) => readAddressCsv(pipeline(bytes, createGunzip(), () => undefined));
  const mistake = OTHER_FORMATS.find(([start]) => start.test(head));
  if (mistake) throw new UnreadableFile(mistake[1]);
  return readAddressCsv;
}

/** Tells the format by the content, whatever the file is called. */
export async function openPlacesFile(path: string): Promise<PlacesFile> {
  try {
    const read = readerFor((await buffer(createReadStream(path, { end: 31 }))).toString('latin1'));
    const { size } = await stat(path);
    return {
      path,
      async *batches() {
        const bytes = createReadStream(path);
        try {
          for await (const batch of read(bytes)) yield [batch, bytes.bytesRead / size];
        } catch (error) {
          throw aboutFile(path, error);
        } finally {
          bytes.destroy();
        }
      },
    };
  } catch (error) {
    throw aboutFile(path, error);
  }
}
