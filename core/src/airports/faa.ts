import type { Airport } from './types';

/** The U.S. and its territories. */
const FAA_COUNTRIES = new Set(['US', 'PR', 'VI', 'GU', 'MP', 'AS', 'UM']);

export const isUnderFaa = ({ country }: Airport): boolean => FAA_COUNTRIES.has(country);
