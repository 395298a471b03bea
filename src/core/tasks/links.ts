import type { Task } from './task';

/** The record that a task stands for, opened from its row or its notification. */
export function pageOf({ kind, refId, plantId, animalId }: Task): string {
  if (kind === 'custom') return `/tasks/${refId}`;
  if (kind === 'feed') return `/feeding-round?time=${refId}`;
  return plantId
    ? `/plants/${plantId}`
    : `/animals/${animalId}?tab=${kind === 'vet' ? 'vet' : 'health'}`;
}

/** The form that closes a task which one tick cannot. */
export const formOf = ({ kind, refId }: Task): string =>
  kind === 'harvest' ? `/production/new?type=crop&plantId=${refId}` : `/health/new?after=${refId}`;
