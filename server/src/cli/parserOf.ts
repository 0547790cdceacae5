import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an option's value with a schema. */
export const parserOf =
  <Value>(schema: z.ZodType<Value, string>) =>
  (text: string) => {
    const parsed = schema.safeParse(text);
    if (parsed.success) return parsed.data;
    throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
  };
