import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { speciesLabels, type Species } from '@/core/animals/species';
import { hasLeft, statusLabels, type Status } from '@/core/records/animal';
import { listAnimals } from '@/store/named';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { optionsOf } from '../shared/fields';
import { usePaged } from '../shared/use-live';
import { animalRow } from './animal-row';

export function AnimalsScreen() {
  const [query, setQuery] = useState<string | null>(null);
  const [species, setSpecies] = useState<Species | null>(null);
  const [status, setStatus] = useState<Status | null>(null);
  const [filtering, setFiltering] = useState(false);
  const toggleFilters = () => {
    setFiltering(!filtering);
    setSpecies(null);
    setStatus(null);
  };
  const any = { value: null, label: t`Any` };
  return (
    <Screen
      root
      list
      title={t`Animals`}
      footer={
        <Button
          primary
          icon="add"
          label={t`Add animal`}
          onPress={() => router.push('/animals/new')}
        />
      }
    >
      <List
        source={usePaged(listAnimals, {
          query,
          species,
          status,
          gone: status !== null && hasLeft(status),
        })}
        row={animalRow}
        empty={
          query || filtering ? t`Nothing matches.` : t`No animals yet. Add your first one below.`
        }
        header={
          <>
            <Input
              label={t`Search animals`}
              placeholder={t`Search animals`}
              value={query}
              onChange={setQuery}
            />
            <Button
              tone="neutral"
              label={filtering ? t`Clear filters` : t`Filter`}
              onPress={toggleFilters}
            />
            {filtering && (
              <Chips
                label={t`Species`}
                value={species}
                onChange={setSpecies}
                options={[any, ...optionsOf(speciesLabels)]}
              />
            )}
            {filtering && (
              <Chips
                label={t`Status`}
                value={status}
                onChange={setStatus}
                options={[any, ...optionsOf(statusLabels)]}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
