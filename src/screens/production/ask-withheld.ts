import { plural, t } from '@lingui/core/macro';
import { isDay } from '@/core/days';
import type { Engine } from '@/engine/engine';
import { withheldInPool } from '@/engine/medicine/pooled';
import { saveProduction, type ProductionValues } from '@/engine/production';
import { choose } from '@/ui/overlays';

const NAMES_SHOWN = 5;

/** An animal's own entry is marked by the store. Of a pooled one, only the keeper knows what went in. */
export async function saveAskingIfWithheld(engine: Engine, values: ProductionValues) {
  const { type, date, animalId, groupId } = values;
  if (type !== 'milk' && type !== 'eggs')
    return saveProduction(engine, { ...values, withheld: false });
  const animals =
    animalId || !date || !isDay(date) || values.withheld
      ? []
      : await withheldInPool(engine, type, date, groupId);
  if (animals.length === 0) return saveProduction(engine, values);

  const count = animals.length;
  const labels = animals.slice(0, NAMES_SHOWN).map((it) => it.label);
  const names = [...labels, ...(count > NAMES_SHOWN ? ['…'] : [])].join(', ');
  const question = [
    plural(count, {
      one: '# animal is under withdrawal on this day:',
      other: '# animals are under withdrawal on this day:',
    }),
    names,
    '',
    type === 'milk'
      ? t`Is any withheld milk in this entry?`
      : t`Are any withheld eggs in this entry?`,
  ];
  const answer = await choose(question.join('\n'), [
    t`Yes, mark it as withheld`,
    t`No, it was kept apart`,
  ]);
  return answer !== null && saveProduction(engine, { ...values, withheld: answer === 0 });
}
