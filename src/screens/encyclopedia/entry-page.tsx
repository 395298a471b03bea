import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Encyclopedia } from '@/core/encyclopedia/entries';
import { joinFacts } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Icon, Tile, type Picture } from '@/ui/icon';
import type { IconName } from '@/ui/icon-paths';
import { Card, Stack } from '@/ui/layout';
import { LoadFailure } from '@/ui/list';
import { PageHeader } from '@/ui/page-header';
import { Touchable, View } from '@/ui/primitives';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TARGET, useTheme, type Tone } from '@/ui/theme';
import { useEncyclopedia } from '../shared/use-encyclopedia';

/** Renders the entry that the route's `id` names. `page` gives nothing for an id that it lacks. */
export function WithEntry({ page }: { page: (book: Encyclopedia, id: string) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, retry } = useEncyclopedia();
  return (
    (data && page(data, id)) ?? (
      <Screen title={t`Encyclopedia`}>
        {error && <LoadFailure retry={retry} />}
        {data && (
          <>
            <Text>{t`The encyclopedia has no such entry.`}</Text>
            <Button label={t`Search`} onPress={() => router.replace('/encyclopedia')} />
          </>
        )}
      </Screen>
    )
  );
}

interface EntryPageProps {
  name: string;
  synonyms: string[];
  latin: string;
  family?: string;
  look: { icon: Picture; tone: Tone };
  /** The prefilled form. */
  formPath: string;
  children: ReactNode;
}

export function EntryPage({
  name,
  synonyms,
  latin,
  family,
  look,
  formPath,
  children,
}: EntryPageProps) {
  const names = joinFacts(...synonyms);
  return (
    <Screen
      title=""
      footer={
        <Button
          primary
          icon="add"
          label={t`Create from this`}
          onPress={() => router.push(formPath)}
        />
      }
    >
      <PageHeader picture={<Tile {...look} size={68} />} title={name}>
        <Text variant="detail" style={{ fontStyle: 'italic' }}>
          {joinFacts(latin, family)}
        </Text>
      </PageHeader>
      {names ? <Text variant="detail">{t`Other names: ${names}`}</Text> : null}
      {children}
      <Text variant="detail">{t`The text and its translations are model-written, and may hold mistakes.`}</Text>
      <Button
        tone="neutral"
        label={t`Sources`}
        onPress={() => router.push('/encyclopedia/sources')}
      />
    </Screen>
  );
}

export const Prose = ({ children }: { children: string }) => (
  <Text selectable variant="prose">
    {children}
  </Text>
);

export function Section({
  title,
  icon,
  children,
}: {
  title: string;
  icon: IconName;
  children: ReactNode;
}) {
  const { leaf } = useTheme();
  return (
    <View style={{ gap: 6, paddingTop: 6 }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
        <Icon name={icon} color={leaf.ink} size={20} />
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface AilmentProps {
  name: string;
  kind?: string;
  signs: string;
  /** What to do about it. */
  response: { label: string; text: string; tone: Tone };
}

/** Its signs always show, since a reader comes with those; a tap opens what to do. */
export function Ailment({ name, kind, signs, response }: AilmentProps) {
  const [open, setOpen] = useState(false);
  const theme = useTheme();
  return (
    <Card>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={{ minHeight: TARGET, gap: 4 }}
      >
        <View style={{ flexDirection: 'row', alignItems: 'center', gap: 8 }}>
          <View style={{ flex: 1 }}>
            <Text variant="strong">{name}</Text>
            {kind ? <Text variant="detail">{kind}</Text> : null}
          </View>
          <Icon name={open ? 'collapse' : 'expand'} color={theme.muted} />
        </View>
        <Text variant="prose">{signs}</Text>
      </Touchable>
      {open && (
        <View style={{ backgroundColor: theme[response.tone].tint, borderRadius: 12, padding: 12 }}>
          <Stack gap={2}>
            <Text variant="strong" tone={response.tone}>
              {response.label}
            </Text>
            <Prose>{response.text}</Prose>
          </Stack>
        </View>
      )}
    </Card>
  );
}
