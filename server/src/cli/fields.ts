import { fromIso } from '@preflight/core/time';
import { DEFAULT_MINIMUMS, minimumsSchema } from '@preflight/core/verdict';
import { z } from 'zod';

// What several verbs are given. A misspelt field must not pass as absent, so objects are strict.

export const isoTime = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'Write a time like 2027-01-06T12:00:00Z.'
  )
  .transform(fromIso);

export const givenMinimums = z.strictObject({
  ...minimumsSchema.partial().shape,
  night: z.strictObject(minimumsSchema.shape.night.unwrap().shape).optional(),
});

export type GivenMinimums = z.infer<typeof givenMinimums>;

/** The defaults stand in for those that are not given. */
export const minimumsOf = (given?: GivenMinimums | null) => ({
  minimums: { ...DEFAULT_MINIMUMS, ...given },
  defaults: Object.keys(given ?? {}).length === 0,
});
