import { fstatSync, readSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { Reader } from '@zip.js/zip.js';
import { move, transferableSymbol, valueSymbol } from 'piscina';
import { importFiles, type ImportTask } from './import-files';
import { pack } from './parcel';

/** Reads a file that the main thread holds open, and which may have no name any more. */
class DescriptorReader extends Reader<number> {
  constructor(private readonly descriptor: number) {
    super(descriptor);
    this.size = fstatSync(descriptor).size;
  }

  override async readUint8Array(position: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - position)));
    return bytes.subarray(0, readSync(this.descriptor, bytes, 0, bytes.length, position));
  }
}

export default async function work(task: ImportTask<number>) {
  let told = 0;
  const files = task.files.map((file) => ({ ...file, zip: new DescriptorReader(file.zip) }));
  const result = await importFiles({ ...task, files }, (fraction) => {
    if (Math.abs(fraction - told) >= 0.01) parentPort?.postMessage((told = fraction));
  });
  const buffers = new Set<ArrayBuffer>();
  const parcel = pack(result, buffers);
  return move({ [transferableSymbol]: [...buffers], [valueSymbol]: parcel });
}
