import { useDeferredValue } from 'react';

/** False for a component's first frame, and true just after: for work that the first look can do without. */
export const useDrawn = () => useDeferredValue(true, false);
