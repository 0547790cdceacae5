import { createRequire } from 'node:module';

// magvar ships no types.
const { magvar } = createRequire(import.meta.url)('magvar') as {
  magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
};

/** East positive, on the data's own date so that every build gives the same file. */
export const variationAt = (lat: number, lon: number, date: string): number =>
  magvar(lat, lon, 0, new Date(date));

/** To about ten metres. */
export const roundDegrees = (degrees: number): number => Number(degrees.toFixed(4));
