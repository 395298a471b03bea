import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { joinFacts } from '@/i18n/format';
import { listBeds } from '@/store/beds';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { usePaged } from '../shared/use-live';
import { coverLabels, coverLooks, plantsText } from './wording';

export function BedsScreen() {
  return (
    <Screen
      list
      title={t`Locations`}
      add={{ label: t`Add location`, onPress: () => router.push('/beds/new') }}
    >
      <List
        source={usePaged(listBeds, {})}
        emptyIcon="place"
        empty={t`Name your beds, greenhouses and fields, and each remembers what grew there.`}
        row={(it) => (
          <Row
            title={it.name}
            detail={joinFacts(i18n._(coverLabels[it.cover]), plantsText(it.plants))}
            leading={<Tile {...coverLooks[it.cover]} />}
            onPress={() => router.push(`/beds/${it.id}`)}
          />
        )}
      />
    </Screen>
  );
}
