import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { animalLabel, type Animal } from '@/core/records/animal';
import { Touchable } from '@/ui/button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

const GENERATIONS = 3;

interface TreeProps {
  animal?: Animal;
  pedigree: Record<string, Animal>;
  generations?: number;
}

type Link = 'motherId' | 'fatherId';

function Ancestor({ link, animal }: { link: Link; animal?: Animal }) {
  const theme = useTheme();
  const name = animal ? animalLabel(animal) : t`Unknown`;
  const [tone, sign, label] =
    link === 'motherId'
      ? (['plum', '♀', t`Mother: ${name}`] as const)
      : (['water', '♂', t`Father: ${name}`] as const);
  const look = animal
    ? { backgroundColor: theme[tone].tint }
    : [styles.unknown, { borderColor: theme.muted }];
  return (
    <Touchable
      aria-label={label}
      disabled={!animal}
      onPress={() => router.push(`/animals/${animal?.id}?tab=family`)}
      style={styles.target}
    >
      <View style={[styles.node, look]}>
        <Text variant="detail" tone={animal && tone} style={styles.name}>
          {animal ? `${sign}\u00a0${name}` : name}
        </Text>
      </View>
    </Touchable>
  );
}

/** An animal's two parents, each with its own beside it. Only start and end place the lines. */
export function PedigreeTree({ animal, pedigree, generations = GENERATIONS }: TreeProps) {
  const ink = { borderColor: useTheme().muted };
  return (['motherId', 'fatherId'] as const).map((link) => {
    const parent = pedigree[animal?.[link] ?? ''];
    const goesOn = parent && generations > 1;
    return (
      <View key={link} style={styles.branch}>
        <View style={[styles.cell, { width: `${100 / generations}%` }]}>
          {generations < GENERATIONS && (
            <View style={styles.line}>
              <View style={[styles.half, link === 'fatherId' && styles.up, ink]} />
              <View style={[styles.half, link === 'motherId' && styles.down, ink]} />
            </View>
          )}
          <Ancestor link={link} animal={parent} />
          {generations > 1 && <View style={[styles.line, goesOn && styles.stem, ink]} />}
        </View>
        {goesOn && (
          <View style={{ flex: 1, justifyContent: 'center' }}>
            <PedigreeTree animal={parent} pedigree={pedigree} generations={generations - 1} />
          </View>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row' },
  cell: { flexDirection: 'row' },
  target: { flex: 1, alignSelf: 'center', minHeight: 44, justifyContent: 'center' },
  node: { marginVertical: 3, paddingHorizontal: 7, paddingVertical: 8, borderRadius: 10 },
  unknown: { borderWidth: 1, borderStyle: 'dashed', paddingVertical: 7 },
  name: { fontWeight: '600' },
  line: { width: 8, opacity: 0.4 },
  stem: { alignSelf: 'center', borderTopWidth: 1.5 },
  half: { flex: 1 },
  down: { borderStartWidth: 1.5, borderTopWidth: 1.5 },
  up: { borderStartWidth: 1.5, borderBottomWidth: 1.5 },
});
