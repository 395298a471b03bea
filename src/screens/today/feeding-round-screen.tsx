import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { formatNumber, joinFacts } from '@/i18n/format';
import { listRations } from '@/store/tasks/feeding-queries';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { usePaged } from '../shared/use-live';

export function FeedingRoundScreen() {
  const { time = '' } = useLocalSearchParams<{ time?: string }>();
  return (
    <Screen list title={t`Feeding`}>
      <List
        source={usePaged(listRations, time)}
        empty={t`No animal is fed at this time.`}
        row={(it) => (
          <Row
            title={it.name}
            detail={joinFacts(it.feed, `${formatNumber(it.amount)} ${it.unit}`)}
            onPress={() => router.push(`/feedings/${it.id}`)}
          />
        )}
      />
    </Screen>
  );
}
