import { useDeferredValue, type ReactNode } from 'react';

/** For what a screen shows only after scrolling: it is drawn, and drawn again, after the rest. */
export const BelowFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(children, null);
