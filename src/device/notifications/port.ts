import type { Notice, Reminder } from '@/core/reminders/reminder';

/** `askable`: the system would still show its question. `denied`: only its settings can help. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export interface NoticeResponse {
  action: 'open' | 'done' | 'snooze';
  notice: Notice;
}

export interface Notifications {
  /** A browser shows them only while the app is open in it. */
  readonly needsOpenApp: boolean;
  permission(): Promise<Permission>;
  /** Shows the system's question, if it has not been answered yet. */
  askPermission(): Promise<void>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSettings?(): Promise<void>;
  /**
   * Present on Android 12 and later, which does not tell an Expo app whether they are allowed.
   * `open` resolves when the user is back from the system's page.
   */
  exactAlarms?: { isOffByDefault: boolean; open(): Promise<void> };
  /** What the system holds for later. */
  pending(): Promise<Reminder[]>;
  /** Replaces a pending one with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Removes all that are pending or shown. */
  clear(): Promise<void>;
  /** Taps and buttons, starting with the one that launched the app. */
  watchResponses(listener: (response: NoticeResponse) => void): () => void;
}
