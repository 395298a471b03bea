import { msg } from '@lingui/core/macro';
import type { Species } from '@/core/animals/species';
import type { Candidate, Mention } from '@/core/import/reading';
import { remembered } from '@/core/remembered';
import type { Field } from '@/core/records/field';
import { kinds, type Entry, type KindName } from '@/core/records/registry';
import { refuse } from '@/core/refusal';
import { fold, sortKey, tagKey } from '@/core/text';
import {
  findNamed,
  namedKinds,
  storedIds,
  type NamedKind,
  type NamedRecord,
} from '@/store/import/lookup';
import type { Ledger } from './ledger';

const folded = remembered(fold);
const isNamedKind = (kind: KindName): kind is NamedKind => namedKinds.some((it) => it === kind);

/** Milk recording writes FR1735138368 where the herd register has 1735138368. */
const tagKeysOf = remembered((tag) => [tagKey(tag), tagKey(tag).replace(/^[a-z]{2}(?=\d{8})/, '')]);

export interface NewSources {
  create: boolean;
  species?: Species;
  /** Receives the name of each source that is no record. */
  seen(name: string): void;
}

/** Links one batch of candidates to the records that they mention. */
export class Mentions {
  private readonly ids = new Set<string>();
  private readonly byKey = new Map<string, NamedRecord[]>();
  private readonly made = new Map<
    string,
    { kind: NamedKind; entry: Entry<NamedKind>; label: string }
  >();

  constructor(
    private readonly ledger: Ledger,
    private readonly kind: KindName,
    private readonly sources: NewSources,
  ) {}

  async load(candidates: Candidate[]): Promise<void> {
    const all = candidates.flatMap((it) => it.mentions ?? []);
    const distinct = (texts: (string | null | undefined)[]) =>
      [...new Set(texts)].filter((it) => typeof it === 'string');
    for (const target of new Set(all.map((it) => it.target))) {
      const own = all.filter((it) => it.target === target);
      const stored = await storedIds(this.ledger.db, target, distinct(own.map((it) => it.id)));
      for (const id of stored) this.ids.add(`${target}/${id}`);
      const open = own.filter((it) => !stored.has(it.id ?? ''));
      if (!isNamedKind(target) || open.length === 0) continue;
      const names = distinct(open.map((it) => it.name));
      const tags = distinct([...names, ...open.map((it) => it.tag)]).flatMap(tagKeysOf);
      const mayBeGroup = this.kind === 'production' && target === 'animal';
      for (const kind of mayBeGroup ? (['animal', 'animalGroup'] as const) : [target]) {
        for (const it of await findNamed(this.ledger.db, kind, names.map(sortKey), tags))
          this.list(kind, it);
      }
    }
  }

  private list(kind: NamedKind, record: NamedRecord) {
    const keys = [
      `name/${folded(record.label)}`,
      ...(record.tag ? [`tag/${tagKey(record.tag)}`] : []),
    ];
    for (const key of keys.map((it) => `${kind}/${it}`)) {
      const listed = this.byKey.get(key) ?? [];
      if (listed.at(-1)?.id !== record.id) listed.push(record);
      this.byKey.set(key, listed);
    }
  }

  private find(kind: KindName, { name, tag, location }: Mention): NamedRecord[] {
    const tagged = (text: string) =>
      tagKeysOf(text)
        .map((key) => this.byKey.get(`${kind}/tag/${key}`))
        .find(Boolean);
    const named = (name && this.byKey.get(`${kind}/name/${folded(name)}`)) || undefined;
    if (tag) return tagged(tag) ?? named?.filter((it) => !it.tag) ?? [];
    const found = named ?? (name ? tagged(name) : null) ?? [];
    return location
      ? found.filter((it) => folded(it.location ?? location) === folded(location))
      : found;
  }

  private make(kind: NamedKind, { id, name, tag }: Mention, more: object = {}): string {
    const entry = this.ledger.validate(kind, { id, name, tag, ...more });
    const label = name ?? tag ?? '';
    this.made.set(entry.id, { kind, entry, label });
    this.ids.add(`${kind}/${entry.id}`);
    this.list(kind, { id: entry.id, label, tag: tag ?? null, location: null });
    return entry.id;
  }

  /** Fills in a candidate's links. One that cannot be made leaves its name, a remark or a refusal. */
  link(candidate: Candidate): void {
    const { draft } = candidate;
    for (const mention of candidate.mentions ?? []) {
      const { field, target, id } = mention;
      const label = mention.name ?? mention.tag;
      const found = this.ids.has(`${target}/${id}`) ? [{ id }] : this.find(target, mention);
      const isPlace = target === 'bed' || target === 'animalGroup';
      if (found.length === 1 || (isPlace && found.length > 1)) draft[field] = found[0]?.id;
      else if (this.kind === 'production') this.linkSource(draft, mention, found.length > 0);
      else if (isPlace && label) draft[field] = this.make(target, mention);
      else this.leaveName(candidate, mention);
    }
  }

  private linkSource(draft: Candidate['draft'], mention: Mention, isAmbiguous: boolean) {
    const { target, field, name, tag } = mention;
    const label = name ?? tag;
    const [group] = target === 'animal' && !tag ? this.find('animalGroup', mention) : [];
    if (!label || isAmbiguous) draft.sourceName ??= label;
    else if (group) draft.groupId = group.id;
    else {
      this.sources.seen(label);
      const { create, species } = this.sources;
      const sex = draft.type === 'milk' || draft.type === 'eggs' ? 'female' : null;
      if (!create || !isNamedKind(target) || (target === 'animal' && !species))
        draft.sourceName ??= label;
      // When a plant was sown is not known, only that it was no later than this harvest.
      else draft[field] = this.make(target, mention, { species, sex, plantedOn: draft.date });
    }
  }

  private leaveName(candidate: Candidate, { field, name, tag, id }: Mention) {
    const fields: Record<string, Field> = kinds[this.kind].fields;
    const noun = field.replace(/Id$/, '');
    const label = name ?? tag ?? id ?? '';
    const missing = msg`No single record is called “${label}”. Import that record first.`;
    if (!fields[field]?.optional) refuse('', missing);
    if (`${noun}Name` in fields && (name || tag)) {
      Object.assign(candidate.draft, { [`${noun}Name`]: name ?? tag, [`${noun}Tag`]: tag });
    } else {
      (candidate.remarks ??= []).push(
        msg`No single record is called “${label}”, so that link was left out.`,
      );
    }
  }

  /** An entry whose source is not stored yet, with that source's name in its place. */
  byName<Linked extends object>(entry: Linked): Linked {
    const { animalId, plantId } = entry as Partial<Entry<'production'>>;
    const source = this.made.get(animalId ?? plantId ?? '');
    return source ? { ...entry, sourceName: source.label } : entry;
  }

  /** Stores the records that were made for this batch, if one of its entries needs them. */
  async saveFor(entries: object[]): Promise<void> {
    if (this.made.size === 0) return;
    const used = new Set(entries.flatMap(Object.values));
    for (const kind of namedKinds) {
      const needed = [...this.made.values()].filter(
        (it) => it.kind === kind && used.has(it.entry.id),
      );
      await this.ledger.add(
        kind,
        needed.map((it) => it.entry),
      );
    }
  }
}
