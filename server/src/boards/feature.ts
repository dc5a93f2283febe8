import type { Context, Feature } from '../feature';

export const boardsFeature = (_context: Context): Feature => ({});
