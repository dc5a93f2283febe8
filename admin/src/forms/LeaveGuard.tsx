import { useWarnWhenUnsavedChanges } from 'react-admin';

/** Asks before the form around it is left with unsaved changes. */
export function LeaveGuard() {
  useWarnWhenUnsavedChanges(true);
  return null;
}
