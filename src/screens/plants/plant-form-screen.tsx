import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { daysBetween } from '@/core/days';
import { savePlant, type PlantValues } from '@/engine/plants/actions';
import { readPlant } from '@/store/plants';
import { useToday } from '../shared/engine-context';
import { ChoiceField, DateField, NumberField, optionsOf, TextField } from '../shared/fields';
import { MoreFields, RecordForm } from '../shared/form';
import { PhotoField } from '../shared/photo';
import { useLive } from '../shared/use-live';
import { Loaded } from '../shared/with-record';
import { soilLabels } from './wording';

/** Without it, a plant entered long after planting would start out overdue. */
function LastWateredField() {
  const today = useToday();
  const { plantedOn, waterEveryDays } = useWatch<PlantValues>();
  const isOld = plantedOn && waterEveryDays && daysBetween(plantedOn, today) > waterEveryDays;
  return isOld ? <DateField name="lastWateredOn" label={t`Last watered`} /> : null;
}

const PlantForm = ({ initial }: { initial: PlantValues }) => (
  <RecordForm
    kind="plant"
    title={initial.id ? t`Edit plant` : t`New plant`}
    initial={initial}
    save={savePlant}
    deletable={false}
  >
    <TextField name="name" label={t`Name`} autoFocus={!initial.id} />
    <TextField name="location" label={t`Location`} />
    <NumberField name="waterEveryDays" label={t`Watering interval in days`} />
    <DateField name="plantedOn" label={t`Planted date`} />
    {!initial.id && <LastWateredField />}
    <DateField ahead name="harvestOn" label={t`Expected harvest date`} />
    <MoreFields>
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

export const NewPlantScreen = () => <PlantForm initial={{ plantedOn: useToday() }} />;

export function EditPlantScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Loaded live={useLive(readPlant, id)}>{(plant) => <PlantForm initial={plant} />}</Loaded>;
}
