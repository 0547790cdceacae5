import { activatedNames, namesOfArea } from '@preflight/core/airspace';
import type { AirspaceReply } from '@preflight/core/api';
import { legsOf, passesWithin, type Point } from '@preflight/core/geo';
import { digest, notamToRecord, type Notam } from '@preflight/core/notams';
import { fromIso } from '@preflight/core/time';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { UndrawnArea } from '../sources/airspace/features';
import { centreNotams } from './centres';
import { statusOf } from './status';
import { statesAlong } from './tfrs';

const NEAR_NM = 10;

export function airspaceReplies({ mirrors: { airspace, notam } }: Sources, clock: Clock) {
  const current = airspace.entries.derive(() => {
    const all = airspace.entries.keys().flatMap((name) => airspace.entries.get(name));
    return {
      drawn: all.filter((area) => 'polygon' in area),
      undrawn: all.filter((area): area is UndrawnArea => !('polygon' in area)),
    };
  });

  const activationsByName = notam.entries.derive(() => {
    const byName = new Map<string, Notam[]>();
    for (const one of centreNotams(notam.entries, /\bACT/, clock())) {
      for (const name of activatedNames(one.body)) {
        byName.set(name, [...(byName.get(name) ?? []), one]);
      }
    }
    return byName;
  });

  function activationsOf(areaName: string) {
    const found = namesOfArea(areaName).flatMap((name) => activationsByName().get(name) ?? []);
    return digest([...new Set(found)], clock()).map(notamToRecord);
  }

  /** The data changes only with the charts, so a failed poll does not spoil a copy of this cycle. */
  function copyStatus() {
    const status = airspace.status();
    const ageMs = status.fetchedAt ? Math.abs(clock() - fromIso(status.fetchedAt)) : Infinity;
    return ageMs <= airspace.source.maxAgeMs ? { ...status, errorMessage: null } : status;
  }

  return (route: Point[]): AirspaceReply => {
    const legs = legsOf(route);
    const { drawn, undrawn } = current();
    const states = undrawn.length > 0 ? statesAlong(legs) : undefined;
    const missing = undrawn.find(({ state }) => !state || states?.has(state));
    const gap = missing && `The outline of ${missing.name} could not be read, and may apply here.`;
    return {
      data: drawn
        .filter((area) => legs.some((leg) => passesWithin(area, leg, NEAR_NM)))
        .map((area) => ({ ...area, activations: activationsOf(area.name) })),
      status: statusOf('airspace', copyStatus(), gap),
      activationsRead: notam.status().ok,
    };
  };
}
