import { msg } from '@lingui/core/macro';
import * as v from 'valibot';
import { isDay, isTime } from '../days';
import type { Field } from '../records/field';
import { fieldsOf, kindNames } from '../records/registry';
import { refuse } from '../refusal';

export const FORMAT = 'farm-garden-backup';
/** How the file is laid out. What its tables hold has a version of its own, the database's. */
export const FORMAT_VERSION = 1;

export const MANIFEST_NAME = 'farm-garden-backup.json';
export const PHOTO_FOLDER = 'photos/';
export const pageFolder = (table: string): string => `records/${table}/`;
export const pageName = (table: string, number: number): string =>
  `${pageFolder(table)}${String(number).padStart(6, '0')}.json`;

export const backupFaults = {
  foreign: msg`This file is not a Farm & Garden backup.`,
  export: msg`This is an export, not a backup. Use Import to bring its records in.`,
  cutOff: msg`This backup is cut off, so part of it is missing. Copy or download it again.`,
  damaged: msg`This backup is damaged. Try another copy of it.`,
  newer: msg`This backup is from a newer version. Update the app, then try again.`,
};

export function refuseBackup(fault: keyof typeof backupFaults): never {
  return refuse('file', backupFaults[fault]);
}

const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const version = v.pipe(count, v.minValue(1));

const versions = v.object({
  format: v.literal(FORMAT),
  formatVersion: version,
  schemaVersion: v.optional(version, 1),
});

const manifest = v.object({
  ...versions.entries,
  schemaVersion: version,
  madeOn: v.pipe(v.string(), v.check(isDay)),
  time: v.pipe(v.string(), v.check(isTime)),
  photos: count,
  tables: v.array(v.object({ name: v.string(), columns: v.array(v.string()), rows: count })),
});

export type Manifest = v.InferOutput<typeof manifest>;
export type BackupTable = Manifest['tables'][number];

export function readManifest(value: unknown, schemaVersion: number): Manifest {
  const head = v.safeParse(versions, value);
  if (!head.success) refuseBackup('foreign');
  if (head.output.formatVersion > FORMAT_VERSION || head.output.schemaVersion > schemaVersion) {
    refuseBackup('newer');
  }
  const whole = v.safeParse(manifest, value);
  return whole.success ? whole.output : refuseBackup('damaged');
}

type Check = (value: unknown) => boolean;

const isScalar: Check = (it) => it === null || typeof it === 'string' || typeof it === 'number';
const REMEMBERED_VALUES = 10_000;

/**
 * Asks only for what the app needs in order to work. Limits on length and size are the forms'
 * business: a backup is never refused for a value that the database really held.
 */
function checkOf(field: Field, isKey: boolean): Check {
  if (field.type === 'flag') return (it) => it === 0 || it === 1;
  if (field.type === 'number') return (it) => Number.isFinite(it);
  if (isKey || field.type === 'link') return (it) => typeof it === 'string' && it !== '';
  const passed = new Set<unknown>();
  return (it) => {
    if (passed.has(it)) return true;
    const { issues = [] } = v.safeParse(field.schema, it);
    const isGood = it !== null && issues.every(({ type }) => type === 'max_length');
    if (isGood && field.type !== 'text' && passed.size < REMEMBERED_VALUES) passed.add(it);
    return isGood;
  };
}

/** The test for a table's rows. Those of an older release are only known to be rows. */
export function rowCheck({ name, columns }: BackupTable, isCurrent: boolean): Check {
  const kind = isCurrent ? kindNames.find((it) => it === name) : undefined;
  const fields = new Map(kind && fieldsOf(kind));
  const checks = columns.map((column): Check => {
    const field = fields.get(column);
    const check = field ? checkOf(field, column === 'id') : isScalar;
    return field?.optional ? (it) => it === null || check(it) : check;
  });
  return (row) =>
    Array.isArray(row) &&
    row.length === checks.length &&
    checks.every((check, index) => check(row[index]));
}
