import { z } from 'zod';

/** Turns a stored snapshot into one of the next version. */
export type Upgrade = (stored: Record<string, unknown>) => Record<string, unknown>;

/**
 * A snapshot's current version, and a schema that also reads the earlier ones. Only a field that
 * changes its meaning needs an upgrade: a new source or optional field needs none.
 */
export function versioned<Snapshot>(upgrades: Upgrade[], current: z.ZodType<Snapshot>) {
  const version = upgrades.length + 1;
  const schema = z
    .looseObject({ version: z.int().min(1).max(version) })
    .transform((stored): unknown => ({
      ...upgrades
        .slice(stored.version - 1)
        .reduce<Record<string, unknown>>((older, upgrade) => upgrade(older), stored),
      version,
    }))
    .pipe(current);
  return { version, schema };
}
