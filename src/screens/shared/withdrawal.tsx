import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { produceLabels, type Produce, type Withdrawal } from '@/core/medicine/withdrawal';
import { joinFacts } from '@/i18n/format';
import { withholdText } from '@/i18n/medicine';
import { medicineWithBlank, withdrawalOf } from '@/store/medicine/withdrawals';
import { Banner } from '@/ui/banner';
import { LoadFailure } from '@/ui/list';
import { Touchable } from '@/ui/primitives';
import { Badge } from '@/ui/row';
import { useToday } from './engine-context';
import { useLive } from './use-live';

export const withheldLabel = (produce: Produce) =>
  ({ milk: t`Milk withheld`, eggs: t`Eggs withheld`, meat: t`Meat withheld` })[produce];

/** For a row. With `produce` it speaks of that alone, and then also of a period left blank. */
export function WithdrawalBadge({
  withdrawals = [],
  produce,
}: {
  withdrawals: Withdrawal[] | undefined;
  produce?: Produce;
}) {
  const relevant = withdrawals.filter((it) => (produce ? it.produce === produce : it.entered));
  const withheld = relevant.find((it) => it.entered);
  if (withheld) return <Badge tone="alarm" label={withheldLabel(withheld.produce)} />;
  return relevant.length > 0 ? <Badge tone="harvest" label={t`Withdrawal not entered`} /> : null;
}

/** Names the medicine, and opens it so that its periods can be filled in. */
function BlankBanner({ animalId, blank }: { animalId: string; blank: string[] }) {
  const medicine = useLive(medicineWithBlank, animalId, useToday()).data;
  return (
    <Touchable onPress={() => medicine && router.push(`/health/${medicine.id}`)}>
      <Banner
        icon="medicine"
        tone="harvest"
        title={t`Withdrawal not entered`}
        detail={joinFacts(medicine?.name, ...blank)}
      />
    </Touchable>
  );
}

export function WithdrawalBanner({ animal }: { animal: { id: string } }) {
  const today = useToday();
  const { data = [], error, retry } = useLive(withdrawalOf, animal.id, today);
  const [first, ...others] = data.filter((it) => it.entered).map((it) => withholdText(it, today));
  const blank = data.filter((it) => !it.entered).map((it) => i18n._(produceLabels[it.produce]));
  return (
    <>
      {error && <LoadFailure retry={retry} />}
      {first ? (
        <Banner icon="withhold" tone="alarm" title={first} detail={others.join('\n')} />
      ) : null}
      {blank.length > 0 && <BlankBanner animalId={animal.id} blank={blank} />}
    </>
  );
}
