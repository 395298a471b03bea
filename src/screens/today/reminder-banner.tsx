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

const exactAlarmsOffered = localState('exactAlarmsOffered', v.boolean());

/** Offered once, since the app cannot read the answer. It stays in Settings. */
function ExactAlarmsBanner() {
  const engine = useEngine();
  const run = useAction();
  if (useLive(exactAlarmsOffered.read).data !== null) return null;
  async function dismiss() {
    await exactAlarmsOffered.write(engine.db, true);
    engine.announce('localState');
  }
  return (
    <Banner icon="bell" tone="water" title={t`Android can deliver reminders up to an hour late.`}>
      <Button
        label={t`Allow exact times`}
        onPress={() => run(() => allowExactAlarms(engine).then(dismiss))}
      />
      <Button tone="neutral" label={t`Not now`} onPress={() => run(dismiss)} />
    </Banner>
  );
}

/** Someone who put the question off is asked again only once there is something to remind of. */
export function ReminderBanner({ hasTasks }: { hasTasks: boolean }) {
  const { farm, device } = useEngine();
  const permission = usePermission();
  const wantsAny = Object.values(useSettings().toggles).includes(true);
  if (farm !== OWN_FARM || !wantsAny) return null;
  if (permission === 'denied' || (permission === 'askable' && hasTasks))
    return <PermissionBanner permission={permission} />;
  const isInexact = permission === 'granted' && device.notifications.exactAlarms?.isOffByDefault;
  return isInexact && hasTasks ? <ExactAlarmsBanner /> : null;
}
