import type { Permission } from '@/device/notifications/port';
import type { Engine, EngineEvent } from '../engine';
import { reconcileReminders } from './reconcile';

/** Lets the screen's own reads go first after a write, and folds a burst of writes into one run. */
const SETTLE_MS = 400;

/** `localState` is how a new forecast is announced. */
const causes: EngineEvent[] = [
  'write',
  'localState',
  'day',
  'foreground',
  'language',
  'permission',
];

/** Reconciles now and after each change that bears on the plan, until the result is called. */
export function keepRemindersCurrent(engine: Engine): () => void {
  const { notifications } = engine.device;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let permission: Permission | undefined;
  let isStopped = false;
  let isInFront = true;
  let isBusy = false;
  let isOutdated = false;
  let hasFailed = false;
  let setAgain = true;

  function ask() {
    isOutdated = true;
    if (isBusy || isStopped) return;
    isBusy = true;
    // A phone runs no timers for an app that is not in front.
    if (isInFront) timer = setTimeout(run, SETTLE_MS);
    else void run();
  }

  async function run() {
    clearTimeout(timer);
    timer = undefined;
    isOutdated = false;
    try {
      permission = await notifications.permission();
      await reconcileReminders(engine, { setAgain });
      setAgain = hasFailed = false;
    } catch (error) {
      hasFailed = true;
      if (!isStopped) console.warn(error);
    }
    isBusy = false;
    if (isOutdated) ask();
  }

  /** A browser's site settings change the permission while the app stays in front. */
  async function checkUp() {
    if ((await notifications.permission()) !== permission) engine.announce('permission');
    else if (hasFailed) ask();
  }

  const unsubscribe = engine.subscribe((event) => {
    if (event === 'foreground' || event === 'background') isInFront = event === 'foreground';
    if (event === 'background' && timer !== undefined) void run();
    if (causes.includes(event)) ask();
    if (event === 'minute') checkUp().catch(console.warn);
  });
  ask();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
