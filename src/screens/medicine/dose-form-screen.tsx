import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { Day } from '@/core/days';
import { dose } from '@/core/records/dose';
import { validate } from '@/core/records/kind';
import type { Draft } from '@/core/records/registry';
import type { Engine } from '@/engine/engine';
import { deleteDoses, saveDose } from '@/engine/medicine/doses';
import type { Member } from '@/store/herd';
import { dosesGivenWith, unfinishedInBatch } from '@/store/medicine/events';
import { labelOf } from '@/store/named';
import { getRecord } from '@/store/records';
import { choose } from '@/ui/overlays';
import { savedFor } from '../shared/animals-form';
import { askIfForAll, type Correction } from '../shared/ask-reach';
import { useToday } from '../shared/engine-context';
import { DateField } from '../shared/fields';
import { confirmDelete, RecordForm } from '../shared/form';
import { WithDraft } from '../shared/with-record';
import { askAboutPooled } from './ask-about-pooled';

/** The other events of its batch that a new dose is also for, or null for Cancel. */
async function askForWhom({ db }: Engine, eventId: string) {
  const others = (await unfinishedInBatch(db, eventId)).filter((it) => it.id !== eventId);
  if (others.length === 0) return [];
  const count = others.length + 1;
  const answer = await choose(t`Which animals got this dose?`, [
    plural(count, { one: 'All # animal', other: 'All # animals' }),
    t`Only this one`,
  ]);
  return answer === null ? null : answer === 0 ? others : [];
}

/** The other animals' doses that a correction reaches. Undefined if there are none, null for Cancel. */
async function askReach({ db }: Engine, id: string, eventId: string, correction: Correction) {
  const others = await dosesGivenWith(db, id);
  if (others.length === 0) return undefined;
  const animalId = (await getRecord(db, 'healthEvent', eventId))?.animalId;
  const label = await labelOf(db, 'animal', animalId ?? '');
  if (!label) return undefined;
  const isForAll = await askIfForAll(correction, others.length + 1, label);
  return isForAll === null ? null : isForAll ? others : [];
}

async function askAboutDose(
  engine: Engine,
  eventId: string,
  others: Member[],
  change: { id: string; date?: Day },
) {
  const event = await getRecord(engine.db, 'healthEvent', eventId);
  if (!event?.animalId) return [];
  const animalIds = [event.animalId, ...others.map((it) => it.animalId)];
  return askAboutPooled(engine, event, animalIds, change);
}

async function remove(engine: Engine, id: string, eventId = '') {
  const reached = await askReach(engine, id, eventId, 'delete');
  if (reached === null || !(reached ?? (await confirmDelete()))) return false;
  const others = reached ?? [];
  const withhold = await askAboutDose(engine, eventId, others, { id });
  if (withhold) await deleteDoses(engine, [id, ...others.map((it) => it.id)], withhold);
  return Boolean(withhold);
}

async function save(engine: Engine, draft: Draft<'dose'>, storedOn?: Day) {
  const given = validate(dose, draft, engine.today());
  if (given.date === storedOn) return;
  const { id, healthEventId } = given;
  const asked = await (storedOn
    ? askReach(engine, id, healthEventId, 'change')
    : askForWhom(engine, healthEventId));
  if (asked === null) return false;
  const others = asked ?? [];
  const withhold = await askAboutDose(engine, healthEventId, others, given);
  if (!withhold) return false;
  const alike = others.map((it) => (storedOn ? { id: it.id } : { healthEventId: it.id }));
  const undo = await saveDose(engine, given, { alike, withhold });
  if (others.length > 0) savedFor(others.length + 1, undo);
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
          save={(engine, draft) => save(engine, draft, stored.date)}
          remove={(engine, id) => remove(engine, id, stored.healthEventId)}
        >
          <DateField name="date" label={t`Date`} />
        </RecordForm>
      )}
    </WithDraft>
  );
}
