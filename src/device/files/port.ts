import type { SourceFile } from '@/core/source-file';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** The app's own files, which the system never clears as it does a cache. */
export interface KeptFiles {
  /** The file is there whole, or not at all. */
  write(name: string, chunks: Chunks): Promise<void>;
  open(name: string): Promise<SourceFile | null>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

export interface Files {
  /** Null if the user cancels. Any type can be chosen: systems label CSV and zip unreliably. */
  pick(): Promise<SourceFile | null>;
  /** Hands a new file to the system's share dialog, or to the browser's downloads. */
  share(name: string, chunks: Chunks): Promise<void>;
  /** Asks for a folder; false if the user cancels. Only where the share dialog cannot save. */
  saveToFolder?(name: string, chunks: Chunks): Promise<boolean>;
  /** Removes the cached copies of files that were shared or picked. */
  clearExports(): Promise<void>;
  kept: KeptFiles;
}
