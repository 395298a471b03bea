import { msg } from '@lingui/core/macro';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { getRecord } from '@/store/records';
import type { Engine } from '../engine';

/** `alsoFor` names other health events whose animals got the dose on the same day. */
export const saveDose = (engine: Engine, draft: Draft<'dose'>, alsoFor: string[] = []) =>
  engine.writeUndoable(async (changes) => {
    const { date, healthEventId } = await changes.save('dose', draft);
    const event = await getRecord(changes.db, 'healthEvent', healthEventId);
    if (event && date < event.date) refuse('date', msg`A dose cannot come before the first one.`);
    await changes.saveAll(
      'dose',
      alsoFor.map((id) => ({ healthEventId: id, date })),
    );
  });
