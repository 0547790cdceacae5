import { implausibleLimits } from '../minimums';
import type { Rule } from '../types';

/** Nearly any weather passes a mistyped minimum, so it must not give a GO. */
export const implausibleMinimums: Rule = ({ minimums, units }) =>
  implausibleLimits(minimums, units).map((limit) => ({
    key: `implausible:${limit}`,
    level: 'INCOMPLETE',
    topic: 'minimums',
    text: `Your ${limit} looks mistyped. Correct it in your minimums.`,
  }));
