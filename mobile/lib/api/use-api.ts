import { requiredContext } from '../required-context';
import type { Api } from './client';

export const [ApiContext, useApi] = requiredContext<Api>('API');
