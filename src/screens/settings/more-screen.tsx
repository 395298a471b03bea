import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Tile } from '@/ui/icon';
import { Row, Rows } from '@/ui/row';
import { Screen } from '@/ui/screen';

export const MoreScreen = () => (
  <Screen root title={t`More`}>
    <Rows>
      <Row
        title={t`Moon calendar`}
        leading={<Tile icon="moon" tone="plum" />}
        leads
        onPress={() => router.push('/moon')}
      />
      <Row
        title={t`Sowing calendar`}
        leading={<Tile icon="seed" tone="water" />}
        leads
        onPress={() => router.push('/sowing')}
      />
      <Row
        title={t`Encyclopedia`}
        leading={<Tile icon="book" tone="harvest" />}
        leads
        onPress={() => router.push('/encyclopedia')}
      />
    </Rows>
    <Rows>
      <Row
        title={t`My tasks`}
        leading={<Tile icon="task" tone="leaf" />}
        leads
        onPress={() => router.push('/tasks')}
      />
      <Row
        title={t`Settings`}
        leading={<Tile icon="settings" tone="neutral" />}
        leads
        onPress={() => router.push('/settings')}
      />
    </Rows>
  </Screen>
);
