import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { RADIUS, useTheme } from './theme';

type Children = { children?: ReactNode };

export const Stack = ({ children, gap = 12 }: Children & { gap?: number }) => (
  <View style={{ gap }}>{children}</View>
);

export const Inline = ({ children }: Children) => (
  <View style={{ flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 }}>
    {children}
  </View>
);

export function Card({ children }: Children) {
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

export const Heading = ({ children }: Children) => (
  <Text
    variant="heading"
    role="heading"
    aria-level={2}
    style={{ paddingTop: 12, paddingBottom: 8 }}
  >
    {children}
  </Text>
);

export const ErrorText = ({ children }: Children) =>
  children ? (
    <Text role="alert" tone="alarm">
      {children}
    </Text>
  ) : null;
