import type { AirspaceRecord } from '@preflight/core/api';
import { z } from 'zod';
import { polygonsSchema } from '../geoJson';

/** A feature whose outline cannot be read. It may lie anywhere in its state. */
export interface UndrawnArea {
  name: string;
  state?: string;
}

export type PublishedArea = AirspaceRecord | UndrawnArea;

const KINDS: Record<string, AirspaceRecord['kind'] | undefined> = {
  P: 'prohibited',
  R: 'restricted',
  MOA: 'moa',
  A: 'alert',
  W: 'warning',
  D: 'danger',
};
const UNLIMITED = '-9998';

const field = z
  .union([z.string(), z.number()])
  .transform((value) => String(value).trim() || undefined)
  .optional()
  .catch(undefined);

const featureSchema = z.object({
  properties: z.record(z.string(), field).catch({}),
  geometry: z.unknown().optional(),
});

type Fields = Record<string, string | undefined>;

function heightOf(fields: Fields, side: 'LOWER' | 'UPPER'): AirspaceRecord['floor'] {
  const [value, unit, code] = ['VAL', 'UOM', 'CODE'].map((part) => fields[`${side}_${part}`]);
  if (side === 'UPPER' && (value === UNLIMITED || code === 'UNLTD')) {
    return { ft: null, datum: 'MSL' };
  }
  const figure = Number(value);
  // A top of nothing is a gap in the data: left out, it counts as unlimited.
  if (!(figure > 0 || (figure === 0 && side === 'LOWER'))) return undefined;
  if (unit === 'FL') return { ft: figure * 100, datum: 'FL' };
  if (unit !== 'FT') return undefined;
  if (code === 'SFC') return { ft: figure, datum: 'AGL' };
  return code === 'MSL' || code === 'STD' ? { ft: figure, datum: 'MSL' } : undefined;
}

export function areasOf(feature: unknown): PublishedArea[] {
  const { properties: fields = {}, geometry } = featureSchema.safeParse(feature).data ?? {};
  const { NAME: name = 'Unnamed area', TYPE_CODE = '', GMTOFFSET, DST_CODE } = fields;
  const polygons = polygonsSchema.safeParse(geometry).data;
  if (!polygons) return [{ name, state: fields.STATE }];
  const area = {
    name,
    place: fields.CITY,
    kind: KINDS[TYPE_CODE] ?? KINDS[/^[A-Z](?=-\d)|\bMOA\b/.exec(name)?.[0] ?? ''] ?? 'other',
    floor: heightOf(fields, 'LOWER'),
    ceiling: heightOf(fields, 'UPPER'),
    hours: fields.TIMESOFUSE,
    // No U.S. area keeps UTC, so a zero is a blank.
    utcOffsetHours: (Math.abs(Number(GMTOFFSET)) <= 12 && Number(GMTOFFSET)) || undefined,
    daylightTime: DST_CODE === undefined ? undefined : DST_CODE === '1',
    agency: fields.CONT_AGENT,
  };
  return polygons.map((shape) => ({ ...area, ...shape }));
}
