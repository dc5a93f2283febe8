import { setImmediate as nextTurn } from 'node:timers/promises';
import { deserialize, serialize } from 'node:v8';

/**
 * Plain data on its way between threads. Receiving a plan as one message would hold up every request, so
 * typed arrays are moved, and lists travel in slices that are unpacked one to a turn of the event loop.
 */
export type Parcel = { value: unknown } | { slices: Uint8Array[] } | { fields: [string, Parcel][] };

const SLICE_LENGTH = 1000;

/** Adds to `buffers` what should be transferred with the parcel. */
export function pack(value: unknown, buffers: Set<ArrayBufferLike>): Parcel {
  if (Array.isArray(value)) {
    const slices: Uint8Array[] = [];
    for (let from = 0; from < value.length; from += SLICE_LENGTH) {
      slices.push(new Uint8Array(serialize(value.slice(from, from + SLICE_LENGTH))));
    }
    for (const { buffer } of slices) buffers.add(buffer);
    return { slices };
  }
  if (ArrayBuffer.isView(value)) buffers.add(value.buffer);
  else if (typeof value === 'object' && value !== null) {
    return { fields: Object.entries(value).map(([name, field]) => [name, pack(field, buffers)]) };
  }
  return { value };
}

export async function unpack(parcel: Parcel): Promise<unknown> {
  if ('value' in parcel) return parcel.value;
  if ('fields' in parcel) {
    const fields: [string, unknown][] = [];
    for (const [name, field] of parcel.fields) fields.push([name, await unpack(field)]);
    return Object.fromEntries(fields);
  }
  const items: unknown[] = [];
  for (const slice of parcel.slices) {
    items.push(...(deserialize(slice) as unknown[]));
    await nextTurn();
  }
  return items;
}
