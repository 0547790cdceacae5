import { brief } from '../../src/briefing';
import { documentOf } from '../../src/export';
import { resolvePoints } from '../../src/planning';
import { snapshotFromTexts } from '../../src/sources';
import { toIso } from '../../src/time';
import { directory } from '../planning/fixtures';
import { NOW, requestOf, snapshotOf } from '../verdict/cases';

const documentFor = (snapshot, { demo, ...request } = {}) =>
  documentOf(brief(snapshot, requestOf(request)), { demo });

export const airportDocument = (given?, options?) => documentFor(snapshotOf(given), options);

const reply = (source, data) => ({ data, status: { source, ok: true, fetchedAt: toIso(NOW) } });

/** Wichita to Salina, leaving now, with low cloud forecast at both and no winds aloft. */
export function routeDocument(options?) {
  const points = ['KICT', 'KSLN'];
  const weather = (id) => ({
    metar: `${id} 101453Z 35005KT 10SM CLR 05/M05 A3001`,
    taf: `TAF ${id} 101120Z 1012/1112 35005KT P6SM BKN012`,
  });
  const snapshot = {
    version: 1,
    takenAt: toIso(NOW),
    route: { id: 'r', points, aircraftId: 'a', departAt: toIso(NOW), altitudeFt: 5500, tasKt: 120 },
    points: resolvePoints(points, directory, []).points,
    aircraft: { tail: 'N100PF', fuelBurnGph: 9 },
    airports: points.map((id) => snapshotFromTexts(directory.find(id), weather(id), NOW)),
    tfr: reply('tfr', []),
    winds: { data: [], status: { source: 'winds', ok: false, errorMessage: 'Down.' } },
    terrain: reply('terrain', [[[1200, 1500]]]),
  };
  return documentFor(snapshot, options);
}
