import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Long enough for what is in view to be read and drawn. */
export const BELOW_FOLD_MS = 200;

/** For what a phone shows only after scrolling: it is drawn, and drawn again, after the rest. */
export function BelowFold({ children }: { children: ReactNode }) {
  const [drawn, draw] = useState<ReactNode>(null);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => draw(children)), BELOW_FOLD_MS);
    return () => clearTimeout(timer);
  }, [children]);
  return drawn;
}
