import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import type { Day } from '@/core/days';
import { unitLabels, type Unit } from '@/core/units';
import { formatDay, joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Card } from '@/ui/layout';
import { MomentInput } from '@/ui/moment-input';
import { optionsOf } from '../../shared/fields';

interface RoundOptionsProps<Chosen> {
  date: Day;
  unit: Chosen;
  units: readonly Chosen[];
  /** What the further options stand at. */
  summary?: string | false;
  onChange: (change: { date: Day } | { unit: Chosen }) => void;
  children?: ReactNode;
}

/** What seldom changes from one round to the next, folded into one line. */
export function RoundOptions<Chosen extends Unit>(props: RoundOptionsProps<Chosen>) {
  const { date, unit, units, summary, onChange, children } = props;
  const [open, setOpen] = useState(false);
  const [typedDate, setTypedDate] = useState<Day | null>(date);
  return (
    <>
      <Button
        tone="neutral"
        icon={open ? 'collapse' : 'expand'}
        label={joinFacts(formatDay(date), i18n._(unitLabels[unit]), summary)}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card>
          <MomentInput mode="date" label={t`Date`} value={typedDate} onChange={setTypedDate} />
          {typedDate && typedDate !== date && (
            <Button
              primary
              label={t`Use this date`}
              onPress={() => onChange({ date: typedDate })}
            />
          )}
          <Chips
            label={t`Unit`}
            value={unit}
            options={optionsOf(unitLabels, units)}
            onChange={(chosen) => onChange({ unit: chosen })}
          />
          {children}
        </Card>
      )}
    </>
  );
}
