import type { Airport, Runway, RunwayEnd } from '../airports/types';
import { toRadians, wrapDegrees } from '../geo';
import {
  activeSpans,
  closesRunwayEnd,
  notamStatus,
  runwayEndKey,
  type Closure,
  type Notam,
} from '../notams';
import type { Wind } from '../reports';
import { spanContains, type Instant, type TimeSpan } from '../time';
import type { AirportBriefing } from './briefing';
import { firstOfEach } from './levels';

export interface EndState {
  runway: Runway;
  end: RunwayEnd;
  closedBy: Notam[];
  /** Notices that close it in part or to some pilots, or report it slippery. */
  limitedBy: Notam[];
}

/** A stretch of time in which no runway notice starts or ends. */
export interface Phase extends TimeSpan {
  /** The notices in force that close something or report a runway's condition. */
  notams: Notam[];
  /** Those of them that only may be in force. They close nothing for certain. */
  inDoubt: Notam[];
  ends: EndState[];
  /** The directory also lists a runway with no number, which no notice can be matched to. */
  hasUnnamed: boolean;
}

interface WindComponents {
  crosswindKt: number;
  gustCrosswindKt?: number;
  /** The most that a wind with a reported range of directions can give. */
  swingCrosswindKt?: number;
  /** Negative for a tailwind. Absent when the wind is variable. */
  headwindKt?: number;
  side?: 'left' | 'right';
}

export interface RunwayWind extends EndState {
  /** Absent when the wind's direction or the runway's heading is unknown. */
  components?: WindComponents;
  best: boolean;
}

export const WORST_USABLE_CODE = 3;

export const landRunways = (airport: Airport): Runway[] =>
  airport.runways.filter((runway) => !runway.notForLandplanes);

export const isOpen = (state: EndState): boolean => state.closedBy.length === 0;

export const hasNoOpenEnd = ({ ends }: Phase): boolean => ends.length > 0 && !ends.some(isOpen);

/** The lowest condition code that a notice reports for a runway. */
export function conditionCode(notam: Notam, runway: Runway): number {
  const keys = runway.ends.map((end) => runwayEndKey(end.ident));
  return notam.runwayConditions
    .filter(({ runwayEnds }) => runwayEnds.some((key) => keys.includes(key)))
    .reduce((lowest, { worstCode = Infinity }) => Math.min(lowest, worstCode), Infinity);
}

function stateOf(runway: Runway, end: RunwayEnd, notams: Notam[], inDoubt: Notam[]): EndState {
  const closes = (notam: Notam) =>
    conditionCode(notam, runway) === 0 ||
    notam.closures.some(
      (closure) => closure.applies === 'closed' && closesRunwayEnd(closure, end.ident)
    );
  const touches = (notam: Notam) =>
    conditionCode(notam, runway) <= WORST_USABLE_CODE ||
    notam.closures.some(
      (closure) =>
        closure.applies !== 'doesNotApply' &&
        runway.ends.some(({ ident }) => closesRunwayEnd(closure, ident))
    );
  const closedBy = notams.filter((notam) => !inDoubt.includes(notam) && closes(notam));
  const limitedBy = notams.filter((notam) => !closedBy.includes(notam) && touches(notam));
  return { runway, end, closedBy, limitedBy };
}

export const mayMatter = ({ subject, applies }: Closure): boolean =>
  applies !== 'doesNotApply' && ['airport', 'runway', 'unknown'].includes(subject);

const concernsLanding = (notam: Notam) =>
  notam.runwayConditions.some(({ worstCode = Infinity }) => worstCode <= WORST_USABLE_CODE) ||
  notam.closures.some(mayMatter);

export function phasesOver({ airport, notams }: AirportBriefing, span: TimeSpan): Phase[] {
  const runways = landRunways(airport);
  const hasUnnamed = runways.some(({ ends }) => ends.length === 0);
  const timed = notams
    .filter(concernsLanding)
    .map((notam) => ({ notam, spans: activeSpans(notam, span, airport) }));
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
    const ends = runways.flatMap((runway) =>
      runway.ends.map((end) => stateOf(runway, end, inForce, inDoubt))
    );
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

function componentsOf(wind: Wind, headingDeg: number | undefined): WindComponents | undefined {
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
  const measured = ends.filter(isOpen).flatMap((state) => {
    const components = componentsOf(wind, state.end.headingDeg);
    return components ? [{ ...state, components }] : [];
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

/** Each land runway at one moment, by the end that a pilot would use. The best comes first. */
export function runwayWinds(briefing: AirportBriefing, at: Instant, wind?: Wind): RunwayWind[] {
  const { ends } = phasesOver(briefing, { from: at, to: at + 1 })[0]!;
  const ranked = wind ? rankOpenEnds(ends, wind) : [];
  const others = ends
    .map((state) => ({ ...state, components: wind && componentsOf(wind, state.end.headingDeg) }))
    .sort(
      (a, b) =>
        Number(isOpen(b)) - Number(isOpen(a)) ||
        (b.components?.headwindKt ?? 0) - (a.components?.headwindKt ?? 0)
    );
  // A calm or variable wind favours no runway.
  const best = ranked[0]?.components.headwindKt === undefined ? undefined : ranked[0];
  const each = firstOfEach([...ranked, ...others], ({ runway }) => runway);
  return each.map((state) => ({ ...state, best: state === best }));
}
