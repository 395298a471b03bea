import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Engine } from '@/engine/engine';
import { useLanguage } from '@/i18n/language';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { TARGET, useTheme } from '@/ui/theme';

const load = () => import('@/engine/sample');

/** The sample farm while it is open. Starting the app always shows the user's own. */
export function useSampleFarm(own: Engine) {
  const [sample, setSample] = useState<Engine | null>(null);
  return {
    sample,
    open: async () => setSample(await (await load()).openSampleFarm(own)),
    leave() {
      router.dismissTo('/');
      setSample(null);
      if (sample)
        load()
          .then((it) => it.closeSampleFarm(sample))
          .catch(console.warn);
    },
  };
}

/** Stands above every screen of the sample farm. */
export function SampleFrame({ onLeave, children }: { onLeave: () => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const backgroundColor = useTheme().harvest.tint;
  return (
    <>
      <View
        key={useLanguage()}
        role="banner"
        style={[styles.strip, { backgroundColor, paddingTop: insets.top }]}
      >
        <Text
          variant="detail"
          tone="harvest"
          maxFontSizeMultiplier={1.2}
          style={{ flex: 1 }}
        >{t`Sample farm. Nothing here is kept.`}</Text>
        <Touchable onPress={onLeave} style={styles.leave}>
          <Text variant="strong" tone="harvest" maxFontSizeMultiplier={1.2}>
            {t({ message: 'Leave', context: 'the sample farm' })}
          </Text>
        </Touchable>
      </View>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingStart: 16 },
  leave: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 16 },
});
