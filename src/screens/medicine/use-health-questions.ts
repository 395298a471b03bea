import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { periodField, produces } from '@/core/medicine/withdrawal';
import { healthEvent, isMedicine, type HealthEvent } from '@/core/records/health-event';
import { validate } from '@/core/records/kind';
import type { Changes } from '@/engine/changes';
import type { Engine } from '@/engine/engine';
import { settleDoses, markWithheld } from '@/engine/medicine/doses';
import { periodText, shownProduces } from '@/i18n/medicine';
import { describePatients } from '@/store/medicine/events';
import { getRecord } from '@/store/records';
import { choose, confirm } from '@/ui/overlays';
import { askAboutPooled } from './ask-about-pooled';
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

async function mayLoseMedicine({ db }: Engine, id?: string | null) {
  if (!isMedicine((await getRecord(db, 'healthEvent', id ?? ''))?.type)) return true;
  const question = t`This is recorded as a medicine. As another type it loses its doses and withdrawal periods.`;
  return confirm(question, t`Change the type`);
}

/** What is asked before a health event is saved, and what the answers add to that save. */
export function useHealthQuestions() {
  const toWithhold = useRef<string[]>([]);
  async function prepare({ prefilled, ...values }: HealthValues, engine: Engine) {
    toWithhold.current = [];
    if (!isMedicine(values.type)) {
      const cleared = Object.fromEntries(medicineFields.map((name) => [name, null]));
      return (await mayLoseMedicine(engine, values.id)) && { ...values, ...cleared };
    }
    const event = validate(healthEvent, values, engine.today());
    // A stored event's animal may have been deleted since.
    if (values.animalIds.length === 0) return values;
    if (prefilled && !(await confirmPeriods(engine, event, values.animalIds))) return false;
    const ids = await askAboutPooled(engine, event, values.animalIds);
    toWithhold.current = ids ?? [];
    return ids !== null && values;
  }
  async function afterSave(changes: Changes, events: HealthEvent[]) {
    await markWithheld(changes, toWithhold.current);
    await settleDoses(changes, events);
  }
  return { prepare, afterSave };
}
