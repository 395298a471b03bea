import { t } from '@lingui/core/macro';
import { breedingFigures, poultry } from '@/core/animals/species';
import type { AnimalEntry, Encyclopedia } from '@/core/encyclopedia/entries';
import { formatDays } from '@/i18n/format';
import { Facts } from '@/ui/facts';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { animalPicture } from '../shared/animal-picture';
import { useSettings } from '../shared/engine-context';
import { Ailment, EntryPage, Prose, Section, WithEntry } from './entry-page';
import { formatBodyTemperature, formatDayRange, formatMonthRange } from './wording';

function Glance({ animal }: { animal: AnimalEntry }) {
  const { units } = useSettings();
  const { termDays, cycleDays } = breedingFigures[animal.id] ?? {};
  const lays = poultry.includes(animal.id);
  return (
    <Card>
      <Facts
        facts={[
          {
            wide: true,
            icon: 'thermometer',
            tone: 'alarm',
            label: t`Normal temperature`,
            value: formatBodyTemperature(animal.temperatureC, units),
          },
          !!termDays && {
            icon: lays ? 'eggs' : 'birth',
            tone: 'plum',
            label: lays ? t`Incubation` : t`Gestation`,
            value: formatDays(termDays),
          },
          !!cycleDays && {
            icon: 'repeat',
            tone: 'plum',
            label: t`Heat cycle`,
            value: formatDays(cycleDays),
          },
          {
            icon: 'breeding',
            tone: 'harvest',
            label: lays ? t`First eggs` : t`Puberty`,
            value: formatMonthRange(animal.pubertyMonths),
          },
          animal.weaningDays && {
            icon: 'milk',
            tone: 'water',
            label: t`Weaning`,
            value: formatDayRange(animal.weaningDays),
          },
        ]}
      />
    </Card>
  );
}

function AnimalPage({ book, animal }: { book: Encyclopedia; animal: AnimalEntry }) {
  return (
    <EntryPage
      name={animal.name}
      synonyms={animal.synonyms}
      latin={animal.scientific}
      look={{ icon: animalPicture(animal.id), tone: 'harvest' }}
      formPath={`/animals/new?species=${animal.id}`}
    >
      <Glance animal={animal} />
      <Section icon="animal" title={t`Care`}>
        <Prose>{animal.care}</Prose>
      </Section>
      <Section icon="housing" title={t`Housing`}>
        <Prose>{animal.housing}</Prose>
      </Section>
      <Section icon="feed" title={t`Feeding`}>
        <Prose>{animal.feeding}</Prose>
      </Section>
      <Section icon="breeding" title={t`Breeding`}>
        <Prose>{animal.breeding}</Prose>
      </Section>
      <Section icon="vaccine" title={t`Vaccination`}>
        <Prose>{animal.vaccination}</Prose>
        <Text variant="detail">{t`Vaccines and their rules vary by country. Follow your vet.`}</Text>
      </Section>
      <Section icon="disease" title={t`Common diseases`}>
        {animal.diseases
          .flatMap((id) => book.diseases.get(id) ?? [])
          .map(({ id, name, signs, vet }) => (
            <Ailment
              key={id}
              name={name}
              signs={signs}
              response={{ label: t`When to call the vet`, text: vet, tone: 'alarm' }}
            />
          ))}
      </Section>
    </EntryPage>
  );
}

export const AnimalEntryScreen = () => (
  <WithEntry
    page={(book, id) => {
      const animal = book.animals.get(id);
      return animal && <AnimalPage book={book} animal={animal} />;
    }}
  />
);
