import type { Day, Time } from '../days';

export interface CalendarEvent {
  /** The same at each export, so that a calendar updates the event and does not double it. */
  id: string;
  title: string;
  day: Day;
  time: Time | null;
  isDaily: boolean;
  note: string | null;
  place: string | null;
}

const asText = (text: string) =>
  text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\x00-\x08\x0b-\x1f\x7f]/g, '');

const LINE_BYTES = 75;

/** RFC 5545 limits a line in bytes, and a character must stay whole. */
function fold(line: string): string {
  let [folded, used] = ['', 0];
  for (const character of line) {
    const point = character.codePointAt(0) ?? 0;
    const bytes = point < 0x80 ? 1 : point < 0x800 ? 2 : point < 0x10000 ? 3 : 4;
    if (used + bytes > LINE_BYTES) [folded, used] = [`${folded}\r\n `, 1];
    folded += character;
    used += bytes;
  }
  return `${folded}\r\n`;
}

const lines = (...all: (string | null | false)[]) =>
  all.map((line) => (line ? fold(line) : '')).join('');
const compact = (text: string) => text.replace(/[-:]|\.\d+/g, '');

export const CALENDAR_START = lines('BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//farm-garden//EN');
export const CALENDAR_END = lines('END:VCALENDAR');

/** Times carry no zone: 09:00 stays 09:00 across a change of clocks, as it does in the app. */
export const calendarEvent = (event: CalendarEvent, madeAt: number): string =>
  lines(
    'BEGIN:VEVENT',
    `UID:${asText(event.id)}@farm-garden`,
    `DTSTAMP:${compact(new Date(madeAt).toISOString())}`,
    event.time
      ? `DTSTART:${compact(`${event.day}T${event.time}:00`)}`
      : `DTSTART;VALUE=DATE:${compact(event.day)}`,
    event.time ? 'DURATION:PT30M' : 'DURATION:P1D',
    event.isDaily && 'RRULE:FREQ=DAILY',
    `SUMMARY:${asText(event.title)}`,
    event.note && `DESCRIPTION:${asText(event.note)}`,
    event.place && `LOCATION:${asText(event.place)}`,
    !event.time && 'TRANSP:TRANSPARENT',
    'END:VEVENT',
  );
