import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { fingerprintOf } from '@/core/import/fingerprint';
import type { Candidate, Note } from '@/core/import/reading';
import { orNote } from '@/core/import/rows';
import type { Animal } from '@/core/records/animal';
import type { Production } from '@/core/records/production';
import type { Entry, KindName } from '@/core/records/registry';
import { fold, tagKey } from '@/core/text';
import { putRefs, putYoung } from '@/store/import/family';
import { animalsTagged, storedIds, type KnownAnimal } from '@/store/import/lookup';
import type { Twins } from '@/store/import/twins';
import type { Ledger } from './ledger';
import { Mentions, type NewSources } from './mentions';
import type { MayHoldWithheld } from './pooled';

export interface Valid {
  candidate: Candidate;
  entry: Entry<KindName>;
  /** Empty for a row of the app's own export, which is known by its id. */
  fingerprint: string;
  /** A new flock's head count. */
  count?: Entry<'flockChange'>;
}

const isNote = (it: object): it is Note => 'outcome' in it;

const remark = (candidate: Candidate, reason: MessageDescriptor) =>
  (candidate.remarks = [...(candidate.remarks ?? []), reason]);

/** Numbers restart in each file and old tags are used again, so a tag alone does not decide. */
function isSameAnimal(a: KnownAnimal, b: KnownAnimal): boolean {
  const [born, otherBorn] = [a.birthDate ?? '', b.birthDate ?? ''];
  return (
    a.species === b.species &&
    (a.sex === b.sex || a.sex === 'unknown' || b.sex === 'unknown') &&
    (!a.name || !b.name || fold(a.name) === fold(b.name)) &&
    (born.startsWith(otherBorn) || otherBorn.startsWith(born))
  );
}

/** Stores batches of read rows, leaving out what is faulty and what the farm already holds. */
export class Writer {
  /** Animals added from rows, whose parents are still to be linked. */
  youngCount = 0;

  constructor(
    private readonly ledger: Ledger,
    private readonly twins: Twins,
    private readonly sources: NewSources,
    private readonly mayHoldWithheld: MayHoldWithheld,
  ) {}

  /** Returns what was added. */
  async write(kind: KindName, readings: (Candidate | Note)[]): Promise<Valid[]> {
    const { ledger } = this;
    const candidates = await this.dropKnownIds(kind, this.keep(readings));
    const mentions = new Mentions(ledger, kind, this.sources);
    await mentions.load(candidates);
    const valid = this.keep(
      candidates.map((candidate) =>
        orNote(candidate.row, (): Valid => {
          const fingerprint = candidate.draft.id ? '' : fingerprintOf(candidate);
          mentions.link(candidate);
          const entry = ledger.validate(kind, candidate.draft);
          return { candidate, entry, fingerprint, count: this.countOf(candidate, entry) };
        }),
      ),
    );
    const storedAs = await this.matchTwins(kind, valid, mentions);
    if (kind === 'animal') await this.matchTagged(valid, storedAs);

    const unknown = valid.filter((it) => !storedAs.has(it));
    const fresh = kind === 'production' ? await this.dropRivalMilkings(unknown) : unknown;
    const entries = fresh.map((it) => it.entry);
    await mentions.saveFor(entries);
    await ledger.add(
      kind,
      entries,
      fresh.map((it) => it.fingerprint),
    );
    await ledger.add(
      'flockChange',
      fresh.flatMap((it) => it.count ?? []),
    );
    if (kind === 'animal') await this.stageFamily(valid, storedAs);
    for (const { candidate } of storedAs.keys()) this.noteKnown(candidate);
    for (const { candidate, entry, fingerprint } of fresh) {
      if (kind === 'production' && fingerprint && this.mayHoldWithheld(entry as Production))
        remark(
          candidate,
          msg`An animal was under withdrawal on this day. If its milk or eggs are in this entry, mark it as withheld.`,
        );
      for (const reason of candidate.remarks ?? [])
        ledger.note({ row: candidate.row, outcome: 'remark', reason });
    }
    await ledger.saveNotes();
    return fresh;
  }

