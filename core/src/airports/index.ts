export { openDirectory } from './directory';
export { isUnderFaa } from './faa';
export type * from './types';
export { airportDataSchema } from './verify';
