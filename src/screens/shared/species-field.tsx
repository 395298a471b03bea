import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import type { PlantEntry } from '@/core/encyclopedia/entries';
import { searchEntries } from '@/core/encyclopedia/search';
import { Tile } from '@/ui/icon';
import { type InputProps } from '@/ui/input';
import { List } from '@/ui/list';
import { PickerInput } from '@/ui/picker-input';
import { Row } from '@/ui/row';
import { SearchInput } from '@/ui/search-input';
import { Field } from './fields';
import { plantLook } from './plant-look';
import { useEncyclopedia } from './use-encyclopedia';

type OnChoose = (entry: PlantEntry | null) => void;

function Choices({ onChoose }: { onChoose: OnChoose }) {
  const [query, setQuery] = useState<string | null>(null);
  const { data, error, retry } = useEncyclopedia();
  const found = useMemo(
    () => data && searchEntries(data.plants.values(), query ?? ''),
    [data, query],
  );
  return (
    <List
      source={{ data: found, error, retry }}
      empty={t`Nothing matches.`}
      header={
        <>
          <SearchInput label={t`Search`} value={query} onChange={setQuery} />
          {!query && <Row title={t`None`} onPress={() => onChoose(null)} />}
        </>
      }
      row={(it) => (
        <Row
          title={it.name}
          detail={it.botanical}
          leading={<Tile {...plantLook(it)} />}
          onPress={() => onChoose(it)}
        />
      )}
    />
  );
}

function Picker({
  label,
  value,
  onChange,
  onChoose,
}: InputProps<string> & { onChoose?: OnChoose }) {
  const { data } = useEncyclopedia(Boolean(value));
  const chosen = value ? (data?.plants.get(value)?.name ?? (data ? value : '…')) : null;
  return (
    <PickerInput label={label} chosen={chosen}>
      {(close) => (
        <Choices
          onChoose={(entry) => {
            close();
            onChange(entry?.id ?? null);
            onChoose?.(entry);
          }}
        />
      )}
    </PickerInput>
  );
}

/** Sets the form's `speciesId`. `onChoose` then lets the form fill its other fields. */
export const SpeciesField = ({ onChoose }: { onChoose?: OnChoose }) => (
  <Field<string> name="speciesId" label={t`Species`}>
    {(input) => <Picker {...input} onChoose={onChoose} />}
  </Field>
);
