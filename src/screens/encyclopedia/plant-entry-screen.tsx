import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { addDays, daysBetween } from '@/core/days';
import type { Encyclopedia, PlantEntry } from '@/core/encyclopedia/entries';
import { starts, windowsOf } from '@/core/garden/sowing';
import { formatDay, joinFacts } from '@/i18n/format';
import { Banner } from '@/ui/banner';
import { Facts } from '@/ui/facts';
import { Card, Inline } from '@/ui/layout';
import { Badge } from '@/ui/row';
import { Text } from '@/ui/text';
import { useSettings, useToday } from '../shared/engine-context';
import { groupLabels, partDayLabels, partLooks, plantLook } from '../shared/plant-look';
import { useAlmanac } from '../shared/use-almanac';
import { Ailment, EntryPage, Prose, Section, WithEntry } from './entry-page';
import {
  formatHarvest,
  formatInterval,
  formatLength,
  formatRange,
  formatWeeks,
  frostLabels,
  lifeLabels,
  problemLabels,
  sunLabels,
} from './wording';

function Glance({ plant }: { plant: PlantEntry }) {
  const { units } = useSettings();
  const { waterEveryDays, harvest, spacingCm, depthCm } = plant;
  return (
    <Card>
      <Facts
        facts={[
          {
            icon: 'sunny',
            tone: 'harvest',
            label: t({ message: 'Light', context: 'sunlight' }),
            value: i18n._(sunLabels[plant.sun]),
          },
          {
            icon: 'frost',
            tone: 'water',
            label: t`Frost`,
            value: i18n._(frostLabels[plant.frost]),
          },
          !!waterEveryDays && {
            icon: 'water',
            tone: 'water',
            label: t`Watering`,
            value: formatInterval(waterEveryDays),
          },
          { icon: 'ph', tone: 'plum', label: t`Soil pH`, value: formatRange(plant.soilPh, 1) },
          !!spacingCm && {
            icon: 'ruler',
            tone: 'leaf',
            label: t`Spacing`,
            value: formatLength(spacingCm, units),
          },
          !!depthCm && {
            icon: 'depth',
            tone: 'leaf',
            label: t`Depth`,
            value: formatLength(depthCm, units),
          },
          harvest && {
            wide: true,
            icon: 'harvest',
            tone: 'harvest',
            label: t`First harvest`,
            value: formatHarvest(harvest),
          },
        ]}
      />
    </Card>
  );
}

function Timing({ plant }: { plant: PlantEntry }) {
  const { weeks = {}, autumnWeeks, repeatEveryDays, part } = plant;
  const today = useToday();
  const moonDays = useAlmanac().data?.favourableDays(part, today, 3);
  const step = { wide: true, icon: 'calendar', tone: 'leaf' } as const;
  return (
    <Card>
      <Facts
        facts={[
          weeks.startIndoors && {
            ...step,
            label: t`Start indoors`,
            value: formatWeeks(weeks.startIndoors, 'last'),
          },
          weeks.sow && { ...step, label: t`Sow outdoors`, value: formatWeeks(weeks.sow, 'last') },
          weeks.plantOut && {
            ...step,
            label: t`Plant out`,
            value: formatWeeks(weeks.plantOut, 'last'),
          },
          autumnWeeks && {
            ...step,
            label: t`Sow or plant in autumn`,
            value: formatWeeks(autumnWeeks, 'first'),
          },
          !!repeatEveryDays && {
            ...step,
            icon: 'repeat',
            label: t`Sow again`,
            value: formatInterval(repeatEveryDays),
          },
          moonDays && {
            ...step,
            icon: 'moon',
            tone: partLooks[part].tone,
            label: joinFacts(i18n._(partDayLabels[part]), t`Traditional practice`),
            value: joinFacts(...moonDays.map((day) => formatDay(day, 'short'))),
          },
        ]}
      />
    </Card>
  );
}

/** The next window of each stage, once the user has given their frost dates. */
function OwnDates({ plant }: { plant: PlantEntry }) {
  const { season } = useSettings();
  const today = useToday();
  const windows = season ? windowsOf(plant, season, { from: today, to: addDays(today, 364) }) : [];
  const labels = { startIndoors: t`Start indoors`, sow: t`Sow outdoors`, plantOut: t`Plant out` };
  const facts = starts.flatMap((stage) => {
    const next = windows.find((it) => it.stage === stage);
    if (!next) return [];
    const [from, to] = [formatDay(next.from, 'short'), formatDay(next.to, 'short')];
    const value = daysBetween(next.from, next.to) >= 365 ? t`All year` : `${from} – ${to}`;
    return { wide: true, icon: 'calendar', tone: 'leaf', label: labels[stage], value } as const;
  });
  return facts.length > 0 ? (
    <Card>
      <Text variant="strong">{t`In your garden`}</Text>
      <Facts facts={facts} />
    </Card>
  ) : null;
}

function PlantPage({ book, plant }: { book: Encyclopedia; plant: PlantEntry }) {
  return (
    <EntryPage
      name={plant.name}
      synonyms={plant.synonyms}
      latin={plant.botanical}
      family={plant.family}
      look={plantLook(plant)}
      formPath={`/plants/new?speciesId=${plant.id}`}
    >
      <Inline>
        <Badge tone="leaf" label={i18n._(groupLabels[plant.group])} />
        <Badge tone="neutral" label={i18n._(lifeLabels[plant.life])} />
      </Inline>
      <Glance plant={plant} />
      {plant.toxic ? (
        <Banner icon="alert" tone="alarm" title={t`Can poison livestock`} detail={plant.toxic} />
      ) : null}
      <Section icon="leaf" title={t`Care`}>
        <Prose>{plant.care}</Prose>
      </Section>
      <Section icon="plant" title={t`Sowing`}>
        <Prose>{plant.sowing}</Prose>
        <Timing plant={plant} />
        <OwnDates plant={plant} />
      </Section>
      <Section icon="depth" title={t`Soil`}>
        <Prose>{plant.soil}</Prose>
      </Section>
      <Section icon="pest" title={t`Diseases and pests`}>
        {plant.problems
          .flatMap((id) => book.problems.get(id) ?? [])
          .map(({ id, name, kind, signs, remedy }) => (
            <Ailment
              key={id}
              name={name}
              kind={i18n._(problemLabels[kind])}
              signs={signs}
              response={{ label: t`Remedy`, text: remedy, tone: 'leaf' }}
            />
          ))}
      </Section>
    </EntryPage>
  );
}

export const PlantEntryScreen = () => (
  <WithEntry
    page={(book, id) => {
      const plant = book.plants.get(id);
      return plant && <PlantPage book={book} plant={plant} />;
    }}
  />
);
