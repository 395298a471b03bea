import type { Day } from '@/core/days';
import type { Settings } from '@/core/settings';
import type { PhotoFolder } from '@/device/photos/port';
import type { Device } from '@/device/port';
import { noteChange } from '@/store/backup/state';
import type { Db } from '@/store/connection';
import { readSettings } from '@/store/settings';
import { Changes } from './changes';
import { OWN_FARM, photosOf } from './farm';
import type { Job } from './job';
import { openDatabase } from './open-database';

/**
 * `write`: records or settings changed. `localState`: something stored that is no record did.
 * `day`: the local date or the time zone changed. `permission`: that to notify did.
 * `damage`: a statement found the database file damaged.
 */
export type EngineEvent =
  | 'write'
  | 'localState'
  | 'day'
  | 'minute'
  | 'foreground'
  | 'background'
  | 'language'
  | 'permission'
  | 'damage';

export { OWN_FARM };

export type Undo = () => Promise<void>;

export interface Engine<OnDevice extends Device = Device> {
  readonly device: OnDevice;
  readonly farm: string;
  /** For reads, and for local state. Records change only through `write`. */
  readonly db: Db;
  readonly photos: PhotoFolder;
  /** The same object until a setting changes. */
  settings(): Settings;
  today(): Day;
  /** One transaction: all of it is stored and announced, or none of it. */
  write<Result>(work: (changes: Changes) => Promise<Result>): Promise<Result>;
  writeUndoable(work: (changes: Changes) => Promise<unknown>, job?: Job): Promise<Undo>;
  subscribe(listener: (event: EngineEvent) => void): () => void;
  announce(event: EngineEvent): void;
  close(): Promise<void>;
}

/** Each farm has a database and a photo folder of its own. */
export async function openEngine<OnDevice extends Device>(
  device: OnDevice,
  farm = OWN_FARM,
): Promise<Engine<OnDevice>> {
  const { clock } = device;
  const listeners = new Set<(event: EngineEvent) => void>();
  const opened = await openDatabase(device, farm, () => announce('damage'));
  const { db } = opened;
  let { settings } = opened;
  const today = () => clock.local(clock.now()).day;

  function announce(event: EngineEvent) {
    for (const listener of [...listeners]) {
      try {
        listener(event);
      } catch (error) {
        // What follows a save never turns it into a failure.
        console.error(error);
      }
    }
  }

  async function write<Result>(work: (changes: Changes) => Promise<Result>, job?: Job) {
    const [result, latest] = await db.transaction().execute(async (it) => {
      await noteChange(it, today());
      return [await work(new Changes(it, device, job)), await readSettings(it)] as const;
    });
    if (JSON.stringify(latest) !== JSON.stringify(settings)) settings = latest;
    announce('write');
    return result;
  }

  const startOfToday = () => clock.instant(today(), '00:00');
  let dayStartedAt = startOfToday();
  const stopWatching = clock.watch((cause) => {
    const before = dayStartedAt;
    dayStartedAt = startOfToday();
    if (dayStartedAt !== before) announce('day');
    announce(cause);
  });

  return {
    device,
    farm,
    db,
    photos: photosOf(device, farm),
    settings: () => settings,
    today,
    write,
    writeUndoable: (work, job) =>
      write(async (changes) => {
        await work(changes);
        return () => write((later) => changes.reverse(later.db));
      }, job),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    announce,
    close() {
      stopWatching();
      listeners.clear();
      return db.destroy();
    },
  };
}
