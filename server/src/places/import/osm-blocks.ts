import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Tags } from './osm-tags';
import { UnreadableFile } from './source';

export type OsmItem = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

interface OsmHeader {
  required_features: string[];
}

const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const isHeader = (block: OsmItem[] | [OsmHeader]): block is [OsmHeader] =>
  block.length > 0 && 'required_features' in block[0];

export async function* osmBlocks(bytes: Readable): AsyncGenerator<OsmItem[]> {
  // The parser throws from `write` and not on its stream, so in a pipeline a damaged file would end the process.
  // It must never hold a chunk back for later, either.
  const parser = new OSMTransform({}, { readableHighWaterMark: 2 ** 30 });
  for await (const chunk of bytes) {
    try {
      parser.write(chunk);
    } catch {
      throw new UnreadableFile(
        'It is damaged, or its blocks are not compressed with zlib. Download it again.',
      );
    }
    while (parser.readableLength > 0) {
      const block = parser.read() as OsmItem[] | [OsmHeader];
      if (!isHeader(block)) yield block;
      else {
        const unknown = block[0].required_features.find((feature) => !KNOWN_FEATURES.includes(feature));
        if (unknown)
          throw new UnreadableFile(`It needs the PBF feature ${unknown}. Take an ordinary extract.`);
      }
    }
  }
  await finished(parser.end().resume()).catch(() => {
    throw new UnreadableFile('It is cut short. Download it again.');
  });
}
