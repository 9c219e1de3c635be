import { useDeferredValue } from 'react';

/** How many lines of a long form to draw: the first screenful at once, the rest straight after. */
export const useUnfolding = (firstScreenful: number) => useDeferredValue(Infinity, firstScreenful);
