import { Children, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { View } from './primitives';
import { Text } from './text';
import { useTextScale } from './text-size';
import { RADIUS, useTheme } from './theme';

type Parent = { children?: ReactNode };

export const Stack = ({ children, gap = 12 }: Parent & { gap?: number }) => (
  <View style={{ gap }}>{children}</View>
);

export const Inline = ({ children }: Parent) => (
  <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 }}>
    {children}
  </View>
);

export function Card({ children }: Parent) {
  const { card, line } = useTheme();
  return (
    <View
      style={{
        backgroundColor: card,
        borderColor: line,
        borderWidth: 1,
        borderRadius: RADIUS,
        padding: 12,
        gap: 8,
      }}
    >
      {children}
    </View>
  );
}

/** Fields side by side, or one above the other where the text is large. */
export function Columns({ children }: Parent) {
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: 120 * useTextScale() };
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: 12 }}>
      {Children.map(children, (child) => child && <View style={column}>{child}</View>)}
    </View>
  );
}

/** A control under its label. */
export const Labelled = ({ label, children }: Parent & { label: string }) => (
  <Stack gap={6}>
    <Text variant="detail" style={{ fontWeight: '600', paddingHorizontal: 2 }}>
      {label}
    </Text>
    {children}
  </Stack>
);

export const Heading = ({ children }: Parent) => (
  <Text
    variant="heading"
    role="heading"
    aria-level={2}
    style={{ paddingTop: 12, paddingBottom: 8, paddingHorizontal: 2 }}
  >
    {children}
  </Text>
);

export function ErrorText({ children }: Parent) {
  // Only a browser's screen reader speaks an alert by itself.
  useEffect(() => {
    if (children && typeof children === 'string')
      AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return children ? (
    <Text role="alert" tone="alarm">
      {children}
    </Text>
  ) : null;
}
