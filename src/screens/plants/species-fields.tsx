import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { addDays, daysBetween, type Day } from '@/core/days';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import { plantNamed } from '@/core/encyclopedia/search';
import {
  harvestDate,
  isPlantingDay,
  repeatDays,
  speciesDefaults,
  type Method,
} from '@/core/garden/planting';
import type { PlantValues } from '@/engine/plants/actions';
import { formatDay } from '@/i18n/format';
import { Button } from '@/ui/button';
import { ToggleChips } from '@/ui/chips';
import { Field } from '../shared/fields';
import { SpeciesField } from '../shared/species-field';
import { useEncyclopedia, usePlantEntry } from '../shared/use-encyclopedia';

/** A species fills what is empty or came from the species before, and leaves what the user typed. */
export function SpeciesChoice({ method }: { method: Method }) {
  const { getValues, setValue } = useFormContext<PlantValues>();
  const { id, name, speciesId, plantedOn } = useWatch<PlantValues>();
  const entry = usePlantEntry(speciesId);
  const mayOffer = Boolean(name) && !speciesId && !id;
  const book = useEncyclopedia(mayOffer).data;
  const offered = mayOffer && book && plantNamed(book, name ?? '');

  const expected = harvestDate(entry, plantedOn, method);
  const followed = useRef(expected);
  useEffect(() => {
    const follows = (getValues('harvestOn') ?? null) === followed.current;
    if (follows && expected !== followed.current) setValue('harvestOn', expected);
    followed.current = expected;
  }, [expected, getValues, setValue]);

  function fillFrom(chosen: PlantEntry | null) {
    if (!chosen) return;
    const [before, after] = [entry && speciesDefaults(entry), speciesDefaults(chosen)];
    for (const field of ['name', 'waterEveryDays', 'soilPhTarget'] as const) {
      const value = getValues(field);
      if (!value || value === before?.[field]) setValue(field, after[field]);
    }
  }
  function take(chosen: PlantEntry) {
    setValue('speciesId', chosen.id);
    fillFrom(chosen);
  }
  return (
    <>
      <SpeciesField onChoose={fillFrom} />
      {offered && (
        <Button
          icon="book"
          label={t`Fill in from the encyclopedia`}
          onPress={() => take(offered)}
        />
      )}
    </>
  );
}

/** For crops that are sown little and often. */
export function RepeatSowingsField({ method }: { method: Method }) {
  const { getValues, setValue } = useFormContext<PlantValues>();
  const { speciesId, plantedOn } = useWatch<PlantValues>();
  const entry = usePlantEntry(speciesId);
  const days = entry && isPlantingDay(plantedOn) ? repeatDays(entry, plantedOn, method) : [];

  // Chosen repeats keep their distance from the first sowing, as far as the season goes.
  const firstOn = useRef(plantedOn);
  const follow = useEffectEvent((day: Day) => {
    const shift = daysBetween(firstOn.current ?? day, day);
    const moved = getValues('sowAgainOn')?.map((it) => addDays(it, shift));
    setValue(
      'sowAgainOn',
      moved?.filter((it) => days.includes(it)),
    );
    firstOn.current = day;
  });
  useEffect(() => void (isPlantingDay(plantedOn) && follow(plantedOn)), [plantedOn]);
  useEffect(() => setValue('sowAgainOn', undefined), [speciesId, setValue]);
  if (days.length === 0) return null;
  return (
    <Field<Day[]> name="sowAgainOn" label={t`Sow again`}>
      {({ label, value, onChange }) => (
        <ToggleChips
          label={label}
          options={days.map((day) => ({ value: day, label: formatDay(day, 'short') }))}
          values={value ?? []}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
