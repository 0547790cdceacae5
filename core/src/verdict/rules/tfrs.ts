import {
  activeSpans,
  barredFrom,
  describeHeights,
  scheduleUnread,
  startsAtSurface,
  tfrSpan,
  tfrTitle,
  type Tfr,
} from '../../tfrs';
import { spansOverlap, type Instant } from '../../time';
import { formatDistance } from '../../units';
import type { LocatedTfr } from '../briefing';
import { timeText } from '../citing';
import { byGravity } from '../levels';
import type { Reason, ReasonDraft, Situation } from '../types';

export const NEAR_TFR_NM = 5;
const ATC_EXCEPTION = 'Only flights that ATC authorizes may enter.';

function areaReasons({ tfr, areas }: LocatedTfr, situation: Situation): ReasonDraft[] {
  const { briefing, window, wording } = situation;
  return areas.flatMap(({ area, proximity }): ReasonDraft[] => {
    const [active] = proximity.distanceNm <= NEAR_TFR_NM ? activeSpans(area, window) : [];
    if (!active) return [];
    const from = active.from > window.from ? active.from : undefined;
    const unsure = scheduleUnread(area);
    const start = from ? ` from ${timeText(from, situation)}` : '';
    const timing = unsure ? ', at times that could not be read' : start;
    const isProcedure = barredFrom(tfr, area) === 'procedure';
    const what = isProcedure ? 'an area with special flight rules' : 'a TFR';
    const caution = (text: string): ReasonDraft[] => [{ level: 'CAUTION', text, from }];

    if (tfr.kind === 'stadium') {
      const where = proximity.inside ? 'inside' : `${formatDistance(proximity.distanceNm)} from`;
      const { to } = area.periods.find((period) => spansOverlap(period, active))!;
      const text = `The airport is ${where} a stadium TFR${start} until ${timeText(to, situation)}, an estimated end. ${ATC_EXCEPTION}`;
      return [{ level: proximity.inside ? 'CAUTION' : 'NOTE', text, from }];
    }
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
export function tfrReasons(situation: Situation): Reason[] {
  return situation.briefing.tfrs.flatMap((located) => {
    const { tfr } = located;
    if (!concernsPilots(tfr)) return [];
    const drafts = areaReasons(located, situation);
    if (tfr.extent === 'undrawn' && spansOverlap(tfrSpan(tfr), situation.window)) {
      const text = 'The outline of a TFR could not be read, so it may cover the airport.';
      drafts.push({ level: 'INCOMPLETE', text });
    }
    return gravestOf(tfr, drafts);
  });
}

export const gravestOf = (tfr: Tfr, drafts: ReasonDraft[]): Reason[] =>
  [...drafts]
    .sort(byGravity)
    .slice(0, 1)
    .map((draft) => ({
      ...draft,
      key: `tfr:${tfr.id}`,
      topic: 'tfr',
      source: tfr.kind === 'stadium' ? 'stadium' : 'tfr',
      origin: tfrTitle(tfr),
      evidence: { kind: 'tfr', tfr },
    }));

/** Drone-only and nationwide notices change no verdict. */
export const concernsPilots = ({ barred, extent }: Tfr): boolean =>
  barred !== 'drones' && extent !== 'general';

export function isTfrActive(tfr: Tfr, at: Instant): boolean {
  const moment = { from: at, to: at + 1 };
  if (tfr.extent !== 'drawn') return spansOverlap(tfrSpan(tfr), moment);
  return tfr.areas.some((area) => activeSpans(area, moment).length > 0);
}
