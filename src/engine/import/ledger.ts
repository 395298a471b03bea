import { i18n } from '@lingui/core';
import type { Note } from '@/core/import/reading';
import { validate } from '@/core/records/kind';
import { kindOf, type Entry, type KindName } from '@/core/records/registry';
import { snakeCase } from '@/core/export/columns';
import { roleLabels, type Role } from '@/core/import/roles';
import type { Db } from '@/store/connection';
import { putAdded, putNotes, type ImportNote, type ImportRun } from '@/store/import/history';
import { putRecords } from '@/store/records';
import type { Changes } from '../changes';

function reasonOf({ reason, field }: Note): string {
  if (!field) return i18n._(reason);
  const label = roleLabels[field as Role];
  return `${label ? i18n._(label) : snakeCase(field)}: ${i18n._(reason)}`;
}

/** One import's writes. It holds counts only: ids and notes go to the database batch by batch. */
export class Ledger {
  readonly run: ImportRun;
  readonly db: Db;
  /** The file within a zip that is being read. */
  file: string | null = null;
  private readonly at: string;
  private waiting: ImportNote[] = [];
  private noteCount = 0;

  constructor(
    private readonly changes: Changes,
    fileName: string,
  ) {
    this.db = changes.db;
    this.at = new Date(changes.device.clock.now()).toISOString();
    const noted = { remark: 0, known: 0, zero: 0, skipped: 0 };
    this.run = { id: changes.device.newId(), fileName, date: changes.today, added: {}, noted };
  }

  /** The record for a draft, by the rules of every other save. */
  validate<Name extends KindName>(kind: Name, draft: Record<string, unknown>): Entry<Name> {
    draft.id ??= this.changes.device.newId();
    draft.createdAt ??= this.at;
    draft.updatedAt ??= this.at;
    return validate(kindOf(kind), draft, this.changes.today);
  }

  async add<Name extends KindName>(
    kind: Name,
    entries: Entry<Name>[],
    fingerprints: string[] = [],
  ): Promise<void> {
    if (entries.length === 0) return;
    const before = this.run.added[kind] ?? 0;
    await putRecords(this.db, kind, entries);
    await putAdded(this.db, this.run.id, kind, before, entries, fingerprints);
    this.run.added[kind] = before + entries.length;
  }

  note(note: Note): void {
    const { row, outcome } = note;
    const text = row.cells.filter(Boolean).join(' · ').replace(/\s+/g, ' ').slice(0, 100);
    const reason = reasonOf(note);
    const last = this.waiting.at(-1);
    // A faulty row with several quantities is one fault.
    if (outcome === 'skipped' && last?.line === row.line && last.reason === reason) return;
    this.waiting.push({ file: this.file, line: row.line, outcome, reason, text });
    this.run.noted[outcome]++;
  }

  async saveNotes(): Promise<void> {
    const notes = this.waiting.sort((a, b) => a.line - b.line);
    if (notes.length === 0) return;
    this.waiting = [];
    await putNotes(this.db, this.run.id, this.noteCount, notes);
    this.noteCount += notes.length;
  }
}
