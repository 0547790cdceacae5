import {
  decodeTfr,
  describeBarred,
  describeHeights,
  describeReason,
  describeTimes,
  describeValidity,
  tfrTitle,
  tfrToRecord,
  type Tfr,
  type TfrArea,
} from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import { formatNumber, type Wording } from '@preflight/core/units';

function decode(raw: string, now: Instant): Tfr {
  const result = decodeTfr(raw, now);
  if ('refused' in result) throw new Error(result.message);
  return result;
}

/** Heights are as published, beside their datum. A ceiling is null when unlimited or not stated. */
export function toJson(raw: string, now: Instant): object {
  const tfr = decode(raw, now);
  const record = tfrToRecord(tfr);
  return {
    ...record,
    areas: record.areas?.map(({ floor, ceiling, ...area }, index) => ({
      ...area,
      polygon: tfr.areas[index]?.polygon,
      floorFt: floor?.ft ?? null,
      floorDatum: floor?.datum,
      ceilingFt: ceiling?.ft ?? null,
      ceilingDatum: ceiling?.datum,
    })),
  };
}

function outlineText({ circle, polygon }: TfrArea): string {
  const [lat = 0, lon = 0] = circle ? [circle.lat, circle.lon] : (polygon[0] ?? []);
  const position = `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
  return circle
    ? `${formatNumber(circle.radiusNm, 2)} nm around ${position}`
    : `An outline starting at ${position}`;
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const tfr = decode(raw, now);
  return [
    tfrTitle(tfr),
    describeReason(tfr),
    ...tfr.areas.map(
      (area) =>
        `  ${outlineText(area)}. ${describeHeights(area, wording)}. ${describeTimes(area, wording, now)}. ${describeBarred(tfr, area)}.`
    ),
    tfr.areas.length === 0 && `${describeBarred(tfr)}. ${describeValidity(tfr, wording, now)}.`,
    tfr.extent === 'undrawn' && 'It covers an area that could not be drawn: read the notice.',
  ]
    .filter(Boolean)
    .join('\n');
}
