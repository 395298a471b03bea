import { createContext } from 'react';

/** Opens the sample farm in place of the user's own. */
export const OpenSample = createContext<() => Promise<void>>(async () => {});
