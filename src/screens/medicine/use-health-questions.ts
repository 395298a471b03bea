import { plural, t } from '@lingui/core/macro';
import { useRef } from 'react';
import { periodField, produces } from '@/core/medicine/withdrawal';
import { healthEvent, isMedicine, type HealthEvent } from '@/core/records/health-event';
import { validate } from '@/core/records/kind';
import type { Changes } from '@/engine/changes';
import type { Engine } from '@/engine/engine';
import { newlyCoveredEntries } from '@/engine/medicine/pooled';
import { periodText, shownProduces } from '@/i18n/medicine';
import { describePatients } from '@/store/medicine/events';
import { choose } from '@/ui/overlays';
import { medicineFields, type HealthValues } from './product-field';

/** A label can change, so periods that the keeper did not type are confirmed each time. */
async function confirmPeriods(engine: Engine, event: HealthEvent, animalIds: string[]) {
  if (produces.every((it) => event[periodField(it)] === null)) return true;
  const { asked } = await describePatients(engine.db, animalIds);
  const question = [
    t`Do these withdrawal periods match the label?`,
    '',
    ...shownProduces(event, asked).map((it) => periodText(event, it)),
  ];
  return (await choose(question.join('\n'), [t`Yes, they match`])) === 0;
}

/** The entries to mark as withheld, or null for Cancel. */
async function askAboutPooled(engine: Engine, event: HealthEvent, animalIds: string[]) {
  const ids = await newlyCoveredEntries(engine.db, event, animalIds);
  const count = ids.length;
  if (count === 0) return [];
  const answer = await choose(
    plural(count, {
      one: '# milk or egg entry for a group or with no source falls in this withdrawal period. Is withheld produce in it?',
      other:
        '# milk or egg entries for a group or with no source fall in this withdrawal period. Is withheld produce in them?',
    }),
    [t`Yes, mark it as withheld`, t`No, it was kept apart`],
  );
  return answer === null ? null : answer === 0 ? ids : [];
}

/** What is asked before a health event is saved, and what the answers add to that save. */
export function useHealthQuestions() {
  const toWithhold = useRef<string[]>([]);
  async function prepare({ prefilled, ...values }: HealthValues, engine: Engine) {
    toWithhold.current = [];
    if (!isMedicine(values.type))
      return { ...values, ...Object.fromEntries(medicineFields.map((name) => [name, null])) };
    const event = validate(healthEvent, values, engine.today());
    // A stored event's animal may have been deleted since.
    if (values.animalIds.length === 0) return values;
    if (prefilled && !(await confirmPeriods(engine, event, values.animalIds))) return false;
    const ids = await askAboutPooled(engine, event, values.animalIds);
    toWithhold.current = ids ?? [];
    return ids !== null && values;
  }
  const afterSave = (changes: Changes) =>
    changes.patch('production', toWithhold.current, { withheld: true });
  return { prepare, afterSave };
}
