import { msg } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import { rowSplitter } from '@/core/import/delimited';
import { limits, refuseSize } from '@/core/import/limits';
import { encodingQuestion, MustAsk } from '@/core/import/questions';
import type { ImportFile, Sheet } from '@/core/import/sheet';
import { refuse } from '@/core/refusal';
import { chunksOf, type SourceFile } from '@/core/source-file';
import { startJob, type Job } from '../job';
import { BrokenZip, listZip, type ZipEntry } from '../zip-reader';
import { textReader } from './text';
import { readWorkbook } from './workbook';

const PIECE = 64 * 1024;

async function* inPieces(chunks: AsyncIterable<Uint8Array>) {
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE) yield chunk.subarray(at, at + PIECE);
  }
}

function textSheet(
  name: string,
  size: number,
  chunks: () => AsyncIterable<Uint8Array>,
  today: Day,
) {
  const sheet: Sheet = {
    name,
    size,
    async *read(encoding) {
      let decode: ReturnType<typeof textReader> | undefined;
      let split: ReturnType<typeof rowSplitter> | undefined;
      let done = 0;
      for await (const bytes of inPieces(chunks())) {
        sheet.head ??= bytes;
        done += bytes.length;
        const text = (decode ??= textReader(bytes, encoding))(bytes, done >= size);
        // UTF-16 without its mark passes for UTF-8, with a NUL beside each letter.
        if (!split && /\0[^\0]\0[^\0]\0/.test(text)) throw new MustAsk(encodingQuestion());
        yield { rows: (split ??= rowSplitter(text, today))(text, done >= size), done };
      }
    },
  };
  return sheet;
}

/** So that a file past the limit is refused before anything is written. */
async function checkLineCount(file: SourceFile, job: Job) {
  if (file.size <= limits.rows) return;
  let [lines, done] = [0, 0];
  for await (const chunk of chunksOf(file, 1 << 20)) {
    for (let at = chunk.indexOf(10); at >= 0; at = chunk.indexOf(10, at + 1)) lines++;
    if (lines > limits.rows + 1) refuseSize();
    await job.progress((done += chunk.length), file.size);
  }
}

export function refuseBrokenZip(error: unknown): never {
  if (error instanceof BrokenZip) refuse('file', msg`This file is damaged or was cut off.`);
  throw error;
}

async function openZip(file: SourceFile, today: Day): Promise<ImportFile> {
  const entries = await listZip(file);
  if (entries.some((it) => it.name === 'xl/workbook.xml')) {
    return { name: file.name, sheets: await readWorkbook(entries), isZip: false };
  }
  const isTable = ({ name }: ZipEntry) =>
    /\.[ct]sv$/i.test(name) && !/(^|\/)(\.|__MACOSX)/.test(name);
  const tables = entries.filter(isTable);
  if (tables.reduce((sum, it) => sum + it.size, 0) > limits.bytes) refuseSize();
  if (tables.length === 0) refuseFormat();
  const sheets = tables.map((it) => textSheet(it.name, it.size, it.chunks, today));
  return { name: file.name, sheets, isZip: true };
}

const refuseFormat = () =>
  refuse(
    'file',
    msg`This kind of file cannot be imported. Save the table as CSV or xlsx. For a backup, use Restore in Settings.`,
  );

/** By its first bytes, since names and the types that systems report are unreliable. */
export async function openImportFile(file: SourceFile, today: Day, job = startJob()) {
  if (file.size > limits.bytes) refuseSize();
  const start = String.fromCharCode(...(await file.read(0, 8)));
  if (/^PK[\x03\x05]/.test(start)) return openZip(file, today).catch(refuseBrokenZip);
  if (
    /^(\xd0\xcf\x11\xe0|%PDF|\x89PNG|\xff\xd8\xff|\x1f\x8b|SQLite f|\{\\rtf|<[!?h])/.test(start)
  ) {
    refuseFormat();
  }
  await checkLineCount(file, job);
  const sheets = [textSheet(file.name, file.size, () => chunksOf(file), today)];
  return { name: file.name, sheets, isZip: false } satisfies ImportFile;
}
