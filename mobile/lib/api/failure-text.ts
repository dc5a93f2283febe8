import type { TFunction } from 'i18next';
import { failureCode } from './api-error';

/** A plain sentence for a failed call. A screen explains the refusals particular to it before asking here. */
export function failureText(t: TFunction, error: unknown): string {
  const code = failureCode(error);
  switch (code) {
    case 'timeout':
    case 'unreachable':
    case 'not_found':
    case 'too_many_requests':
    case 'same_place':
    case 'date_out_of_range':
    case 'unknown_station':
      return t(`common.failure.${code}`);
    case 'bad_answer':
      return t('common.failure.unreachable');
    case 'busy':
    case 'not_ready':
    case 'unavailable':
      return t('common.failure.busy');
    default:
      return t('common.failure.other');
  }
}
