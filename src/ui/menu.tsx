import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Touchable } from './primitives';
import { Text } from './text';
import { RADIUS, TARGET, useTheme, type Tone } from './theme';
import { Layer } from './window-frame';

export interface MenuItem {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  items: MenuItem[];
  /** The control that opens it, in place of the three dots. */
  opener?: (open: () => void) => ReactNode;
}

/** The rarer actions of a screen, in a sheet within the thumb's reach. */
export function Menu({ title, items, opener }: MenuProps) {
  const theme = useTheme();
  const [visible, setVisible] = useState(false);
  const chosen = useRef<MenuItem | null>(null);
  const [open, close] = [() => setVisible(true), () => setVisible(false)];
  const runChosen = () => {
    chosen.current?.onPress();
    chosen.current = null;
  };
  function pick(item: MenuItem) {
    chosen.current = item;
    close();
    // A dialog can follow only once the sheet has left, which Android does not report.
    if (Platform.OS === 'android') runChosen();
  }
  return (
    <>
      {opener?.(open) ?? <IconButton icon="menu" label={t`More actions`} onPress={open} />}
      <Layer label={title} visible={visible} onClose={close} onDismiss={runChosen}>
        <SafeAreaView edges={['top']} style={{ flex: 1 }}>
          <View
            style={styles.outside}
            onStartShouldSetResponder={() => true}
            onResponderRelease={close}
          />
          <SafeAreaView edges={['bottom']} style={[styles.sheet, { backgroundColor: theme.card }]}>
            <Text variant="heading" style={{ padding: 8 }}>
              {title}
            </Text>
            <ScrollView>
              {items.map((item) => (
                <Touchable key={item.label} style={styles.item} onPress={() => pick(item)}>
                  <Icon name={item.icon} color={theme[item.tone ?? 'leaf'].ink} />
                  <Text tone={item.tone}>{item.label}</Text>
                </Touchable>
              ))}
            </ScrollView>
            <View>
              <Button quiet tone="neutral" label={t`Cancel`} onPress={close} />
            </View>
          </SafeAreaView>
        </SafeAreaView>
      </Layer>
    </>
  );
}

const styles = StyleSheet.create({
  outside: { flexGrow: 1, minHeight: TARGET },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: 4,
    padding: 12,
    borderTopStartRadius: RADIUS,
    borderTopEndRadius: RADIUS,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: TARGET, padding: 8 },
});
