import { t } from '@lingui/core/macro';
import { lazy, Suspense } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { directionOf } from '@/core/languages';
import type { Device } from '@/device/port';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { diskFull } from '../shared/use-action';
import type { Trouble } from './use-farm';

const Recovery = lazy(async () => ({ default: (await import('./recovery')).Recovery }));

const notices = {
  otherTab: () => t`The app is open in another tab. Close that one to go on here.`,
  plainHttp: () =>
    t`Browsers keep no records for an address that starts with http. Open the app at localhost on the computer that serves it, or put that server behind https.`,
  newer: () => t`These records are from a newer version. Update the app to open them.`,
  diskFull,
  failed: () => t`Your records could not be opened, and were left as they are.`,
};

interface ShutProps {
  device: Device;
  trouble: Trouble | undefined;
  onReopen: () => void;
}

/** What shows while there is no open farm. */
export function Shut({ device, trouble, onReopen }: ShutProps) {
  return (
    <SafeAreaView
      {...{ dir: directionOf(useLanguage()) }}
      edges={['bottom']}
      style={{ flex: 1, backgroundColor: useTheme().paper }}
    >
      {trouble === 'damaged' ? (
        <Suspense>
          <Recovery device={device} onReopen={onReopen} />
        </Suspense>
      ) : (
        <Screen root title="">
          {trouble && <Text>{notices[trouble]()}</Text>}
          {(trouble === 'diskFull' || trouble === 'failed') && (
            <Button label={t`Try again`} onPress={onReopen} />
          )}
        </Screen>
      )}
    </SafeAreaView>
  );
}
