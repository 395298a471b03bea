import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useDocumentTitle } from './document-title';
import { Fab, FAB_ROOM, type FabProps } from './fab';
import { OnEnter } from './input';
import { View } from './primitives';
import { Text } from './text';
import { PAGE_WIDTH, useTheme } from './theme';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** A screen's name, also in the browser's tab. A screen with an empty `title` shows its own. */
export function PageTitle({
  variant = 'title',
  children,
}: {
  variant?: 'title' | 'subtitle';
  children: string;
}) {
  useDocumentTitle(children);
  return (
    <Text role="heading" aria-level={1} variant={variant}>
      {children}
    </Text>
  );
}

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
  /** A form's main action, which Enter in a field also runs. */
  onSubmit?: () => void;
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
  onSubmit,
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
          <View style={{ flex: 1, paddingVertical: 6 }}>
            {overline ? (
              <Text variant="detail" maxFontSizeMultiplier={1.4}>
                {overline}
              </Text>
            ) : null}
            {title ? <PageTitle variant={root ? 'title' : 'subtitle'}>{title}</PageTitle> : null}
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
              <OnEnter value={onSubmit}>{children}</OnEnter>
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
  column: { flex: 1, width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: 4,
    gap: 4,
  },
  content: { padding: 16, paddingTop: 4, gap: 14 },
  footer: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 },
});
