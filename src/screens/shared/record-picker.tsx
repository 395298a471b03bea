import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { labelOf, listNamed, type NamedFilter } from '@/store/named';
import { Touchable } from '@/ui/button';
import { Input, useInputStyle, type InputProps } from '@/ui/input';
import { List } from '@/ui/list';
import { Sheet } from '@/ui/overlays';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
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
          <Input label={t`Search`} placeholder={t`Search`} value={query} onChange={setQuery} />
          <Row title={t`None`} onPress={() => onChoose(null)} />
        </>
      }
      row={(it) => <Row title={it.label} onPress={() => onChoose(it.id)} />}
    />
  );
}

function Picker({ filter, label, value, onChange }: InputProps<string> & { filter: NamedFilter }) {
  const [open, setOpen] = useState(false);
  const chosen = useLive(labelOf, filter.kind, value ?? '').data ?? t`None`;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${chosen}`}
        style={useInputStyle()}
        onPress={() => setOpen(true)}
      >
        <Text>{chosen}</Text>
      </Touchable>
      {open && (
        <Sheet onClose={() => setOpen(false)}>
          <Choices
            filter={filter}
            onChoose={(id) => {
              setOpen(false);
              onChange(id);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export const RecordField = ({ filter, ...named }: Named & { filter: NamedFilter }) => (
  <Field<string> {...named}>{(input) => <Picker {...input} filter={filter} />}</Field>
);
