import type { Context, Feature } from '../feature';

export const editingFeature = (_context: Context): Feature => ({});
