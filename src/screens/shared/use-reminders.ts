import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Permission } from '@/device/notifications/port';
import type { Engine } from '@/engine/engine';
import { useEngine } from './engine-context';

export const loadReminders = () => import('@/engine/reminders');

/** Like `useLive`, for what the system holds: that also changes while the user is away. */
export function useSystemRead<Data>(key: string, read: (engine: Engine) => Promise<Data>) {
  const engine = useEngine();
  const { data, error, refetch } = useQuery({
    queryKey: [key],
    queryFn: () => read(engine),
    refetchOnMount: 'always',
  });
  useEffect(
    () =>
      engine.subscribe((event) => {
        if (event === 'permission' || event === 'foreground' || event === 'minute') void refetch();
      }),
    [engine, refetch],
  );
  return { data, error, retry: refetch };
}

export const usePermission = (): Permission | undefined =>
  useSystemRead('permission', (engine) => engine.device.notifications.permission()).data;

export async function askPermission(engine: Engine): Promise<void> {
  await engine.device.notifications.askPermission();
  engine.announce('permission');
}

/** An alarm becomes exact only when it is set, so all are set again afterwards. */
export async function allowExactAlarms(engine: Engine): Promise<void> {
  await engine.device.notifications.exactAlarms?.open();
  await (await loadReminders()).reconcileReminders(engine, { setAgain: true });
}
