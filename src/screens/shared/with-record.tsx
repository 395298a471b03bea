import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Entry, KindName } from '@/core/records/registry';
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

interface DraftProps<Name extends KindName> {
  kind: Name;
  children: (stored: Partial<Entry<Name>>) => ReactNode;
}

const Stored = <Name extends KindName>({
  kind,
  id,
  children,
}: DraftProps<Name> & { id: string }) => (
  <Loaded live={useLive(getRecord<Name>, kind, id)}>{children}</Loaded>
);

/** The record that the route's `id` names; for `new`, an empty draft. */
export function WithDraft<Name extends KindName>(props: DraftProps<Name>) {
  const { id = 'new' } = useLocalSearchParams<{ id?: string }>();
  return id === 'new' ? props.children({}) : <Stored {...props} id={id} />;
}
