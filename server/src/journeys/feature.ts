import type { Context, Feature } from '../feature';

export const journeysFeature = (_context: Context): Feature => ({});
