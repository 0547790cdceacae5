import { startStandin as start, type StandinOptions } from '../../src/standin';
import { reportingFields } from '../../src/standin/fields';

const ALSO_LISTED = ['KSEA', 'EGLL'];

/** Colorado, and one field in fifty elsewhere, whose staggered reports keep the bulk files recent. */
export const sampleFields = () =>
  reportingFields().filter(
    ({ airport, seed }) =>
      airport.region === 'CO' || ALSO_LISTED.includes(airport.id) || seed % 50 === 0
  );

/** Loading every airport takes seconds. A test that needs them passes `fields: reportingFields`. */
export const startStandin = (options: StandinOptions = {}) =>
  start({ fields: sampleFields, ...options });
