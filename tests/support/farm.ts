import { fakeDevice, type FakeOptions } from '@/device/fake';
import { openEngine, type Engine } from '@/engine/engine';
import { listTasks } from '@/store/tasks/queries';

/** An empty farm on real SQLite, at noon on 2027-04-16 in UTC unless told otherwise. */
export const openFarm = (options?: FakeOptions) => openEngine(fakeDevice(options));

export const openTasks = (engine: Engine) =>
  listTasks(engine.db, { today: engine.today(), to: '9999' }, undefined, 1000);
