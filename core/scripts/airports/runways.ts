import type { Runway } from '../../src/airports/types';
import { bearingDeg, distanceNm } from '../../src/geo';
import { oppositeEnd } from '../../src/notams/meaning/runways';

export interface SourceEnd {
  ident: string;
  trueHeadingDeg?: number;
  lat?: number;
  lon?: number;
}

export interface SourceRunway {
  ends: SourceEnd[];
  lengthFt?: number;
  widthFt?: number;
  surface?: string;
}

const FEET_PER_NM = 6076;
const AGREEMENT_DEG = 5;
/** A runway number is rounded, shifted for parallels, and lags magnetic drift. */
const NUMBER_TOLERANCE_DEG = 30;
/** Anything shorter is a pad. */
const SHORTEST_RUNWAY_FT = 200;

const SURFACES: [RegExp, string][] = [
  [/^(ASPH|PEM|PFC)/, 'Asphalt'],
  [/^CONC/, 'Concrete'],
  [/^(TURF|GRASS|SOD)/, 'Grass'],
  [/^(GRVL|GRAVEL)/, 'Gravel'],
  [/^(DIRT|CALICHE)/, 'Dirt'],
  [/^(TRTD|TREATED|OIL)/, 'Treated'],
  [/^(ALUM|METAL|STEEL|PSP)/, 'Metal'],
  [/^WATER/, 'Water'],
  [/^MATS/, 'Mats'],
  [/^SAND/, 'Sand'],
  [/^SNOW/, 'Snow'],
  [/^CORAL/, 'Coral'],
];

function surfaceName(surface = ''): string | undefined {
  const parts = surface.toUpperCase().split(/[-/]/);
  const names = parts.flatMap((part) => SURFACES.find(([code]) => code.test(part))?.[1] ?? []);
  return names.map((name, at) => (at ? name.toLowerCase() : name)).join(' and ') || undefined;
}

const angleBetween = (a: number, b: number) => Math.abs(((a - b + 900) % 360) - 180);

/** The direction that an end's number names: "09L" is 90, and a military strip's "162" is 162. */
function numberedDeg(ident: string): number | undefined {
  const digits = /^\d+/.exec(ident)?.[0] ?? '';
  const degrees = Number(digits) * (digits.length === 3 ? 1 : 10);
  return degrees > 0 && degrees <= 360 ? degrees : undefined;
}

function statedHeading([first, second]: SourceEnd[]): number | undefined {
  const forward = first?.trueHeadingDeg;
  const back = second?.trueHeadingDeg;
  if (back === undefined) return forward;
  if (forward === undefined) return back + 180;
  return angleBetween(forward, back + 180) <= AGREEMENT_DEG ? forward : undefined;
}

/** From the positions of both ends, if they lie about a runway's length apart. */
function measuredHeading({ ends, lengthFt = 0 }: SourceRunway): number | undefined {
  const [from, to] = ends.flatMap(({ lat, lon }) => (lat && lon ? { lat, lon } : []));
  if (!from || !to) return undefined;
  const fits = Math.abs(distanceNm(from, to) * FEET_PER_NM - lengthFt) < lengthFt / 4;
  return fits ? bearingDeg(from, to) : undefined;
}

function headingOf(runway: SourceRunway, variationDeg: number) {
  const ident = runway.ends[0]?.ident ?? '';
  const numbered = numberedDeg(ident);
  const fromNumber = numbered && numbered + (ident.endsWith('T') ? 0 : variationDeg);
  const stated = statedHeading(runway.ends);
  const measured = measuredHeading(runway);
  const disagree =
    stated !== undefined &&
    measured !== undefined &&
    angleBetween(stated, measured) > AGREEMENT_DEG;
  // Near the poles runways are numbered from true north, not always with a T.
  const fitsNumber = (deg: number) =>
    !numbered ||
    [numbered, fromNumber].some((named = 0) => angleBetween(deg, named) <= NUMBER_TOLERANCE_DEG);
  const known = (disagree ? [measured, stated] : [stated, measured]).find(
    (deg) => deg !== undefined && fitsNumber(deg)
  );
  const deg = known ?? fromNumber;
  if (deg === undefined) return {};
  return { headingDeg: Math.round(deg + 360) % 360 || 360, estimated: known === undefined };
}

/** "9" as "09". A source that lists only "09L" still describes runway 09L/27R. */
function endIdents(ends: SourceEnd[]): string[] {
  const idents = ends.map(({ ident }) =>
    ident
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .replace(/^\d(?!\d)/, '0$&')
  );
  const only = idents.join('/');
  return /^(0[1-9]|[12]\d|3[0-6])[LRCT]?$/.test(only) ? [only, oppositeEnd(only)] : idents;
}

/** `variationDeg` is east positive. */
export function toRunway(source: SourceRunway, variationDeg: number): Runway {
  const idents = endIdents(source.ends);
  const ident = idents.join('/');
  const surface = surfaceName(source.surface);
  const lengthFt = source.lengthFt || undefined;
  const pad = /^[HB]/.test(ident) || (lengthFt ?? Infinity) < SHORTEST_RUNWAY_FT;
  const { headingDeg, estimated } = headingOf(pad ? { ends: [] } : source, variationDeg);
  return {
    ident,
    lengthFt,
    widthFt: source.widthFt || undefined,
    surface,
    headingDeg,
    ends: idents.map((end) => ({ ident: end, headingEstimated: estimated })),
    notForLandplanes: pad || surface === 'Water' || (!surface && /\dW/.test(ident)),
  };
}
