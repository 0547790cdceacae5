import type { TfrAreaRecord, TfrRecord } from '../api/tfr';
import { cornersOf } from '../geo';
import { fromIso, toIso, type Instant } from '../time';
import { circleOutline, cornerOutline } from './outline';
import type { Height, Tfr, TfrArea } from './types';

type HeightRecord = TfrAreaRecord['floor'];

const finite = (value?: number) => (Number.isFinite(value) ? value : undefined);
const isoOf = (at?: Instant) => (at !== undefined && Number.isFinite(at) ? toIso(at) : undefined);
const instantOf = (iso?: string | null) => (iso ? fromIso(iso) : undefined);

const heightToRecord = (height?: Height): HeightRecord =>
  height && { ...height, ft: finite(height.ft) ?? null };
export const heightFromRecord = (height: HeightRecord): Height | undefined =>
  height && { ...height, ft: height.ft ?? Infinity };

export function tfrToRecord({ areas, activeFrom, activeTo, ...notice }: Tfr): TfrRecord {
  const [first] = areas;
  return {
    ...notice,
    polygon: first?.polygon ?? [],
    floorFt: finite(first?.floor?.ft),
    ceilingFt: finite(first?.ceiling?.ft),
    activeFrom: isoOf(activeFrom),
    activeTo: isoOf(activeTo),
    areas: areas.map((area) => ({
      ...area,
      polygon: area === first || area.circle ? undefined : area.polygon,
      floor: heightToRecord(area.floor),
      ceiling: heightToRecord(area.ceiling),
      periods: area.periods.map(({ from, to }) => ({ from: isoOf(from), to: isoOf(to) })),
    })),
  };
}

function plainAreas({ polygon, floorFt, ceilingFt, activeFrom, activeTo }: TfrRecord) {
  const area: TfrAreaRecord = {
    polygon: cornerOutline(cornersOf(polygon)),
    floor: typeof floorFt === 'number' ? { ft: floorFt, datum: 'MSL' } : undefined,
    ceiling: ceilingFt ? { ft: ceilingFt, datum: 'MSL' } : undefined,
    periods: [{ from: activeFrom ?? undefined, to: activeTo ?? undefined }],
  };
  return polygon.length >= 3 ? [area] : [];
}

export function tfrFromRecord(record: TfrRecord): Tfr {
  const areas = (record.areas ?? plainAreas(record)).map((area): TfrArea => ({
    ...area,
    polygon: area.polygon ?? (area.circle ? circleOutline(area.circle) : record.polygon),
    floor: heightFromRecord(area.floor),
    ceiling: heightFromRecord(area.ceiling),
    periods: area.periods.map(({ from, to }) => ({
      from: instantOf(from) ?? -Infinity,
      to: instantOf(to) ?? Infinity,
    })),
  }));
  return {
    id: record.id,
    name: record.name,
    region: record.region,
    kind: record.kind ?? 'other',
    reason: record.reason,
    barred: record.barred ?? 'everyone',
    extent: record.extent ?? (areas.length > 0 ? 'drawn' : 'undrawn'),
    areas,
    activeFrom: instantOf(record.activeFrom),
    activeTo: instantOf(record.activeTo),
    text: record.text ?? '',
  };
}
