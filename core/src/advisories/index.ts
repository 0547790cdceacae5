export type * from './types';
export { hazardOfCode, isConvective } from './hazards';
export { reaches } from './heights';
export { decodePirep, looksLikePirep } from './pirep';
export * from './reach';
export * from './records';
export { decodeAdvisory, looksLikeAdvisory } from './sigmet';
export { MAX_ADVISORY_CHARS } from './text';
export * from './plain';
