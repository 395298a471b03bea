import { i18n } from '@lingui/core';
import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import { speciesLabels } from '@/core/animals/species';
import type { Withdrawal } from '@/core/medicine/withdrawal';
import { sexLabels, statusLabels } from '@/core/records/animal';
import { joinFacts } from '@/i18n/format';
import type { listAnimals } from '@/store/named';
import { Badge, Row } from '@/ui/row';
import { animalPicture } from '../shared/animal-picture';
import { PhotoTile } from '../shared/photo';
import { WithdrawalBadge } from '../shared/withdrawal';

export const statusTones = {
  healthy: 'leaf',
  sick: 'alarm',
  injured: 'alarm',
  pregnant: 'plum',
  sold: 'neutral',
  deceased: 'neutral',
} as const;

type Listed = Awaited<ReturnType<typeof listAnimals>>[number] & { withdrawals?: Withdrawal[] };

interface AnimalRowProps {
  animal: Listed;
  /** While animals are being selected. */
  checked?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function AnimalRow({ animal, checked, onPress, onLongPress }: AnimalRowProps) {
  const { id, species, sex, status, head, withdrawals } = animal;
  return (
    <Row
      title={animal.label}
      detail={joinFacts(
        i18n._(speciesLabels[species]),
        head === null
          ? sex !== 'unknown' && i18n._(sexLabels[sex])
          : plural(head, { one: 'Flock of #', other: 'Flock of #' }),
        animal.aside,
        animal.groupName,
      )}
      below={withdrawals?.some((it) => it.entered) && <WithdrawalBadge withdrawals={withdrawals} />}
      leading={
        checked === undefined && (
          <PhotoTile photo={animal.photo} icon={animalPicture(species)} tone="harvest" />
        )
      }
      checked={checked}
      onPress={onPress ?? (() => router.push(`/animals/${id}`))}
      onLongPress={onLongPress}
    >
      <Badge label={i18n._(statusLabels[status])} tone={statusTones[status]} />
    </Row>
  );
}

export const animalRow = (animal: Listed) => <AnimalRow animal={animal} />;
