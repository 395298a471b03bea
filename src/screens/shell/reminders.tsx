import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { NoticeResponse } from '@/device/notifications/port';
import { OWN_FARM, type Engine } from '@/engine/engine';
import { toast } from '@/ui/overlays';
import { useEngine, useSettings } from '../shared/engine-context';
import { saveFailed } from '../shared/use-action';
import { loadReminders } from '../shared/use-reminders';
import { afterFirstScreen } from './after-first-screen';

const START_AFTER_MS = 600;

function report(error: unknown) {
  console.warn(error);
  toast(saveFailed());
}

async function follow(engine: Engine, response: NoticeResponse) {
  const result = await (await loadReminders()).respond(engine, response);
  if (typeof result === 'string') return router.navigate(result);
  if (!result) return;
  const { title } = response.notice;
  toast(response.action === 'done' ? t`Done: ${title}` : t`Snoozed for a day`, () =>
    result().catch(report),
  );
}

function start(engine: Engine): () => void {
  let isStopped = false;
  let stopKeeping = () => {};
  const keep = async () => {
    const { keepRemindersCurrent } = await loadReminders();
    if (!isStopped) stopKeeping = keepRemindersCurrent(engine);
  };
  const cancel = afterFirstScreen(START_AFTER_MS, () => void keep().catch(console.warn));
  const unwatch = engine.device.notifications.watchResponses((it) =>
    follow(engine, it).catch(report),
  );
  return () => {
    isStopped = true;
    cancel();
    stopKeeping();
    unwatch();
  };
}

/** Has no picture: it keeps the system's reminders current, and follows a tap on one. */
export function Reminders() {
  const engine = useEngine();
  const { onboarded } = useSettings();
  useEffect(
    () => (onboarded && engine.farm === OWN_FARM ? start(engine) : undefined),
    [engine, onboarded],
  );
  return null;
}
