import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { findLoops } from '@/core/import/loops';
import type { ParentMention } from '@/core/import/reading';
import { animalLabel, bornAfter, type Sex } from '@/core/records/animal';
import { fold, sortKey } from '@/core/text';
import {
  matchParents,
  setParents,
  setSex,
  youngAt,
  type ParentMatch,
  type Young,
} from '@/store/import/family';
import type { Job } from '../job';
import type { Ledger } from './ledger';

const fields = ['motherId', 'fatherId'] as const;
const sexes = ['female', 'male'] as const;
const ANIMALS_A_PAGE = 1000;

/** Why this cannot be the young one's parent of this sex. */
function faultOf(young: Young, parent: ParentMatch, sex: Sex): MessageDescriptor | null {
  const [name, parentName] = [animalLabel(young), animalLabel(parent)];
  if (parent.id === young.id)
    return msg`${name} cannot be its own parent, so that link was left out.`;
  // An added animal of unknown sex takes the sex of its part. A stored one is never changed.
  const isSexOpen = parent.sex === 'unknown' && parent.place !== null;
  if (parent.species !== young.species || (parent.sex !== sex && !isSexOpen)) {
    return msg`${parentName} is of the wrong sex or species to be this parent of ${name}, so that link was left out.`;
  }
  return bornAfter(parent.birthDate, young.birthDate)
    ? msg`${parentName} was born after its young ${name}, so that link was left out.`
    : null;
}

/** The surest matches; of several, those that can be this parent, and then those of this file. */
function narrow(matches: ParentMatch[], young: Young, { field }: ParentMention): ParentMatch[] {
  const keep = (found: ParentMatch[], test: (it: ParentMatch) => boolean) =>
    found.some(test) ? found.filter(test) : found;
  const sexFor = (it: ParentMatch) => (field ? sexes[fields.indexOf(field)] : it.sex) ?? it.sex;
  const alike = keep(matches, (it) => it.species === young.species);
  const rank = alike.reduce((best, it) => Math.min(best, it.rank), Infinity);
  const sound = keep(
    alike.filter((it) => it.rank === rank),
    (it) => !faultOf(young, it, sexFor(it)),
  );
  return keep(sound, (it) => it.place !== null);
}

async function findMentioned(ledger: Ledger, page: Young[]): Promise<Map<string, ParentMatch[]>> {
  const texts = [...new Set(page.flatMap((it) => it.parents.flatMap((parent) => parent.texts)))];
  const byText = new Map(texts.map((text) => [text, [] as ParentMatch[]]));
  for (const match of await matchParents(
    ledger.db,
    texts.map((it) => [it, fold(it), sortKey(it)]),
  )) {
    byText.get(texts[match.asked] ?? '')?.push(match);
  }
  return byText;
}

/** Links the animals that an import added, whatever their order. A faulty link is left out and named. */
export async function linkParents(ledger: Ledger, count: number, job: Job): Promise<void> {
  const { db } = ledger;
  const remark = (young: Young, reason: MessageDescriptor) =>
    ledger.note({
      row: { line: young.line, cells: [young.name ?? '', young.tag ?? ''] },
      outcome: 'remark',
      reason,
    });
  // Stored animals never get a new parent, so a loop can only run through added ones.
  const sound = new Int32Array(2 * (count + 1));
  const faulty = new Map<number, number>();

  for (let first = 1; first <= count; first += ANIMALS_A_PAGE) {
    const page = await youngAt(
      db,
      Array.from({ length: ANIMALS_A_PAGE }, (_, at) => first + at),
    );
    const byText = await findMentioned(ledger, page);
    const links = [new Map<string, string>(), new Map<string, string>()] as const;
    const sexTaken = new Map<string, Sex>();
    for (const young of page) {
      for (const mention of young.parents) {
        const matches = mention.texts.map((it) => byText.get(it) ?? []).find((it) => it.length > 0);
        const [match, rival] = narrow(matches ?? [], young, mention);
        const [name, parentName] = [animalLabel(young), mention.texts.at(-1) ?? ''];
        if (!match || rival) {
          remark(
            young,
            msg`No single animal is called “${parentName}”, so that parent of ${name} was left out.`,
          );
          continue;
        }
        const parent = { ...match, sex: sexTaken.get(match.id) ?? match.sex };
        const side =
          mention.field === 'motherId' || (!mention.field && parent.sex === 'female') ? 0 : 1;
        const isUnclear = !mention.field && (parent.sex === 'unknown' || links[side].has(young.id));
        const fault = isUnclear
          ? msg`The file does not say whether ${parentName} is the mother or the father of ${name}, so that link was left out.`
          : faultOf(young, parent, sexes[side]);
        if (fault) {
          remark(young, fault);
          if (parent.place && parent.id !== young.id)
            faulty.set(2 * young.place + side, parent.place);
          continue;
        }
        links[side].set(young.id, parent.id);
        sound[2 * young.place + side] = parent.place ?? 0;
        if (parent.sex === 'unknown') sexTaken.set(parent.id, sexes[side]);
      }
    }
    for (const side of [0, 1] as const) {
      await setParents(db, fields[side], [...links[side]]);
      await setSex(
        db,
        sexes[side],
        [...sexTaken].flatMap(([id, sex]) => (sex === sexes[side] ? id : [])),
      );
    }
    await ledger.saveNotes();
    await job.progress(first, count);
  }

  async function nameLoop(line: number[]): Promise<Young> {
    const members = await youngAt(db, line);
    const inOrder = line.flatMap((place) => members.find((it) => it.place === place) ?? []);
    const names = inOrder.map(animalLabel).join(', ');
    const last = inOrder.at(-1) as Young;
    remark(
      last,
      msg`These animals would be their own ancestors, so a link between them was left out: ${names}.`,
    );
    await ledger.saveNotes();
    await job.progress(count, count);
    return last;
  }
  for (const { line, closedBy } of findLoops(sound)) {
    await setParents(db, fields[closedBy % 2] ?? 'motherId', [[(await nameLoop(line)).id, null]]);
    sound[closedBy] = 0;
  }
  // A loop that a faulty link closed is already broken at the right place, and only needs naming.
  for (const [place, parent] of faulty) sound[place] ||= parent;
  if (faulty.size > 0) for (const { line } of findLoops(sound)) await nameLoop(line);
}
