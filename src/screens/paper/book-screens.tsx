import { t } from '@lingui/core/macro';
import { FormProvider, useForm } from 'react-hook-form';
import { speciesLabels } from '@/core/animals/species';
import { addDays, addMonths, isDay } from '@/core/days';
import { herdRegister } from '@/engine/paper/herd-register';
import { medicineBook } from '@/engine/paper/medicine-book';
import { speciesEverKept, type BookScope } from '@/store/paper';
import { Text } from '@/ui/text';
import { useEngine, useToday } from '../shared/engine-context';
import { ChoiceField, DateField, optionsOf } from '../shared/fields';
import { useLive } from '../shared/use-live';
import { PaperScreen } from './paper-screen';

interface BookProps {
  title: string;
  description: string;
  compose: typeof medicineBook;
}

function BookScreen({ compose, ...words }: BookProps) {
  const engine = useEngine();
  const today = useToday();
  const kept = useLive(speciesEverKept).data ?? [];
  const form = useForm<BookScope>({
    defaultValues: { from: addDays(addMonths(today, -12), 1), to: today, species: null },
  });
  function isReady() {
    form.clearErrors();
    const scope = form.getValues();
    const invalid = (['from', 'to'] as const).filter((name) => !isDay(scope[name]));
    for (const name of invalid) form.setError(name, { message: t`This is not a valid date.` });
    if (invalid.length > 0) return false;
    if (scope.to < scope.from)
      form.setError('to', { message: t`The last day cannot come before the first.` });
    return scope.from <= scope.to;
  }
  return (
    <PaperScreen
      {...words}
      isReady={isReady}
      compose={(job) => compose(engine, form.getValues(), job)}
    >
      <FormProvider {...form}>
        <DateField ahead name="from" label={t`First day`} />
        <DateField ahead name="to" label={t`Last day`} />
        {kept.length > 1 && (
          <ChoiceField<string | null>
            name="species"
            label={t`Species`}
            options={[{ value: null, label: t`All species` }, ...optionsOf(speciesLabels, kept)]}
          />
        )}
      </FormProvider>
      <Text variant="detail">{t`Rules differ by country. Check what yours asks you to record.`}</Text>
    </PaperScreen>
  );
}

export const PrintMedicinesScreen = () => (
  <BookScreen
    title={t`Print the medicine book`}
    description={t`Every treatment and vaccination that began in these days, with its withdrawal periods.`}
    compose={medicineBook}
  />
);

export const PrintRegisterScreen = () => (
  <BookScreen
    title={t`Herd register`}
    description={t`Every animal that you kept in these days, with its arrivals, departures and death.`}
    compose={herdRegister}
  />
);
