export interface Notifications {
  /** Shows the system's question, if it has not been answered yet. */
  askPermission(): Promise<void>;
}
