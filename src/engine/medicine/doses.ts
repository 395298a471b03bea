import { msg } from '@lingui/core/macro';
import { isMedicine, type HealthEvent } from '@/core/records/health-event';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { doseIdsOf, hasDoseBeforeFirst } from '@/store/medicine/events';
import type { Changes } from '../changes';
import type { Engine } from '../engine';

export const markWithheld = (changes: Changes, entryIds: string[]) =>
  changes.patch('production', entryIds, { withheld: true });

interface WithDose {
  /** Other animals' doses, new or stored, that take the same date. */
  alike?: Draft<'dose'>[];
  /** Pooled entries that its period now covers. */
  withhold?: string[];
}

async function checkOrder({ db }: Changes, eventIds: string[]) {
  if (await hasDoseBeforeFirst(db, eventIds))
    refuse('date', msg`A dose cannot come before the first one.`);
}

export const saveDose = (
  engine: Engine,
  draft: Draft<'dose'>,
  { alike = [], withhold = [] }: WithDose = {},
) =>
  engine.writeUndoable(async (changes) => {
    const { date, healthEventId } = await changes.save('dose', draft);
    await checkOrder(changes, [healthEventId]);
    await changes.saveAll(
      'dose',
      alike.map((it) => ({ ...it, date })),
    );
    await markWithheld(changes, withhold);
  });

/** A course that lacks a dose is unfinished again, so its period may cover more entries. */
export const deleteDoses = (engine: Engine, ids: string[], withhold: string[]) =>
  engine.write(async (changes) => {
    await changes.remove('dose', ids);
    await markWithheld(changes, withhold);
  });

/** Follows the saving of health events: only a medicine has doses, and none before its own date. */
export async function settleDoses(changes: Changes, events: HealthEvent[]): Promise<void> {
  const ids = events.filter((it) => !isMedicine(it.type)).map((it) => it.id);
  if (ids.length > 0) await changes.remove('dose', await doseIdsOf(changes.db, ids));
  await checkOrder(
    changes,
    events.map((it) => it.id),
  );
}
