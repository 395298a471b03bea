import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Tile } from '@/ui/icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

export const MoreScreen = () => (
  <Screen root title={t`More`}>
    <Stack gap={0}>
      <Row
        title={t`Moon calendar`}
        leading={<Tile icon="moon" tone="plum" />}
        onPress={() => router.push('/moon')}
      />
      <Row
        title={t`Sowing calendar`}
        leading={<Tile icon="seed" tone="water" />}
        onPress={() => router.push('/sowing')}
      />
      <Row
        title={t`Encyclopedia`}
        leading={<Tile icon="book" tone="harvest" />}
        onPress={() => router.push('/encyclopedia')}
      />
      <Row
        title={t`My tasks`}
        leading={<Tile icon="task" tone="leaf" />}
        onPress={() => router.push('/tasks')}
      />
      <Row
        title={t`Settings`}
        leading={<Tile icon="settings" tone="neutral" />}
        onPress={() => router.push('/settings')}
      />
    </Stack>
  </Screen>
);
