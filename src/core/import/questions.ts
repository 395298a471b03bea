import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Species } from '../animals/species';
import type { Day } from '../days';
import type { ProductionType } from '../records/production';
import type { Unit } from '../units';
import type { DecimalMark } from './amounts';
import type { DateOrder } from './dates';
import type { ImportKind, Role } from './roles';
import type { Doubt } from './spelling';

/** What the user said. Everything else is proposed from the file. */
export interface Answers {
  kind?: ImportKind;
  /** Of a workbook or a zip, counted from 0. */
  sheet?: number;
  encoding?: string;
  /** 0 for none. */
  headerLine?: number;
  /** By column, counted from 0. A role given here is taken from the columns that it was proposed for. */
  columns?: Record<number, Role | null>;
  type?: ProductionType;
  unit?: Unit;
  species?: Species;
  date?: Day;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  /** Whether a source that is not yet a record becomes one. Otherwise entries keep its name. */
  createSources?: boolean;
}

export type Topic =
  'encoding' | 'columns' | 'type' | 'unit' | 'species' | 'date' | 'dateOrder' | 'decimalMark';

export interface Question {
  topic: Topic;
  message: MessageDescriptor;
  /** Whether nothing can be imported until it is answered. */
  isOpen: boolean;
}

/** Thrown where reading cannot go on without an answer. */
export class MustAsk extends Error {
  constructor(readonly question: Question) {
    super(question.topic);
  }
}

export const dateOrderQuestion = ({ line, cell }: Doubt, isOpen = true): Question => ({
  topic: 'dateOrder',
  message: msg`Line ${line} has the date ${cell}. Does the day or the month come first?`,
  isOpen,
});

export const decimalMarkQuestion = ({ line, cell }: Doubt, isOpen = true): Question => ({
  topic: 'decimalMark',
  message: msg`Line ${line} has the number ${cell}. Which is this file's decimal mark?`,
  isOpen,
});

export const encodingQuestion = (isOpen = true): Question => ({
  topic: 'encoding',
  message: msg`This file does not say how its letters are stored, and a guess could garble names. Which encoding was it saved in?`,
  isOpen,
});
