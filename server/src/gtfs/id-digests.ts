import { crc32 } from 'node:zlib';
import { bisect } from './columns';

/** A set of ids at four bytes each, since a national feed has millions. A rare stranger passes for a member. */
export type IdDigests = Uint32Array;

export const digestsOf = (ids: Iterable<string>): IdDigests =>
  Uint32Array.from(ids, (id) => crc32(id)).sort();

export const unionOf = (sets: IdDigests[]): IdDigests =>
  new Uint32Array(sets.flatMap((set) => [...set])).sort();

export function holdsId(digests: IdDigests, id: string): boolean {
  const digest = crc32(id);
  return digests[bisect(digests.length, (index) => digests[index] < digest)] === digest;
}
