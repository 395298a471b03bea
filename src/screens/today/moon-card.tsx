import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Day } from '@/core/days';
import { moonAdvice, phaseLabels } from '@/core/moon';
import { Icon } from '@/ui/icon';
import { Touchable, View } from '@/ui/primitives';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-size';
import { night, RADIUS } from '@/ui/theme';
import { MoonIcon, useMoon } from '../shared/moon';

export function MoonCard({ today }: { today: Day }) {
  const { phase, advice, cycle } = useMoon(today);
  const isRoomy = useTextScale() < 1.5;
  const light = { color: night.text };
  return (
    <Touchable
      onPress={() => router.push('/moon')}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        padding: 14,
        borderRadius: RADIUS,
        backgroundColor: night.sky,
      }}
    >
      <MoonIcon cycle={cycle} size={isRoomy ? 52 : 28} />
      <View style={{ flex: 1 }}>
        <Text variant="heading" style={light}>
          {i18n._(phaseLabels[phase])}
        </Text>
        <Text variant="detail" style={light}>
          {i18n._(moonAdvice[advice].text)}
        </Text>
        <Text variant="small" style={light}>{t`Traditional practice`}</Text>
      </View>
      {isRoomy && <Icon name="next" color={night.text} />}
    </Touchable>
  );
}
