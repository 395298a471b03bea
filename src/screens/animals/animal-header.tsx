import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { ageOn } from '@/core/animals/age';
import { speciesLabels } from '@/core/animals/species';
import { animalLabel, hasLeft, sexLabels, statusLabels, type Animal } from '@/core/records/animal';
import { formatDay, joinFacts } from '@/i18n/format';
import { getRecord } from '@/store/records';
import { Inline } from '@/ui/layout';
import { PageHeader } from '@/ui/page-header';
import { Badge } from '@/ui/row';
import { Text } from '@/ui/text';
import { animalPicture } from '../shared/animal-picture';
import { useToday } from '../shared/engine-context';
import { PhotoTile } from '../shared/photo';
import { useLive } from '../shared/use-live';
import { statusTones } from './animal-row';

export function AnimalHeader({ animal }: { animal: Animal }) {
  const { species, sex, status, birthDate, leftOn, tag } = animal;
  const today = useToday();
  const group = useLive(getRecord<'animalGroup'>, 'animalGroup', animal.groupId ?? '').data;
  const bornOn = birthDate?.includes('-') ? birthDate : null;
  const born = bornOn ? formatDay(bornOn) : birthDate;
  return (
    <PageHeader
      picture={
        <PhotoTile photo={animal.photo} icon={animalPicture(species)} tone="harvest" size={76} />
      }
      title={animalLabel(animal)}
    >
      <Text variant="detail">
        {joinFacts(
          i18n._(speciesLabels[species]),
          animal.breed,
          sex !== 'unknown' && i18n._(sexLabels[sex]),
          bornOn && bornOn < today && !hasLeft(status) && i18n._(ageOn(bornOn, today)),
          animal.name && tag && t`Tag ${tag}`,
        )}
      </Text>
      <Inline>
        <Badge
          label={joinFacts(i18n._(statusLabels[status]), leftOn && formatDay(leftOn))}
          tone={statusTones[status]}
        />
        {group && <Badge label={group.name} tone="neutral" />}
        {born ? <Text variant="detail">{t`Born ${born}`}</Text> : null}
      </Inline>
    </PageHeader>
  );
}
