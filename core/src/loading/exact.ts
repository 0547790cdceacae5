import Decimal from 'decimal.js';

/** Wide enough that no sum or product of typed figures is rounded. */
export const Exact = Decimal.clone({ precision: 100 });
export type Exact = Decimal;
