import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Fab, FAB_ROOM, type FabProps } from './fab';
import { Text } from './text';
import { useTheme } from './theme';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

interface ScreenProps {
  title: string;
  /** A tab, or another screen with no way back. */
  root?: boolean;
  /** Its content is a list, which scrolls by itself. */
  list?: boolean;
  /** A small line above the title. */
  overline?: string;
  action?: ReactNode;
  /** The floating button that adds a record. */
  add?: FabProps;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  overline,
  root,
  list,
  action,
  add,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().paper }}>
      <View
        role="main"
        style={[styles.column, { paddingTop: insets.top, paddingBottom: root ? 0 : insets.bottom }]}
      >
        <View style={[styles.header, root && { paddingStart: 16 }]}>
          {!root && <IconButton icon="back" label={t`Back`} onPress={goBack} />}
          <View style={{ flex: 1 }}>
            {overline ? <Text variant="detail">{overline}</Text> : null}
            {title ? (
              <Text role="heading" aria-level={1} variant="title" style={!root && { fontSize: 22 }}>
                {title}
              </Text>
            ) : null}
          </View>
          {action}
        </View>
        <View style={{ flex: 1 }}>
          {list ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, add && { paddingBottom: FAB_ROOM }]}
            >
              {children}
            </ScrollView>
          )}
          {add && <Fab {...add} />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 4,
    gap: 4,
  },
  content: { padding: 16, paddingTop: 0, gap: 14 },
  footer: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 },
});
