import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { Day } from '@/core/days';
import { dose } from '@/core/records/dose';
import { validate } from '@/core/records/kind';
import type { Draft } from '@/core/records/registry';
import type { Engine } from '@/engine/engine';
import { deleteDose, saveDose } from '@/engine/medicine/doses';
import { unfinishedInBatch } from '@/store/medicine/events';
import { getRecord } from '@/store/records';
import { choose } from '@/ui/overlays';
import { savedFor } from '../shared/animals-form';
import { useToday } from '../shared/engine-context';
import { DateField } from '../shared/fields';
import { confirmDelete, RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';
import { askAboutPooled } from './ask-about-pooled';

/** The other events of its batch that a new dose is also for, or null for Cancel. */
async function askForWhom({ db }: Engine, eventId: string) {
  const others = (await unfinishedInBatch(db, eventId)).filter((id) => id !== eventId);
  if (others.length === 0) return [];
  const count = others.length + 1;
  const answer = await choose(t`Which animals got this dose?`, [
    plural(count, { one: 'All # animal', other: 'All # animals' }),
    t`Only this one`,
  ]);
  return answer === null ? null : answer === 0 ? others : [];
}

async function askAboutDose(engine: Engine, eventId: string, change: { id: string; date?: Day }) {
  const event = await getRecord(engine.db, 'healthEvent', eventId);
  return event?.animalId ? askAboutPooled(engine, event, [event.animalId], change) : [];
}

async function remove(engine: Engine, id: string, eventId = '') {
  const withhold = (await confirmDelete()) && (await askAboutDose(engine, eventId, { id }));
  if (withhold) await deleteDose(engine, id, withhold);
  return Boolean(withhold);
}

async function save(engine: Engine, draft: Draft<'dose'>, isNew: boolean) {
  const given = validate(dose, draft, engine.today());
  const alsoFor = isNew ? await askForWhom(engine, given.healthEventId) : [];
  if (!alsoFor) return false;
  const withhold = await askAboutDose(engine, given.healthEventId, given);
  if (!withhold) return false;
  const undo = await saveDose(engine, given, { alsoFor, withhold });
  if (alsoFor.length > 0) savedFor(alsoFor.length + 1, undo);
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
          save={(engine, draft) => save(engine, draft, !stored.id)}
          remove={(engine, id) => remove(engine, id, stored.healthEventId)}
        >
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
