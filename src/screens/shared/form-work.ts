import { createContext } from 'react';

/** What a form's fields are still at, such as preparing a photo. Save waits for it. */
export const FormWork = createContext(new Set<Promise<unknown>>());
