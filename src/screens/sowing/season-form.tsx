import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { seasonIn } from '@/core/garden/season';
import { Refusal } from '@/core/refusal';
import { saveSeason, type SeasonValues } from '@/engine/plants/season';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useEngine, useSettings, useToday } from '../shared/engine-context';
import { DateField, YesNoField } from '../shared/fields';
import { useAction } from '../shared/use-action';

export function SeasonForm({ onSaved }: { onSaved?: () => void }) {
  const engine = useEngine();
  const run = useAction();
  const { season } = useSettings();
  const year = Number(useToday().slice(0, 4));
  const form = useForm<SeasonValues>({
    defaultValues: season
      ? { hasFrost: season.hasFrost, ...seasonIn(season, year) }
      : { hasFrost: true, startsOn: null, endsOn: null },
  });
  const hasFrost = useWatch({ control: form.control, name: 'hasFrost' });
  async function submit() {
    form.clearErrors();
    try {
      await saveSeason(engine, form.getValues());
      onSaved?.();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      for (const { field, message } of error.problems)
        form.setError(field as keyof SeasonValues, { message: i18n._(message) });
    }
  }
  return (
    <Screen
      title={t`Your growing season`}
      onSubmit={() => run(submit)}
      footer={<Button primary label={t`Save`} onPress={() => run(submit)} />}
    >
      <Text>{t`The sowing calendar counts from these dates. A rough guess will do, and the year does not matter.`}</Text>
      <FormProvider {...form}>
        <YesNoField name="hasFrost" label={t`Does your garden get frost?`} />
        <DateField
          ahead
          name="startsOn"
          label={hasFrost ? t`Usual last frost in spring` : t`The season starts`}
        />
        <DateField
          ahead
          name="endsOn"
          label={hasFrost ? t`Usual first frost in autumn` : t`The season ends`}
        />
      </FormProvider>
      {!hasFrost && (
        <Text variant="detail">{t`If you grow all year, choose 1 January and 31 December.`}</Text>
      )}
    </Screen>
  );
}
