import data from '../../data/airports.json';
import { openDirectory } from '../../src/airports';

export const NOW = Date.parse('2027-01-06T15:00:00Z');
export const directory = openDirectory(data);

export const bulletin = (rows, run = '061200', valid = '061800', use = '1400-2100') =>
  [
    `DATA BASED ON ${run}Z`,
    `VALID ${valid}Z   FOR USE ${use}Z. TEMPS NEG ABV 24000`,
    '',
    'FT  3000    6000    9000   12000   18000   24000  30000  34000  39000',
    ...rows,
  ].join('\n');

export const windsRecord = (rows) => ({
  raw: bulletin(rows),
  basedOn: '2027-01-06T12:00:00.000Z',
  sites: [{ id: 'AAA', lat: 38.3, lon: -97.5 }],
});
