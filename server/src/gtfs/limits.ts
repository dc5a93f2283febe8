/** Well above the largest national feeds. A file past one of these is refused. */
export const FEED_LIMITS = {
  packedBytes: 2 ** 30,
  /** Of the tables that are read, which shapes and fares are not. */
  unpackedBytes: 8 * 2 ** 30,
  /** Timetables pack up to twentyfold, and filler a thousandfold. */
  packingRatio: 200,
  lineLength: 2 ** 20,
  /** Of the routes that are kept, with each repeat by frequency counted. */
  calls: 40_000_000,
  tripDays: 14,
} as const;

export const megabytes = (bytes: number) => `${Math.round(bytes / 2 ** 20).toLocaleString('en')} MB`;
