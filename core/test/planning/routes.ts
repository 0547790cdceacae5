import { airportPoint, briefRoute, resolvePoints, routeSnapshotSchema } from '../../src/planning';
import { snapshotFromTexts } from '../../src/sources';
import { decodeTfr, tfrToRecord } from '../../src/tfrs';
import { toIso } from '../../src/time';
import { BASE_UNITS } from '../../src/units';
import { DEFAULT_MINIMUMS } from '../../src/verdict';
import { directory, NOW, windsRecord } from './fixtures';

// Wichita to Salina: 69 nm, almost due north, with a tailwind that is best at 9,000 ft.
const WINDS = 'AAA 1810 1820+04 1830-03 1820-09 3620-25';
export const FAIR = '35005KT P6SM SKC';
export const ok = (source, data) => ({ data, status: { source, ok: true, fetchedAt: toIso(NOW) } });
export const failed = (source) => ({
  data: [],
  status: { source, ok: false, errorMessage: 'Down.' },
});
export const ground = (step) =>
  ok('terrain', [Array.from({ length: 69 }, (_, index) => step(index))]);

export const tfr = (
  heights,
  { at = '381300N0973200W', who = 'ACFT', times = '2701060000-2701070000' } = {}
) =>
  ok('tfr', [
    tfrToRecord(
      decodeTfr(
        `!FDC 7/0300 ZKC KS..AIRSPACE MIDWAY, KS..${who} OPS ARE PROHIBITED WI AN AREA DEFINED AS 5NM RADIUS OF ${at} ${heights}. ${times}`,
        NOW
      )
    ),
  ]);

export function snapshotOf({
  altitudeFt = 9000,
  tasKt = 120,
  departAt = NOW,
  ends = ['KICT', 'KSLN'],
  via = [],
  forecasts = {},
  notams = {},
  route = {},
  ...sources
} = {}) {
  const ids = [ends[0], ...via, ends[1]];
  const weather = (id) => ({
    metar: `${id} 061453Z 35005KT 10SM CLR 05/M05 A3001`,
    notams: notams[id],
    taf:
      forecasts[id] === null ? undefined : `TAF ${id} 061120Z 0612/0712 ${forecasts[id] ?? FAIR}`,
  });
  return routeSnapshotSchema.parse({
    version: 1,
    takenAt: toIso(NOW),
    route: {
      id: 'r',
      points: ids,
      aircraftId: 'a',
      departAt: toIso(departAt),
      altitudeFt,
      tasKt,
      ...route,
    },
    points: resolvePoints(ids, directory, []).points,
    alternate: route.alternate && airportPoint(directory.find(route.alternate)),
    aircraft: { tail: 'N100PF', fuelBurnGph: 9, climbFpm: 1500 },
    airports: [...new Set(ids.concat(route.alternate ?? []))].map((id) =>
      snapshotFromTexts(directory.find(id), weather(id), NOW)
    ),
    tfr: ok('tfr', []),
    winds: ok('winds', [windsRecord([WINDS])]),
    terrain: ok(
      'terrain',
      ids.slice(1).map(() => [[1200, 1500]])
    ),
    ...sources,
  });
}

export const options = { minimums: DEFAULT_MINIMUMS, units: BASE_UNITS, now: NOW };
export const brief = (changes?, request?) =>
  briefRoute(snapshotOf(changes), { ...options, ...request });
export const skipped = ({ altitudes }) =>
  Object.fromEntries(
    altitudes.options
      .filter(({ rank }) => !rank)
      .map((option) => [option.altitudeFt, option.skipped.join()])
  );
