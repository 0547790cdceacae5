/** One direction of a runway. */
export interface RunwayEnd {
  /** "08", "26L". */
  ident: string;
  /** Degrees true. Absent when unknown. */
  headingDeg?: number;
  /** The heading was worked out from the runway's number and the magnetic variation. */
  headingEstimated?: boolean;
}

export interface Runway {
  /** "08/26". Empty when the source has only a length. */
  ident: string;
  lengthFt?: number;
  widthFt?: number;
  surface?: string;
  /** Degrees true, of the first end. */
  headingDeg?: number;
  ends: RunwayEnd[];
  /** A water lane or a helipad, which never counts as the best runway. */
  notForLandplanes?: boolean;
}

export interface Frequency {
  use: string;
  mhz: number;
}

export interface Airport {
  /** Unique in the directory: the ICAO code, or the local identifier of a field without one. */
  id: string;
  icao?: string;
  iata?: string;
  /** The FAA's identifier, such as "DEN" or "1V6". */
  faa?: string;
  name: string;
  city?: string;
  /** The state or province code, such as "CO". */
  region?: string;
  /** ISO 3166 two-letter code. */
  country: string;
  lat: number;
  lon: number;
  elevationFt: number;
  /** IANA zone. */
  timeZone?: string;
  runways: Runway[];
  frequencies: Frequency[];
}

interface AirportAtDistance {
  airport: Airport;
  distanceNm: number;
  bearingDeg: number;
}

export interface AirportDirectory {
  /** The date of the data, which is also its content version. */
  version: string;
  /** The credit that the data's licence asks to be shown. */
  attribution: string;
  size: number;
  /** Every airport, most prominent first. It parses the whole file, so it is not for the phone. */
  all(): Airport[];
  /** By id, ICAO, FAA or IATA code, in that order and in any case. "K1V6" finds 1V6. */
  find(code: string): Airport | undefined;
  /** By code, name or city; best match first. */
  search(query: string, limit?: number): Airport[];
  /** Nearest first. */
  within(centre: { lat: number; lon: number }, radiusNm: number): AirportAtDistance[];
}

/** The content of `data/airports.json`. Its layout is described in `data/README.md`. */
export interface AirportData {
  format: number;
  version: string;
  attribution: string;
  size: number;
  pages: string[];
  index: string;
}
