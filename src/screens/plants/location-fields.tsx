import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { plantNamed } from '@/core/encyclopedia/search';
import { isPlantingDay } from '@/core/garden/planting';
import { earlierOfFamily } from '@/core/garden/rotation';
import { fold } from '@/core/text';
import type { PlantValues } from '@/engine/plants/actions';
import type { Place } from '@/engine/plants/beds';
import { listBeds, plantingsBefore } from '@/store/beds';
import type { Db } from '@/store/connection';
import { Banner } from '@/ui/banner';
import { Chips } from '@/ui/chips';
import { Input } from '@/ui/input';
import { ChoiceField, Field, optionsOf } from '../shared/fields';
import { useEncyclopedia } from '../shared/use-encyclopedia';
import { useLive } from '../shared/use-live';
import { coverLabels } from './wording';

const SUGGESTIONS = 6;

/** Typing narrows the choice; once a location is chosen, the others are offered again. */
async function suggestBeds(db: Db, typed: string) {
  const matching = await listBeds(db, { query: typed });
  const chosen = matching.find((it) => fold(it.name) === fold(typed));
  const beds = (chosen ? await listBeds(db, {}) : matching).slice(0, SUGGESTIONS);
  return {
    names: beds.map((it) => it.name),
    chosen: chosen?.name,
    isNew: fold(typed) !== '' && !chosen,
  };
}

type Newcomer = Pick<PlantValues, 'id' | 'name' | 'speciesId' | 'plantedOn'>;

function RotationNote({ id, name, speciesId, plantedOn, location }: Newcomer & Place) {
  const day = isPlantingDay(plantedOn) ? plantedOn : '1900-01-01';
  const others = useLive(plantingsBefore, location ?? '', day, id ?? '').data ?? [];
  const book = useEncyclopedia(others.length > 0).data;
  const entryOf = (plant: { name?: string | null; speciesId?: string | null }) =>
    book &&
    (plant.speciesId ? book.plants.get(plant.speciesId) : plantNamed(book, plant.name ?? ''));
  const family = others.length > 0 && entryOf({ name, speciesId })?.family;
  const earlier = family && earlierOfFamily(family, day, others, entryOf);
  if (!earlier) return null;
  const [crop, year] = [earlier.name, (earlier.archivedOn ?? earlier.plantedOn).slice(0, 4)];
  return (
    <Banner
      icon="repeat"
      tone="harvest"
      title={t`The same family grew here in ${year}: ${crop}`}
      detail={t`A break of three years helps against pests and diseases in the soil.`}
    />
  );
}

/** `plant` comes there on its `plantedOn`. */
export function LocationFields({ plant }: { plant: Newcomer }) {
  const location = useWatch<PlantValues, 'location'>({ name: 'location' });
  const { names = [], chosen, isNew } = useLive(suggestBeds, location ?? '').data ?? {};
  return (
    <>
      <Field<string> name="location" label={t`Location`}>
        {(input) => (
          <>
            <Input {...input} />
            {names.length > 0 && (
              <Chips
                label={t`Already in use`}
                options={names.map((value) => ({ value, label: value }))}
                value={chosen}
                onChange={input.onChange}
              />
            )}
          </>
        )}
      </Field>
      {isNew && (
        <ChoiceField name="cover" label={t`Where is it?`} options={optionsOf(coverLabels)} />
      )}
      <RotationNote {...plant} location={location} />
    </>
  );
}
