import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { OnEnter } from './input';
import { View } from './primitives';
import { Text } from './text';
import { PAGE_WIDTH, useTheme } from './theme';
import { Layer } from './window-frame';

interface DialogProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A card in the middle of the window. It scrolls when long words or large text overflow. */
export function Dialog({ children, ...layer }: DialogProps) {
  return (
    <Layer {...layer}>
      <SafeAreaView edges={['top', 'bottom']} style={{ flex: 1 }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={[styles.box, { backgroundColor: useTheme().card }]}>{children}</View>
        </ScrollView>
      </SafeAreaView>
    </Layer>
  );
}

/** A whole screen over a form, for choosing from a list. */
export function Sheet({ label, onClose, children }: DialogProps) {
  return (
    <Layer label={label} onClose={onClose} color={useTheme().paper}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.page}>
        <View style={styles.header}>
          <IconButton icon="close" label={t`Cancel`} onPress={onClose} />
          <Text role="heading" aria-level={1} variant="subtitle">
            {label}
          </Text>
        </View>
        <OnEnter value={undefined}>{children}</OnEnter>
      </SafeAreaView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', padding: 20 },
  box: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: 20,
    gap: 10,
    borderRadius: 24,
  },
  page: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 64,
    paddingHorizontal: 4,
  },
});
