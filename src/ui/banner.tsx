import type { ReactNode } from 'react';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Inline } from './layout';
import { View } from './primitives';
import { Text } from './text';
import { RADIUS, useTheme, type Tone } from './theme';

interface BannerProps {
  title: string;
  detail?: string;
  icon: IconName;
  tone: Tone;
  /** Its buttons. */
  children?: ReactNode;
}

export function Banner({ title, detail, icon, tone, children }: BannerProps) {
  const { ink, tint } = useTheme()[tone];
  return (
    <View style={{ backgroundColor: tint, borderRadius: RADIUS, padding: 12, gap: 8 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}>
        <Icon name={icon} color={ink} />
        <View style={{ flex: 1 }}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" tone={tone}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <Inline>{children}</Inline> : null}
    </View>
  );
}
