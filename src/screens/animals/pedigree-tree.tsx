import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { animalLabel, type Animal } from '@/core/records/animal';
import { Touchable } from '@/ui/button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

interface TreeProps {
  animal?: Animal;
  pedigree: Record<string, Animal>;
  generations?: number;
}

/** An animal's two parents, each with its own beside it. */
export function PedigreeTree({ animal, pedigree, generations = 3 }: TreeProps) {
  const theme = useTheme();
  return (['motherId', 'fatherId'] as const).map((link) => {
    const parent = pedigree[animal?.[link] ?? ''];
    const name = parent ? animalLabel(parent) : t`Unknown`;
    const [tone, sign, label] =
      link === 'motherId'
        ? (['plum', '♀', t`Mother: ${name}`] as const)
        : (['water', '♂', t`Father: ${name}`] as const);
    return (
      <View key={link} style={styles.branch}>
        <View style={{ width: `${100 / generations}%` }}>
          <Touchable
            aria-label={label}
            disabled={!parent}
            onPress={() => router.push(`/animals/${parent?.id}?tab=family`)}
            style={[styles.node, { backgroundColor: theme[parent ? tone : 'neutral'].tint }]}
          >
            <Text variant="detail" tone={parent ? tone : 'neutral'}>{`${sign} ${name}`}</Text>
          </Touchable>
        </View>
        {parent && generations > 1 && (
          <View style={[styles.parents, { borderColor: theme.muted }]}>
            <PedigreeTree animal={parent} pedigree={pedigree} generations={generations - 1} />
          </View>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row', alignItems: 'center' },
  node: { minHeight: 48, justifyContent: 'center', padding: 6, borderRadius: 10 },
  parents: {
    flex: 1,
    gap: 4,
    marginStart: 4,
    paddingStart: 6,
    borderStartWidth: 1,
    borderRadius: 10,
  },
});
