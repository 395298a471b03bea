import fc from 'fast-check';
import { kindNames } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import { openFarm } from './farm';
import { draftOf } from './random-farm';

/** A farm with the record `KIND-0` of every kind in the registry, so a new kind is in it too. */
export async function farmOfEveryKind() {
  const engine = await openFarm();
  for (const kind of kindNames) {
    let isSaved = false;
    for (const draft of fc.sample(draftOf(kind), { seed: 1, numRuns: 300 })) {
      try {
        await engine.write((changes) => changes.save(kind, { ...draft, id: `${kind}-0` }));
        isSaved = true;
        break;
      } catch (error) {
        if (!(error instanceof Refusal) && !/constraint failed/.test(String(error))) throw error;
      }
    }
    if (!isSaved) throw new Error(`No random ${kind} was valid`);
  }
  return engine;
}
