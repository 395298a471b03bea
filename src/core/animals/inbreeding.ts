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

/**
 * Fills in the animals up to `last`. A sire at a time, oldest first, as one pair of passes serves
 * all of his young. It yields after each.
 */
function* computeInbreeding(herd: Numbered, inbreeding: Float64Array, last: number) {
  // With this value the variance above holds for unknown parents too.
  inbreeding[0] = -1;
  const youngBySire = herd.ids.map((): number[] => []);
  for (let index = 1; index <= last; index++) {
    const sire = at(herd.fathers, index);
    if (sire && herd.mothers[index]) youngBySire[sire]?.push(index);
  }
  for (const [sire, young] of youngBySire.entries()) {
    if (young.length === 0) continue;
    const lastDam = young.reduce((most, index) => Math.max(most, at(herd.mothers, index)), 0);
    const related = relationships(herd, inbreeding, sire, lastDam);
    for (const index of young) inbreeding[index] = at(related, at(herd.mothers, index)) / 2;
    yield;
  }
}

const byId = <Value>(herd: Numbered, valueOf: (index: number) => Value) =>
  new Map([...herd.numbers].map(([id, index]) => [id, valueOf(index)]));

/** Wright's coefficient of every animal, over the whole pedigree, as a fraction. */
export function inbreedingById(links: PedigreeLink[]): Map<string, number> {
  const herd = numberParentsFirst(links);
  const inbreeding = new Float64Array(herd.ids.length);
  Array.from(computeInbreeding(herd, inbreeding, herd.ids.length - 1));
  return byId(herd, (index) => at(inbreeding, index));
}

export interface Pairing {
  coefficient: number;
  /** The dam with whom it is that high; none where it is 0. */
  damId: string | null;
}

/**
 * By each possible mate, the highest coefficient that the young of any of the dams would have.
 * It awaits `pause` between short steps.
 */
export async function inbreedingOfYoung(
  links: PedigreeLink[],
  damIds: readonly string[],
  pause?: () => Promise<void>,
): Promise<Map<string, Pairing>> {
  // With the dams first, only they and their ancestors need coefficients of their own.
  const isDam = new Set(damIds);
  const dams = links.filter((it) => isDam.has(it.id));
  const herd = numberParentsFirst([...dams, ...links]);
  const numbers = dams.map((it) => herd.numbers.get(it.id) ?? 0);
  const size = herd.ids.length;
  const inbreeding = new Float64Array(size);
  const lastDam = numbers.reduce((most, it) => Math.max(most, it), 0);
  const steps = computeInbreeding(herd, inbreeding, lastDam);
  while (!steps.next().done) await pause?.();

  const highest = new Float64Array(size);
  const closestDam = new Uint32Array(size);
  for (const dam of numbers) {
    const related = relationships(herd, inbreeding, dam, size - 1);
    for (let index = 1; index < size; index++) {
      if (at(related, index) <= at(highest, index)) continue;
      highest[index] = at(related, index);
      closestDam[index] = dam;
    }
    await pause?.();
  }
  return byId(herd, (index) => ({
    coefficient: at(highest, index) / 2,
    damId: herd.ids[at(closestDam, index)] || null,
  }));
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
