import { toInstant } from '@perron/domain/time';
import { rememberingUpTo } from '../remembered';

const MOST_KEPT = 50_000;

/** Answers repeat the same few times, and writing one out costs far more than looking it up. */
export const instantAt = rememberingUpTo(MOST_KEPT, (epochSeconds) => toInstant(epochSeconds * 1000));
