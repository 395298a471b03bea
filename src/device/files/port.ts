export interface Files {
  /** Hands a new file to the system's share dialog, or to the browser's downloads. */
  share(name: string, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  clearExports(): Promise<void>;
}
