import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Draft, Entry, KindName } from '@/core/records/registry';
import { changeForAnimals, saveForAnimals } from '@/engine/animals/batch';
import { RECORDS_A_STEP, type Changes } from '@/engine/changes';
import type { Engine, Undo } from '@/engine/engine';
import type { Job } from '@/engine/job';
import { batchMembers, readAnimals, type Animals, type BatchKind, type Who } from '@/store/herd';
import { choose } from '@/ui/overlays';
import { Text } from '@/ui/text';
import { AnimalsField } from './animals-field';
import { confirmDelete, RecordForm } from './form';
import { offerUndo } from './use-action';
import type { JobRunner } from './use-job';
import { useLive } from './use-live';
import { Loaded, WithDraft } from './with-record';

/** The animals that the route names: see `Who`. */
export function useAnimals(storedAnimalId?: string | null) {
  const { animalId, groupId, selection, after } = useLocalSearchParams<Who>();
  const who = storedAnimalId
    ? { animalId: storedAnimalId }
    : { animalId, groupId, selection, after };
  return useLive(readAnimals, who);
}

function Named({ id, children }: { id?: string; children: (animals: Animals) => ReactNode }) {
  return <Loaded live={useAnimals(id)}>{children}</Loaded>;
}

/** Like `WithDraft`, with the animals that a new record is for, or the one of a stored record. */
export const WithAnimals = <Name extends KindName>({
  kind,
  children,
}: {
  kind: Name;
  children: (animals: Animals, stored: Partial<Entry<Name>>) => ReactNode;
}) => (
  <WithDraft kind={kind}>
    {(stored) => (
      <Named id={(stored as { animalId?: string }).animalId}>
        {(animals) => children(animals, stored)}
      </Named>
    )}
  </WithDraft>
);

export const savedFor = (count: number, undo: Undo) =>
  offerUndo(plural(count, { one: 'Saved for # animal', other: 'Saved for # animals' }), undo);

/** Shows progress where that takes a while. False if it was cancelled. */
export async function saveForMany(
  count: number,
  runJob: JobRunner['run'],
  write: (job?: Job) => Promise<Undo>,
): Promise<boolean> {
  const undo = await (count > RECORDS_A_STEP
    ? runJob(t`Saving`, write, { throws: true })
    : write());
  if (undo) savedFor(count, undo);
  return undo !== undefined;
}

export type ForAnimals<Values> = Values & { animalIds: string[] };

interface AnimalsFormProps<Name extends BatchKind, Values> {
  kind: Name;
  animals: Animals;
  title: string;
  initial: Values;
  /** The values to store. It may ask the user first; false keeps the form open. */
  prepare?: (values: ForAnimals<Values>, engine: Engine) => Promise<Draft<Name> | false>;
  /** More work within the same transaction and the same Undo. */
  afterSave?: (changes: Changes, entries: Entry<Name>[]) => Promise<unknown>;
  children: ReactNode;
}

/** Blank text and no value are the same to a record. */
const changedFrom = (before: Record<string, unknown>, after: object) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, it]) => (it === '' ? null : (it ?? null)) !== (before[name] ?? null),
    ),
  );

/** A record form for one animal or for thousands. Its fields see them as `animalIds`. */
export function AnimalsForm<Name extends BatchKind, Values extends Draft<Name>>({
  kind,
  animals,
  title,
  initial,
  prepare,
  afterSave,
  children,
}: AnimalsFormProps<Name, Values>) {
  const { id: storedId, batchId, animalName, animalTag } = initial as Draft<'healthEvent'>;

  /** The stored records that a change or a deletion reaches, or null for Cancel. */
  async function reach(engine: Engine, id: string, question: (count: number) => string) {
    const batch = batchId ? await batchMembers(engine.db, kind, batchId) : [];
    const count = batch.length;
    const name = animals.label;
    if (count < 2 || !name) return undefined;
    const answer = await choose(question(count), [
      t`Only ${name}`,
      plural(count, { one: 'All # animal', other: 'All # animals' }),
    ]);
    return answer === null ? null : answer === 0 ? [id] : batch;
  }

  async function save(engine: Engine, values: ForAnimals<Values>, runJob: JobRunner['run']) {
    const draft = prepare ? await prepare(values, engine) : values;
    if (draft === false) return false;
    let write = (changes: Changes) => saveForAnimals(changes, kind, draft, values.animalIds);
    let count = values.animalIds.length;
    if (storedId) {
      const change = changedFrom(initial, draft) as Draft<Name>;
      delete (change as { animalIds?: unknown }).animalIds;
      if (Object.keys(change).length === 0) return;
      const ids = await reach(engine, storedId, (count) =>
        plural(count, {
          one: 'This was entered for # animal together. Change it for:',
          other: 'This was entered for # animals together. Change it for:',
        }),
      );
      if (ids === null) return false;
      count = ids?.length ?? 1;
      // A record that now differs from the rest of its batch must not share their task.
      const apart = ids?.length === 1 ? { batchId: null } : {};
      write = (changes) =>
        changeForAnimals(changes, kind, { ...change, ...apart }, ids ?? [storedId]);
    }
    async function work(changes: Changes) {
      const entries = await write(changes);
      await afterSave?.(changes, entries);
    }
    return count > 1
      ? saveForMany(count, runJob, (job) => engine.writeUndoable(work, job))
      : engine.write(work);
  }

  async function remove(engine: Engine, id: string) {
    const ids = await reach(engine, id, (count) =>
      plural(count, {
        one: 'This was entered for # animal together. Delete it, for good, for:',
        other: 'This was entered for # animals together. Delete it, for good, for:',
      }),
    );
    if (ids === null) return false;
    if (!ids && !(await confirmDelete())) return false;
    await engine.write((changes) => changes.remove(kind, ids ?? [id]));
    return true;
  }

  return (
    <RecordForm
      kind={kind}
      title={title}
      initial={{ ...initial, animalIds: animals.ids }}
      save={save}
      remove={remove}
    >
      {storedId ? (
        <Text variant="heading">{animals.label ?? animalName ?? animalTag}</Text>
      ) : (
        <AnimalsField />
      )}
      {children}
    </RecordForm>
  );
}
