export type * from './types';
export { hazardOfCode, isConvective, isLowLevel } from './hazards';
export { hasHeights, LOW_LEVEL_FT, reaches } from './heights';
export { decodePirep, looksLikePirep } from './pirep';
export * from './reach';
export * from './records';
export { decodeAdvisory, looksLikeAdvisory } from './sigmet';
export * from './plain';
export * from './split';
