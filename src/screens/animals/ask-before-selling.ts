import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/core/days';
import type { Engine } from '@/engine/engine';
import { withholdText } from '@/i18n/medicine';
import { describeAnimals } from '@/store/herd';
import { withdrawalsOf } from '@/store/medicine/withdrawals';
import { confirm } from '@/ui/overlays';

const NAMES_SHOWN = 5;

/** True unless an animal is inside a meat withdrawal period on that day and the keeper draws back. */
export async function askBeforeSelling(
  { db }: Engine,
  animalIds: string[],
  day: Day,
  answer = t`Sell anyway`,
): Promise<boolean> {
  const withheld = Object.entries(await withdrawalsOf(db, animalIds, day)).flatMap(
    ([id, periods]) =>
      periods.filter((it) => it.entered && it.produce === 'meat').map((it) => ({ id, ...it })),
  );
  const count = withheld.length;
  if (count === 0) return true;
  const lines = await Promise.all(
    withheld.slice(0, NAMES_SHOWN).map(async (it) => {
      const { label } = await describeAnimals(db, [it.id]);
      return `${label}: ${withholdText(it, day)}`;
    }),
  );
  const warning = plural(count, {
    one: '# animal is still inside its meat withdrawal period.',
    other: '# animals are still inside their meat withdrawal period.',
  });
  return confirm([warning, '', ...lines, ...(count > NAMES_SHOWN ? ['…'] : [])].join('\n'), answer);
}
