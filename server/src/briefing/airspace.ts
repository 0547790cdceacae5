import { activatedNames, namesOfArea } from '@preflight/core/airspace';
import type { AirspaceReply } from '@preflight/core/api';
import { passesWithin, type Point } from '@preflight/core/geo';
import { digest, notamToRecord, type Notam } from '@preflight/core/notams';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { UndrawnArea } from '../sources/airspace/features';
import { centreNotams } from './centres';
import { lastingStatus, statusOf } from './status';
import { legsAlong, statesAlong } from './tfrs';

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

  const status = () => statusOf('airspace', lastingStatus(airspace, clock()));
  const fields = () => ({ activationsRead: notam.status().ok });

  function within(path: Point[], nm: number) {
    const legs = legsAlong(path);
    return current()
      .drawn.filter((area) => legs.some((leg) => passesWithin(area, leg, nm)))
      .map((area) => ({ ...area, activations: activationsOf(area.name) }));
  }

  function gap(path: Point[]) {
    const { undrawn } = current();
    const states = undrawn.length > 0 ? statesAlong(legsAlong(path)) : undefined;
    const missing = undrawn.find(({ state }) => !state || states?.has(state));
    return missing && `The outline of ${missing.name} could not be read, and may apply here.`;
  }

  return {
    overAirports: { status, gap, fields, near: (at: Point[]) => within(at, 0), airportsOnly: true },
    along: (route: Point[]): AirspaceReply => ({
      data: within(route, NEAR_NM),
      status: statusOf('airspace', status(), gap(route)),
      ...fields(),
    }),
  };
}
