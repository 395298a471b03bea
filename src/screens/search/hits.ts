import { t } from '@lingui/core/macro';
import type { Found } from '@/core/encyclopedia/search';
import { fold } from '@/core/text';
import { formatDay, joinFacts } from '@/i18n/format';
import type { listAnimals, NamedRow } from '@/store/named';
import type { FoundNote } from '@/store/notes';
import type { Picture } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { animalPicture } from '../shared/animal-picture';
import { entryPath } from '../shared/entry-link';
import { plantLook } from '../shared/plant-look';

/** One row of the results, whatever it stands for. */
export interface Hit {
  title: string;
  detail?: string;
  path: string;
  look: { icon: Picture; tone: Tone; photo?: string | null };
}

export const plantHit = ({ id, label, aside, photo }: NamedRow): Hit => ({
  title: label,
  detail: aside ?? undefined,
  path: `/plants/${id}`,
  look: { icon: 'plant', tone: 'leaf', photo },
});

export const animalHit = (it: Awaited<ReturnType<typeof listAnimals>>[number]): Hit => ({
  title: it.label,
  detail: joinFacts(it.aside, it.groupName),
  path: `/animals/${it.id}`,
  look: { icon: animalPicture(it.species), tone: 'harvest', photo: it.photo },
});

export const bedHit = ({ id, name }: { id: string; name: string }): Hit => ({
  title: name,
  path: `/beds/${id}`,
  look: { icon: 'place', tone: 'leaf' },
});

const folders: Record<FoundNote['kind'], string> = {
  plant: 'plants',
  animal: 'animals',
  journalEntry: 'journal',
  healthEvent: 'health',
  vetVisit: 'vet-visits',
  breeding: 'breeding',
  movement: 'movements',
  production: 'production',
  customTask: 'tasks',
};

const EXCERPT_WORDS = 14;

/** The words around the first that matches. */
export function excerpt(text: string, query: string): string {
  const words = text.split(/\s+/);
  const [needle = ''] = fold(query).split(' ');
  const from = Math.max(0, words.findIndex((word) => fold(word).includes(needle)) - 4);
  const to = from + EXCERPT_WORDS;
  return [from > 0 && '…', ...words.slice(from, to), to < words.length && '…']
    .filter(Boolean)
    .join(' ');
}

export const noteHit = ({ id, kind, subject, text, day }: FoundNote, query: string): Hit => ({
  title: subject ?? t`No source`,
  detail: joinFacts(day && formatDay(day), text && excerpt(text, query)),
  path: `/${folders[kind]}/${id}`,
  look: { icon: 'note', tone: 'plum' },
});

export const entryHit = ({ kind, entry }: Found): Hit => ({
  title: entry.name,
  detail: kind === 'plant' ? entry.botanical : entry.scientific,
  path: entryPath(kind, entry.id),
  look: kind === 'plant' ? plantLook(entry) : { icon: animalPicture(entry.id), tone: 'harvest' },
});
