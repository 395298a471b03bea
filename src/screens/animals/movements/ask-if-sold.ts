// A departure may be a sale or an outing, so a correction that changes which is last must ask.
import { t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import {
  animalSoldBy,
  deleteMovement,
  editMovement,
  type MovementValues,
  type Standing,
} from '@/engine/animals/movements';
import type { Engine } from '@/engine/engine';
import { formatDay } from '@/i18n/format';
import { departureBefore } from '@/store/livestock/movements';
import { getRecord } from '@/store/records';
import { choose } from '@/ui/overlays';
import { confirmDelete } from '../../shared/form';
import { askBeforeSelling } from '../ask-before-selling';

/** False if the question was cancelled. Without `standing`, the status stays as it is. */
type Answer = Promise<false | { standing?: Standing }>;

async function askWithoutReturn({
  animalId,
  date: soldOn,
}: {
  animalId: string;
  date: Day;
}): Answer {
  const date = formatDay(soldOn);
  const answer = await choose(
    t`After this change, the animal has been away since ${date}. Was it sold?`,
    [t`Mark as sold`, t`It was never sold`],
  );
  return answer !== null && (answer === 0 ? { standing: { animalId, soldOn } } : {});
}

async function askWithoutSale(animalId: string): Answer {
  const answer = await choose(
    t`This departure is a sale. Is the animal still sold once it is deleted?`,
    [t`It was never sold`, t`It stays sold`],
  );
  return answer !== null && (answer === 0 ? { standing: { animalId, soldOn: null } } : {});
}

async function askBeforeEditing(engine: Engine, { id, direction, date }: MovementValues): Answer {
  const { db } = engine;
  const soldId = direction === 'departure' && (await animalSoldBy(db, id ?? ''));
  if (soldId && date && date !== (await getRecord(db, 'movement', id ?? ''))?.date)
    return (await askBeforeSelling(engine, [soldId], date, t`Save anyway`)) && {};
  const gone = await departureBefore(db, id ?? '');
  return gone && direction === 'arrival' && date && date < gone.date ? askWithoutReturn(gone) : {};
}

async function askBeforeDeleting({ db }: Engine, id: string): Answer {
  const soldId = await animalSoldBy(db, id);
  if (soldId) return askWithoutSale(soldId);
  const gone = await departureBefore(db, id);
  return gone ? askWithoutReturn(gone) : (await confirmDelete()) && {};
}

export async function editAsking(engine: Engine, values: MovementValues) {
  const answer = await askBeforeEditing(engine, values);
  return answer && editMovement(engine, values, answer.standing);
}

export async function deleteAsking(engine: Engine, id: string) {
  const answer = await askBeforeDeleting(engine, id);
  if (answer) await deleteMovement(engine, id, answer.standing);
  return Boolean(answer);
}
