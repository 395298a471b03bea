import { msg, plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Draft } from '@/core/records/registry';
import { joinMonths, splitMonths } from '@/core/tasks/repeat';
import type { Engine } from '@/engine/engine';
import { deleteRecord } from '@/engine/records';
import { endRoutine, saveCustomTask } from '@/engine/tasks/custom';
import { formatDay } from '@/i18n/format';
import { listBeds } from '@/store/beds';
import { timesDone } from '@/store/tasks/custom-queries';
import { Button } from '@/ui/button';
import { Chips, ToggleChips } from '@/ui/chips';
import { NumberInput } from '@/ui/input';
import { Labelled } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { choose } from '@/ui/overlays';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useToday } from '../shared/engine-context';
import {
  ChoiceField,
  DateField,
  Field,
  optionsOf,
  SwitchField,
  TextField,
  TimeField,
} from '../shared/fields';
import { confirmDelete, MoreFields, RecordForm } from '../shared/form';
import { RecordField } from '../shared/record-picker';
import { usePaged } from '../shared/use-live';
import { WithDraft } from '../shared/with-record';

type Values = Draft<'customTask'>;

const unitLabels = { day: msg`Days`, week: msg`Weeks`, month: msg`Months`, year: msg`Years` };
const fromLabels = { due: msg`The due date`, done: msg`When it was done` };
const links = ['plantId', 'bedId', 'animalId'] as const;

function MonthsField() {
  const options = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDay(`2001-${String(index + 1).padStart(2, '0')}-01`, 'month'),
  }));
  return (
    <Field<string> name="repeatMonths" label={t`Only in these months`}>
      {({ label, value, onChange }) => (
        <>
          <ToggleChips
            label={label}
            options={options}
            values={splitMonths(value ?? null)}
            onChange={(months) => onChange(joinMonths(months))}
          />
          {!value && <Text variant="detail">{t`With none chosen, it repeats all year.`}</Text>}
        </>
      )}
    </Field>
  );
}

function RepeatFields() {
  const { getValues, setValue } = useFormContext<Values>();
  const [repeats, setRepeats] = useState(Boolean(getValues('repeatEvery')));
  function toggle(isOn: boolean) {
    setRepeats(isOn);
    setValue('repeatEvery', isOn ? 1 : null, { shouldDirty: true });
  }
  return (
    <>
      <SwitchRow
        label={t({ message: 'Repeat', context: 'a task' })}
        value={repeats}
        onChange={toggle}
      />
      {repeats && (
        <>
          <Field<number> name="repeatEvery" label={t`Repeat every`}>
            {/* Left empty it must be refused, and not quietly end the routine. */}
            {(input) => <NumberInput {...input} onChange={(it) => input.onChange(it ?? NaN)} />}
          </Field>
          <ChoiceField name="repeatUnit" label={t`Counted in`} options={optionsOf(unitLabels)} />
          <ChoiceField name="repeatFrom" label={t`Counted from`} options={optionsOf(fromLabels)} />
          <MonthsField />
        </>
      )}
    </>
  );
}

function BedField() {
  const { data, error, retry, hasMore, loadMore } = usePaged(listBeds, {});
  if (error) return <LoadFailure retry={retry} />;
  const options = data?.map((it) => ({ value: it.id, label: it.name })) ?? [];
  return (
    <>
      <ChoiceField name="bedId" label={t`Location`} options={options} />
      {hasMore && <Button quiet label={t`Show more`} onPress={loadMore} />}
      {data?.length === 0 && (
        <Button icon="add" label={t`Add location`} onPress={() => router.push('/beds/new')} />
      )}
    </>
  );
}

/** A task is for one plant, location or animal, or for nothing. */
function SubjectFields() {
  const { getValues, setValue } = useFormContext<Values>();
  const [link, setLink] = useState(links.find((it) => getValues(it)) ?? null);
  const options = [
    { value: null, label: t`Nothing` },
    { value: 'plantId' as const, label: t`Plant` },
    { value: 'bedId' as const, label: t`Location` },
    { value: 'animalId' as const, label: t`Animal` },
  ];
  function choose(chosen: typeof link) {
    setLink(chosen);
    for (const other of links.filter((it) => it !== chosen && getValues(it)))
      setValue(other, null, { shouldDirty: true });
  }
  return (
    <>
      <Labelled label={t`What is it for?`}>
        <Chips label={t`What is it for?`} options={options} value={link} onChange={choose} />
      </Labelled>
      {link === 'plantId' && (
        <RecordField name={link} label={t`Plant`} filter={{ kind: 'plant', gone: false }} />
      )}
      {link === 'bedId' && <BedField />}
      {link === 'animalId' && (
        <RecordField name={link} label={t`Animal`} filter={{ kind: 'animal', gone: false }} />
      )}
    </>
  );
}

async function remove(engine: Engine, id: string, isDone: boolean) {
  const times = await timesDone(engine.db, id);
  const count = times.length;
  if (times[0]) {
    const answers = [...(isDone ? [] : [t`End it and keep its history`]), t`Delete`];
    const answer = await choose(
      plural(count, {
        one: 'This task was done # time. Deleting it also deletes that from the journal.',
        other: 'This task was done # times. Deleting it also deletes those from the journal.',
      }),
      answers,
      answers.length - 1,
    );
    if (answer === null) return false;
    if (answer < answers.length - 1) return endRoutine(engine, id, times[0].date).then(() => true);
  } else if (!(await confirmDelete())) return false;
  await deleteRecord(engine, 'customTask', id);
  return true;
}

export function TaskFormScreen() {
  const { plantId, bedId, animalId } =
    useLocalSearchParams<Record<(typeof links)[number], string>>();
  const defaults = { dueOn: useToday(), repeatUnit: 'week', repeatFrom: 'due' } as const;
  return (
    <WithDraft kind="customTask">
      {(stored) => (
        <RecordForm
          kind="customTask"
          title={t`Task`}
          initial={{ ...defaults, plantId, bedId, animalId, ...stored }}
          save={saveCustomTask}
          remove={(engine, id) => remove(engine, id, Boolean(stored.done))}
        >
          <TextField name="title" label={t`Title`} autoFocus={!stored.id} />
          <DateField ahead name="dueOn" label={t`Due date`} />
          {stored.done && <SwitchField name="done" label={t`Done`} />}
          <SubjectFields />
          <RepeatFields />
          <MoreFields>
            <TimeField name="time" label={t`Time`} />
            <TextField multiline name="notes" label={t`Notes`} />
          </MoreFields>
        </RecordForm>
      )}
    </WithDraft>
  );
}
