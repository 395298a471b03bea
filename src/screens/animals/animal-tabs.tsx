import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { splitTimes } from '@/core/records/feeding';
import { formatDay, formatNumber, formatTime, joinFacts } from '@/i18n/format';
import { readPedigree } from '@/store/animals';
import { listFeedings, listHealthEvents, listVetVisits } from '@/store/logs';
import { listAnimals } from '@/store/named';
import { Button } from '@/ui/button';
import { Card, Heading } from '@/ui/layout';
import { List, LoadFailure } from '@/ui/list';
import { Row } from '@/ui/row';
import { useLive, usePaged } from '../shared/use-live';
import { animalRow } from './animal-row';
import { healthLabels } from './health-form-screen';
import { PedigreeTree } from './pedigree-tree';

interface TabProps {
  id: string;
  header: ReactNode;
}

const withAdd = (header: ReactNode, label: string, href: string) => (
  <>
    {header}
    <Button primary icon="add" label={label} onPress={() => router.push(href)} />
  </>
);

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

export const FeedingTab = ({ id, header }: TabProps) => (
  <List
    source={usePaged(listFeedings, id)}
    header={withAdd(header, t`Add feeding schedule`, `/feedings/new?animalId=${id}`)}
    empty={t`A schedule puts each feed on Today.`}
    row={(it) => (
      <Row
        title={it.feed}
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
    header={withAdd(header, t`Add appointment`, `/vet-visits/new?animalId=${id}`)}
    empty={t`An appointment shows on Today when it nears.`}
    row={(it) => (
      <Row
        title={it.reason}
        detail={joinFacts(formatDay(it.date), formatTime(it.time), it.done && t`Done`)}
        onPress={() => router.push(`/vet-visits/${it.id}`)}
      />
    )}
  />
);

export function FamilyTab({ id, header }: TabProps) {
  const { data, error, retry } = useLive(readPedigree, id);
  return (
    <List
      source={usePaged(listAnimals, { parentId: id })}
      section={() => t`Offspring`}
      row={animalRow}
      empty={t`Offspring show here once they name this animal as a parent.`}
      header={
        <>
          {header}
          <Heading>{t`Pedigree`}</Heading>
          {error && <LoadFailure retry={retry} />}
          {data && (
            <Card>
              <PedigreeTree animal={data[id]} pedigree={data} />
            </Card>
          )}
        </>
      }
    />
  );
}
