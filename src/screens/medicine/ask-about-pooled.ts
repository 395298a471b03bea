import { plural, t } from '@lingui/core/macro';
import { newlyCoveredEntries } from '@/engine/medicine/pooled';
import { choose } from '@/ui/overlays';

/** The entries to mark as withheld, or null for Cancel. */
export async function askAboutPooled(...change: Parameters<typeof newlyCoveredEntries>) {
  const ids = await newlyCoveredEntries(...change);
  const count = ids.length;
  if (count === 0) return [];
  const answer = await choose(
    plural(count, {
      one: '# milk or egg entry for a group or with no source falls in this withdrawal period. Is withheld produce in it?',
      other:
        '# milk or egg entries for a group or with no source fall in this withdrawal period. Is withheld produce in them?',
    }),
    [t`Yes, mark it as withheld`, t`No, it was kept apart`],
  );
  return answer === null ? null : answer === 0 ? ids : [];
}
