const BLOCK_LENGTH = 16_384;

let block = new Int32Array(0);
let used = 0;

/** Copies are cut from shared blocks: a buffer for each column of each run is slow to make and to collect. */
export function copyOf(column: Int32Array): Int32Array {
  if (used + column.length > block.length) {
    block = new Int32Array(Math.max(BLOCK_LENGTH, column.length));
    used = 0;
  }
  block.set(column, used);
  return block.subarray(used, (used += column.length));
}
