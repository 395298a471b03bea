import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import { speciesLabels } from '@/core/animals/species';
import { healthLabels } from '@/core/medicine/labels';
import { producesOf } from '@/core/medicine/withdrawal';
import { isMedicine } from '@/core/records/health-event';
import { lines, markup, table, tableRow, type Content, type Markup } from '@/core/paper/html';
import { nameAndTag } from '@/core/records/animal';
import { formatDay, joinFacts } from '@/i18n/format';
import { courseText, doseText, periodWithEnd, shownProduces } from '@/i18n/medicine';
import type { EventRow } from '@/store/medicine/events';
import { allMedicines, countMedicines, type BookScope } from '@/store/paper';
import type { Engine } from '../engine';
import { counter, type Job } from '../job';
import { fact, nothingRecorded, page, scopeText } from './page';

/** The cells that the medicine book and an animal's sheet share. */
export function eventCells(it: EventRow) {
  const periods = isMedicine(it.type) ? shownProduces(it, producesOf(it.species, it.sex)) : [];
  return {
    dates: lines(formatDay(it.date), it.given > 1 && formatDay(it.lastOn)),
    product: lines(
      markup`<strong>${it.name}</strong>`,
      i18n._(healthLabels[it.type]),
      fact(t`Batch number`, it.lotNumber),
    ),
    dose: lines(doseText(it), courseText(it)),
    reason: lines(it.reason, it.notes),
    withdrawal: lines(...periods.map((produce) => periodWithEnd(it, produce))),
    people: lines(
      fact(t`Given by`, it.givenBy),
      fact(t`Vet`, it.vet),
      fact(t`Supplier`, it.supplier),
      fact(t`Proof of purchase`, it.purchaseProof),
    ),
  };
}

function rowOf(alike: EventRow[]): Markup[] {
  const [first] = alike;
  if (!first) return [];
  const { dates, product, dose, reason, withdrawal, people } = eventCells(first);
  const count = alike.length;
  const animals: Content = [
    lines(
      markup`<span class="small">${joinFacts(
        first.species && i18n._(speciesLabels[first.species]),
        count > 1 && plural(count, { one: '# animal', other: '# animals' }),
      )}</span>`,
    ),
    alike.map((it, index) => [
      index > 0 && ', ',
      markup`<bdi class="whole">${nameAndTag(it.heldName, it.heldTag)}</bdi>`,
    ]),
  ];
  return [tableRow(dates, animals, product, dose, reason, withdrawal, people)];
}

/** Keeps a row short enough for a page. */
const ANIMALS_A_ROW = 60;

const ownFields = new Set(['id', 'animalId', 'animalName', 'animalTag', 'heldName', 'heldTag']);
const sharedFacts = (it: EventRow) =>
  JSON.stringify(it, (name, value: unknown) => (ownFields.has(name) ? undefined : value));

/** Animals share a row where all else about their treatment is the same. */
export async function medicineBook(engine: Engine, scope: BookScope, job: Job) {
  const advance = counter(job, await countMedicines(engine.db, scope));
  const rows: Markup[] = [];
  const batch = new Map<string, EventRow[]>();
  let batchKey = '';
  const closeBatch = () => {
    for (const alike of batch.values())
      while (alike.length > 0) rows.push(...rowOf(alike.splice(0, ANIMALS_A_ROW)));
    batch.clear();
  };
  for await (const events of allMedicines(engine.db, scope)) {
    for (const event of events) {
      if (event.batchKey !== batchKey) closeBatch();
      batchKey = event.batchKey;
      const key = sharedFacts(event);
      if (!batch.get(key)?.push(event)) batch.set(key, [event]);
      await advance(1);
    }
  }
  closeBatch();
  const book = table(
    [
      [t`First and last dose`, 10],
      [t`Animals`, 19],
      [t({ message: 'Product', context: 'medicine' }), 14],
      [t`Dose`, 11],
      [t`Reason`, 11],
      [t({ message: 'Withdrawal', context: 'waiting period after a medicine' }), 20],
      [t`Given and supplied by`, 15],
    ],
    rows,
  );
  return page({
    title: t`Medicine book`,
    subtitle: scopeText(scope),
    landscape: true,
    today: engine.today(),
    body: rows.length > 0 ? book : nothingRecorded(),
  });
}
