import type { PlantEntry, PlantPart } from '../encyclopedia/entries';
import { speciesKeys, type SpeciesKeys } from '../encyclopedia/search';
import type { Moon } from '../moon';
import type { TaskKind } from '../tasks/task';
import { fold } from '../text';

/** One of the two things that a day stands for. */
export type Omen = { advice: Moon['advice'] } | { part: PlantPart };

/** A task suits a day that is at most this far from its own. */
export const TASK_LEEWAY_DAYS = 7;

export interface Suits extends SpeciesKeys {
  /** Tasks of these kinds suit when their plant does. */
  kindsByPlant: TaskKind[];
  /** The species whose planned sowings suit: a day to prune a tree is none to plant it. */
  sownIds: string[];
  /** Tasks of these kinds suit whatever their plant. */
  kinds: TaskKind[];
  /** A garden task of the user's own suits when it holds this folded word. */
  word: string | null;
}

function suitsSpecies(omen: Omen, { part, group, life }: PlantEntry): boolean {
  if ('part' in omen) return part === omen.part;
  const isPruned = life === 'perennial' && (group === 'fruit' || group === 'nut');
  if (omen.advice === 'prune') return part === 'root' || isPruned;
  return omen.advice === 'plant' && part !== 'root';
}

/** `tag` is the advice's one word in the user's language. */
export function suitsOf(omen: Omen, species: Iterable<PlantEntry>, tag: string): Suits {
  const suited = [...species].filter((it) => suitsSpecies(omen, it));
  const advice = 'advice' in omen ? omen.advice : null;
  return {
    ...speciesKeys(suited),
    kindsByPlant: advice ? [] : ['harvest', 'custom'],
    sownIds: suited.filter(({ part }) => advice !== 'prune' || part === 'root').map(({ id }) => id),
    kinds: advice === 'harvest' ? ['harvest'] : [],
    // Without a final e, "prune" also finds "pruning". "Plant" would find any task about plants.
    word: advice === 'prune' || advice === 'harvest' ? fold(tag).replace(/e$/, '') : null,
  };
}
