import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { Draft } from '@/core/records/registry';
import type { Engine } from '@/engine/engine';
import { saveDose } from '@/engine/medicine/doses';
import { unfinishedInBatch } from '@/store/medicine/events';
import { choose } from '@/ui/overlays';
import { savedFor } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { DateField } from '../shared/fields';
import { RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';

async function addDose(engine: Engine, draft: Draft<'dose'>) {
  const batch = await unfinishedInBatch(engine.db, draft.healthEventId ?? '');
  const others = batch.filter((id) => id !== draft.healthEventId);
  if (others.length === 0) return saveDose(engine, draft);
  const count = others.length + 1;
  const answer = await choose(t`Which animals got this dose?`, [
    plural(count, { one: 'All # animal', other: 'All # animals' }),
    t`Only this one`,
  ]);
  if (answer === null) return false;
  return answer === 0
    ? savedFor(count, await saveDose(engine, draft, others))
    : saveDose(engine, draft);
}

export function DoseFormScreen() {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const date = useToday();
  return (
    <WithDraft kind="dose">
      {(stored) => (
        <RecordForm
          kind="dose"
          title={t`Dose`}
          initial={{ healthEventId: eventId, date, ...stored }}
          save={stored.id ? saveDose : addDose}
        >
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
