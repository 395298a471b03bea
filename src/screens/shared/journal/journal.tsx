import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatDay, formatTime, joinFacts } from '@/i18n/format';
import { listJournal, type EventKind, type JournalEvent, type Owner } from '@/store/journal';
import { Chips } from '@/ui/chips';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { useSettings } from '../engine-context';
import { PhotoTile } from '../photo';
import { usePaged } from '../use-live';
import { describeEvent, eventLooks } from './describe-event';

const isYear = (date: string) => !date.includes('-');

function EventRow({ event }: { event: JournalEvent }) {
  const { date, time, photo, refId } = event;
  const { route, ...look } = eventLooks[event.kind];
  const { title, detail } = describeEvent(event, useSettings().units);
  return (
    <Row
      title={title}
      detail={joinFacts(
        !isYear(date) && formatDay(date, 'short'),
        time && formatTime(time),
        detail,
      )}
      leading={<PhotoTile {...look} photo={photo} size={photo ? 96 : undefined} />}
      onPress={route ? () => router.push(`/${route}/${refId}`) : undefined}
    />
  );
}

export const addNote = (owner: Owner, id: string) => ({
  label: t`Add note or photo`,
  onPress: () => router.push(`/journal/new?${owner}Id=${id}`),
});

/** One timeline of what was done with a plant or an animal. It is its screen's list. */
export function Journal({ owner, id, header }: { owner: Owner; id: string; header?: ReactNode }) {
  const [only, setOnly] = useState<EventKind | null>(null);
  const views: { value: EventKind | null; label: string }[] = [
    { value: null, label: t`All` },
    { value: 'journalEntry', label: t`Notes` },
  ];
  if (owner === 'plant') views.push({ value: 'watering', label: t`Watering log` });
  return (
    <List
      source={usePaged(listJournal, { owner, id, only })}
      section={({ date }) => (isYear(date) ? date : formatDay(date, 'monthYear'))}
      row={(event) => <EventRow event={event} />}
      empty={
        only === 'watering'
          ? t`No watering is logged yet.`
          : t`Add a note or a photo to remember how it is doing.`
      }
      header={
        <>
          {header}
          <Chips segmented label={t`Show`} value={only} onChange={setOnly} options={views} />
        </>
      }
    />
  );
}
