import type { Context, Feature } from '../feature';
import type { Credit } from '@perron/domain/network';

export const stationsFeature = (_context: Context, _placeCredits: () => Credit[]): Feature => ({});
