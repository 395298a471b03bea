import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { describeAnimals } from '@/store/herd';
import { listNamed } from '@/store/named';
import { Button } from '@/ui/button';
import { type InputProps } from '@/ui/input';
import { List } from '@/ui/list';
import { PickerInput } from '@/ui/picker-input';
import { View } from '@/ui/primitives';
import { Row } from '@/ui/row';
import { SearchInput } from '@/ui/search-input';
import { Field } from './fields';
import { useLive, usePaged } from './use-live';

export const countAnimals = (count: number) =>
  plural(count, { one: '# animal', other: '# animals' });

export function toggled(ids: ReadonlySet<string>, id: string): Set<string> {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

interface Reach {
  /** Also offers animals that have left. */
  withGone?: boolean;
}

/** It lists the chosen animals, so that one can be left out; a search reaches all the others. */
function Choices({
  ids,
  onDone,
  withGone,
}: Reach & { ids: string[]; onDone: (ids: string[]) => void }) {
  const [query, setQuery] = useState<string | null>(null);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set(ids));
  const among = query || ids.length < 2 ? { gone: withGone ? undefined : false, query } : { ids };
  return (
    <>
      <List
        source={usePaged(listNamed, { kind: 'animal', ...among })}
        empty={t`Nothing matches.`}
        header={<SearchInput label={t`Search`} value={query} onChange={setQuery} />}
        row={(it) => (
          <Row
            title={it.label}
            detail={it.aside ?? undefined}
            checked={ticked.has(it.id)}
            onPress={() => setTicked(toggled(ticked, it.id))}
          />
        )}
      />
      <View style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
        <Button
          primary
          label={plural(ticked.size, { one: 'Use # animal', other: 'Use # animals' })}
          onPress={() => onDone([...ticked])}
        />
      </View>
    </>
  );
}

function AnimalsInput({ label, value, onChange, withGone }: InputProps<string[]> & Reach) {
  const ids = value ?? [];
  const only = useLive(describeAnimals, ids.length === 1 ? ids : []).data?.label;
  const chosen = ids.length === 0 ? null : (only ?? countAnimals(ids.length));
  return (
    <PickerInput label={label} chosen={chosen}>
      {(close) => (
        <Choices
          ids={ids}
          withGone={withGone}
          onDone={(ticked) => {
            close();
            onChange(ticked);
          }}
        />
      )}
    </PickerInput>
  );
}

/** Who a form is for, as its value `animalIds`. */
export const AnimalsField = (reach: Reach) => (
  <Field<string[]> name="animalIds" label={t({ message: 'For', context: 'which animals' })}>
    {(input) => <AnimalsInput {...input} {...reach} />}
  </Field>
);
