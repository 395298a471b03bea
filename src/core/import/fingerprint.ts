import type { Candidate } from './reading';

const telling = [
  'date',
  'type',
  'quantity',
  'unit',
  'milking',
  'name',
  'tag',
  'species',
  'birthDate',
  'plantedOn',
];

/** 64 bits of what a row said. It finds the row's record again after that was edited or renamed. */
export function fingerprintOf({ draft, mentions = [] }: Candidate): string {
  const text = [
    ...telling.map((it) => draft[it]),
    ...mentions.flatMap((it) => [it.name, it.tag]),
  ].join('\n');
  let [a, b] = [0xdeadbeef, 0x41c6ce57];
  for (let at = 0; at < text.length; at++) {
    a = Math.imul(a ^ text.charCodeAt(at), 2654435761);
    b = Math.imul(b ^ text.charCodeAt(at), 1597334677);
    [a, b] = [a ^ (b >>> 15), b ^ (a >>> 13)];
  }
  return `${(a >>> 0).toString(36)}.${(b >>> 0).toString(36)}`;
}
