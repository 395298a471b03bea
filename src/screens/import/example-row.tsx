import { i18n } from '@lingui/core';
import { speciesLabels } from '@/core/animals/species';
import { animalLabel, sexLabels, type Animal } from '@/core/records/animal';
import type { Plant } from '@/core/records/plant';
import { productionLabels, type Production } from '@/core/records/production';
import { kinds } from '@/core/records/registry';
import type { Preview } from '@/engine/import/run';
import { formatDay, formatQuantity, joinFacts } from '@/i18n/format';
import { Row } from '@/ui/row';

type Example = Preview['examples'][number];

function wordingOf({ kind, entry, candidate }: Example): { title: string; detail: string } {
  const [mention] = candidate.mentions ?? [];
  const linked = mention?.name ?? mention?.tag;
  if (kind === 'animal') {
    const it = entry as Animal;
    const born = it.birthDate && it.birthDate.length > 4 ? formatDay(it.birthDate) : it.birthDate;
    const sex = it.sex !== 'unknown' && i18n._(sexLabels[it.sex]);
    const detail = joinFacts(
      i18n._(speciesLabels[it.species]),
      sex,
      born,
      it.name && it.tag,
      linked,
    );
    return { title: animalLabel(it), detail };
  }
  if (kind === 'plant') {
    const it = entry as Plant;
    return { title: it.name, detail: joinFacts(linked, formatDay(it.plantedOn)) };
  }
  if (kind === 'production') {
    const it = entry as Production;
    return {
      title: joinFacts(i18n._(productionLabels[it.type]), formatQuantity(it.quantity, it.unit)),
      detail: joinFacts(formatDay(it.date), linked ?? it.sourceName),
    };
  }
  const date = 'date' in entry && formatDay(entry.date);
  return {
    title: i18n._(kinds[kind].title),
    detail: joinFacts('name' in entry && entry.name, linked, date),
  };
}

/** A record as it would be stored. */
export const ExampleRow = ({ example }: { example: Example }) => <Row {...wordingOf(example)} />;
