import type { Context, Feature } from '../feature';

export const savedTripsFeature = (_context: Context): Feature => ({});
