import type { Frequency } from '../../src/airports/types';

interface SourceFrequency {
  use: string;
  mhz: number;
  sector?: string;
}

/** In the order a departing pilot needs them. Procedure, centre and military entries match none. */
const USES: [RegExp, string][] = [
  [/^(D-)?ATIS$/, 'ATIS'],
  [/\bASOS$/, 'ASOS'],
  [/\bAWOS(-\w+)?$/, 'AWOS'],
  [/^(CD\/P|CD PRE TAXI CLNC|CLEARANCE)$/, 'Clearance'],
  [/^(GND\/P|GROUND)$/, 'Ground'],
  [/^(LCL\/P|TOWER)( IC)?$/, 'Tower'],
  [/^CTAF$/, 'CTAF'],
  [/^UNICOM$/, 'UNICOM'],
  [/^APCH\/P DEP\/P/, 'Approach and departure'],
  [/^(APCH\/P|APPROACH)( IC)?$/, 'Approach'],
  [/^(DEP\/P|DEPARTURE)( IC)?$/, 'Departure'],
];

/** Weather broadcasts may use a VOR's voice channel; everything else is in the civil voice band. */
const inBand = (use: string, mhz: number) =>
  mhz >= (/^A(TIS|.OS)$/.test(use) ? 108 : 118) && mhz < 137;

/** A longer sector description is a list of radials and altitudes that belongs on a chart. */
const LONGEST_NOTE = 24;

const sectorNote = (sector: string) =>
  sector.replace(/\b(NORTH|SOUTH|EAST|WEST|ARR|DEP)\b/g, (word) => word.toLowerCase());

export function pilotFrequencies(all: SourceFrequency[]): Frequency[] {
  return USES.flatMap(([pattern, use]) => {
    const matching = all.filter((entry) => pattern.test(entry.use) && inBand(use, entry.mhz));
    const channels = [...new Set(matching.map(({ mhz }) => mhz))];
    return channels.map((mhz) => {
      const sectors = new Set(
        matching.flatMap((entry) => (entry.mhz === mhz && entry.sector) || [])
      );
      const note = channels.length > 1 && [...sectors].map(sectorNote).join(', ');
      return { use: note && note.length <= LONGEST_NOTE ? `${use} (${note})` : use, mhz };
    });
  });
}
