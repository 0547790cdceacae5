import { decodeMetar, describeMetar, flightCategory, metarToRecord } from '@preflight/core/reports';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { accepted, categoryLine, doubtsOf, linesText } from './lines';

export function toJson(raw: string, now: Instant): object {
  const metar = accepted(decodeMetar(raw, now));
  const { visibility, sky, weather, windShear } = metar.conditions;
  return {
    ...metarToRecord(metar),
    noBetterThan: flightCategory(metar.conditions).noBetterThan,
    visibilityBound: visibility?.bound,
    ceiling: sky?.ceiling ?? 'notReported',
    weather: weather?.map(({ span: _, ...each }) => each),
    windShear: windShear?.map(({ span: _, ...each }) => each),
    rvr: metar.runwayVisualRanges.map(({ span: _, ...range }) => range),
    ...doubtsOf(metar),
  };
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const metar = accepted(decodeMetar(raw, now));
  const lines = [
    categoryLine(flightCategory(metar.conditions)),
    ...describeMetar(metar, wording, now),
  ];
  return `${metar.raw}\n\n${linesText(lines)}`;
}
