import { t } from '@lingui/core/macro';
import { speciesLabels, species as allSpecies, type Species } from '@/core/animals/species';
import {
  sexes,
  sexLabels,
  statuses,
  statusLabels,
  type Sex,
  type Status,
} from '@/core/records/animal';
import type { countHerd } from '@/store/livestock/groups';
import { Chips } from '@/ui/chips';
import { optionsOf } from '../shared/fields';

export type Counts = Awaited<ReturnType<typeof countHerd>>;

export interface Sorts {
  species?: Species;
  sex?: Sex;
  status?: Status;
}

interface FiltersProps {
  counts: Counts;
  sorts: Sorts;
  onChange: (sorts: Sorts) => void;
}

/** Each filter offers only what the farm has. */
export function HerdFilters({ counts, sorts, onChange }: FiltersProps) {
  const held = <Name extends keyof Sorts>(name: Name, all: readonly Counts[number][Name][]) =>
    all.filter((value) => value === sorts[name] || counts.some((it) => it[name] === value));
  const filters = [
    ['species', t`Species`, t`Any species`, optionsOf(speciesLabels, held('species', allSpecies))],
    ['status', t`Status`, t`On the farm`, optionsOf(statusLabels, held('status', statuses))],
    ['sex', t`Sex`, t`Any sex`, optionsOf(sexLabels, held('sex', sexes))],
  ] as const;
  return filters.map(([name, label, any, options]) => (
    <Chips<string | undefined>
      key={name}
      scrolls
      label={label}
      value={sorts[name]}
      options={[{ value: undefined, label: any }, ...options]}
      onChange={(value) => onChange({ ...sorts, [name]: value })}
    />
  ));
}
