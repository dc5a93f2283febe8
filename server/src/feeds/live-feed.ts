import type { Context, Feature } from '../feature';
import type { ProviderLock } from './provider-lock';

export const liveFeed = (_context: Context, _lock: ProviderLock): Feature => ({});
