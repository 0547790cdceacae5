import { activatedNames, namesOfArea } from '@preflight/core/airspace';
import type { AirspaceReply } from '@preflight/core/api';
import { destination, passesWithin, type Point, type Ring } from '@preflight/core/geo';
import { grouped } from '@preflight/core/lists';
import { digest, notamToRecord } from '@preflight/core/notams';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import type { UndrawnArea } from '../sources/airspace/features';
import { centreNotams } from './centres';
import { latitudeTest, legsAlong } from './placeIndex';
import { lastingStatus, statusOf } from './status';
import { statesAlong } from './tfrs';

const NEAR_NM = 10;
const PATCH_NM = 0.1;

export function airspaceReplies({ mirrors: { airspace, notam } }: Sources, clock: Clock) {
  const current = airspace.entries.derive(() => {
    const all = airspace.entries.all();
    return {
      drawn: all
        .filter((area) => 'polygon' in area)
        .map((area) => ({ area, mayReach: latitudeTest(area.polygon, 0) })),
      undrawn: all.filter((area): area is UndrawnArea => !('polygon' in area)),
    };
  });

  const activationsByName = notam.entries.derive(() => {
    const notices = centreNotams(notam.entries, /\bACT/, clock());
    return grouped(
      notices.flatMap((one) => [...activatedNames(one.body)].map((name) => [name, one]))
    );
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
      .drawn.filter(({ mayReach }) => mayReach(path))
      .map(({ area }) => area)
      .filter((area) => legs.some((leg) => passesWithin(area, leg, nm)))
      .map((area) => ({ ...area, activations: activationsOf(area.name) }));
  }

  /** An outline can run to thousands of corners, so only a patch around the airport is sent. */
  function overhead(path: Point[]) {
    const corners = [0, 120, 240].map((bearing) => destination(path[0]!, bearing, PATCH_NM));
    const polygon: Ring = corners.map(({ lat, lon }) => [+lat.toFixed(4), +lon.toFixed(4)]);
    return within(path, 0).map((area) => ({ ...area, polygon, holes: undefined }));
  }

  function gap(path: Point[]) {
    const { undrawn } = current();
    const states = undrawn.length > 0 ? statesAlong(legsAlong(path)) : undefined;
    const missing = undrawn.find(({ state }) => !state || states?.has(state));
    return missing && `The outline of ${missing.name} could not be read, and may apply here.`;
  }

  return {
    overAirports: { status, gap, fields, near: overhead, airportsOnly: true },
    along: (route: Point[]): AirspaceReply => ({
      data: within(route, NEAR_NM),
      status: statusOf('airspace', status(), gap(route)),
      ...fields(),
    }),
  };
}
