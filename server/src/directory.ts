import { openDirectory, type AirportData } from '@preflight/core/airports';
import data from '@preflight/core/data/airports.json' with { type: 'json' };

export const airportData: AirportData = data;
export const directory = openDirectory(airportData);
