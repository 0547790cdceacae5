import { activeSpans, describeHeights, tfrSpan, type Tfr } from '../tfrs';
import { formatZulu, HOUR, spansOverlap, type Instant } from '../time';
import { formatDistance, formatHeight, formatNumber, midSentence, type Wording } from '../units';
import { gravestOf, NEAR_TFR_NM, type Level, type Reason, type ReasonDraft } from '../verdict';
import { activeOnPassing, blocks, passingTime, type Crossing } from './crossings';
import type { NavLog } from './navLog';
import { CLEARANCE_FT, CORRIDOR_NM, type TerrainProfile } from './profile';

/** A restriction that starts this soon after the flight has passed would catch a late departure. */
const DELAY_ALLOWED = 3 * HOUR;

interface PlannedFlight {
  altitudeFt: number;
  log: NavLog;
  wording: Wording;
  now: Instant;
}

function crossingReasons(
  crossing: Crossing,
  { altitudeFt, log, wording, now }: PlannedFlight
): ReasonDraft[] {
  const { area, barred, beside, groundUnknown } = crossing;
  const caution = (text: string): ReasonDraft[] => [{ level: 'CAUTION', text }];
  const where = `${formatDistance(crossing.fromNm)} from departure`;
  const heights = midSentence(describeHeights(area, wording));
  const altitude = formatHeight(altitudeFt, wording.units);

  if (barred === 'drones') return [];
  if (!activeOnPassing(crossing, log)) {
    const { to } = passingTime(crossing, log);
    const [later] = beside ? [] : activeSpans(area, { from: to, to: to + DELAY_ALLOWED });
    if (!later) return [];
    return caution(`A TFR on the route starts at ${formatZulu(later.from, now)}, after you pass.`);
  }
  const what = barred === 'procedure' ? 'an area with special flight rules' : 'an active TFR';
  if (beside) return caution(`The route passes within ${NEAR_TFR_NM} nm of ${what}.`);
  if (barred === 'procedure') return caution(`The route enters ${what}, ${where}.`);
  if (blocks(crossing, altitudeFt, log)) {
    const enters = groundUnknown ? 'may enter' : 'enters';
    const text = `At ${altitude} the route ${enters} ${what}, ${where} (${heights}).`;
    return [{ level: 'NO_GO', text }];
  }
  const side = altitudeFt > crossing.ceilingFt ? 'over' : 'under';
  return caution(
    `The route passes ${side} ${what}, ${where} (${heights}). Stay clear of it in the climb and descent.`
  );
}

/** Whether a notice that bars piloted flight has an area that could not be drawn. */
export const isUnplaced = (tfr: Tfr, { legs }: NavLog): boolean =>
  tfr.extent === 'undrawn' &&
  tfr.barred !== 'drones' &&
  spansOverlap(tfrSpan(tfr), {
    from: legs[0]!.startAt,
    to: legs[legs.length - 1]!.endAt + DELAY_ALLOWED,
  });

/** One reason for each TFR that concerns the flight, from its gravest area. */
export const tfrReasons = (tfrs: Tfr[], crossings: Crossing[], flight: PlannedFlight): Reason[] =>
  tfrs.flatMap((tfr) => {
    const drafts = crossings
      .filter((crossing) => crossing.tfr === tfr)
      .flatMap((crossing) => crossingReasons(crossing, flight));
    if (isUnplaced(tfr, flight.log)) {
      const text = 'The outline of a TFR could not be read, so it may lie on the route.';
      drafts.push({ level: 'INCOMPLETE', text });
    }
    return gravestOf(tfr, drafts).map((reason) => ({ ...reason, key: `route:${reason.key}` }));
  });

export const routeReason = (
  name: string,
  level: Level,
  text: string,
  readFrom?: Pick<Reason, 'source' | 'origin'>
): Reason => ({
  key: `route:${name}`,
  level,
  topic: 'route',
  text,
  ...readFrom,
});

export function terrainGaps({ complete }: TerrainProfile): Reason[] {
  const text = 'Part of the route has no terrain data, so clearance could not be checked there.';
  return complete ? [] : [routeReason('terrain', 'INCOMPLETE', text, { source: 'terrain' })];
}

export function terrainReasons(
  { peak }: TerrainProfile,
  { altitudeFt, wording }: PlannedFlight
): Reason[] {
  if (!peak || altitudeFt >= peak.ft + CLEARANCE_FT) return [];
  const height = (ft: number) => formatHeight(ft, wording.units);
  const isBelow = altitudeFt <= peak.ft;
  const clearance = isBelow ? 'does not clear' : `is less than ${height(CLEARANCE_FT)} above`;
  const text = `${height(altitudeFt)} ${clearance} terrain of ${height(peak.ft)}, ${formatDistance(peak.atNm)} from departure.`;
  return [
    routeReason('clearance', isBelow ? 'NO_GO' : 'CAUTION', text, {
      source: 'terrain',
      origin: `Terrain within ${CORRIDOR_NM} nm of the course`,
    }),
  ];
}

/** A caution and no more, since a stop for fuel may be planned at a waypoint. */
export function fuelReasons({ total }: NavLog, capacityGal: number | undefined): Reason[] {
  if (!total || !capacityGal || total.fuelGal < capacityGal) return [];
  const text = `Cruise alone burns ${formatNumber(total.fuelGal, 1)} gal, and the tanks hold ${formatNumber(capacityGal, 1)} gal. Plan a fuel stop.`;
  return [routeReason('fuel', 'CAUTION', text, { source: 'winds', origin: 'Nav log' })];
}

export function windReasons({ altitudeFt, log, wording }: PlannedFlight): Reason[] {
  const altitude = formatHeight(altitudeFt, wording.units);
  const [tooStrong, missing] = (['wind-too-strong', 'no-wind'] as const).map((problem) =>
    log.legs
      .filter((leg) => leg.problem === problem)
      .map(({ from, to }) => `${from.id} to ${to.id}`)
      .join(', ')
  );
  const readFrom = { source: 'winds', origin: 'Winds aloft' } as const;
  const unflyable = `The wind at ${altitude} is too strong to fly ${tooStrong}.`;
  const stillAir = `No wind is forecast at ${altitude} for ${missing}, so the arrival is judged as in still air.`;
  return [
    ...(tooStrong ? [routeReason('wind', 'NO_GO', unflyable, readFrom)] : []),
    ...(missing ? [routeReason('no-wind', 'NOTE', stillAir, readFrom)] : []),
  ];
}
