import { t } from '@lingui/core/macro';
import { listAnimals } from '@/store/named';
import { List } from '@/ui/list';
import { usePaged } from '../shared/use-live';
import { animalRow } from './animal-row';
import { BreedingLink, Pedigree } from './family-parts';
import type { TabProps } from './tab-props';

export function FamilyTab({ id, animal, header }: TabProps) {
  return (
    <List
      source={usePaged(listAnimals, { parentId: id })}
      section={() => t`Offspring`}
      row={animalRow}
      empty={t`Offspring show here once they name this animal as a parent.`}
      header={
        <>
          {header}
          {!animal.isFlock && <Pedigree animal={animal} />}
          <BreedingLink animal={animal} />
        </>
      }
    />
  );
}
