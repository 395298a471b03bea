import type { Farm } from '../farm';
import { startJob } from '../job';
import { listSafetyCopies, safetyCopyName, type SafetyCopy } from '../safety-copies';
import { backupOf } from './write';

const COPIES_KEPT = 3;

/** `work` runs only once the copy is stored. It must be all or nothing, as a failure drops the copy. */
export async function withSafetyCopy(
  farm: Farm,
  sort: Pick<SafetyCopy, 'cause' | 'isSpare'>,
  work: () => Promise<void>,
  job = startJob(),
): Promise<void> {
  const { clock, files } = farm.device;
  const earlier = await listSafetyCopies(farm.device, farm.farm);
  // Never the name of an earlier copy, and always the newest, even if the clock was set back.
  const number = (earlier[0]?.number ?? 0) + 1;
  const name = safetyCopyName(farm.farm, { ...sort, number, madeAt: clock.now() });
  await files.kept.write(name, backupOf(farm, job));
  const discard = (name: string) => files.kept.remove(name).catch(console.warn);
  try {
    await work();
  } catch (error) {
    await discard(name);
    throw error;
  }
  earlier.sort((a, b) => Number(a.isSpare) - Number(b.isSpare));
  for (const copy of earlier.slice(COPIES_KEPT - 1)) await discard(copy.name);
}
