import type { EditSummary, LoggedEdit } from '@perron/domain/edit-log';
import type { Tone } from '../theme/tokens';
import { inWords } from '../words';

export const ACTION_TONES: Record<EditSummary['action'], Tone> = {
  added: 'good',
  changed: 'warning',
  removed: 'critical',
  answered: 'good',
};

export const titleOf = ({ subject, label }: EditSummary) =>
  ({
    facility: inWords(label),
    shop: label,
    disruption: label,
    step_free: 'Step-free access',
    feedback: `Feedback: ${label}`,
  })[subject];

export const deedOf = ({ action, via }: LoggedEdit) =>
  via === 'move' && action === 'changed'
    ? 'Moved'
    : inWords(via === 'import' ? `${action} by import` : action);
