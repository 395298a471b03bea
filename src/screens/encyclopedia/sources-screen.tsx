import { t } from '@lingui/core/macro';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Prose, Section } from './entry-page';
import { animalSources, plantSources } from './sources';

const Credits = ({ names }: { names: string[] }) => (
  <Card>
    {names.map((name) => (
      <Text key={name}>{name}</Text>
    ))}
  </Card>
);

export const SourcesScreen = () => (
  <Screen title={t`Sources`}>
    <Prose>{t`The text and its translations are model-written, and may hold mistakes.`}</Prose>
    <Prose>{t`Figures are typical ones. Varieties, breeds and climates differ, so go by the seed packet and your vet first.`}</Prose>
    <Prose>{t`Where these sources give a figure, the encyclopedia was compared with it. They have not reviewed it.`}</Prose>
    <Section icon="plant" title={t`Plants`}>
      <Credits names={plantSources} />
    </Section>
    <Section icon="animal" title={t`Animals`}>
      <Credits names={animalSources} />
    </Section>
  </Screen>
);
