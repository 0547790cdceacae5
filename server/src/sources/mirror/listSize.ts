import { DAY, HOUR, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { readSettings, type Env } from '../../settings';

/** A list can be well formed and still lack records, which would then read as "none". */
export interface ListSize {
  /** No true list is shorter, not even the first. The setting `FLOOR_<NAME>` overrides it. */
  floor: number;
  /** The share of the last whole list that the next one has at least. */
  keeps?: number;
}

/** What is remembered of a source's lists. */
export interface SeenSize {
  count: number;
  at: Instant;
  /** Every list since then was much shorter. */
  shortSince?: Instant;
}

/** A short list may lose a large share for ordinary reasons. */
const ORDINARY_LOSS = 5;
/** A list that stays short for this long, and above its floor, has truly shrunk. */
const BELIEVED_AFTER = 2 * HOUR;
const FORGOTTEN_AFTER = 3 * DAY;

/**
 * Whether too many records that were still in force have left a list at once. They are then kept,
 * even if the list is long enough or has stayed short until it was believed.
 */
export const isMassLoss = (lost: number): boolean => lost > ORDINARY_LOSS;
export const MASS_LOSS_STAY = 7 * DAY;

const floorSetting = (source: string) => `FLOOR_${source.toUpperCase().replace(/\W/g, '_')}`;

export function sizeFor(source: string, size: ListSize | undefined, env: Env): Required<ListSize> {
  const name = floorSetting(source);
  const schema = z.object({ [name]: z.coerce.number().int().min(0).optional() });
  return { floor: readSettings(schema, env)[name] ?? size?.floor ?? 0, keeps: size?.keeps ?? 0 };
}

/** Why a list was refused. An operator whose own upstream is small must learn what to set. */
export const shortfall = (source: string, floor: number, count: number, last?: SeenSize): string =>
  count < floor
    ? `it had ${count}, and this server's ${floorSetting(source)} setting asks for at least ${floor}`
    : `it had ${count}, and the last whole one had ${last?.count}`;

/** Whether a list of `count` records is whole, and what to remember for the next. */
export function judgeSize(
  { floor, keeps }: Required<ListSize>,
  last: SeenSize | undefined,
  count: number,
  now: Instant
): { whole: boolean; seen?: SeenSize } {
  if (count < floor) return { whole: false, seen: last };
  if (last && now - last.at < FORGOTTEN_AFTER) {
    const shrunk = count < last.count * keeps && last.count - count > ORDINARY_LOSS;
    const shortSince = Math.min(last.shortSince ?? now, now);
    if (shrunk && now - shortSince < BELIEVED_AFTER) {
      return { whole: false, seen: { ...last, shortSince } };
    }
  }
  return { whole: true, seen: { count, at: now } };
}
