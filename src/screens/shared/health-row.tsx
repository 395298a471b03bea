import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { healthLabels } from '@/core/medicine/labels';
import { producesOf } from '@/core/medicine/withdrawal';
import { isMedicine } from '@/core/records/health-event';
import { formatDay, joinFacts } from '@/i18n/format';
import { courseText, periodText, shownProduces } from '@/i18n/medicine';
import type { EventRow } from '@/store/medicine/events';
import { Tile } from '@/ui/icon';
import { Row } from '@/ui/row';

const icons = {
  vaccination: 'vaccine',
  treatment: 'medicine',
  checkup: 'vet',
  note: 'note',
} as const;

/** `who` stands in place of the type, in a list of several animals. */
export function HealthRow({ event, who }: { event: EventRow; who?: string }) {
  const next = event.nextDueOn && formatDay(event.nextDueOn);
  const periods = isMedicine(event.type)
    ? shownProduces(event, producesOf(event.species, event.sex)).map((it) => periodText(event, it))
    : [];
  const lines = [
    joinFacts(who ?? i18n._(healthLabels[event.type]), formatDay(event.date)),
    joinFacts(courseText(event), next && t`Next due ${next}`),
    joinFacts(...periods),
  ];
  return (
    <Row
      title={event.name}
      detail={lines.filter(Boolean).join('\n')}
      leading={<Tile icon={icons[event.type]} tone={isMedicine(event.type) ? 'plum' : 'neutral'} />}
      onPress={() => router.push(`/health/${event.id}`)}
    />
  );
}
