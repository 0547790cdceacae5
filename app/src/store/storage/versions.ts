import { z } from 'zod';

/** Thrown by a parser for data that a later release wrote, which must stay where it is. */
export class NewerFormatError extends Error {}

const versioned = z.looseObject({ version: z.number() });

export function checkVersion(stored: unknown, newestKnown: number): unknown {
  if (versioned.parse(stored).version > newestKnown) throw new NewerFormatError();
  return stored;
}
