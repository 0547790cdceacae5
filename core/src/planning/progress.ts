import type { RoutePoint } from '../api';
import type { Instant } from '../time';
import { hopsOf, type NavLog } from './navLog';

/** Where a flight stands. Only the take-offs and landings that the pilot gives change it. */
export interface Progress {
  state: 'planned' | 'underWay' | 'atStop' | 'landed';
  /** The last take-off or landing. */
  last?: { airport: RoutePoint; at: Instant };
  /** Where the next one will be. */
  next: RoutePoint;
  /** The first leg after the last landing. Those before it no longer count. */
  firstLeg: number;
  /** The leg that the clock puts the flight on, which never passes the next landing. */
  currentLeg: number;
}

/** `times` are those of each take-off and landing so far, in turn. */
export function progressOf(log: NavLog, times: Instant[], now: Instant): Progress {
  const hops = hopsOf(log);
  const airports = hops.flatMap((legs) => [legs[0]!.from, legs[legs.length - 1]!.to]);
  const count = Math.min(times.length, airports.length);
  const legs = hops[Math.floor(count / 2)] ?? hops[hops.length - 1]!;
  const onGround = count === 0 ? 'planned' : count < airports.length ? 'atStop' : 'landed';
  const current = legs.find(({ endAt }) => now < endAt) ?? legs[legs.length - 1]!;
  return {
    state: count % 2 === 1 ? 'underWay' : onGround,
    last: count > 0 ? { airport: airports[count - 1]!, at: times[count - 1]! } : undefined,
    next: airports[count] ?? airports[0]!,
    firstLeg: log.legs.indexOf(legs[0]!),
    currentLeg: log.legs.indexOf(current),
  };
}
