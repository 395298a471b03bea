import * as v from 'valibot';
import type { Day, Time } from '@/core/days';
import { validate } from '@/core/records/kind';
import { kindOf, type Draft, type Entry, type KindName } from '@/core/records/registry';
import { settingsSchema, type Settings } from '@/core/settings';
import type { Device } from '@/device/port';
import type { Db } from '@/store/connection';
import { deleteRecords, getRecords, putRecords } from '@/store/records';
import { putSettings, readSettings } from '@/store/settings';
import type { Job } from './job';

export const RECORDS_A_STEP = 250;

/** One transaction. Every record passes through here, is validated, and can be taken back. */
export class Changes {
  readonly today: Day;
  readonly time: Time;
  private readonly at: string;
  private readonly reversals: ((db: Db) => Promise<void>)[] = [];

  constructor(
    /** The transaction's own handle: the engine's would wait for it for ever. */
    readonly db: Db,
    readonly device: Device,
    /** Told how far each saving is. */
    public job?: Job,
  ) {
    const now = device.clock.now();
    ({ day: this.today, time: this.time } = device.clock.local(now));
    this.at = new Date(now).toISOString();
  }

  /** A draft with a stored id changes the fields that it holds; any other adds a record. */
  async saveAll<Name extends KindName>(kind: Name, drafts: Draft<Name>[]): Promise<Entry<Name>[]> {
    const ids = drafts.map((draft) => draft.id ?? this.device.newId());
    const before = await getRecords(this.db, kind, ids);
    const stored = new Map<unknown, object>(before.map((entry) => [entry.id, entry]));
    const entries = drafts.map((draft, index) => {
      const id = ids[index];
      const merged = { createdAt: this.at, ...stored.get(id), ...draft, id, updatedAt: this.at };
      return validate(kindOf(kind), merged, this.today);
    });
    for (let done = 0; done < entries.length; done += RECORDS_A_STEP) {
      await this.job?.progress(done, entries.length);
      await putRecords(this.db, kind, entries.slice(done, done + RECORDS_A_STEP));
    }
    const added = entries.map((entry) => entry.id).filter((id) => !stored.has(id));
    this.reversals.unshift(async (db) => {
      await putRecords(db, kind, before);
      await deleteRecords(db, kind, added);
    });
    return entries;
  }

  async save<Name extends KindName>(kind: Name, draft: Draft<Name>): Promise<Entry<Name>> {
    return (await this.saveAll(kind, [draft]))[0] as Entry<Name>;
  }

  /** The same change to several stored records. */
  patch<Name extends KindName>(kind: Name, ids: readonly string[], change: Draft<Name>) {
    return this.saveAll(
      kind,
      ids.map((id) => ({ ...change, id })),
    );
  }

  /** Undo brings back these records, but not what the database deleted or unlinked with them. */
  async remove(kind: KindName, ids: readonly string[]): Promise<void> {
    const before = await getRecords(this.db, kind, ids);
    await deleteRecords(this.db, kind, ids);
    this.reversals.unshift((db) => putRecords(db, kind, before));
  }

  async saveSettings(change: Partial<Settings>): Promise<void> {
    v.parse(settingsSchema, { ...(await readSettings(this.db)), ...change });
    await putSettings(this.db, change);
  }

  /** Takes back, within a later transaction, what was saved and removed in this one. */
  async reverse(db: Db): Promise<void> {
    for (const reversal of this.reversals) await reversal(db);
  }
}
