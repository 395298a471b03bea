// Screens import this lazily, and only this, so that it is one chunk that loads after Today.
export { keepRemindersCurrent } from './keep';
export { reconcileReminders } from './reconcile';
export { respond } from './respond';
