import type { Warning } from '@/core/weather/alerts';
import type { WithTender } from '@/engine/weather/alerts';
import { alertAdvice, alertTitle } from '@/engine/weather/wording';
import { Banner } from '@/ui/banner';
import type { IconName } from '@/ui/icon-paths';
import { View } from '@/ui/primitives';
import { useTheme, type Tone } from '@/ui/theme';
import { useEngine, useToday } from '../../shared/engine-context';

const looks: Record<Warning['kind'], [IconName, Tone]> = {
  frost: ['frost', 'water'],
  groundFrost: ['frost', 'neutral'],
  heat: ['heat', 'alarm'],
  heavyRain: ['heavyRain', 'water'],
  wind: ['wind', 'harvest'],
};

/** `flush` fills the corners, for a banner that runs from edge to edge of a card. */
export function WarningLine({ warning, flush }: { warning: WithTender<Warning>; flush?: boolean }) {
  const [icon, tone] = looks[warning.kind];
  const { tint } = useTheme()[tone];
  return (
    <View style={flush && { backgroundColor: tint }}>
      <Banner
        icon={icon}
        tone={tone}
        title={alertTitle(useEngine(), warning, useToday())}
        detail={alertAdvice(warning.kind, warning.tender)}
      />
    </View>
  );
}
