import { t } from '@lingui/core/macro';
import { formatDay } from '@/i18n/format';
import { readLastBackup } from '@/store/backup/state';
import { useLive } from './use-live';

/** Undefined until it is known. */
export function useLastBackup(): string | undefined {
  const { data } = useLive(readLastBackup);
  if (data === undefined) return undefined;
  if (data === null) return t`No backup yet`;
  const date = formatDay(data);
  return t`Last backup: ${date}`;
}
