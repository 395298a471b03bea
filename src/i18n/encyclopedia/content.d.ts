declare module '*.content' {
  /** Its shape is held by content/content.test.ts. */
  export const compiledContent: unknown;
}
