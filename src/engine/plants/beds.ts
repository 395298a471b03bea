import { msg } from '@lingui/core/macro';
import type { Draft } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { findBed } from '@/store/beds';
import type { Engine } from '../engine';

/** Plants find their bed by its name, so no two may share one. */
export const saveBed = (engine: Engine, draft: Draft<'bed'>) =>
  engine.write(async (changes) => {
    const namesake = draft.name ? await findBed(changes.db, draft.name) : undefined;
    if (namesake && namesake.id !== draft.id) refuse('name', msg`Another location has this name.`);
    return changes.save('bed', draft);
  });
