import * as v from 'valibot';
import type { Day, Time } from '../days';
import type { Toggle } from '../settings';
import { taskKinds } from '../tasks/task';

/** iOS keeps 64 and drops the rest without an error. */
export const MAX_PENDING = 60;

export const channels = [
  'tasks',
  'feeding',
  'vet',
  'vaccination',
  'weather',
] as const satisfies Toggle[];

const noticeEntries = {
  id: v.string(),
  channel: v.picklist(channels),
  title: v.string(),
  body: v.string(),
  /** The route that a tap opens. */
  url: v.string(),
  /** Present where it stands for one task, which gives it buttons. */
  task: v.optional(
    v.object({
      kind: v.picklist(taskKinds),
      batchKey: v.string(),
      /** Null for feeding, which comes back each day. */
      showOn: v.nullable(v.string()),
      /** The route that Done opens, for a task that one tick cannot close. */
      form: v.nullable(v.string()),
    }),
  ),
};

const whenSchema = v.union([
  v.object({ at: v.number() }),
  /** `noonUtcMs` changes with the time zone, after which Android's daily alarms need setting again. */
  v.object({ dailyAt: v.string(), noonUtcMs: v.number() }),
]);

export const noticeSchema = v.object(noticeEntries);
export const reminderSchema = v.object({ ...noticeEntries, when: whenSchema });

/** What a notification says and does. */
export type Notice = v.InferOutput<typeof noticeSchema>;
/** A notice for later. */
export type Reminder = v.InferOutput<typeof reminderSchema>;

/** The device's time zone. */
export interface Zone {
  local(at: number): { day: Day; time: Time };
  instant(day: Day, time: Time): number;
}
