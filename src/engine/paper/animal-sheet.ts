import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { speciesLabels } from '@/core/animals/species';
import { produceLabels } from '@/core/medicine/withdrawal';
import { lines, markup, table, tableRow, type Markup } from '@/core/paper/html';
import {
  nameAndTag,
  animalLabel,
  sexLabels,
  statusLabels,
  type Animal,
} from '@/core/records/animal';
import { formatDay, joinFacts } from '@/i18n/format';
import { formatInbreeding, withholdText } from '@/i18n/medicine';
import { readPedigree } from '@/store/animals';
import { listEventsOf } from '@/store/medicine/events';
import { withdrawalOf } from '@/store/medicine/withdrawals';
import { historyOf } from '@/store/paper';
import { inbreedingOf } from '../breeding/pairing';
import type { Engine } from '../engine';
import type { Job } from '../job';
import { movementLines } from './herd-register';
import { eventCells } from './medicine-book';
import { birthText, fact, nothingRecorded, page } from './page';

/** iOS prints no local files, so the photo stands in the page itself. */
async function photoUri(engine: Engine, name: string | null) {
  const bytes = name ? await engine.photos.read(name) : null;
  if (!bytes) return null;
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binary)}`;
}

/** The cells of each table row: an ancestor spans the rows of its own ancestors. */
function ancestorRows(of: Animal | undefined, all: Record<string, Animal>, span: number): Markup[] {
  return (['motherId', 'fatherId'] as const).flatMap((link) => {
    const parent = all[of?.[link] ?? ''];
    const name = parent ? nameAndTag(parent.name, parent.tag) : t`Unknown`;
    const cell = markup`<td rowspan="${span}">${link === 'motherId' ? '♀' : '♂'} <bdi>${name}</bdi></td>`;
    if (span === 1) return cell;
    const [first, ...rest] = ancestorRows(parent, all, span / 2);
    return [markup`${cell}${first}`, ...rest];
  });
}

async function history(engine: Engine, id: string, job: Job) {
  const rows: Markup[] = [];
  let events = await listEventsOf(engine.db, id);
  for (; events.length > 0; events = await listEventsOf(engine.db, id, events.at(-1))) {
    for (const event of events) {
      const { dates, product, dose, reason, withdrawal } = eventCells(event);
      const next = event.nextDueOn && formatDay(event.nextDueOn);
      rows.push(
        tableRow(dates, product, [dose, reason, lines(next && t`Next due ${next}`)], withdrawal),
      );
    }
    await job.progress(rows.length, rows.length + events.length);
  }
  if (rows.length === 0) return nothingRecorded();
  return table(
    [
      [t`Date`, 15],
      [t`Health event`, 24],
      [t`Notes`, 28],
      [t({ message: 'Withdrawal', context: 'waiting period after a medicine' }), 33],
    ],
    rows,
  );
}

export async function animalSheet(engine: Engine, animal: Animal, job: Job) {
  const { db } = engine;
  const today = engine.today();
  const warnings = (await withdrawalOf(db, animal.id, today)).map((it) =>
    it.entered
      ? withholdText(it)
      : joinFacts(t`Withdrawal not entered`, i18n._(produceLabels[it.produce])),
  );
  const coefficient = await inbreedingOf(db, animal.motherId, animal.fatherId);
  const percent = coefficient !== null && formatInbreeding(coefficient);
  const ancestors = ancestorRows(animal, await readPedigree(db, animal.id), 4);
  const movements = await historyOf(db, 'movement', [animal.id], today);
  return page({
    title: animalLabel(animal),
    landscape: false,
    today,
    photoUri: await photoUri(engine, animal.photo),
    subtitle: [
      fact(t`Species`, i18n._(speciesLabels[animal.species])),
      fact(t`Breed`, animal.breed),
      fact(t`Tag`, animal.tag),
      fact(t`Sex`, animal.sex === 'unknown' ? null : i18n._(sexLabels[animal.sex])),
      fact(t`Birth date`, birthText(animal.birthDate)),
      fact(
        t`Status`,
        joinFacts(i18n._(statusLabels[animal.status]), animal.leftOn && formatDay(animal.leftOn)),
      ),
    ].map((it) => it && markup`${it}<br>`),
    body: [
      warnings.length > 0 && markup`<div class="warning">${lines(...warnings)}</div>`,
      !animal.isFlock && [
        markup`<h2>${joinFacts(t`Pedigree`, percent && t`Inbreeding ${percent}`)}</h2>`,
        markup`<table class="pedigree">${ancestors.map((it) => markup`<tr>${it}</tr>`)}</table>`,
      ],
      markup`<h2>${t`Health`}</h2>`,
      await history(engine, animal.id, job),
      movements.length > 0 && [
        markup`<h2>${t`Arrivals and departures`}</h2>`,
        table(
          [
            [t`Arrived, and from where`, 50],
            [t`Left, and where to`, 50],
          ],
          [tableRow(movementLines(movements, 'arrival'), movementLines(movements, 'departure'))],
        ),
      ],
    ],
  });
}
