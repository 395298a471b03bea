import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { splitTimes } from '@/core/records/feeding';
import { formatDay, formatNumber, formatTime, joinFacts } from '@/i18n/format';
import { listFeedings, listVetVisits } from '@/store/logs';
import { Tile } from '@/ui/icon';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { usePaged } from '../shared/use-live';
import type { TabProps } from './tab-props';

export const FeedingTab = ({ id, header }: TabProps) => (
  <List
    source={usePaged(listFeedings, id)}
    header={header}
    empty={t`A schedule puts each feed on Today.`}
    row={(it) => (
      <Row
        title={it.feed}
        leading={<Tile icon="feed" tone={it.active ? 'harvest' : 'neutral'} />}
        detail={joinFacts(
          `${formatNumber(it.amount)} ${it.unit}`,
          ...splitTimes(it.times).map(formatTime),
          !it.active && t`Paused`,
        )}
        onPress={() => router.push(`/feedings/${it.id}`)}
      />
    )}
  />
);

export const VetTab = ({ id, header }: TabProps) => (
  <List
    source={usePaged(listVetVisits, id)}
    header={header}
    empty={t`An appointment shows on Today when it nears.`}
    row={(it) => (
      <Row
        title={it.reason}
        leading={<Tile icon="vet" tone={it.done ? 'neutral' : 'alarm'} />}
        detail={joinFacts(formatDay(it.date), formatTime(it.time), it.done && t`Done`)}
        onPress={() => router.push(`/vet-visits/${it.id}`)}
      />
    )}
  />
);
