export interface PedigreeLink {
  id: string;
  motherId: string | null;
  fatherId: string | null;
}

/** Animals numbered from 1 with parents before their young. 0 is an unknown parent. */
interface Numbered {
  ids: string[];
  numbers: Map<string, number>;
  mothers: number[];
  fathers: number[];
}

function numberParentsFirst(links: PedigreeLink[]): Numbered {
  const waiting = new Map(links.map((link) => [link.id, link]));
  const herd: Numbered = { ids: [''], numbers: new Map(), mothers: [0], fathers: [0] };
  const take = (id: string | null) => {
    const link = waiting.get(id ?? '');
    waiting.delete(id ?? '');
    return link;
  };
  for (const { id } of links) {
    const path = [take(id)];
    for (let link = path.at(-1); link; link = path.at(-1)) {
      const parent = take(link.motherId) ?? take(link.fatherId);
      if (parent) {
        path.push(parent);
        continue;
      }
      path.pop();
      herd.mothers.push(herd.numbers.get(link.motherId ?? '') ?? 0);
      herd.fathers.push(herd.numbers.get(link.fatherId ?? '') ?? 0);
      herd.numbers.set(link.id, herd.ids.push(link.id) - 1);
    }
  }
  return herd;
}

const at = (values: ArrayLike<number>, index: number) => values[index] ?? 0;

/**
 * One animal's additive relationship with each animal up to `last`, in two passes (Colleau, 2002).
 * It needs the inbreeding of that animal's ancestors only.
 */
function relationships(herd: Numbered, inbreeding: Float64Array, animal: number, last: number) {
  const { mothers, fathers } = herd;
  const values = new Float64Array(Math.max(animal, last) + 1);
  values[animal] = 1;
  for (let index = animal; index > 0; index--) {
    const share = at(values, index);
    if (share === 0) continue;
    const mother = at(mothers, index);
    const father = at(fathers, index);
    values[mother] = at(values, mother) + share / 2;
    values[father] = at(values, father) + share / 2;
    values[index] = share * (0.5 - (at(inbreeding, mother) + at(inbreeding, father)) / 4);
  }
  values[0] = 0;
  for (let index = 1; index <= last; index++) {
    const fromParents = at(values, at(mothers, index)) + at(values, at(fathers, index));
    values[index] = at(values, index) + fromParents / 2;
  }
  return values;
}

/** A sire at a time, oldest first, as one pair of passes serves all of his young. */
function computeInbreeding(herd: Numbered): Float64Array {
  const inbreeding = new Float64Array(herd.ids.length);
  // With this value the variance above holds for unknown parents too.
  inbreeding[0] = -1;
  const youngBySire = herd.ids.map((): number[] => []);
  herd.fathers.forEach(
    (sire, index) => sire && herd.mothers[index] && youngBySire[sire]?.push(index),
  );
  youngBySire.forEach((young, sire) => {
    if (young.length === 0) return;
    const lastDam = young.reduce((last, index) => Math.max(last, at(herd.mothers, index)), 0);
    const related = relationships(herd, inbreeding, sire, lastDam);
    for (const index of young) inbreeding[index] = at(related, at(herd.mothers, index)) / 2;
  });
  return inbreeding;
}

const byId = (herd: Numbered, valueOf: (index: number) => number) =>
  new Map([...herd.numbers].map(([id, index]) => [id, valueOf(index)]));

/** Wright's coefficient of every animal, over the whole pedigree, as a fraction. */
export function inbreedingById(links: PedigreeLink[]): Map<string, number> {
  const herd = numberParentsFirst(links);
  const inbreeding = computeInbreeding(herd);
  return byId(herd, (index) => at(inbreeding, index));
}

/** The coefficient that the young of `damId` would have, by each possible mate. */
export function inbreedingOfYoung(links: PedigreeLink[], damId: string): Map<string, number> {
  const herd = numberParentsFirst(links);
  const dam = herd.numbers.get(damId) ?? 0;
  const related = relationships(herd, computeInbreeding(herd), dam, herd.ids.length - 1);
  return byId(herd, (index) => at(related, index) / 2);
}

/**
 * Where two animals' lines meet, nearest first. Either may be the other's ancestor. An ancestor
 * that both reach only through another shared one is left out.
 */
export function sharedAncestors(
  links: PedigreeLink[],
  firstId: string,
  secondId: string,
): string[] {
  const parents = new Map(links.map((it) => [it.id, [it.motherId, it.fatherId]]));
  const climb = (startIds: string[], stopsAt?: (id: string) => boolean) => {
    const reached = new Set(startIds);
    for (const id of reached) {
      if (!stopsAt?.(id)) parents.get(id)?.forEach((parent) => parent && reached.add(parent));
    }
    return reached;
  };
  const [first, second] = [climb([firstId]), climb([secondId])];
  const isShared = (id: string) => first.has(id) && second.has(id);
  return [...climb([firstId, secondId], isShared)].filter(isShared);
}
