import type { Task } from './task';

/** The record that a task stands for, opened from its row or its notification. */
export function pageOf({
  kind,
  refId,
  plantId,
  animalId,
  count = 1,
}: Pick<Task, 'kind' | 'refId' | 'plantId' | 'animalId'> & { count?: number }): string {
  if (kind === 'custom') return `/tasks/${refId}`;
  if (kind === 'heat' || kind === 'birth' || kind === 'hatch')
    return count > 1 ? '/breeding' : `/breeding?animalId=${animalId}`;
  if (kind === 'feed') return `/feeding-round?time=${refId}`;
  if (plantId) return `/plants/${plantId}`;
  const tab = kind === 'vet' ? 'vet' : 'health';
  return count > 1
    ? `/animals/task?tab=${tab}&after=${encodeURIComponent(refId)}`
    : `/animals/${animalId}?tab=${tab}`;
}

/** The form that closes a task which one tick cannot. */
export function formOf({ kind, refId, count }: Task): string {
  if (kind === 'harvest') return `/production/new?type=crop&plantId=${refId}&task=yes`;
  if (kind === 'birth' || kind === 'hatch')
    return count > 1 ? '/breeding' : `/birth?after=${refId}`;
  return `/health/new?after=${refId}`;
}
