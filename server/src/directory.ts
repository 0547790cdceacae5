import { openDirectory, type AirportData } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };

/** As bundled. */
export const airportData: AirportData = data;

/** The one in use, which a published update may replace. */
export let directory = openDirectory(airportData);

export function replaceDirectory(update: AirportData): void {
  directory = openDirectory(update);
}
