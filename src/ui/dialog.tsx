import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Card } from './layout';
import { Layer } from './window-frame';

interface DialogProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A card in the middle of the window. It scrolls when long words or large text overflow. */
export const Dialog = ({ children, ...layer }: DialogProps) => (
  <Layer {...layer}>
    <SafeAreaView edges={['top', 'bottom']} style={{ flex: 1 }}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
        <View style={styles.box}>
          <Card>{children}</Card>
        </View>
      </ScrollView>
    </SafeAreaView>
  </Layer>
);

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  box: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
