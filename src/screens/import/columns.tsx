import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { isFiller, type Row as FileRow } from '@/core/import/cells';
import type { Plan } from '@/core/import/plan';
import type { Answers } from '@/core/import/questions';
import { mayRepeat, roleLabels, rolesOf, type Role } from '@/core/import/roles';
import { joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/chips';
import { Tile } from '@/ui/icon';
import { Heading, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/dialog';
import { Row, Rows } from '@/ui/row';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { optionsOf } from '../shared/fields';

const FIRST_SHOWN = 12;

interface ColumnsProps {
  plan: Plan;
  /** Absent where the header is beyond doubt. */
  head?: FileRow[];
  onAnswer: (change: Answers) => void;
}

export function Columns({ plan, head, onAnswer }: ColumnsProps) {
  const { headers, examples, roles } = plan;
  const [changing, setChanging] = useState<number | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const columns = [...headers.keys()].filter((column) => headers[column] || examples[column]);
  const shown = showsAll ? columns : columns.slice(0, FIRST_SHOWN);
  const leftOut = t({ message: 'Left out', context: 'column' });

  function titleOf(column: number) {
    const number = column + 1;
    return headers[column] || t`Column ${number}`;
  }
  function give(column: number, role: Role | null) {
    const others = roles.map((it) => (role && it === role && !mayRepeat(role) ? null : it));
    onAnswer({ columns: { ...Object.fromEntries(others.entries()), [column]: role } });
    setChanging(null);
  }
  function setHasHeader(hasHeader: boolean) {
    const first = head?.find((row) => row.line > plan.dataAfterLine && !isFiller(row));
    onAnswer({ headerLine: hasHeader ? first?.line : 0, columns: undefined });
  }

  return (
    <Stack gap={0}>
      <Rows title={t`Columns`}>
        {shown.map((column) => {
          const role = roles[column];
          return (
            <Row
              key={column}
              title={role ? i18n._(roleLabels[role]) : leftOut}
              detail={joinFacts(titleOf(column), examples[column]?.slice(0, 60))}
              leading={<Tile icon={role ? 'check' : 'close'} tone={role ? 'leaf' : 'neutral'} />}
              onPress={() => setChanging(column)}
            />
          );
        })}
      </Rows>
      {shown.length < columns.length && (
        <Button label={t`Show all columns`} onPress={() => setShowsAll(true)} />
      )}
      {head && (
        <SwitchRow
          label={t`The file has a row of column names`}
          value={plan.headerLine > 0}
          onChange={setHasHeader}
        />
      )}
      {changing !== null && (
        <Sheet label={titleOf(changing)} onClose={() => setChanging(null)}>
          <ScrollView contentContainerStyle={{ padding: 16, gap: 8 }}>
            <Heading>{t`What does this column hold?`}</Heading>
            <Text>{joinFacts(titleOf(changing), examples[changing]?.slice(0, 200))}</Text>
            <Chips<Role | null>
              label={titleOf(changing)}
              options={[
                { value: null, label: leftOut },
                ...optionsOf(roleLabels, rolesOf[plan.kind]),
              ]}
              value={roles[changing]}
              onChange={(role) => give(changing, role)}
            />
          </ScrollView>
        </Sheet>
      )}
    </Stack>
  );
}
