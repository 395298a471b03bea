import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Entry, KindName } from '@/core/records/registry';
import type { Db } from '@/store/connection';
import { getRecord } from '@/store/records';
import { LoadFailure } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { useLive, type Live } from './use-live';

/** Renders once the read has answered for these very arguments, so a form starts from the truth. */
export function Loaded<Data>({
  live,
  children,
}: {
  live: Live<Data | null>;
  children: (data: Data) => ReactNode;
}) {
  if (live.error && !live.data)
    return (
      <Screen title="">
        <LoadFailure retry={live.retry} />
      </Screen>
    );
  if (live.isLoading || live.data === undefined) return <Screen title="" />;
  return live.data === null ? (
    <Screen title={t`This record no longer exists.`} />
  ) : (
    children(live.data)
  );
}

const readStored = async (db: Db, kind: KindName, id: string) =>
  id === 'new' ? {} : getRecord(db, kind, id);

/** The record that the route's `id` names; for `new`, an empty draft. */
export function WithDraft<Name extends KindName>({
  kind,
  children,
}: {
  kind: Name;
  children: (stored: Partial<Entry<Name>>) => ReactNode;
}) {
  const { id = 'new' } = useLocalSearchParams<{ id?: string }>();
  return (
    <Loaded live={useLive(readStored, kind, id)}>
      {(stored) => children(stored as Partial<Entry<Name>>)}
    </Loaded>
  );
}
