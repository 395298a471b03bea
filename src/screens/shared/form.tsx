import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues } from 'react-hook-form';
import type { Draft, KindName } from '@/core/records/registry';
import { Refusal } from '@/core/refusal';
import { askBeforeLeaving } from '@/device/leaving';
import type { Engine } from '@/engine/engine';
import { deleteRecord, saveRecord } from '@/engine/records';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/layout';
import { confirm } from '@/ui/overlays';
import { goBack, Screen } from '@/ui/screen';
import { useEngine } from './engine-context';
import { FormWork } from './form-work';
import { takeRecoveredValues } from './recovered-form';
import { saveFailed, useAction } from './use-action';
import { describeFailure, useJob, type JobRunner } from './use-job';

const RefusedContext = createContext(false);

export const confirmDelete = (question = t`Delete this record? It cannot be brought back.`) =>
  confirm(question, t`Delete`);

/** For a form's `remove`, where a kind has its own way to delete and asks one question. */
export const afterAsking =
  (remove: (engine: Engine, id: string) => Promise<unknown>, question?: string) =>
  async (engine: Engine, id: string) => {
    const isSure = await confirmDelete(question);
    if (isSure) await remove(engine, id);
    return isSure;
  };

interface RecordFormProps<Name extends KindName, Values> {
  kind: Name;
  title: string;
  initial: Values;
  /** For kinds with an action of their own. Returning false keeps the form open. */
  save?: (engine: Engine, values: Values, runJob: JobRunner['run']) => Promise<unknown>;
  /** Asks and deletes, where a record does not simply go. Returning false keeps the form open. */
  remove?: (engine: Engine, id: string) => Promise<boolean>;
  /** Plants and animals are deleted from their own page. */
  deletable?: boolean;
  children: ReactNode;
}

export function RecordForm<Name extends KindName, Values extends Draft<Name>>({
  kind,
  title,
  initial,
  save,
  remove = afterAsking((engine, id) => deleteRecord(engine, kind, id)),
  deletable = true,
  children,
}: RecordFormProps<Name, Values>) {
  const engine = useEngine();
  const navigation = useNavigation();
  const run = useAction();
  const job = useJob();
  // A new record has its id from the start, so saving twice stores one.
  const [id] = useState(() => initial.id ?? engine.device.newId());
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  const [failure, setFailure] = useState<string | null>(null);
  const [work] = useState(() => new Set<Promise<unknown>>());
  const finished = useRef(false);
  const finish = () => {
    finished.current = true;
    goBack();
  };

  useEffect(() => {
    const recovered = takeRecoveredValues();
    if (recovered) form.reset(recovered as Values, { keepDefaultValues: true });
  }, [form]);

  const { isDirty } = form.formState;
  useEffect(() => (isDirty ? askBeforeLeaving(t`Leave without saving?`) : undefined), [isDirty]);
  usePreventRemove(isDirty, async ({ data }) => {
    if (finished.current || (await confirm(t`Leave without saving?`, t`Discard changes`)))
      navigation.dispatch(data.action);
  });

  async function submit() {
    if (finished.current) return;
    await Promise.all(work);
    form.clearErrors();
    const values = { ...form.getValues(), id };
    try {
      if (
        (await (save ? save(engine, values, job.run) : saveRecord(engine, kind, values))) !== false
      )
        finish();
    } catch (error) {
      if (!(error instanceof Refusal)) return setFailure(saveFailed(error));
      for (const { field, message } of error.problems)
        form.setError(field as never, { message: i18n._(message) });
      setFailure(t`Check the marked fields.`);
    }
  }

  async function discard() {
    try {
      if (await remove(engine, id)) finish();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setFailure(describeFailure(error));
    }
  }

  return (
    <Screen
      title={title}
      onSubmit={() => run(submit)}
      footer={
        <>
          <ErrorText>{failure}</ErrorText>
          <Button primary label={t`Save`} onPress={() => run(submit)} />
        </>
      }
    >
      <RefusedContext value={failure !== null}>
        <FormWork value={work}>
          <FormProvider {...form}>{children}</FormProvider>
        </FormWork>
      </RefusedContext>
      {deletable && initial.id ? (
        <Button
          quiet
          testID="delete-record"
          icon="delete"
          tone="alarm"
          label={t`Delete`}
          onPress={() => run(discard)}
        />
      ) : null}
      {job.dialog}
    </Screen>
  );
}

/** The rarer fields. They open after a failed save, so that no error stays hidden. */
export function MoreFields({ children }: { children: ReactNode }) {
  const [open, setOpen] = useState(false);
  return use(RefusedContext) || open ? (
    children
  ) : (
    <Button
      quiet
      aria-expanded={false}
      icon="expand"
      label={t`More details`}
      onPress={() => setOpen(true)}
    />
  );
}
