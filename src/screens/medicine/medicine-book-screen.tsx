import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { formatDay } from '@/i18n/format';
import { listMedicines } from '@/store/medicine/events';
import { IconButton } from '@/ui/button';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { countAnimals } from '../shared/animals-field';
import { HealthRow } from '../shared/health-row';
import { usePaged } from '../shared/use-live';

export const MedicineBookScreen = () => (
  <Screen
    list
    title={t`Medicine book`}
    action={
      <IconButton icon="print" label={t`Print`} onPress={() => router.push('/paper/medicines')} />
    }
    add={{ label: t`Add treatment`, onPress: () => router.push('/health/new?type=treatment') }}
  >
    <List
      source={usePaged(listMedicines, null)}
      section={(it) => formatDay(it.date, 'monthYear')}
      emptyIcon="medicine"
      empty={t`Every treatment and vaccination that you record shows here.`}
      row={(it) => (
        <HealthRow
          event={it}
          who={it.count > 1 ? countAnimals(it.count) : (it.heldName ?? it.heldTag ?? undefined)}
        />
      )}
    />
  </Screen>
);
