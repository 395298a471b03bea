import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { deleteGroup, saveGroup } from '@/engine/animals/groups';
import type { Engine } from '@/engine/engine';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { confirm } from '@/ui/overlays';
import { TextField } from '../../shared/fields';
import { RecordForm } from '../../shared/form';
import { SourceChart } from '../../shared/production-chart';
import { WithDraft } from '../../shared/with-record';

async function remove(engine: Engine, id: string) {
  const sure = await confirm(
    t`Delete this group? Its animals and their records stay, and its production stays under its name.`,
    t`Delete`,
  );
  if (sure) await deleteGroup(engine, id);
  return sure;
}

export const GroupFormScreen = () => (
  <WithDraft kind="animalGroup">
    {({ id, name }) => (
      <RecordForm
        kind="animalGroup"
        title={t`Group`}
        initial={{ id, name }}
        save={saveGroup}
        remove={remove}
      >
        <TextField name="name" label={t`Name`} />
        {id && (
          <>
            <Inline>
              <Button
                label={t`Show its animals`}
                onPress={() => router.dismissTo({ pathname: '/animals', params: { groupId: id } })}
              />
              <Button
                icon="add"
                label={t`Add animals`}
                onPress={() =>
                  router.push({ pathname: '/groups/move', params: { groupName: name } })
                }
              />
            </Inline>
            <SourceChart source={{ kind: 'animalGroup', id }} />
          </>
        )}
      </RecordForm>
    )}
  </WithDraft>
);
