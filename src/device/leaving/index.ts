/** Asks before the app is closed, until the result is called. Only a browser can. */
export const askBeforeClosing = (): (() => void) => () => {};
