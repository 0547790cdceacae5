import type { Clock } from '../context';
import type { Sources } from '../sources';
import { notamReplies } from './notams';
import { createPlaces } from './places';
import { tfrReplies } from './tfrs';
import { weatherReplies } from './weather';

export type Replies = ReturnType<typeof createReplies>;

/** The answer to each briefing call, from what the sources hold now. */
export function createReplies(sources: Sources, clock: Clock) {
  const places = createPlaces(sources);
  return {
    ...weatherReplies(sources, places, clock),
    notams: notamReplies(sources, clock),
    tfrs: tfrReplies(sources, clock),

    /** Asks upstream for any history that these airports lack. */
    fillHistory(ids: string[]): Promise<void> | undefined {
      const stations = ids.flatMap((id) => places.find(id).stationId ?? []);
      return sources.history.fillGaps(
        stations.filter((id) => sources.mirrors.metar.entries.has(id))
      );
    },
  };
}
