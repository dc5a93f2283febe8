import type { Context, Feature } from '../feature';
import type { Walking } from '../walking/walking';

export const alertsFeature = (_context: Context, _walking: Walking): Feature => ({});
