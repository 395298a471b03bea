import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { addDays } from '@/core/days';
import type { Draft } from '@/core/records/registry';
import type { UnitSystem } from '@/core/settings';
import { convert, displayUnits, unitLabels, type Unit } from '@/core/units';
import type { Changes } from '../changes';

const MILKERS = { maple: 3.4, ivy: 2.9, clover: 2.3 };
const DAYS_OF_RECORDS = 60;

/** Parents first. Maple and Bruno share a father, which makes Clover inbred. */
const goats = (): [
  id: string,
  name: string,
  sex: 'female' | 'male',
  age: number,
  mother?: string,
  father?: string,
][] => [
  ['oak', t({ message: 'Oak', context: 'name of a male goat' }), 'male', 2900],
  ['ivy', t({ message: 'Ivy', context: 'name of a female goat' }), 'female', 2600],
  [
    'maple',
    t({ message: 'Maple', context: 'name of a female goat' }),
    'female',
    1850,
    undefined,
    'oak',
  ],
  ['bruno', t({ message: 'Bruno', context: 'name of a male goat' }), 'male', 1800, 'ivy', 'oak'],
  [
    'clover',
    t({ message: 'Clover', context: 'name of a female goat' }),
    'female',
    1100,
    'maple',
    'bruno',
  ],
  ['hazel', t({ message: 'Hazel', context: 'name of a female goat' }), 'female', 75, 'clover'],
];

export async function addAnimals(changes: Changes, units: UnitSystem): Promise<void> {
  const ago = (days: number) => addDays(changes.today, -days);
  const { volume, mass } = displayUnits[units];
  const tenths = (amount: number, from: Unit, to: Unit) =>
    Math.round(convert(amount, from, to) * 10) / 10;

  await changes.save('animalGroup', { id: 'milkers', name: t`Milkers` });
  for (const [index, [id, name, sex, age, motherId, fatherId]] of goats().entries()) {
    const groupId = id in MILKERS ? 'milkers' : null;
    const tag = `04${10 + index}`;
    await changes.save('animal', {
      id,
      name,
      tag,
      species: 'goat',
      sex,
      birthDate: ago(age),
      motherId,
      fatherId,
      groupId,
    });
  }
  await changes.save('animal', {
    id: 'hens',
    name: t`Hens`,
    species: 'chicken',
    sex: 'female',
    isFlock: true,
  });
  await changes.save('flockChange', {
    id: 'count',
    animalId: 'hens',
    date: ago(200),
    reason: 'counted',
    head: 12,
  });
  await changes.save('movement', {
    id: 'arrival',
    animalId: 'ivy',
    direction: 'arrival',
    date: ago(2000),
  });
  await changes.save('breeding', {
    id: 'mating',
    animalId: 'ivy',
    type: 'mating',
    date: ago(10),
    sireId: 'oak',
  });
  await changes.saveAll(
    'weighing',
    [3.4, 7.6, 11.5, 14.8].map((kg, index) => ({
      id: `weight${index}`,
      animalId: 'hazel',
      date: ago(75 - 24 * index),
      weight: tenths(kg, 'kg', mass),
      unit: units === 'metric' ? 'kg' : 'lb',
    })),
  );
  await changes.saveAll(
    'feeding',
    Object.keys(MILKERS).map((id) => ({
      id,
      animalId: id,
      feed: t`Hay`,
      amount: tenths(1.5, 'kg', mass),
      unit: i18n._(unitLabels[mass]),
      times: '17:00',
      batchId: 'hay',
    })),
  );
  await changes.save('vetVisit', {
    id: 'visit',
    animalId: 'hazel',
    date: ago(-3),
    time: '10:30',
    reason: t`Check a sore foot`,
  });
  await changes.saveAll('healthEvent', [
    {
      id: 'vaccine',
      animalId: 'maple',
      type: 'vaccination',
      name: t`Clostridial booster`,
      date: ago(365),
      nextDueOn: ago(0),
    },
    {
      id: 'course',
      animalId: 'clover',
      type: 'treatment',
      name: t`Udder treatment`,
      date: ago(2),
      doseCount: 2,
      milkWithdrawalDays: 4,
      meatWithdrawalDays: 14,
    },
  ]);
  await changes.save('dose', { id: 'dose', healthEventId: 'course', date: ago(1) });

  const daily = (days: number): Draft<'production'>[] => [
    {
      id: `eggs${days}`,
      type: 'eggs',
      animalId: 'hens',
      date: ago(days),
      quantity: 8 + ((days * 7) % 4),
      unit: 'count',
    },
    ...Object.entries(MILKERS).map(([animalId, litres], index) => {
      const usual = litres * (1 - days / 400 + Math.sin(days * 1.7 + index) / 12);
      return {
        type: 'milk' as const,
        animalId,
        date: ago(days),
        quantity: tenths(usual, 'L', volume),
        unit: volume,
      };
    }),
  ];
  await changes.saveAll(
    'production',
    Array.from({ length: DAYS_OF_RECORDS }, (_, days) => daily(days)).flat(),
  );
}
