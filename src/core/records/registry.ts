import { animal } from './animal';
import { animalGroup } from './animal-group';
import { bed } from './bed';
import { breeding } from './breeding';
import { customTask } from './custom-task';
import { dose } from './dose';
import { feeding } from './feeding';
import { flockChange } from './flock-change';
import { healthEvent } from './health-event';
import { journalEntry } from './journal-entry';
import { movement } from './movement';
import { plant } from './plant';
import { plantMove } from './plant-move';
import { production } from './production';
import { taskDone } from './task-done';
import { taskMark } from './task-mark';
import { vetVisit } from './vet-visit';
import { watering } from './watering';
import { weighing } from './weighing';
import type { Field } from './field';
import type { EntryOf, Kind } from './kind';

/** Every record kind, by its table's name. A kind stands after those that it links to. */
export const kinds = {
  bed,
  plant,
  plantMove,
  watering,
  animalGroup,
  animal,
  flockChange,
  healthEvent,
  dose,
  feeding,
  vetVisit,
  weighing,
  breeding,
  movement,
  production,
  customTask,
  taskDone,
  taskMark,
  journalEntry,
};

export type KindName = keyof typeof kinds;
export type Entry<Name extends KindName> = EntryOf<(typeof kinds)[Name]>;

/** A record as a form or a file holds it: anything may be missing until it is validated. */
export type Draft<Name extends KindName> = { [Key in keyof Entry<Name>]?: Entry<Name>[Key] | null };

export const kindNames = Object.keys(kinds) as KindName[];

export const kindOf = <Name extends KindName>(name: Name) => kinds[name] as Kind<Entry<Name>>;

export const fieldsOf = (name: KindName): [name: string, field: Field][] =>
  Object.entries(kinds[name].fields);
