import { readSettings, type Env } from '../settings';
import { Mirror, type MirrorContext } from './mirror';
import { notamSource } from './notams/notams';
import { sourceSettingsSchema } from './settings';
import { tfrSource } from './tfrs/tfrs';
import { createHistory } from './weather/history';
import { metarSource } from './weather/metars';
import { stationSource } from './weather/stations';
import { tafSource } from './weather/tafs';

export type Sources = ReturnType<typeof startSources>;

/** Starts keeping a copy of each upstream. */
export function startSources(context: MirrorContext & { env: Env }) {
  const settings = readSettings(sourceSettingsSchema, context.env);
  const mirrors = {
    metar: new Mirror(metarSource(settings), context),
    taf: new Mirror(tafSource(settings), context),
    stations: new Mirror(stationSource(settings), context),
    notam: new Mirror(notamSource(settings, context), context),
    tfr: new Mirror(tfrSource(settings), context),
  };
  const history = createHistory(mirrors.metar, settings, context);
  const all = [...Object.values(mirrors), history.mirror];
  return {
    mirrors,
    history,
    /** Changes whenever any copy does. */
    revision: () => all.reduce((sum, mirror) => sum + mirror.revision, 0),
    tick: () => Promise.all(all.map((mirror) => mirror.tick())),
    stop: () => Promise.all(all.map((mirror) => mirror.stop())),
  };
}
