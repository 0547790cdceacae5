import { cornersOf, distanceNm, proximityTo, type Point } from '../geo';
import type { TimeSpan } from '../time';
import { circleOutline, cornerOutline } from './outline';
import { groupBySchedule, type TextAreas } from './text/areas';
import type { Figure } from './text/figure';
import type { Height, TfrArea } from './types';
import type { XmlAreaGroup } from './xml';

/** The FAA writes "unlimited" as FL910 or FL999. */
const UNLIMITED_FROM_FT = 91_000;
const SAME_OUTLINE_NM = 0.5;

function readHeight(amount?: number, unit?: string, code?: string): Height | undefined {
  if (amount === undefined || (unit !== 'FT' && unit !== 'FL')) return undefined;
  const ft = unit === 'FL' ? amount * 100 : amount;
  if (ft >= UNLIMITED_FROM_FT) return { ft: Infinity, datum: 'MSL' };
  if (ft === 0) return { ft, datum: 'AGL' };
  return { ft, datum: unit === 'FL' ? 'FL' : code === 'HEI' ? 'AGL' : 'MSL' };
}

type Vertex = XmlAreaGroup['abdMergedArea'][number]['Avx'][number];

const placeOf = ({ geoLat: lat, geoLong: lon }: Vertex): Point[] =>
  lat === undefined || lon === undefined ? [] : [{ lat, lon }];

/** The FAA's finished outlines. A lone circle is redrawn, because theirs cuts inside it. */
function readFigures(group: XmlAreaGroup): Figure[] {
  const outlines = group.abdMergedArea.map(({ Avx }) => Avx.flatMap(placeOf));
  const [only, ...others] = group.aseShapes.flatMap(({ Abd }) => Abd.flatMap(({ Avx }) => Avx));
  const [centre] = only ? placeOf(only) : [];
  const radiusNm = only?.uomRadiusArc === 'NM' && only.codeType === 'CIR' && only.valRadiusArc;
  if (centre && radiusNm && others.length === 0) {
    const onCircle = (corner: Point) => Math.abs(distanceNm(centre, corner) / radiusNm - 1) < 0.02;
    const circle = { ...centre, radiusNm };
    if (outlines[0]?.[0] && outlines.flat().every(onCircle)) {
      return [{ circle, polygon: circleOutline(circle) }];
    }
  }
  return outlines
    .map((corners) => ({ polygon: cornerOutline(corners) }))
    .filter(({ polygon }) => polygon.length >= 3);
}

function readTimings({ aseTFRArea: area }: XmlAreaGroup, validity: TimeSpan) {
  const days = area.dayCode.map((day) => day.slice(0, 3).toUpperCase());
  const dayList = days.length === 0 || days.includes('DAI') ? 'DLY' : days.join(' ');
  // Only the time of day counts: the dates beside it are left over from other notices.
  const clock = (iso?: string) =>
    /T(\d\d):(\d\d)/
      .exec(iso ?? '')
      ?.slice(1)
      .join('');
  return groupBySchedule(
    area.ScheduleGroup.map(({ dateEffective, dateExpire, isTimeSeparate, startTime, endTime }) => {
      const span = { from: dateEffective ?? validity.from, to: dateExpire ?? validity.to };
      const hours = isTimeSeparate === 'TRUE' ? [clock(startTime), clock(endTime)] : [];
      return {
        span: span.from < span.to ? span : validity,
        schedule: hours[0] && hours[1] ? `${dayList} ${hours.join('-')}` : undefined,
      };
    })
  );
}

const liesWithin = (inner: Figure, outer: Figure) =>
  cornersOf(inner.polygon).every((at) => proximityTo(outer, at).distanceNm < SAME_OUTLINE_NM);

function readGroup(group: XmlAreaGroup, validity: TimeSpan, fromText: TfrArea[]): TfrArea[] {
  const area = group.aseTFRArea;
  const floor = readHeight(area.valDistVerLower, area.uomDistVerLower, area.codeDistVerLower);
  const ceiling = readHeight(area.valDistVerUpper, area.uomDistVerUpper, area.codeDistVerUpper);
  const timings = readTimings(group, validity);

  return readFigures(group).flatMap((figure) => {
    // A ceiling of 0 is a blank. What the file leaves blank, its text may still say.
    const matches =
      ceiling?.ft && timings.length > 0
        ? []
        : fromText.filter((other) => liesWithin(figure, other) && liesWithin(other, figure));
    const match = matches.length === 1 ? matches[0] : undefined;
    const heights = ceiling?.ft
      ? { floor, ceiling }
      : { floor: match?.floor, ceiling: match?.ceiling };
    const stated = [{ periods: match?.periods ?? [validity], schedule: match?.schedule }];
    return (timings.length > 0 ? timings : stated).map((timing) => ({
      ...figure,
      ...heights,
      ...timing,
    }));
  });
}

/** The file's areas; or those of its text, where the file has drawn fewer. */
export function readXmlAreas(
  groups: XmlAreaGroup[],
  validity: TimeSpan,
  text: TextAreas
): TextAreas {
  const drawn = groups.map((group) => readGroup(group, validity, text.areas));
  const areas = drawn.flat();
  if (areas.length > 0 && drawn.every((ofGroup) => ofGroup.length > 0)) {
    return { areas, complete: true };
  }
  if (text.areas.length > areas.length) return text;
  const defined = groups.some(({ aseShapes }) => aseShapes.length > 0);
  return { areas, complete: !defined && text.complete };
}
