import type { Context, Feature } from '../feature';

export const feedbackFeature = (_context: Context): Feature => ({});
