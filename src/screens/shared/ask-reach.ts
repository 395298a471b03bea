import { plural, t } from '@lingui/core/macro';
import { choose } from '@/ui/overlays';

const questions = {
  change: (count: number) =>
    plural(count, {
      one: 'This was entered for # animal together. Change it for:',
      other: 'This was entered for # animals together. Change it for:',
    }),
  delete: (count: number) =>
    plural(count, {
      one: 'This was entered for # animal together. Delete it, for good, for:',
      other: 'This was entered for # animals together. Delete it, for good, for:',
    }),
};

export type Correction = keyof typeof questions;

/** Whether a correction of one animal's record is for its whole batch. Null for Cancel. */
export async function askIfForAll(correction: Correction, count: number, name: string) {
  const answer = await choose(
    questions[correction](count),
    [t`Only ${name}`, plural(count, { one: 'All # animal', other: 'All # animals' })],
    correction === 'delete' ? 0 : undefined,
  );
  return answer === null ? null : answer === 1;
}
