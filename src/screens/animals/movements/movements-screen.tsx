import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { directionLabels } from '@/core/records/movement';
import { formatDay, joinFacts } from '@/i18n/format';
import { listMovements } from '@/store/livestock/movements';
import { List } from '@/ui/list';
import { Badge, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { usePaged } from '../../shared/use-live';

export function MovementsScreen() {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return (
    <Screen
      list
      title={t`Arrivals and departures`}
      add={{
        label: t`Add entry`,
        onPress: () => router.push({ pathname: '/movements/new', params: { animalId } }),
      }}
    >
      <List
        source={usePaged(listMovements, animalId ?? null)}
        section={(it) => formatDay(it.date)}
        emptyIcon="truck"
        empty={t`Log here when animals come from, or go to, another holding.`}
        row={({ id, label, direction, holding, notes }) => (
          <Row
            title={label ?? t`Unknown`}
            detail={joinFacts(
              holding && (direction === 'arrival' ? t`From ${holding}` : t`To ${holding}`),
              notes,
            )}
            onPress={() => router.push(`/movements/${id}`)}
          >
            <Badge
              label={i18n._(directionLabels[direction])}
              tone={direction === 'arrival' ? 'leaf' : 'harvest'}
            />
          </Row>
        )}
      />
    </Screen>
  );
}
