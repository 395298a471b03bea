import type { MessageDescriptor } from '@lingui/core';

export interface Problem {
  /** The record's field beside which the message stands. */
  field: string;
  message: MessageDescriptor;
}

/** Input that breaks a rule. Any other error from an action is a failure of ours or the device's. */
export class Refusal extends Error {
  constructor(readonly problems: Problem[]) {
    super(problems.map(({ field, message }) => `${field}: ${message.message}`).join('; '));
  }
}

export function refuse(field: string, message: MessageDescriptor): never {
  throw new Refusal([{ field, message }]);
}

/** For a form whose fields are named otherwise than those of the record that `work` saves. */
export async function refusedAs<Result>(
  names: Record<string, string>,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(error.problems.map((it) => ({ ...it, field: names[it.field] ?? it.field })));
  }
}
