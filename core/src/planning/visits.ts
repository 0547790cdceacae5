import type { RoutePoint } from '../api';
import { HOUR, type Instant } from '../time';
import {
  decodeSnapshot,
  judge,
  type AirportBriefing,
  type AirportVerdict,
  type Reason,
} from '../verdict';
import type { RouteFlight } from './flight';

/** After a longer stop, the weather on leaving is judged by itself. */
const SHORT_STOP = HOUR;

/** An airport that the flight uses, judged at the time that the flight is there. */
export interface RouteEnd {
  role: 'departure' | 'stop' | 'destination' | 'alternate';
  briefing: AirportBriefing;
  verdict: AirportVerdict;
  at: Instant;
  /** From the departure. The alternate has the destination's. */
  atNm: number;
  /** The pilot has left it, so it no longer counts. */
  behind: boolean;
}

/** In the order of the flight, with the alternate last. */
export function judgeVisits(flight: RouteFlight): RouteEnd[] {
  const { snapshot, request, log, toAlternate, progress } = flight;
  const visit = (role: RouteEnd['role'], { id }: RoutePoint, at: Instant, atNm: number) => {
    const briefing = decodeSnapshot(snapshot.airports.find(({ airport }) => airport.id === id)!);
    return {
      role,
      briefing,
      verdict: judge(briefing, { ...request, at }),
      at,
      atNm,
      behind: false,
    };
  };
  const { firstLeg, state } = progress;
  const onTheWay = log.legs.flatMap((leg, index): RouteEnd[] => {
    const before = log.legs[index - 1];
    const leaves = !before || index === firstLeg || leg.startAt - before.endAt > SHORT_STOP;
    const lands = index === log.legs.length - 1 ? 'destination' : leg.stop && 'stop';
    const behind = index < firstLeg;
    const hasLeft = behind || (index === firstLeg && state === 'underWay');
    const endNm = leg.startNm + leg.distanceNm;
    return [
      ...(leaves
        ? [{ ...visit('departure', leg.from, leg.startAt, leg.startNm), behind: hasLeft }]
        : []),
      ...(lands ? [{ ...visit(lands, leg.to, leg.endAt, endNm), behind }] : []),
    ];
  });
  if (!toAlternate) return onTheWay;
  return [...onTheWay, visit('alternate', toAlternate.to, toAlternate.endAt, log.distanceNm)];
}

/**
 * With the airport's code before each, except a failed source, which is the same at all. What rules
 * out the alternate does not rule out the flight.
 */
export function reasonsAt({ role, briefing, verdict }: RouteEnd): Reason[] {
  const isAlternate = role === 'alternate';
  const name = `${isAlternate ? 'Alternate ' : ''}${briefing.airport.id}`;
  return verdict.reasons.map((reason) => ({
    ...reason,
    level: isAlternate && reason.level === 'NO_GO' ? 'CAUTION' : reason.level,
    text:
      reason.topic === 'source' || (reason.namesPlace && !isAlternate)
        ? reason.text
        : `${name}: ${reason.text}`,
  }));
}
