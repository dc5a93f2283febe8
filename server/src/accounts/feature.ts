import type { Context, Feature } from '../feature';

export const accountsFeature = (_context: Context): Feature => ({});
