import { msg, t } from '@lingui/core/macro';
import { saveCustomTask } from '@/engine/tasks/custom';
import { useToday } from '../shared/engine-context';
import {
  ChoiceField,
  DateField,
  NumberField,
  optionsOf,
  TextField,
  TimeField,
  YesNoField,
} from '../shared/fields';
import { MoreFields, RecordForm } from '../shared/form';
import { RecordField } from '../shared/record-picker';
import { WithDraft } from '../shared/with-record';

const unitLabels = { day: msg`Days`, week: msg`Weeks`, month: msg`Months`, year: msg`Years` };
const fromLabels = { due: msg`The due date`, done: msg`When it was done` };

export function TaskFormScreen() {
  const defaults = { dueOn: useToday(), repeatUnit: 'day', repeatFrom: 'due' } as const;
  return (
    <WithDraft kind="customTask">
      {(stored) => (
        <RecordForm
          kind="customTask"
          title={t`Task`}
          initial={{ ...defaults, ...stored }}
          save={saveCustomTask}
        >
          <TextField name="title" label={t`Title`} autoFocus={!stored.id} />
          <DateField ahead name="dueOn" label={t`Due date`} />
          {stored.done && <YesNoField name="done" label={t`Done`} />}
          <MoreFields>
            <TimeField name="time" label={t`Time`} />
            <NumberField name="repeatEvery" label={t`Repeat every`} />
            <ChoiceField name="repeatUnit" label={t`Counted in`} options={optionsOf(unitLabels)} />
            <ChoiceField
              name="repeatFrom"
              label={t`Counted from`}
              options={optionsOf(fromLabels)}
            />
            <RecordField name="plantId" label={t`Plant`} filter={{ kind: 'plant', gone: false }} />
            <RecordField
              name="animalId"
              label={t`Animal`}
              filter={{ kind: 'animal', gone: false }}
            />
            <TextField multiline name="notes" label={t`Notes`} />
          </MoreFields>
        </RecordForm>
      )}
    </WithDraft>
  );
}
