import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { formatDay, joinFacts } from '@/i18n/format';
import { listHealthEvents } from '@/store/logs';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { usePaged } from '../shared/use-live';
import { healthLabels } from './health-form-screen';
import { withAdd, type TabProps } from './tab-props';

export const HealthTab = ({ id, header }: TabProps) => (
  <List
    source={usePaged(listHealthEvents, id)}
    header={withAdd(header, t`Add health event`, `/health/new?animalId=${id}`)}
    empty={t`Log vaccinations, treatments and notes here.`}
    row={(it) => {
      const next = it.nextDueOn && formatDay(it.nextDueOn);
      return (
        <Row
          title={it.name}
          detail={joinFacts(
            i18n._(healthLabels[it.type]),
            formatDay(it.date),
            next && t`Next due ${next}`,
          )}
          onPress={() => router.push(`/health/${it.id}`)}
        />
      );
    }}
  />
);
