import { t } from '@lingui/core/macro';
import { listEventsOf } from '@/store/medicine/events';
import { List } from '@/ui/list';
import { HealthRow } from '../shared/health-row';
import { usePaged } from '../shared/use-live';
import type { TabProps } from './tab-props';

export const HealthTab = ({ id, header }: TabProps) => (
  <List
    source={usePaged(listEventsOf, id)}
    header={header}
    empty={t`Log vaccinations, treatments and notes here.`}
    row={(event) => <HealthRow event={event} />}
  />
);
