import type { Airport, Runway, RunwayEnd } from '../airports/types';
import { toRadians, wrapDegrees } from '../geo';
import {
  activeSpans,
  isOfTheField,
  namesRunwayEnd,
  notamStatus,
  scheduleSpans,
  surfaceIn,
  WORST_USABLE_CODE,
  type Closure,
  type Notam,
  type RunwayCondition,
  type RunwayScope,
} from '../notams';
import type { Note, Report, Wind } from '../reports';
import { nightSpans } from '../sun';
import { spanContains, type TimeSpan } from '../time';
import type { AirportBriefing } from './briefing';

export interface EndState {
  runway: Runway;
  end: RunwayEnd;
  closedBy: Notam[];
  /** Notices that close it in part or to some pilots, report it slippery, or are not understood. */
  limitedBy: Notam[];
}

/** A stretch of time in which no runway notice starts or ends. */
export interface RunwayPeriod extends TimeSpan {
  /** The notices in force that close something, report a slippery runway or have unread words. */
  notams: Notam[];
  /** Those of them that only may be in force. They close nothing for certain. */
  inDoubt: Notam[];
  ends: EndState[];
  /** The directory also lists a runway with no number, which no notice can be matched to. */
  hasUnnamed: boolean;
}

export interface WindComponents {
  crosswindKt: number;
  gustCrosswindKt?: number;
  /** The most that a wind with a reported range of directions can give. */
  swingCrosswindKt?: number;
  /** Negative for a tailwind. Absent when the wind is variable. */
  headwindKt?: number;
  side?: 'left' | 'right';
}

const isGliderOrUltralight = ({ ident }: Runway) => /\d[GU]\b/.test(ident);

/** Glider and ultralight strips count only at a field that has nothing else. */
export function landRunways(airport: Airport): Runway[] {
  const runways = airport.runways.filter((runway) => !runway.notForLandplanes);
  return runways.every(isGliderOrUltralight)
    ? runways
    : runways.filter((one) => !isGliderOrUltralight(one));
}

export const isOpen = (state: EndState): boolean => state.closedBy.length === 0;

export const hasNoOpenEnd = ({ ends }: RunwayPeriod): boolean =>
  ends.length > 0 && !ends.some(isOpen);

export const isSlippery = ({ worstCode = Infinity }: RunwayCondition): boolean =>
  worstCode <= WORST_USABLE_CODE;

export const mayMatter = (closure: Closure): boolean =>
  closure.applies !== 'doesNotApply' && isOfTheField(closure);

export const snowClosureIn = ({ notes, remarks }: Report): Note | undefined =>
  [...notes, ...remarks].find(({ kind }) => kind === 'closedBySnow');

const isUnnamed = (scope: RunwayScope) => scope.runwayEnds.length === 0 && !scope.allRunways;

/** How surely a notice means this runway. "RWY CLSD" is sure only where there is one. */
export function reachOf(
  scope: RunwayScope,
  runway: Runway,
  airport: Airport
): 'sure' | 'maybe' | undefined {
  const isNamed = isUnnamed(scope) || runway.ends.some(({ ident }) => namesRunwayEnd(scope, ident));
  if (!isNamed) return undefined;
  const surface = scope.surface && surfaceIn(runway.surface ?? '');
  if (scope.surface === 'unpaved' && surface === 'paved') return undefined;
  const isOneOfSeveral = isUnnamed(scope) && landRunways(airport).length > 1;
  return surface !== scope.surface || isOneOfSeveral ? 'maybe' : 'sure';
}

type Place = Pick<EndState, 'runway' | 'end'>;

function closes({ closures, runwayConditions }: Notam, { runway, end }: Place, airport: Airport) {
  const isMeant = (scope: RunwayScope) => reachOf(scope, runway, airport) === 'sure';
  return (
    runwayConditions.some((one) => one.worstCode === 0 && isMeant(one)) ||
    closures.some(
      (one) =>
        one.applies === 'closed' &&
        (one.subject === 'airport' ||
          (one.subject === 'runway' &&
            isMeant(one) &&
            (isUnnamed(one) || namesRunwayEnd(one, end.ident))))
    )
  );
}

const limitedRunwaysOf = ({ closures, runwayConditions, unread }: Notam): RunwayScope[] => [
  ...runwayConditions.filter(isSlippery),
  ...closures.filter(mayMatter),
  ...unread.flatMap(({ runways }) => runways ?? []),
];

const holdsThroughout = ({ unread, runwayConditions }: Notam) =>
  unread.length > 0 || runwayConditions.some(isSlippery);

const concernsLanding = (notam: Notam) => holdsThroughout(notam) || notam.closures.some(mayMatter);

const endsOfBriefing = new WeakMap<AirportBriefing, EndState[]>();

/** Each land runway's ends, with every notice that closes or limits them at any time. */
function endsOf(briefing: AirportBriefing): EndState[] {
  const { airport, notams } = briefing;
  const ends =
    endsOfBriefing.get(briefing) ??
    landRunways(airport).flatMap((runway) =>
      runway.ends.map((end) => ({
        runway,
        end,
        closedBy: notams.filter((one) => closes(one, { runway, end }, airport)),
        limitedBy: notams.filter(
          (one) =>
            concernsLanding(one) &&
            limitedRunwaysOf(one).some((scope) => reachOf(scope, runway, airport))
        ),
      }))
    );
  endsOfBriefing.set(briefing, ends);
  return ends;
}

