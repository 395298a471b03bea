import fc from 'fast-check';
import { addDays } from '@/core/days';
import type { Field } from '@/core/records/field';
import { fieldsOf, kindNames, type KindName } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import type { Engine } from '@/engine/engine';

/** Few ids, days and names, so that random records meet each other often. */
const IDS_A_KIND = 3;
const idOf = (kind: string) => fc.nat(IDS_A_KIND - 1).map((index) => `${kind}-${index}`);
const nearDay = fc.integer({ min: -8, max: 4 }).map((days) => addDays('2027-04-16', days));

const byName: Record<string, fc.Arbitrary<unknown>> = {
  times: fc.constantFrom('07:00', '07:00 17:00', '17:00'),
  repeatMonths: fc.constant('4 5'),
  refId: fc.constantFrom('plant', 'healthEvent', 'customTask').chain(idOf),
  soilPhTarget: fc.constant(6.5),
};

function valueOf(name: string, field: Field): fc.Arbitrary<unknown> {
  if (byName[name]) return byName[name];
  if (field.target) return idOf(field.target);
  if (field.options) return fc.constantFrom(...field.options);
  return (
    {
      day: nearDay,
      dayOrYear: nearDay,
      time: fc.constantFrom('07:00', '18:30'),
      instant: fc.constant('2027-04-01T00:00:00.000Z'),
      number: fc.integer({ min: 1, max: 5 }),
      flag: fc.boolean(),
      photo: fc.constant(null),
    }[field.type as string] ?? fc.constantFrom('a', 'b')
  );
}

export const draftOf = (kind: KindName) =>
  fc.record({
    ...Object.fromEntries(
      fieldsOf(kind).map(([name, field]) => [
        name,
        field.optional ? fc.option(valueOf(name, field), { freq: 2 }) : valueOf(name, field),
      ]),
    ),
    id: idOf(kind),
  });

/** Saves and deletions of every kind. Some break a rule or name a missing record. */
export const randomWrites = fc.array(
  fc
    .constantFrom(...kindNames)
    .chain((kind) =>
      fc.record({ kind: fc.constant(kind), draft: draftOf(kind), roll: fc.nat(19) }),
    ),
  { minLength: 150, maxLength: 250 },
);

type Writes = typeof randomWrites extends fc.Arbitrary<infer Value> ? Value : never;

export async function applyWrites(engine: Engine, writes: Writes): Promise<void> {
  for (const kind of ['plant', 'animal'] as const) {
    const drafts = Array.from({ length: IDS_A_KIND }, (_, index) => ({
      id: `${kind}-${index}`,
      name: kind,
      plantedOn: '2027-04-01',
      species: 'goat' as const,
    }));
    await engine.write((changes) => changes.saveAll(kind, drafts));
  }
  for (const { kind, draft, roll } of writes) {
    try {
      await engine.write<unknown>((changes) =>
        roll === 7 ? changes.remove(kind, [draft.id]) : changes.save(kind, draft),
      );
    } catch (error) {
      if (!(error instanceof Refusal) && !/constraint failed/.test(String(error))) throw error;
    }
  }
}
