import { t } from '@lingui/core/macro';
import { otherWithTag } from '@/store/animals';
import { Text } from '@/ui/text';
import { useLive } from './use-live';

/** `id` is the animal's own, if it is stored. */
export function TagWarning({ tag, id }: { tag?: string | null; id?: string | null }) {
  const twin = useLive(otherWithTag, tag ?? '', id ?? '').data;
  return twin ? <Text tone="harvest">{t`Another animal has this tag.`}</Text> : null;
}
