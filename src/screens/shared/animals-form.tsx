import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Draft, Entry, KindName } from '@/core/records/registry';
import { changeForAnimals, saveForAnimals } from '@/engine/animals/batch';
import { RECORDS_A_STEP, type Changes } from '@/engine/changes';
import type { Engine, Undo } from '@/engine/engine';
import type { Job } from '@/engine/job';
import { batchMembers, readAnimals, type Animals, type BatchKind, type Who } from '@/store/herd';
import { Text } from '@/ui/text';
import { AnimalsField } from './animals-field';
import { askIfForAll, type Correction } from './ask-reach';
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
  deleteQuestion?: string;
  /** For records whose effects go with them. */
  removeAll?: (changes: Changes, ids: string[]) => Promise<unknown>;
  children: ReactNode;
}

/** Blank text and no value are the same to a record. */
const changedFrom = (before: Record<string, unknown>, after: object) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, it]) =>
        name !== 'animalIds' && (it === '' ? null : (it ?? null)) !== (before[name] ?? null),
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
  deleteQuestion,
  removeAll = (changes, ids) => changes.remove(kind, ids),
  children,
}: AnimalsFormProps<Name, Values>) {
  const { id: storedId, batchId, animalName, animalTag } = initial as Draft<'healthEvent'>;

  /** The stored records that a correction reaches. Undefined without a batch, null for Cancel. */
  async function reach(engine: Engine, correction: Correction) {
    const batch = batchId ? await batchMembers(engine.db, kind, batchId) : [];
    if (batch.length < 2 || !animals.label) return undefined;
    const isForAll = await askIfForAll(correction, batch.length, animals.label);
    return isForAll === null ? null : batch.filter((it) => isForAll || it.id === storedId);
  }

  async function save(engine: Engine, values: ForAnimals<Values>, runJob: JobRunner['run']) {
    if (storedId && Object.keys(changedFrom(initial, values)).length === 0) return;
    const reached = storedId ? await reach(engine, 'change') : undefined;
    if (reached === null) return false;
    const animalIds = reached?.map((it) => it.animalId) ?? values.animalIds;
    const draft = prepare ? await prepare({ ...values, animalIds }, engine) : values;
    if (draft === false) return false;
    // A record that now differs from the rest of its batch must not share their task.
    const change = {
      ...changedFrom(initial, draft),
      ...(reached?.length === 1 && { batchId: null }),
    };
    async function work(changes: Changes) {
      const entries = storedId
        ? await changeForAnimals(
            changes,
            kind,
            change as Draft<Name>,
            reached?.map((it) => it.id) ?? [storedId],
          )
        : await saveForAnimals(changes, kind, draft as Draft<Name>, animalIds);
      await afterSave?.(changes, entries);
    }
    return animalIds.length > 1
      ? saveForMany(animalIds.length, runJob, (job) => engine.writeUndoable(work, job))
      : engine.write(work);
  }

  async function remove(engine: Engine, id: string) {
    const reached = await reach(engine, 'delete');
    if (reached === null || !(reached ?? (await confirmDelete(deleteQuestion)))) return false;
    const ids = reached?.map((it) => it.id) ?? [id];
    await engine.write((changes) => removeAll(changes, ids));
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
