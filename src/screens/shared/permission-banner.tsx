import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Permission } from '@/device/notifications/port';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useEngine } from './engine-context';
import { useAction } from './use-action';
import { askPermission } from './use-reminders';

interface Props {
  permission: Permission | undefined;
  /** More buttons. */
  children?: ReactNode;
}

/** Says why no notification will come, and leads to where that is changed. */
export function PermissionBanner({ permission, children }: Props) {
  const engine = useEngine();
  const run = useAction();
  const { openSettings } = engine.device.notifications;
  if (!permission || permission === 'granted') return null;
  const detail = {
    askable: t`Your tasks still show in the app.`,
    denied: openSettings
      ? t`Your tasks still show in the app.`
      : t`Allow them in this site's settings, beside the browser's address bar.`,
    unsupported: t`This browser cannot show them. On an iPhone, add the app to the home screen.`,
  }[permission];
  const action =
    permission === 'askable'
      ? { label: t`Allow notifications`, work: () => askPermission(engine) }
      : openSettings && { label: t`Open system settings`, work: openSettings };
  return (
    <Banner icon="bellOff" tone="harvest" title={t`Notifications are off`} detail={detail}>
      {action && (
        <>
          <Button label={action.label} onPress={() => run(action.work)} />
          {children}
        </>
      )}
    </Banner>
  );
}
