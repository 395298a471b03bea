import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { use } from 'react';
import { hasRecords } from '@/store/backup/state';
import { Button } from '@/ui/button';
import { Card, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { OpenSample } from '../shared/sample-context';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';

export function NoTasks() {
  const run = useAction();
  const openSample = use(OpenSample);
  const isNew = useLive(hasRecords).data === false;
  return (
    <Card>
      <Text variant="heading">{t`No tasks today`}</Text>
      <Inline>
        <Button
          primary={isNew}
          icon="plant"
          label={t`Add plant`}
          onPress={() => router.push('/plants/new')}
        />
        <Button
          primary={isNew}
          icon="animal"
          label={t`Add animal`}
          onPress={() => router.push('/animals/new')}
        />
      </Inline>
      {isNew && (
        <Inline>
          <Button quiet label={t`Bring in a spreadsheet`} onPress={() => router.push('/import')} />
          <Button
            testID="open-sample"
            quiet
            label={t`See a sample farm`}
            onPress={() => run(openSample)}
          />
        </Inline>
      )}
    </Card>
  );
}
