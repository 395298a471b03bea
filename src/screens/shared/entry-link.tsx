import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Tile } from '@/ui/icon';
import { Row } from '@/ui/row';
import { usePlantEntry } from './use-encyclopedia';

export const entryPath = (kind: 'plant' | 'animal', id: string) => `/encyclopedia/${kind}/${id}`;

/** From a user's plant to its page in the encyclopedia. Nothing, for a plant without a species. */
export function EntryLink({ speciesId }: { speciesId: string | null | undefined }) {
  const entry = usePlantEntry(speciesId);
  return entry ? (
    <Row
      title={entry.name}
      detail={t`Read in the encyclopedia`}
      leading={<Tile icon="book" tone="leaf" />}
      onPress={() => router.push(entryPath('plant', entry.id))}
    />
  ) : null;
}
