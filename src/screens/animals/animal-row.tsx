import { i18n } from '@lingui/core';
import { router } from 'expo-router';
import { speciesLabels } from '@/core/animals/species';
import { sexLabels, statusLabels } from '@/core/records/animal';
import { joinFacts } from '@/i18n/format';
import type { listAnimals } from '@/store/named';
import { Badge, Row } from '@/ui/row';
import { PhotoTile } from '../shared/photo';

export const statusTones = {
  healthy: 'leaf',
  sick: 'alarm',
  injured: 'alarm',
  pregnant: 'plum',
  sold: 'neutral',
  deceased: 'neutral',
} as const;

export const animalRow = (it: Awaited<ReturnType<typeof listAnimals>>[number]) => (
  <Row
    title={it.label}
    detail={joinFacts(
      i18n._(speciesLabels[it.species]),
      it.sex !== 'unknown' && i18n._(sexLabels[it.sex]),
      it.aside,
    )}
    leading={<PhotoTile photo={it.photo} icon="animal" tone="harvest" />}
    onPress={() => router.push(`/animals/${it.id}`)}
  >
    <Badge label={i18n._(statusLabels[it.status])} tone={statusTones[it.status]} />
  </Row>
);
