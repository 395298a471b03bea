import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { animalLabel, type Animal } from '@/core/records/animal';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { PAGE_WIDTH, useTheme } from '@/ui/theme';

const GENERATIONS = 3;
const LINE = 8;
const PADDING = 5;
/** The page's and the card's margins, and the lines between the generations. */
const AROUND_NAMES = 58 + 2 * LINE * (GENERATIONS - 1);
const LETTER = 7.8;

type Link = 'motherId' | 'fatherId';

interface AncestorProps {
  link: Link;
  young: Animal;
  animal?: Animal;
  width: number;
}

/** An unknown one opens the form in which it can be named. */
function Ancestor({ link, young, animal, width }: AncestorProps) {
  const theme = useTheme();
  const name = animal ? animalLabel(animal) : t`Unknown`;
  const [tone, sign, label] =
    link === 'motherId'
      ? (['plum', '♀', t`Mother: ${name}`] as const)
      : (['water', '♂', t`Father: ${name}`] as const);
  const look = animal
    ? { backgroundColor: theme[tone].tint }
    : [styles.unknown, { borderColor: theme.muted }];
  const path = animal ? `/animals/${animal.id}?tab=family` : `/animals/${young.id}/edit`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.push(path)}
      style={[styles.target, { width }]}
    >
      <View style={[styles.node, look]}>
        <Text variant="detail" tone={animal && tone} style={styles.name}>
          {`${sign} ${name}`}
        </Text>
      </View>
    </Touchable>
  );
}

interface TreeProps {
  animal: Animal;
  pedigree: Record<string, Animal>;
}

/** An animal's two parents, each with its own beside it. Only start and end place the lines. */
function Parents({
  animal,
  generations,
  ...tree
}: TreeProps & { generations: number; width: number }) {
  const ink = { borderColor: useTheme().muted };
  return (['motherId', 'fatherId'] as const).map((link) => {
    const parent = tree.pedigree[animal[link] ?? ''];
    return (
      <View key={link} style={styles.branch}>
        {generations < GENERATIONS && (
          <View style={styles.line}>
            <View style={[styles.half, link === 'fatherId' && styles.up, ink]} />
            <View style={[styles.half, link === 'motherId' && styles.down, ink]} />
          </View>
        )}
        <Ancestor link={link} young={animal} animal={parent} width={tree.width} />
        {parent && generations > 1 && (
          <>
            <View style={[styles.line, styles.stem, ink]} />
            <View style={styles.parents}>
              <Parents {...tree} animal={parent} generations={generations - 1} />
            </View>
          </>
        )}
      </View>
    );
  });
}

/** Where long names or large text leave a word no room, the tree scrolls sideways. */
export function PedigreeTree({ animal, pedigree }: TreeProps) {
  const room = Math.min(useWindowDimensions().width, PAGE_WIDTH) - AROUND_NAMES;
  const ancestors = Object.values(pedigree).filter((it) => it !== animal);
  const words = [t`Unknown`, ...ancestors.map(animalLabel)].flatMap((it) => it.split(' '));
  const longest = Math.max(...words.map((it) => it.length)) * LETTER * useTextScale();
  const width = Math.max(room / GENERATIONS, longest + 2 * PADDING);
  return (
    <ScrollView horizontal>
      <View>
        <Parents {...{ animal, pedigree, width }} generations={GENERATIONS} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  branch: { flexDirection: 'row' },
  parents: { justifyContent: 'center' },
  target: { alignSelf: 'center', minHeight: 44, justifyContent: 'center' },
  node: { marginVertical: 3, paddingHorizontal: PADDING, paddingVertical: 8, borderRadius: 10 },
  unknown: {
    borderWidth: 1,
    borderStyle: 'dashed',
    paddingHorizontal: PADDING - 1,
    paddingVertical: 7,
  },
  name: { fontWeight: '600' },
  line: { width: LINE, opacity: 0.4 },
  stem: { alignSelf: 'center', borderTopWidth: 1.5 },
  half: { flex: 1 },
  down: { borderStartWidth: 1.5, borderTopWidth: 1.5 },
  up: { borderStartWidth: 1.5, borderBottomWidth: 1.5 },
});
