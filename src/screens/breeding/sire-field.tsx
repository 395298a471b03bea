import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import type { Species } from '@/core/animals/species';
import { animalLabel, hasLeft, statusLabels } from '@/core/records/animal';
import { fold } from '@/core/text';
import { describePair, rankSires, type RankedSire } from '@/engine/breeding/pairing';
import { joinFacts } from '@/i18n/format';
import { formatInbreeding } from '@/i18n/medicine';
import { labelOf } from '@/store/named';
import { Banner } from '@/ui/banner';
import { type InputProps } from '@/ui/input';
import { List } from '@/ui/list';
import { PickerInput } from '@/ui/picker-input';
import { Badge, Row } from '@/ui/row';
import { SearchInput } from '@/ui/search-input';
import { Text } from '@/ui/text';
import { Field, TextField } from '../shared/fields';
import { useLive, type Live } from '../shared/use-live';

const ANCESTORS_SHOWN = 8;

/** The bounds are the young of first cousins and of half siblings. */
const toneOf = (coefficient: number) =>
  coefficient >= 0.125 ? 'alarm' : coefficient >= 0.0625 ? 'harvest' : 'leaf';

interface RankingProps {
  ranking: Live<RankedSire[]>;
  several: boolean;
  onChoose: (id: string | null) => void;
}

function Ranking({ ranking, several, onChoose }: RankingProps) {
  const [query, setQuery] = useState<string | null>(null);
  const { data, error, retry } = ranking;
  const typed = fold(query ?? '');
  const shown = useMemo(
    () => data?.filter((it) => (typed ? it.searchKey?.includes(typed) : !hasLeft(it.status))),
    [data, typed],
  );
  return (
    <List
      source={{ data: shown, error, retry }}
      empty={t`No male found. Search also finds those that were sold or died.`}
      header={
        <>
          <SearchInput label={t`Search`} value={query} onChange={setQuery} />
          <Text variant="detail">
            {several
              ? t`Least related first, with the highest inbreeding that any of the young would have.`
              : t`Least related first, with the inbreeding that the young would have.`}
          </Text>
          <Row title={t`None`} onPress={() => onChoose(null)} />
        </>
      }
      row={(it) => (
        <Row
          title={animalLabel(it)}
          detail={joinFacts(
            it.breed,
            it.name && it.tag,
            hasLeft(it.status) && i18n._(statusLabels[it.status]),
          )}
          onPress={() => onChoose(it.id)}
        >
          <Badge label={formatInbreeding(it.coefficient)} tone={toneOf(it.coefficient)} />
        </Row>
      )}
    />
  );
}

function Outlook({ sire, several }: { sire: RankedSire; several: boolean }) {
  const pair = useLive(describePair, sire.damId ?? '', sire.id);
  const { dam = '', shared = [] } = pair.data ?? {};
  const percent = formatInbreeding(sire.coefficient);
  const more = shared.length > ANCESTORS_SHOWN ? ['…'] : [];
  const names = [...shared.slice(0, ANCESTORS_SHOWN), ...more].join(', ');
  return (
    <Banner
      icon="family"
      tone={toneOf(sire.coefficient)}
      title={
        several && dam
          ? t`Inbreeding of the young: up to ${percent}, with ${dam}`
          : t`Inbreeding of the young: ${percent}`
      }
      detail={
        sire.damId ? names && t`Shared ancestors: ${names}` : t`No shared ancestor is recorded.`
      }
    />
  );
}

interface Dams {
  species: Species;
  damIds: string[];
}

function SireInput({ species, damIds, label, value, onChange }: InputProps<string> & Dams) {
  const ranking = useLive(rankSires, species, damIds);
  const chosen = useLive(labelOf, 'animal', value ?? '').data;
  const sire = ranking.isLoading ? undefined : ranking.data?.find((it) => it.id === value);
  const several = damIds.length > 1;
  return (
    <>
      <PickerInput label={label} chosen={chosen}>
        {(close) => (
          <Ranking
            ranking={ranking}
            several={several}
            onChoose={(id) => {
              close();
              onChange(id);
            }}
          />
        )}
      </PickerInput>
      {sire && <Outlook key={`${sire.id} ${sire.damId}`} sire={sire} several={several} />}
      {!value && <TextField name="sireName" label={t`Or a sire from elsewhere`} />}
    </>
  );
}

export const SireField = (dams: Dams) => (
  <Field<string> name="sireId" label={t`Sire`}>
    {(input) => <SireInput {...input} {...dams} />}
  </Field>
);
