import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { listGroups } from '@/store/livestock/groups';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { countAnimals } from '../../shared/animals-field';
import { usePaged } from '../../shared/use-live';

export const GroupsScreen = () => (
  <Screen
    list
    title={t`Groups`}
    add={{ label: t`Add group`, onPress: () => router.push('/groups/move') }}
  >
    <List
      source={usePaged(listGroups, null)}
      emptyIcon="group"
      empty={t`Put animals in a group to vaccinate, feed or move them all at once.`}
      row={(it) => (
        <Row
          title={it.name}
          detail={countAnimals(it.animals)}
          leading={<Tile icon="group" tone="leaf" />}
          onPress={() => router.push(`/groups/${it.id}`)}
        />
      )}
    />
  </Screen>
);
