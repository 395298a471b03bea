import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { flockReasonLabels } from '@/core/animals/flock';
import { healthLabels } from '@/core/medicine/labels';
import { breedingLabels } from '@/core/records/breeding';
import { directionLabels } from '@/core/records/movement';
import type { UnitSystem } from '@/core/settings';
import { convert, displayUnits, type Unit } from '@/core/units';
import { formatNumber, formatQuantity, joinFacts } from '@/i18n/format';
import type { EventKind, JournalEvent } from '@/store/journal';
import type { IconName } from '@/ui/icon-paths';
import type { Tone } from '@/ui/theme';

const typeLabels = { ...healthLabels, ...breedingLabels, ...flockReasonLabels, ...directionLabels };

/** `route` is the folder of the form that edits such a record. */
export const eventLooks: Record<EventKind, { icon: IconName; tone: Tone; route?: string }> = {
  planted: { icon: 'plant', tone: 'leaf' },
  plantMove: { icon: 'place', tone: 'leaf', route: 'plant-moves' },
  born: { icon: 'birth', tone: 'plum' },
  movement: { icon: 'truck', tone: 'neutral', route: 'movements' },
  flockChange: { icon: 'flock', tone: 'harvest', route: 'flock-changes' },
  weighing: { icon: 'weight', tone: 'water', route: 'weighings' },
  breeding: { icon: 'breeding', tone: 'plum', route: 'breeding' },
  vetVisit: { icon: 'vet', tone: 'alarm', route: 'vet-visits' },
  healthEvent: { icon: 'vaccine', tone: 'plum', route: 'health' },
  dose: { icon: 'medicine', tone: 'plum', route: 'doses' },
  watering: { icon: 'water', tone: 'water', route: 'waterings' },
  bedTaskDone: { icon: 'check', tone: 'leaf', route: 'tasks-done' },
  taskDone: { icon: 'check', tone: 'leaf', route: 'tasks-done' },
  production: { icon: 'harvest', tone: 'harvest', route: 'production' },
  journalEntry: { icon: 'note', tone: 'neutral', route: 'journal' },
  archived: { icon: 'archive', tone: 'neutral' },
};

export function describeEvent(
  event: JournalEvent,
  system: UnitSystem,
): { title: string; detail?: string | null } {
  const { kind, text, quantity } = event;
  const amount = formatQuantity(quantity ?? 0, (event.unit ?? 'count') as Unit);
  const type = () => i18n._(typeLabels[event.type as keyof typeof typeLabels]);
  const { volume } = displayUnits[system];
  switch (kind) {
    case 'planted':
      return { title: t`Planted` };
    case 'plantMove':
      return { title: text ? t`Moved from ${text}` : t`Moved` };
    case 'born':
      return { title: t`Born` };
    case 'archived':
      return { title: t`Archived` };
    case 'watering':
      return {
        title: event.type === 'rain' ? t`Watered by the rain` : t`Watered`,
        detail: quantity === null ? null : formatQuantity(convert(quantity, 'L', volume), volume),
      };
    case 'production':
      return { title: t`Harvested: ${amount}`, detail: text };
    case 'weighing':
      return { title: t`Weight: ${amount}` };
    case 'flockChange':
      return { title: joinFacts(type(), formatNumber(quantity ?? 0)) };
    case 'movement':
    case 'breeding':
      return { title: type(), detail: text };
    case 'healthEvent':
      return { title: text ?? '', detail: type() };
    case 'dose':
      return { title: text ?? '', detail: t`Dose` };
    case 'vetVisit':
      return { title: text ?? '', detail: t`Vet` };
    case 'journalEntry':
      return { title: text ?? t`Photo` };
    case 'taskDone':
    case 'bedTaskDone':
      return { title: text ?? '', detail: event.type };
  }
}
