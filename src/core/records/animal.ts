import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { species } from '../animals/species';
import { searchKey, sortKey, tagKey } from '../text';
import { choice, day, dayOrYear, flag, instant, link, notes, optional, photo, text } from './field';
import { defineKind, notInFuture, type EntryOf } from './kind';

export const sexes = ['female', 'male', 'unknown'] as const;
export type Sex = (typeof sexes)[number];

export const sexLabels: Record<Sex, MessageDescriptor> = {
  female: msg`Female`,
  male: msg`Male`,
  unknown: msg`Unknown`,
};

export const statuses = ['healthy', 'sick', 'injured', 'pregnant', 'sold', 'deceased'] as const;
export type Status = (typeof statuses)[number];

export const statusLabels: Record<Status, MessageDescriptor> = {
  healthy: msg`Healthy`,
  sick: msg`Sick`,
  injured: msg`Injured`,
  pregnant: msg`Pregnant`,
  sold: msg`Sold`,
  deceased: msg`Deceased`,
};

export const hasLeft = (status: Status): boolean => status === 'sold' || status === 'deceased';

export const animalLabel = (it: { name: string | null; tag: string | null }): string =>
  it.name ?? it.tag ?? '';

/** A year alone is compared as a year. */
export const bornAfter = (a: string | null, b: string | null): boolean =>
  a !== null && b !== null && a.slice(0, b.length) > b.slice(0, a.length);

export const beforeBirth = (name: string) => msg`This is before ${name} was born.`;

export const animal = defineKind({
  title: msg`Animals`,
  fields: {
    name: optional(text(40)),
    tag: optional(text(40)),
    species: choice(species),
    breed: optional(text(60)),
    sex: choice(sexes, 'unknown'),
    birthDate: optional(dayOrYear),
    motherId: optional(link('animal')),
    fatherId: optional(link('animal')),
    status: choice(statuses, 'healthy'),
    /** When it was sold or died, if known. */
    leftOn: optional(day),
    groupId: optional(link('animalGroup')),
    /** A flock is one record for many head, counted by its flock changes. */
    isFlock: flag(),
    photo,
    notes,
    createdAt: instant,
    updatedAt: instant,
  },
  rules: (it, today) => [
    animalLabel(it) === '' && { field: 'name', message: msg`Enter a name or a tag.` },
    notInFuture('birthDate', it.birthDate, today),
    notInFuture('leftOn', it.leftOn, today),
    bornAfter(it.birthDate, it.leftOn) && {
      field: 'leftOn',
      message: beforeBirth(animalLabel(it)),
    },
  ],
  keys: (it) => ({
    sortKey: sortKey(animalLabel(it)),
    searchKey: searchKey(it.name, it.tag, it.tag && tagKey(it.tag)),
    tagKey: it.tag && tagKey(it.tag),
    notesKey: searchKey(it.notes, it.breed),
  }),
});
export type Animal = EntryOf<typeof animal>;

export const nameAndTag = (name: string | null, tag: string | null): string =>
  name && tag ? `${name} (${tag})` : (name ?? tag ?? '');
