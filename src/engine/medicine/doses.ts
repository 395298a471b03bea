import { msg } from '@lingui/core/macro';
import { isMedicine, type HealthEvent } from '@/core/records/health-event';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { doseIdsOf } from '@/store/medicine/events';
import { getRecord } from '@/store/records';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export const markWithheld = (changes: Changes, entryIds: string[]) =>
  changes.patch('production', entryIds, { withheld: true });

interface WithDose {
  /** Other health events whose animals got the dose on the same day. */
  alsoFor?: string[];
  /** Pooled entries that its period now covers. */
  withhold?: string[];
}

export const saveDose = (
  engine: Engine,
  draft: Draft<'dose'>,
  { alsoFor = [], withhold = [] }: WithDose = {},
) =>
  engine.writeUndoable(async (changes) => {
    const { date, healthEventId } = await changes.save('dose', draft);
    const event = await getRecord(changes.db, 'healthEvent', healthEventId);
    if (event && date < event.date) refuse('date', msg`A dose cannot come before the first one.`);
    await changes.saveAll(
      'dose',
      alsoFor.map((id) => ({ healthEventId: id, date })),
    );
    await markWithheld(changes, withhold);
  });

/** A course that lacks the dose is unfinished again, so its period may cover more entries. */
export const deleteDose = (engine: Engine, id: string, withhold: string[]) =>
  engine.write(async (changes) => {
    await changes.remove('dose', [id]);
    await markWithheld(changes, withhold);
  });

/** Only a medicine has doses. */
export async function dropStrayDoses(changes: Changes, events: HealthEvent[]): Promise<void> {
  const ids = events.filter((it) => !isMedicine(it.type)).map((it) => it.id);
  if (ids.length > 0) await changes.remove('dose', await doseIdsOf(changes.db, ids));
}
