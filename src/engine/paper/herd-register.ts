import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { signedHead } from '@/core/animals/flock';
import { speciesLabels } from '@/core/animals/species';
import { lines, table, tableRow, type Markup } from '@/core/paper/html';
import { nameAndTag, hasLeft, sexLabels, statusLabels } from '@/core/records/animal';
import type { FlockChange } from '@/core/records/flock-change';
import type { Movement } from '@/core/records/movement';
import { flockChangeText } from '@/i18n/flock';
import { formatDay, formatNumber, joinFacts } from '@/i18n/format';
import {
  allHeld,
  countHeld,
  historyOf,
  movementsOfDeleted,
  type BookScope,
  type HeldRow,
} from '@/store/paper';
import type { Engine } from '../engine';
import { counter, type Job } from '../job';
import { birthText, fact, nothingRecorded, page, scopeText } from './page';

function groupBy<Row>(rows: Row[], keyOf: (row: Row) => string | null) {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) if (!groups.get(keyOf(row))?.push(row)) groups.set(keyOf(row), [row]);
  return groups;
}

export const movementLines = (movements: Movement[], direction: Movement['direction']) =>
  movements
    .filter((it) => it.direction === direction)
    .flatMap((it) => lines(formatDay(it.date), it.holding ?? (it.animalId ? null : it.notes)));

const isGain = (it: FlockChange) => signedHead(it) > 0;
const headOf = (changes: FlockChange[]) =>
  formatNumber(changes.reduce((sum, it) => sum + signedHead(it), 0));
const changeLines = (changes: FlockChange[]) =>
  lines(...changes.map((it) => joinFacts(formatDay(it.date), flockChangeText(it))));

function rowOf(it: HeldRow, scope: BookScope, movements: Movement[], changes: FlockChange[]) {
  const during = changes.filter(({ date }) => date >= scope.from);
  const left = hasLeft(it.status) && (it.leftOn ?? '') <= scope.to;
  return tableRow(
    lines(it.tag),
    lines(it.name),
    lines(joinFacts(i18n._(speciesLabels[it.species]), it.breed)),
    it.sex !== 'unknown' && i18n._(sexLabels[it.sex]),
    birthText(it.birthDate),
    lines(nameAndTag(it.damName, it.damTag)),
    [movementLines(movements, 'arrival'), changeLines(during.filter(isGain))],
    [movementLines(movements, 'departure'), changeLines(during.filter((one) => !isGain(one)))],
    lines(
      left && i18n._(statusLabels[it.status]),
      left && it.leftOn && formatDay(it.leftOn),
      it.isFlock && fact(left ? t`Head count` : t`Head at the end`, headOf(changes)),
    ),
  );
}

/** A deleted animal is known only by its movements, and listed unless it left before the period. */
async function rowsOfDeleted(engine: Engine, scope: BookScope) {
  const all = await movementsOfDeleted(engine.db, scope);
  const byAnimal = groupBy(all, (it) => [it.animalName, it.animalTag, it.animalSpecies].join('\n'));
  return [...byAnimal.values()].flatMap((movements) => {
    const last = movements.at(-1);
    if (!last || (last.direction === 'departure' && last.date < scope.from)) return [];
    return tableRow(
      lines(last.animalTag),
      lines(last.animalName),
      last.animalSpecies && i18n._(speciesLabels[last.animalSpecies]),
      ...[null, null, null],
      movementLines(movements, 'arrival'),
      movementLines(movements, 'departure'),
      t`Record deleted`,
    );
  });
}

export async function herdRegister(engine: Engine, scope: BookScope, job: Job) {
  const { db } = engine;
  const advance = counter(job, await countHeld(db, scope));
  const rows: Markup[] = [];
  for await (const animals of allHeld(db, scope)) {
    const ids = animals.map((it) => it.id);
    const movements = groupBy(await historyOf(db, 'movement', ids, scope.to), (it) => it.animalId);
    const changes = groupBy(await historyOf(db, 'flockChange', ids, scope.to), (it) => it.animalId);
    for (const it of animals) {
      rows.push(rowOf(it, scope, movements.get(it.id) ?? [], changes.get(it.id) ?? []));
      await advance(1);
    }
  }
  const listed = rows.concat(await rowsOfDeleted(engine, scope));
  const register = table(
    [
      [t`Tag`, 11],
      [t`Name`, 10],
      [t`Species and breed`, 14],
      [t`Sex`, 7],
      [t`Birth date`, 10],
      [t`Mother`, 11],
      [t`Arrived, and from where`, 14],
      [t`Left, and where to`, 14],
      [t`Status`, 9],
    ],
    listed,
  );
  return page({
    title: t`Herd register`,
    subtitle: scopeText(scope),
    landscape: true,
    today: engine.today(),
    body: listed.length > 0 ? register : nothingRecorded(),
  });
}
