import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { type TextInput } from 'react-native';
import { unitLabels, type Unit } from '@/core/units';
import { formatNumber, formatQuantity, joinFacts } from '@/i18n/format';
import type { Db } from '@/store/connection';
import { roundDraft, type Stop } from '@/store/livestock/rounds';
import { Button } from '@/ui/button';
import { NumberInput } from '@/ui/input';
import { Card, ErrorText } from '@/ui/layout';
import { List, LoadFailure } from '@/ui/list';
import { View } from '@/ui/primitives';
import { Row } from '@/ui/row';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { savedFor } from '../../shared/animals-form';
import { useEngine } from '../../shared/engine-context';
import { useRound, type RoundRules, type RoundStart } from './use-round';

export interface StopProps {
  stop: Stop;
  /** The ids of its run of stops. Rows that read for the same ids share one query. */
  near: string[];
  /** Draws the row, with what is known of the animal. */
  children: (detail?: string, warnings?: ReactNode) => ReactElement;
}

interface RoundProps<Roster> extends RoundRules {
  title: string;
  unit: Unit;
  /** Read once, so that the order never shifts under the keeper's hand. */
  load: (db: Db) => Promise<Roster>;
  /** `settled` runs a change of the round once what was typed is stored. */
  header: (settled: (change: () => void) => void, roster: Roster) => ReactNode;
  About: (props: StopProps) => ReactElement;
  /** What the numbers so far add up to. */
  total?: (kept: Stop[], roster: Roster) => string;
  empty: string;
}

const NEAR = 10;

function Stops<Roster>({
  rules,
  start,
}: {
  rules: RoundProps<Roster>;
  start: Roster & RoundStart;
}) {
  const { title, unit, header, About, total, empty } = rules;
  const { stops, cursor, current, goTo, type, count, undo } = useRound(start, rules);
  const navigation = useNavigation();
  const input = useRef<TextInput>(null);
  /** Where to go on after a correction further up. */
  const placeInRound = useRef<number | null>(null);
  const settled = (change: () => void) => void goTo(cursor.index).then((ok) => ok && change());
  const move = (index: number) => {
    input.current?.focus();
    // A question takes the focus away.
    void goTo(index).then(() => setTimeout(() => input.current?.focus()));
  };
  const finish = () =>
    settled(() => {
      if (count() > 0) savedFor(count(), undo);
      goBack();
    });
  usePreventRemove(cursor.value !== null, ({ data }) =>
    settled(() => navigation.dispatch(data.action)),
  );

  const nearOf = (index: number) => {
    const first = index - (index % NEAR);
    return stops.slice(first, first + NEAR).map((it) => it.id);
  };
  const kept = stops.filter((it) => it.kept !== null);
  const [done, all] = [formatNumber(kept.length), formatNumber(stops.length)];
  function next() {
    move(placeInRound.current ?? cursor.index + 1);
    placeInRound.current = null;
  }
  function jumpTo(index: number) {
    const place =
      placeInRound.current ??
      (current?.kept === null ? cursor.index + Number(cursor.value !== null) : null);
    const isCorrection = place !== null && index < place && stops[index]?.kept !== null;
    placeInRound.current = isCorrection ? place : null;
    move(index);
  }
  const entry = current && (
    <Card>
      <About stop={current} near={nearOf(cursor.index)}>
        {(detail, warnings) => (
          <View aria-live="polite" style={{ gap: 2 }}>
            <Text variant="heading">{current.label}</Text>
            <Text variant="detail">
              {current.kept === null
                ? detail
                : t`A new number replaces this one, and 0 removes it.`}
            </Text>
            {warnings}
          </View>
        )}
      </About>
      <ErrorText>{cursor.error}</ErrorText>
      <View style={{ flexDirection: 'row', gap: 8 }}>
        <View style={{ flex: 2 }}>
          <NumberInput
            ref={input}
            autoFocus
            label={current.label}
            placeholder={
              current.kept === null ? i18n._(unitLabels[unit]) : formatQuantity(current.kept, unit)
            }
            value={cursor.value}
            onChange={type}
            onNext={next}
          />
        </View>
        <Button primary label={t`Next`} onPress={next} />
      </View>
    </Card>
  );
  return (
    <Screen
      list
      title={title}
      overline={joinFacts(stops.length > 0 && t`${done} of ${all}`, total?.(kept, start))}
      action={
        current && (
          <View style={{ paddingEnd: 12 }}>
            <Button label={t`Done`} onPress={finish} />
          </View>
        )
      }
      footer={entry ?? <Button primary label={t`Done`} onPress={finish} />}
    >
      <List
        source={{ data: stops, error: null, retry: () => {} }}
        header={header(settled, start)}
        empty={empty}
        follow={cursor.index}
        row={(stop, index) => (
          <About stop={stop} near={nearOf(index)}>
            {(detail, warnings) => (
              <Row
                title={stop.label}
                detail={detail}
                below={warnings}
                current={index === cursor.index}
                onPress={() => jumpTo(index)}
              >
                <Text variant="strong" tone={stop.kept === null ? 'neutral' : 'leaf'}>
                  {stop.kept === null ? '–' : formatQuantity(stop.kept, unit)}
                </Text>
              </Row>
            )}
          </About>
        )}
      />
    </Screen>
  );
}

function Loading<Roster extends { stops: Stop[] }>({ rules }: { rules: RoundProps<Roster> }) {
  const { db } = useEngine();
  const [load] = useState(() => rules.load);
  const [start, setStart] = useState<(Roster & RoundStart) | 'failed'>();
  useEffect(() => {
    if (start) return;
    Promise.all([load(db), roundDraft.read(db)]).then(
      ([roster, draft]) => setStart({ ...roster, draft }),
      () => setStart('failed'),
    );
  }, [db, load, start]);
  if (start && start !== 'failed') return <Stops rules={rules} start={start} />;
  return (
    <Screen title={rules.title}>
      {start && <LoadFailure retry={() => setStart(undefined)} />}
    </Screen>
  );
}

/** One number for each animal in turn, typed into one field so that the keyboard never closes. */
export const Round = <Roster extends { stops: Stop[] }>({
  rules,
}: {
  rules: RoundProps<Roster>;
}) => <Loading key={rules.key} rules={rules} />;
