import { Tile } from './icon';
import type { IconName } from './icon-paths';
import { View } from './primitives';
import { Text } from './text';

/** What to do next, in place of a list's rows. */
export const Empty = ({ icon, children }: { icon?: IconName; children: string }) => (
  <View style={{ alignItems: 'center', gap: 14, paddingVertical: icon ? 40 : 24 }}>
    {icon && <Tile icon={icon} tone="leaf" size={72} />}
    <Text variant="prose" tone="neutral" align="center" style={{ width: '100%', maxWidth: 300 }}>
      {children}
    </Text>
  </View>
);
