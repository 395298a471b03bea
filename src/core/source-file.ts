/** A file that is read piece by piece, so that its size never decides the memory used. */
export interface SourceFile {
  name: string;
  size: number;
  /** The bytes from `start` up to `end`, or up to the file's end if that comes first. */
  read(start: number, end: number): Promise<Uint8Array>;
}

export async function* chunksOf(file: SourceFile, size = 256 * 1024): AsyncGenerator<Uint8Array> {
  for (let start = 0; start < file.size; start += size) yield await file.read(start, start + size);
}

export const fileOfBytes = (name: string, bytes: Uint8Array): SourceFile => ({
  name,
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});
