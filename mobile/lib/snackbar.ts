import { requiredContext } from './required-context';

export interface Snack {
  text: string;
  action?: { label: string; onPress(): void };
}

/** Gives the function that shows a passing message at the foot of the screen. */
export const [SnackbarContext, useSnackbar] = requiredContext<(snack: Snack) => void>('snackbar');
