import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { Animal } from '@/core/records/animal';
import { getRecord } from '@/store/records';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';

/** A page of the animal that the route's `id` names. */
export function WithAnimal({ Page }: { Page: ComponentType<{ animal: Animal }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded live={useLive(getRecord<'animal'>, 'animal', id)}>
      {(animal) => <Page animal={animal} />}
    </Loaded>
  );
}
