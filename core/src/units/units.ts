export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_STATUTE_MILE = 1609.344;
export const METRES_PER_NAUTICAL_MILE = 1852;
export const HPA_PER_INHG = 33.8639;
export const POUNDS_PER_KILOGRAM = 2.20462262;
export const GALLONS_PER_LITRE = 0.264172052;

export const UNIT_CHOICES = {
  /** Up and down: cloud, altitudes, elevations. */
  height: ['ft', 'm'],
  /** Along the ground: runways. */
  length: ['ft', 'm'],
  visibility: ['sm', 'km'],
  wind: ['kt', 'mph', 'km/h'],
  temperature: ['°C', '°F'],
  pressure: ['inHg', 'hPa'],
  weight: ['lb', 'kg'],
  fuel: ['gal', 'L'],
} as const;

export type Quantity = keyof typeof UNIT_CHOICES;
export type Units = { [Q in Quantity]: (typeof UNIT_CHOICES)[Q][number] };

/** The units that every value is kept in. Others are for showing and typing only. */
export const BASE_UNITS: Units = {
  height: 'ft',
  length: 'ft',
  visibility: 'sm',
  wind: 'kt',
  temperature: '°C',
  pressure: 'inHg',
  weight: 'lb',
  fuel: 'gal',
};

/** How values are written for the pilot. */
export interface Wording {
  units: Units;
  /** The airport's IANA zone, for local times. */
  timeZone?: string;
  /** No figure is repeated in a second unit, which helps the eye and clutters the ear. */
  oneUnit?: boolean;
}

const PER_BASE_UNIT: Record<Units[Quantity], number> = {
  ft: 1,
  m: METRES_PER_FOOT,
  sm: 1,
  km: METRES_PER_STATUTE_MILE / 1000,
  kt: 1,
  mph: METRES_PER_NAUTICAL_MILE / METRES_PER_STATUTE_MILE,
  'km/h': METRES_PER_NAUTICAL_MILE / 1000,
  '°C': 1,
  '°F': 1.8,
  inHg: 1,
  hPa: HPA_PER_INHG,
  lb: 1,
  kg: 1 / POUNDS_PER_KILOGRAM,
  gal: 1,
  L: 1 / GALLONS_PER_LITRE,
};

const zeroOf = (unit: Units[Quantity]) => (unit === '°F' ? 32 : 0);

export const fromBaseUnit = (value: number, unit: Units[Quantity]): number =>
  value * PER_BASE_UNIT[unit] + zeroOf(unit);

export const toBaseUnit = (value: number, unit: Units[Quantity]): number =>
  (value - zeroOf(unit)) / PER_BASE_UNIT[unit];
