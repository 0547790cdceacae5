export { openDirectory } from './directory';
export type * from './types';
export { airportDataSchema } from './verify';
