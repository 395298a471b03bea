import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import type { Engine } from '@/engine/engine';
import { withholdText } from '@/i18n/medicine';
import { describeAnimals } from '@/store/herd';
import { withdrawalsOf } from '@/store/medicine/withdrawals';
import { confirm } from '@/ui/overlays';

const NAMES_SHOWN = 5;

/** True unless a meat period is running or blank on that day, and the keeper draws back. */
export async function askBeforeSelling(
  { db }: Engine,
  animalIds: string[],
  day: Day,
  answer = t`Sell anyway`,
): Promise<boolean> {
  const meat = Object.entries(await withdrawalsOf(db, animalIds, day))
    .flatMap(([id, all]) => all.filter((it) => it.produce === 'meat').map((it) => ({ id, ...it })))
    .sort((a, b) => Number(b.entered) - Number(a.entered));
  if (meat.length === 0) return true;
  const lines = await Promise.all(
    meat.slice(0, NAMES_SHOWN).map(async (it) => {
      const { label } = await describeAnimals(db, [it.id]);
      return `${label}: ${it.entered ? withholdText(it, day) : t`Withdrawal not entered`}`;
    }),
  );
  const count = meat.filter((it) => it.entered).length;
  const warning = count
    ? plural(count, {
        one: '# animal is still inside its meat withdrawal period.',
        other: '# animals are still inside their meat withdrawal period.',
      })
    : t`A recent medicine has no meat withdrawal period entered.`;
  const more = meat.length > NAMES_SHOWN ? ['…'] : [];
  return confirm([warning, '', ...lines, ...more].join('\n'), answer);
}
