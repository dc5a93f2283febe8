import type { Context, Feature } from '../feature';

export const disruptionsFeature = (_context: Context): Feature => ({});
