import { ACTIVITIES, airspaceTitle, describeStatus, type AirspaceKind } from '../../airspace';
import { describeHeights, reachesField } from '../../tfrs';
import { midSentence } from '../../units';
import { firstOfEach } from '../levels';
import type { Level, Reason, Situation } from '../types';

/** While it is or may be active. All else is a note. */
const LEVELS: Partial<Record<AirspaceKind, Level>> = { prohibited: 'NO_GO', restricted: 'CAUTION' };

/** One reason for each special-use area over the airport, from its busiest part. */
export function airspaceOverhead({ briefing, window, wording }: Situation): Reason[] {
  const reasons = briefing.airspace
    .flatMap((area) => area.layers.map((layer) => ({ area, layer })))
    .filter(({ layer }) => reachesField(layer, briefing.airport, 0))
    .map((part) => ({ ...part, status: part.layer.statusDuring(window) }))
    .sort((a, b) => ACTIVITIES.indexOf(a.status.activity) - ACTIVITIES.indexOf(b.status.activity))
    .map(({ area, layer, status }): Reason => {
      const heights = midSentence(describeHeights(layer, wording));
      return {
        key: `airspace:${area.name}`,
        level: (status.activity !== 'inactive' && LEVELS[area.kind]) || 'NOTE',
        topic: 'tfr',
        source: 'airspace',
        origin: airspaceTitle(area),
        text: `${airspaceTitle({ ...area, place: undefined })} lies over the airport (${heights}). ${describeStatus(status)}.`,
      };
    });
  return firstOfEach(reasons, ({ key }) => key);
}
