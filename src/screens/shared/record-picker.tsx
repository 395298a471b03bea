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
      row={(it) => (
        <Row title={it.label} detail={it.aside ?? undefined} onPress={() => onChoose(it.id)} />
      )}
    />
  );
}

interface PickerProps {
  filter: NamedFilter;
  /** Shown while no record is chosen: the name that a deleted one left behind. */
  keptName?: string | null;
  onChoose?: () => void;
}

function Picker({
  filter,
  keptName,
  onChoose,
  label,
  value,
  onChange,
}: InputProps<string> & PickerProps) {
  const chosen = useLive(labelOf, filter.kind, value ?? '').data;
  return (
    <PickerInput label={label} chosen={chosen ?? keptName}>
      {(close) => (
        <Choices
          filter={filter}
          onChoose={(id) => {
            close();
            onChange(id);
            onChoose?.();
          }}
        />
      )}
    </PickerInput>
  );
}

export const RecordField = ({ name, label, ...picker }: Named & PickerProps) => (
  <Field<string> {...{ name, label }}>{(input) => <Picker {...input} {...picker} />}</Field>
);
