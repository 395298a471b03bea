import { t } from '@lingui/core/macro';
import { readPedigree } from '@/store/animals';
import { listAnimals } from '@/store/named';
import { Card, Heading } from '@/ui/layout';
import { List, LoadFailure } from '@/ui/list';
import { useLive, usePaged } from '../shared/use-live';
import { animalRow } from './animal-row';
import { PedigreeTree } from './pedigree-tree';
import type { TabProps } from './tab-props';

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