/** Every notice that closes this end, whenever it is in force. */
export const closersOf = ({ end }: Place, briefing: AirportBriefing): Notam[] =>
  endsOf(briefing).find((one) => one.end === end)?.closedBy ?? [];

function stateOf(ever: EndState, notams: Notam[], inDoubt: Notam[]): EndState {
  const closedBy = ever.closedBy.filter((one) => notams.includes(one) && !inDoubt.includes(one));
  const limitedBy = ever.limitedBy.filter((one) => notams.includes(one) && !closedBy.includes(one));
  return { runway: ever.runway, end: ever.end, closedBy, limitedBy };
}

/** The parts of `span` in which a closure binds: at night, outside the opening hours, or throughout. */
function bindingSpans(
  { onlyFor, openHours }: Closure,
  span: TimeSpan,
  airport: Airport
): TimeSpan[] {
  if (onlyFor === 'night') return nightSpans(airport, span);
  if (!openHours || openHours.problem) return [span];
  const open = scheduleSpans(openHours, span, airport);
  return [...open, { from: span.to }]
    .map(({ from }, at) => ({ from: open[at - 1]?.to ?? span.from, to: from }))
    .filter(({ from, to }) => from < to);
}

/** A notice's closures that bind at some time in `span`. One may be for the night and another not. */
export const closuresIn = ({ closures }: Notam, span: TimeSpan, airport: Airport): Closure[] =>
  closures.filter((one) => mayMatter(one) && bindingSpans(one, span, airport).length > 0);

const spansOf = (notam: Notam, span: TimeSpan, airport: Airport) =>
  activeSpans(notam, span, airport).flatMap((active) =>
    holdsThroughout(notam)
      ? active
      : notam.closures.filter(mayMatter).flatMap((one) => bindingSpans(one, active, airport))
  );

export function runwayPeriodsOver(briefing: AirportBriefing, span: TimeSpan): RunwayPeriod[] {
  const { airport, notams } = briefing;
  const runways = landRunways(airport);
  const hasUnnamed = runways.some(({ ends }) => ends.length === 0);
  const timed = notams
    .filter(concernsLanding)
    .map((notam) => ({ notam, spans: spansOf(notam, span, airport) }));
  const edges = timed.flatMap(({ spans }) => spans.flatMap(({ from, to }) => [from, to]));
  const cuts = [...new Set([span.from, span.to, ...edges])].sort((a, b) => a - b);

  return cuts.slice(1).map((to, index) => {
    const from = cuts[index]!;
    const inForce = timed
      .filter(({ spans }) => spans.some((active) => spanContains(active, from)))
      .map(({ notam }) => notam);
    const inDoubt = inForce.filter(
      (notam) => notamStatus(notam, from, airport).state === 'possiblyInForce'
    );
    const ends = endsOf(briefing).map((ever) => stateOf(ever, inForce, inDoubt));
    return { from, to, notams: inForce, inDoubt, ends, hasUnnamed };
  });
}

const across = (offsetDeg: number) => Math.abs(Math.sin(toRadians(offsetDeg)));

function widestAcross([from, to]: [number, number], headingDeg: number): number {
  const passesAbeam = [90, 270].some(
    (abeam) => wrapDegrees(headingDeg + abeam - from) <= wrapDegrees(to - from)
  );
  return passesAbeam ? 1 : Math.max(across(from - headingDeg), across(to - headingDeg));
}

export function componentsOf(
  wind: Wind,
  headingDeg: number | undefined
): WindComponents | undefined {
  const { directionDeg, speedKt, gustKt, variesDeg } = wind;
  if (directionDeg === 'VRB' || speedKt === 0) {
    return { crosswindKt: speedKt, gustCrosswindKt: gustKt };
  }
  if (directionDeg === undefined || headingDeg === undefined) return undefined;
  const offset = wrapDegrees(directionDeg - headingDeg);
  return {
    crosswindKt: speedKt * across(offset),
    gustCrosswindKt: gustKt && gustKt * across(offset),
    swingCrosswindKt: variesDeg && speedKt * widestAcross(variesDeg, headingDeg),
    headwindKt: speedKt * Math.cos(toRadians(offset)),
    side: offset < 180 ? 'right' : 'left',
  };
}

type Measured = EndState & { components: WindComponents };

const hasTailwind = ({ components }: Measured) => (components.headwindKt ?? 0) < -1e-9;

/** The open runway ends whose crosswind is known, best first. */
export function rankOpenEnds(ends: EndState[], wind: Wind): Measured[] {
  const measured = ends.filter(isOpen).flatMap(({ runway, end, closedBy, limitedBy }) => {
    const components = componentsOf(wind, end.headingDeg);
    return components ? { runway, end, closedBy, limitedBy, components } : [];
  });
  // The two ends of a runway may be published a degree off reciprocal; the one into wind counts.
  const intoWind = measured.filter(
    (state) =>
      !hasTailwind(state) ||
      !measured.some((other) => other.runway === state.runway && !hasTailwind(other))
  );
  const millionths = ({ components }: Measured) => Math.round(components.crosswindKt * 1e6);
  return intoWind.sort(
    (a, b) =>
      millionths(a) - millionths(b) ||
      a.limitedBy.length - b.limitedBy.length ||
      (b.runway.lengthFt ?? 0) - (a.runway.lengthFt ?? 0)
  );
}
