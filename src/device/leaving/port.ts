/**
 * Asks before the exits that bypass the router, until the result is called: a browser's Back
 * button, and closing its tab. A phone has none.
 */
export type AskBeforeLeaving = (question: string) => () => void;
