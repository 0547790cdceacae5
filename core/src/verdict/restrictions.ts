import {
  activeSpans,
  barredFrom,
  describeHeights,
  scheduleUnread,
  startsAtSurface,
  tfrSpan,
  tfrTitle,
  type Tfr,
} from '../tfrs';
import { formatZulu, spansOverlap, type Instant } from '../time';
import { formatDistance } from '../units';
import type { LocatedTfr } from './briefing';
import { weighReasons } from './levels';
import type { Level, Reason, Situation } from './types';

export const NEAR_TFR_NM = 5;

interface Finding {
  level: Level;
  text: string;
  from?: number;
}

function areaFindings({ tfr, areas }: LocatedTfr, situation: Situation): Finding[] {
  const { briefing, window, wording } = situation;
  return areas.flatMap(({ area, proximity }): Finding[] => {
    const [active] = proximity.distanceNm <= NEAR_TFR_NM ? activeSpans(area, window) : [];
    if (!active) return [];
    const from = active.from > window.from ? active.from : undefined;
    const unsure = scheduleUnread(area);
    const start = from ? ` from ${formatZulu(from, wording.now)}` : '';
    const timing = unsure ? ', at times that could not be read' : start;
    const isProcedure = barredFrom(tfr, area) === 'procedure';
    const what = isProcedure ? 'an area with special flight rules' : 'a TFR';
    const caution = (text: string): Finding[] => [{ level: 'CAUTION', text, from }];

    if (!proximity.inside) {
      return caution(
        `The airport is ${formatDistance(proximity.distanceNm)} from ${what}${timing}.`
      );
    }
    if (!startsAtSurface(area, briefing.airport.elevationFt)) {
      return caution(`The airport is under ${what}${timing}: ${describeHeights(area, wording)}.`);
    }
    if (isProcedure || from || unsure) {
      return caution(`The airport is inside ${what}${timing}.`);
    }
    return [{ level: 'NO_GO', text: 'The airport is inside an active TFR.' }];
  });
}

/** One reason for each TFR that concerns a manned aircraft here, from its gravest area. */
export function restrictionReasons(situation: Situation): Reason[] {
  return situation.briefing.tfrs.flatMap((located) => {
    const { tfr } = located;
    if (!concernsPilots(tfr)) return [];
    const findings = areaFindings(located, situation);
    if (tfr.extent === 'undrawn' && spansOverlap(tfrSpan(tfr), situation.window)) {
      const text = 'The outline of a TFR could not be read, so it may cover the airport.';
      findings.push({ level: 'INCOMPLETE', text });
    }
    const reasons = findings.map((finding): Reason => ({
      ...finding,
      key: `tfr:${tfr.id}`,
      topic: 'tfr',
      source: 'tfr',
      origin: tfrTitle(tfr),
      evidence: { kind: 'tfr', tfr },
    }));
    return weighReasons(reasons).reasons.slice(0, 1);
  });
}

/** Drone-only and nationwide notices change no verdict. */
export const concernsPilots = ({ barred, extent }: Tfr): boolean =>
  barred !== 'drones' && extent !== 'general';

export function isTfrActive(tfr: Tfr, at: Instant): boolean {
  const moment = { from: at, to: at + 1 };
  if (tfr.extent !== 'drawn') return spansOverlap(tfrSpan(tfr), moment);
  return tfr.areas.some((area) => activeSpans(area, moment).length > 0);
}
