declare module 'magvar' {
  /** Degrees, east positive. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date): number;
}
