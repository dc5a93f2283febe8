import type { Context, Feature } from '../feature';
import { handlingEndpoints } from './handling';
import { listEndpoint } from './list';
import { submitEndpoint } from './submit';

export const feedbackFeature = (context: Context): Feature => ({
  endpoints: [submitEndpoint(context), listEndpoint(context), ...handlingEndpoints(context)],
});
