import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { labelOf, listNamed, type NamedFilter } from '@/store/named';
import { type InputProps } from '@/ui/input';
import { List } from '@/ui/list';
import { PickerInput } from '@/ui/picker-input';
import { Row } from '@/ui/row';
import { SearchInput } from '@/ui/search-input';
import { Field, type Named } from './fields';
import { useLive, usePaged } from './use-live';

function Choices({
  filter,
  onChoose,
}: {
  filter: NamedFilter;
  onChoose: (id: string | null) => void;
}) {
  const [query, setQuery] = useState<string | null>(null);
  return (
    <List
      source={usePaged(listNamed, { ...filter, query })}
      empty={t`Nothing matches.`}
      header={
        <>
          <SearchInput label={t`Search`} value={query} onChange={setQuery} />
          <Row title={t`None`} onPress={() => onChoose(null)} />
        </>
      }
      row={(it) => <Row title={it.label} onPress={() => onChoose(it.id)} />}
    />
  );
}

function Picker({ filter, label, value, onChange }: InputProps<string> & { filter: NamedFilter }) {
  const chosen = useLive(labelOf, filter.kind, value ?? '').data;
  return (
    <PickerInput label={label} chosen={chosen}>
      {(close) => (
        <Choices
          filter={filter}
          onChoose={(id) => {
            close();
            onChange(id);
          }}
        />
      )}
    </PickerInput>
  );
}

export const RecordField = ({ filter, ...named }: Named & { filter: NamedFilter }) => (
  <Field<string> {...named}>{(input) => <Picker {...input} filter={filter} />}</Field>
);
