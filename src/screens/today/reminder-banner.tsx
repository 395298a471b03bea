import { t } from '@lingui/core/macro';
import * as v from 'valibot';
import { OWN_FARM } from '@/engine/engine';
import { localState } from '@/store/local-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useEngine, useSettings } from '../shared/engine-context';
import { PermissionBanner } from '../shared/permission-banner';
import { useAction } from '../shared/use-action';
import { useLive } from '../shared/use-live';
import { allowExactAlarms, usePermission } from '../shared/use-reminders';

const permissionPutOff = localState('permissionPutOff', v.boolean());
const exactAlarmsOffered = localState('exactAlarmsOffered', v.boolean());

/** An offer that Today makes until it is answered. Settings keeps making it. */
function useOffer(answered: typeof permissionPutOff) {
  const engine = useEngine();
  const run = useAction();
  async function dismiss() {
    await answered.write(engine.db, true);
    engine.announce('localState');
  }
  return {
    isOpen: useLive(answered.read).data === null,
    dismiss,
    notNow: <Button quiet tone="neutral" label={t`Not now`} onPress={() => run(dismiss)} />,
  };
}

function PermissionOffer() {
  const { isOpen, notNow } = useOffer(permissionPutOff);
  return isOpen ? <PermissionBanner permission="askable">{notNow}</PermissionBanner> : null;
}

/** The app cannot read the system's answer, so having been there counts as one. */
function ExactAlarmsOffer() {
  const engine = useEngine();
  const run = useAction();
  const { isOpen, dismiss, notNow } = useOffer(exactAlarmsOffered);
  if (!isOpen) return null;
  return (
    <Banner icon="bell" tone="water" title={t`Android can deliver reminders up to an hour late.`}>
      <Button
        label={t`Allow exact times`}
        onPress={() => run(() => allowExactAlarms(engine).then(dismiss))}
      />
      {notNow}
    </Banner>
  );
}

/** A denial always shows. The offers wait until there is something to remind of. */
export function ReminderBanner({ hasTasks }: { hasTasks: boolean }) {
  const { farm, device } = useEngine();
  const permission = usePermission();
  const wantsAny = Object.values(useSettings().toggles).includes(true);
  if (farm !== OWN_FARM || !wantsAny) return null;
  if (permission === 'denied') return <PermissionBanner permission={permission} />;
  if (!hasTasks) return null;
  if (permission === 'askable') return <PermissionOffer />;
  const isInexact = permission === 'granted' && device.notifications.exactAlarms?.isOffByDefault;
  return isInexact ? <ExactAlarmsOffer /> : null;
}
