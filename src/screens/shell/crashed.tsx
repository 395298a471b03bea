import { t } from '@lingui/core/macro';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/layout';
import { Screen } from '@/ui/screen';

/** Without this, a screen that throws closes the app on a phone and blanks it in a browser. */
export function Crashed({ retry }: ErrorBoundaryProps) {
  const restart = () => retry().then(() => router.dismissTo('/'));
  return (
    <Screen root title={t`Farm & Garden`}>
      <ErrorText>{t`This did not work. Try again.`}</ErrorText>
      <Button primary label={t`Try again`} onPress={restart} />
    </Screen>
  );
}
