/**
 * SQLite, the browser and both phones each have their own words, and pass on nothing but words.
 * In Chromium a write past the quota reaches us only as an I/O error.
 */
export const isDiskFull = (error: unknown): boolean =>
  /database or disk is full|disk I\/O error|QuotaExceeded|ENOSPC|No space left|isn.t enough space/i.test(
    String(error),
  );

export const isDatabaseDamage = (error: unknown): boolean =>
  /disk image is malformed|is not a database|malformed database schema/.test(String(error));
