import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { Day } from '@/core/days';
import { joinFacts } from '@/i18n/format';
import { withholdText } from '@/i18n/medicine';
import { summariseWithheld } from '@/store/medicine/withdrawals';
import { Banner } from '@/ui/banner';
import { LoadFailure } from '@/ui/list';
import { Touchable } from '@/ui/primitives';
import { useLive } from '../shared/use-live';
import { withheldLabel } from '../shared/withdrawal';

export function WithheldToday({ today }: { today: Day }) {
  const { data = [], error, retry } = useLive(summariseWithheld, today);
  if (error) return <LoadFailure retry={retry} />;
  const [first, ...others] = data.map(({ count, label, ...period }) =>
    count === 1
      ? joinFacts(label, withholdText(period, today))
      : joinFacts(
          plural(count, { one: '# animal', other: '# animals' }),
          withheldLabel(period.produce),
        ),
  );
  if (!first) return null;
  return (
    <Touchable onPress={() => router.push('/withheld')}>
      <Banner icon="withhold" tone="alarm" title={first} detail={others.join('\n')} />
    </Touchable>
  );
}
