import { bandText, type Band, type Bound } from '../reports';
import {
  formatHeight,
  formatNumber,
  formatVisibility,
  formatWindSpeed,
  fromBaseUnit,
  type Units,
} from '../units';
import { MINIMUM_RANGES, type BasicMinimum, type PersonalMinimums } from './minimums';
import type { LimitName, Standing } from './types';

interface Limit {
  label: string;
  minimum: BasicMinimum;
  /** The value must stay above a floor, and below any other limit. */
  floor: boolean;
  format(value: number, units: Units): string;
}

export const LIMITS: Record<LimitName, Limit> = {
  ceiling: { label: 'Ceiling', minimum: 'minCeilingFt', floor: true, format: formatHeight },
  visibility: {
    label: 'Visibility',
    minimum: 'minVisibilitySm',
    floor: true,
    format: formatVisibility,
  },
  wind: { label: 'Wind', minimum: 'maxWindKt', floor: false, format: formatWindSpeed },
  gust: { label: 'Gusts', minimum: 'maxGustKt', floor: false, format: formatWindSpeed },
  crosswind: {
    label: 'Crosswind',
    minimum: 'maxCrosswindKt',
    floor: false,
    format: formatWindSpeed,
  },
};

export const LIMIT_NAMES = Object.keys(LIMITS) as LimitName[];

export interface Amount {
  name: LimitName;
  value: number;
  bound?: Bound;
  /** The value is then the bottom of this band. */
  band?: Band;
}

export const NEAR_SHARE = 0.2;
// Only floating-point error: 30 × sin 30° must equal a limit of 15.
const TOLERANCE = 1e-9;

export function standingOf(
  { name, value, bound, band }: Amount,
  minimums: PersonalMinimums
): Exclude<Standing, 'unknown'> {
  const { floor, minimum } = LIMITS[name];
  if (floor && bound === 'more') return 'clear';
  // Automatic stations report no more than this, so it means "or more".
  if (name === 'visibility' && value >= MINIMUM_RANGES.minVisibilitySm.max) return 'clear';
  const limit = minimums[minimum];
  if (band) {
    if (band.top < limit || (band.under && band.top === limit)) return 'breach';
    return value <= limit && limit > 0 ? 'near' : 'clear';
  }
  const room = floor ? value - limit : limit - value;
  const beyondItsFigure = bound === (floor ? 'less' : 'more') && limit > 0;
  if (room < (beyondItsFigure ? TOLERANCE : -TOLERANCE)) return 'breach';
  return room <= limit * NEAR_SHARE + TOLERANCE ? 'near' : 'clear';
}

const BOUND_WORDS = { more: 'over ', less: 'under ' };

/** A value and its limit as text. A breach gets another decimal rather than look equal. */
export function figuresOf(amount: Amount, minimums: PersonalMinimums, units: Units) {
  const { floor, minimum, format } = LIMITS[amount.name];
  const value = amount.band
    ? bandText(amount.value, amount.band, (one) => format(one, units))
    : (amount.bound ? BOUND_WORDS[amount.bound] : '') + format(amount.value, units);
  const limit = format(minimums[minimum], units);
  if (value !== limit || standingOf(amount, minimums) !== 'breach') return { value, limit };

  const { quantity } = MINIMUM_RANGES[minimum];
  const unit = units[quantity];
  const decimals = quantity === 'visibility' ? 2 : 1;
  const steps = (base: number) => Math.round(fromBaseUnit(base, unit) * 10 ** decimals);
  const text = (count: number) => `${formatNumber(count / 10 ** decimals, decimals)} ${unit}`;
  const [valueSteps, limitSteps] = [steps(amount.value), steps(minimums[minimum])];
  const apart = floor ? Math.min(valueSteps, limitSteps - 1) : Math.max(valueSteps, limitSteps + 1);
  return { value: text(apart), limit: text(limitSteps) };
}

/** Lower is worse. "More than" a figure is better than any figure, and no ceiling is best. */
const rankOf = ({ name, value, bound }: Amount) =>
  LIMITS[name].floor ? Math.min(value, 1e6) + (bound === 'more' ? 1e3 : 0) : -value;

/** Orders the values of one limit. */
export const worseFirst = (a: Amount, b: Amount): number => rankOf(a) - rankOf(b);