  private countOf({ head, draft }: Candidate, { id }: { id: string }) {
    if (!draft.isFlock || head === undefined) return undefined;
    const date = this.ledger.run.date;
    return this.ledger.validate('flockChange', { animalId: id, reason: 'counted', date, head });
  }

  private keep<Item extends object>(items: (Item | Note)[]): Item[] {
    for (const item of items) if (isNote(item)) this.ledger.note(item);
    return items.filter((it): it is Item => !isNote(it));
  }

  private noteKnown({ row }: Candidate) {
    this.ledger.note({ row, outcome: 'known', reason: msg`It is already recorded.` });
  }

  private async dropKnownIds(kind: KindName, candidates: Candidate[]): Promise<Candidate[]> {
    const ids = candidates.flatMap(({ draft }) => (typeof draft.id === 'string' ? draft.id : []));
    const known = await storedIds(this.ledger.db, kind, ids);
    return candidates.filter((candidate) => {
      const { id } = candidate.draft;
      if (typeof id !== 'string') return true;
      if (!known.has(id)) return known.add(id);
      this.noteKnown(candidate);
      return false;
    });
  }

  /** An animal has one yield for each milking, so a corrected figure must not be added to the first. */
  private async dropRivalMilkings(valid: Valid[]): Promise<Valid[]> {
    const rivals = await this.twins.rivalMilkings(valid.map((it) => it.entry as Production));
    const reason = msg`This milking is already recorded, with another quantity.`;
    return this.keep(
      valid.map((it, place): Valid | Note =>
        it.fingerprint && rivals.has(place)
          ? { row: it.candidate.row, outcome: 'skipped', reason }
          : it,
      ),
    );
  }

  /** An animal with a tag is one animal, however often a file lists it. */
  private async matchTagged(valid: Valid[], storedAs: Map<Valid, string>) {
    const keyOf = (animal: KnownAnimal) => tagKey(animal.tag ?? '');
    const tagged = valid.filter((it) => !storedAs.has(it) && (it.entry as Animal).tag);
    const byTag = new Map<string, KnownAnimal[]>();
    const list = (it: KnownAnimal) => byTag.set(keyOf(it), [...(byTag.get(keyOf(it)) ?? []), it]);
    (
      await animalsTagged(
        this.ledger.db,
        tagged.map((it) => keyOf(it.entry as Animal)),
      )
    ).forEach(list);
    for (const it of tagged) {
      const animal = it.entry as Animal;
      const others = byTag.get(keyOf(animal)) ?? [];
      // Other files of an export link to their animal by its id, so that one is always added.
      const same = it.fingerprint && others.find((other) => isSameAnimal(animal, other));
      if (same) storedAs.set(it, same.id);
      else list(animal);
      if (!same && others.length > 0) remark(it.candidate, msg`Another animal has this tag.`);
    }
  }

  /** The id of the stored record for each row that repeats one. */
  private async matchTwins(kind: KindName, valid: Valid[], mentions: Mentions) {
    // A task has one mark at most, whatever the mark's id.
    const open = valid.filter((it) => it.fingerprint || kind === 'taskMark');
    const entries = open.map((it) => mentions.byName(it.entry));
    const ids = await this.twins.match(
      kind,
      entries,
      open.map((it) => it.fingerprint),
    );
    return new Map(open.flatMap((it, place) => (ids[place] ? [[it, ids[place]] as const] : [])));
  }

  /** A row that was already recorded still answers to its number, for the young that name it. */
  private async stageFamily(valid: Valid[], storedAs: Map<Valid, string>) {
    const { db } = this.ledger;
    const refOf = (it: Valid): [string, string][] =>
      it.candidate.ref ? [[fold(it.candidate.ref), storedAs.get(it) ?? it.entry.id]] : [];
    await putRefs(db, valid.flatMap(refOf));
    const fresh = valid.filter((it) => !storedAs.has(it));
    await putYoung(
      db,
      fresh.map(({ entry, candidate }) => [entry.id, candidate.row.line, candidate.parents ?? []]),
    );
    this.youngCount += fresh.length;
  }
}
