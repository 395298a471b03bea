import { msg, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { refuse } from '@/core/refusal';
import { moveToGroup } from '@/engine/animals/groups';
import type { Engine } from '@/engine/engine';
import { AnimalsField } from '../../shared/animals-field';
import { saveForMany, useAnimals } from '../../shared/animals-form';
import { RecordForm } from '../../shared/form';
import type { JobRunner } from '../../shared/use-job';
import { Loaded } from '../../shared/with-record';
import { GroupField } from './group-field';

interface Move {
  id?: string;
  animalIds: string[];
  /** Null once "No group" is chosen. */
  groupName: string | null;
}

async function save(engine: Engine, { animalIds, groupName }: Move, runJob: JobRunner['run']) {
  if (groupName?.trim() === '') refuse('groupName', msg`Choose a group, or type a new name.`);
  return saveForMany(animalIds.length, runJob, (job) =>
    moveToGroup(engine, animalIds, groupName, job),
  );
}

export function MoveFormScreen() {
  const { groupName = '' } = useLocalSearchParams<{ groupName?: string }>();
  return (
    <Loaded live={useAnimals()}>
      {({ ids }) => (
        <RecordForm<'animalGroup', Move>
          kind="animalGroup"
          title={t`Move to a group`}
          initial={{ animalIds: ids, groupName }}
          save={save}
        >
          <AnimalsField />
          <GroupField />
        </RecordForm>
      )}
    </Loaded>
  );
}
