import { z } from 'zod';
import { Refusal } from '../http/refusal';

export const RecordPath = z.object({ id: z.uuid() });

/** Like `If-Match`: the panel always names a version, and a script that names none removes whatever is there. */
export const SeenVersion = z.object({ version: z.coerce.number().int().min(1).optional() });

export function requireVersion(record: { version: number }, seen = record.version): void {
  if (record.version === seen) return;
  throw new Refusal('edit_conflict', 'Another editor has changed this since you opened it.');
}
