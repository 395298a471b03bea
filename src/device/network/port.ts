export interface Network {
  isOnline(): Promise<boolean>;
  /** Whenever a connection comes or goes. */
  watch(listener: () => void): () => void;
}
