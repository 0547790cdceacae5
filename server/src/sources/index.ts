import { createImagery } from '../planning/imagery';
import { createTerrain } from '../planning/terrain';
import { createWaypointFinder } from '../planning/waypoints';
import { createWinds } from '../planning/winds';
import { cwaSource } from './advisories/cwas';
import { gairmetSource } from './advisories/gairmets';
import { pirepSource } from './advisories/pireps';
import { sigmetSource } from './advisories/sigmets';
import { airspaceSource } from './airspace/airspace';
import { Mirror, type MirrorContext } from './mirror';
import { notamSource } from './notams/notams';
import { stadiumSource } from './stadiums';
import { tfrSource } from './tfrs/tfrs';
import { guidanceSource } from './weather/guidance';
import { createHistory } from './weather/history';
import { metarSource } from './weather/metars';
import { stationSource } from './weather/stations';
import { tafSource } from './weather/tafs';

export type Sources = ReturnType<typeof startSources>;

/** Starts keeping a copy of each upstream. */
export function startSources(context: MirrorContext) {
  // The operator may have switched these off.
  const [guidance, stadium] = [guidanceSource(context), stadiumSource(context)];
  const mirrors = {
    metar: new Mirror(metarSource(context), context),
    taf: new Mirror(tafSource(context), context),
    stations: new Mirror(stationSource(context), context),
    notam: new Mirror(notamSource(context), context),
    tfr: new Mirror(tfrSource(context), context),
    sigmet: new Mirror(sigmetSource(context), context),
    cwa: new Mirror(cwaSource(context), context),
    gairmet: new Mirror(gairmetSource(context), context),
    pirep: new Mirror(pirepSource(context), context),
    airspace: new Mirror(airspaceSource(context), context),
    ...(guidance && { guidance: new Mirror(guidance, context) }),
    ...(stadium && { stadium: new Mirror(stadium, context) }),
  };
  const history = createHistory(mirrors.metar, context);
  const findWaypoints = createWaypointFinder(context);
  const winds = createWinds(context, findWaypoints);
  const imagery = createImagery(context);
  const terrainAlong = createTerrain(context);
  const all = [...Object.values(mirrors), history.mirror, ...winds.mirrors, ...imagery.mirrors];
  // Only now, so that a wrong setting of a later source leaves none running.
  for (const mirror of all) void mirror.run();
  return {
    mirrors,
    history,
    findWaypoints,
    winds,
    imagery,
    terrainAlong,
    tick: () => Promise.all(all.map((mirror) => mirror.tick())),
    stop: () => Promise.all(all.map((mirror) => mirror.stop())),
  };
}
