import type { AskBeforeLeaving } from './port';

export const askBeforeLeaving: AskBeforeLeaving = () => () => {};
