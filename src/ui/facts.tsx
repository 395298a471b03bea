import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { View } from './primitives';
import { Text } from './text';
import { useTextScale } from './text-size';
import { useTheme, type Tone } from './theme';

export interface Fact {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
  /** Takes a whole line. */
  wide?: boolean;
}

const COLUMN = 136;

/** Figures at a glance, in as many columns as the width and the text size allow. */
export function Facts({ facts }: { facts: (Fact | false | null | undefined)[] }) {
  const theme = useTheme();
  const column = COLUMN * useTextScale();
  return (
    <View
      role="list"
      style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 14, padding: 4 }}
    >
      {facts.map(
        (fact) =>
          fact && (
            <View
              key={fact.label}
              role="listitem"
              accessible
              style={{
                flexDirection: 'row',
                gap: 10,
                flexGrow: 1,
                flexShrink: 1,
                flexBasis: fact.wide ? '100%' : column,
              }}
            >
              <View style={{ paddingTop: 2 }}>
                <Icon name={fact.icon} color={theme[fact.tone].ink} size={22} />
              </View>
              <View style={{ flex: 1 }}>
                <Text variant="detail">{fact.label}</Text>
                <Text variant="strong">{fact.value}</Text>
              </View>
            </View>
          ),
      )}
    </View>
  );
}
