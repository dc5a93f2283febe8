import type { Credit } from '@perron/domain/network';
import type { Context, Feature } from '../feature';

interface PlacesFeature extends Feature {
  /** One for each source of the imported places, so none means no addresses. Answers from memory. */
  credits: () => Credit[];
}

export const placesFeature = (_context: Context): PlacesFeature => ({ credits: () => [] });
