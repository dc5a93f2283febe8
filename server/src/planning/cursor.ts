import { z } from 'zod';
import { Refusal } from '../http/refusal';
import { DAY_SECONDS } from '../timetable/calendar';
import { Rank, Side } from './listed';

/** Nobody pages this far from the time that they asked for. */
const FARTHEST_SECONDS = 366 * DAY_SECONDS;

/** Where a page starts. Without a rank, that is the asked time. */
const Cursor = z.tuple([z.enum(['earlier', 'later']), Side, Rank.nullable()]);

export interface Bookmark {
  heading: 'earlier' | 'later';
  side: Side;
  past?: Rank;
}

export const writeCursor = ({ heading, side, past }: Bookmark) =>
  Buffer.from(JSON.stringify([heading, side, past ?? null])).toString('base64url');

function parse(cursor: string): Bookmark | undefined {
  try {
    const [heading, side, past] = Cursor.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return { heading, side, past: past ?? undefined };
  } catch {
    return undefined;
  }
}

export function readCursor(cursor: string, askedSec: number): Bookmark {
  const bookmark = parse(cursor);
  const isNear = Math.abs((bookmark?.past?.[0] ?? askedSec) - askedSec) <= FARTHEST_SECONDS;
  if (bookmark && isNear && writeCursor(bookmark) === cursor) return bookmark;
  throw new Refusal('invalid_cursor', 'The cursor is not one that was given for this query');
}
