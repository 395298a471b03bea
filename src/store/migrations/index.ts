import { records } from './001-records';

/** A database's `user_version` is how many of these it has run. A released one never changes. */
export const migrations: string[] = [records];
