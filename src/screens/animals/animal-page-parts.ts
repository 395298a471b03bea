import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { hasLeft, type Animal } from '@/core/records/animal';
import type { Engine } from '@/engine/engine';
import type { IconName } from '@/ui/icon-paths';
import { entryPath } from '../shared/entry-link';
import { AnimalTasks } from '../shared/subject-tasks';
import { WithdrawalBanner } from '../shared/withdrawal';
import { FeedingTab, VetTab } from './care-tabs';
import { FamilyTab } from './family-tab';
import { HealthTab } from './health-tab';

/** They stand under the name, and render nothing where they do not apply. */
export const banners: ComponentType<{ animal: Animal }>[] = [WithdrawalBanner, AnimalTasks];

export const tabs = {
  health: {
    label: msg`Health`,
    Tab: HealthTab,
    add: { label: msg`Add health event`, path: '/health/new' },
  },
  feeding: {
    label: msg`Feeding`,
    Tab: FeedingTab,
    add: { label: msg`Add feeding schedule`, path: '/feedings/new' },
  },
  vet: {
    label: msg`Vet`,
    Tab: VetTab,
    add: { label: msg`Add appointment`, path: '/vet-visits/new' },
  },
  family: { label: msg`Family`, Tab: FamilyTab, add: undefined },
};

export interface PageAction {
  label: MessageDescriptor;
  icon: IconName;
  run: (animal: Animal, engine: Engine) => Promise<unknown> | void;
  applies?: (animal: Animal) => boolean;
}

/** In the page's menu, after the forms of `herdActions`. */
export const pageActions: PageAction[] = [
  { label: msg`Journal`, icon: 'note', run: ({ id }) => router.push(`/animals/${id}/journal`) },
  {
    label: msg`Add task`,
    icon: 'task',
    run: ({ id }) => router.push(`/tasks/new?animalId=${id}`),
    applies: ({ status }) => !hasLeft(status),
  },
  {
    label: msg`Weigh`,
    icon: 'weight',
    run: ({ id }) => router.push(`/weighings/new?animalId=${id}`),
  },
  {
    label: msg`Arrivals and departures`,
    icon: 'truck',
    run: ({ id }) => router.push(`/movements?animalId=${id}`),
  },
  {
    label: msg`Record birth or hatch`,
    icon: 'birth',
    run: ({ id }) => router.push(`/birth?animalId=${id}`),
    applies: ({ sex }) => sex !== 'male',
  },
  { label: msg`Print`, icon: 'print', run: ({ id }) => router.push(`/paper/sheet?animalId=${id}`) },
  {
    label: msg`Read in the encyclopedia`,
    icon: 'book',
    run: ({ species }) => router.push(entryPath('animal', species)),
    applies: ({ species }) => species !== 'other',
  },
];
