import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { addMonths, daysBetween, type Day } from '@/core/days';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import { harvestDate, isPlantingDay, plantingOf, type Method } from '@/core/garden/planting';
import { isSouthern, WINTER_MONTHS, WINTER_STARTS } from '@/core/garden/season';
import { starts } from '@/core/garden/sowing';
import { fold } from '@/core/text';
import type { Engine } from '@/engine/engine';
import { savePlant, type PlantValues } from '@/engine/plants/actions';
import { formatDay } from '@/i18n/format';
import { readPlant } from '@/store/plants';
import { NumberInput } from '@/ui/input';
import { choose } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useSettings, useToday } from '../shared/engine-context';
import { ChoiceField, DateField, Field, NumberField, optionsOf, TextField } from '../shared/fields';
import { MoreFields, RecordForm } from '../shared/form';
import { PhotoField } from '../shared/photo';
import { useEncyclopedia } from '../shared/use-encyclopedia';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { LocationFields } from './location-fields';
import { RepeatSowingsField, SpeciesChoice } from './species-fields';
import { soilLabels } from './wording';

/** Without it, a plant entered long after planting would start out overdue. */
function LastWateredField() {
  const today = useToday();
  const { plantedOn, waterEveryDays } = useWatch<PlantValues>();
  const isOld = plantedOn && waterEveryDays && daysBetween(plantedOn, today) > waterEveryDays;
  const { setValue } = useFormContext<PlantValues>();
  useEffect(() => void (isOld || setValue('lastWateredOn', undefined)), [isOld, setValue]);
  return isOld ? <DateField name="lastWateredOn" label={t`Last watered`} /> : null;
}

function WinterWateringField() {
  const firstMonth = WINTER_STARTS[isSouthern(useSettings()) ? 'south' : 'north'];
  const monthName = (month: number) => formatDay(addMonths('2001-01-01', month - 1), 'month');
  const [from, to] = [monthName(firstMonth), monthName(firstMonth + WINTER_MONTHS - 1)];
  return (
    <Field<number> name="winterWaterEveryDays" label={t`Interval in winter`}>
      {(input) => (
        <>
          <NumberInput {...input} />
          <Text variant="detail">
            {t`Days between waterings from ${from} to ${to}. 0 is no watering; empty keeps the usual interval.`}
          </Text>
        </>
      )}
    </Field>
  );
}

function PlantLocationFields() {
  const { id, name, speciesId, plantedOn } = useWatch<PlantValues>();
  return <LocationFields plant={{ id, name, speciesId, plantedOn }} />;
}

/** Only the gardener knows whether the plant ever stood where the form said. */
async function saveAsking(engine: Engine, values: PlantValues) {
  const stored = await readPlant(engine.db, values.id ?? '');
  const hasStood =
    stored && !stored.plannedOn && !stored.archivedOn && stored.plantedOn < engine.today();
  const from = hasStood && stored.location;
  if (!from || fold(from) === fold(values.location ?? '')) return savePlant(engine, values);
  const answer = await choose(t`Did this plant stand in ${from} until now?`, [
    t`Yes, it moved today`,
    t`No, the location was wrong`,
  ]);
  return answer !== null && savePlant(engine, { ...values, hasMoved: answer === 0 });
}

const PlantForm = ({ initial, method }: { initial: PlantValues; method: Method }) => (
  <RecordForm
    kind="plant"
    title={initial.id ? t`Edit plant` : t`New plant`}
    initial={{ cover: 'outdoors', ...initial }}
    save={initial.id ? saveAsking : savePlant}
    deletable={false}
  >
    <TextField name="name" label={t`Name`} autoFocus={!initial.name} />
    <SpeciesChoice method={method} />
    <PlantLocationFields />
    <NumberField name="waterEveryDays" label={t`Watering interval in days`} />
    <DateField name="plantedOn" label={t`Planted date`} />
    {!initial.id && <LastWateredField />}
    {!initial.id && <RepeatSowingsField method={method} />}
    <DateField ahead name="harvestOn" label={t`Expected harvest date`} />
    {initial.archivedOn ? <DateField name="archivedOn" label={t`Archived`} /> : null}
    <MoreFields>
      <WinterWateringField />
      <ChoiceField
        name="soilType"
        label={t`Soil type`}
        options={[{ value: null, label: t`Unknown` }, ...optionsOf(soilLabels)]}
      />
      <NumberField name="soilPhTarget" label={t`Target pH`} />
      <TextField multiline name="soilNotes" label={t`Soil notes`} />
      <TextField multiline name="notes" label={t`Notes`} />
      <PhotoField />
    </MoreFields>
  </RecordForm>
);

interface WithEntryProps {
  speciesId: string | null | undefined;
  children: (entry: PlantEntry | undefined) => ReactNode;
}

/** Waits for the species, if there is one. The form still opens when the encyclopedia cannot. */
function WithEntry({ speciesId, children }: WithEntryProps) {
  const { data, error } = useEncyclopedia(Boolean(speciesId));
  return speciesId && !data && !error ? (
    <Screen title="" />
  ) : (
    children(data?.plants.get(speciesId ?? ''))
  );
}

type Prefill = { speciesId?: string; plantedOn?: Day; start?: string; location?: string };

export function NewPlantScreen() {
  const { speciesId, location, ...params } = useLocalSearchParams<Prefill>();
  const today = useToday();
  const plantedOn = isPlantingDay(params.plantedOn) ? params.plantedOn : today;
  const start = starts.find((it) => it === params.start);
  const { season } = useSettings();
  const method = { start, season };
  const place = { location, ...(start === 'startIndoors' && { cover: 'indoors' as const }) };
  return (
    <WithEntry speciesId={speciesId}>
      {(entry) => (
        <PlantForm
          method={method}
          initial={{ ...place, plantedOn, ...(entry && plantingOf(entry, plantedOn, method)) }}
        />
      )}
    </WithEntry>
  );
}

export function EditPlantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { season } = useSettings();
  const methods = [{ season }, { season: null }, ...starts.map((start) => ({ start, season }))];
  return (
    <Loaded live={useLive(readPlant, id)}>
      {(plant) => (
        <WithEntry speciesId={plant.speciesId}>
          {(entry) => {
            // A harvest date that the species explains was never edited, and goes on following.
            const method = methods.find(
              (it) => harvestDate(entry, plant.plantedOn, it) === plant.harvestOn,
            );
            return <PlantForm initial={plant} method={method ?? { season }} />;
          }}
        </WithEntry>
      )}
    </Loaded>
  );
}
