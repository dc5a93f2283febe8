import type { Context, Feature } from '../feature';
import type { Walking } from '../walking/walking';

export const planningFeature = (_context: Context, _walking: Walking): Feature => ({});
