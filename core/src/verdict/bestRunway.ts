import { runwayEndKey, surfaceIn, type RunwayScope } from '../notams';
import { spansOverlap } from '../time';
import { isOpen, rankOpenEnds, type EndState, type RunwayPeriod } from './runways';
import type { Situation } from './types';

/** Runways whose crosswinds differ by no more than this are equally good. */
const EQUAL_CROSSWIND_KT = 0.5;

const SHORT_RUNWAY_FT = 3000;

const isUnpaved = ({ runway }: EndState) => surfaceIn(runway.surface ?? '') === 'unpaved';

/** A grass or short strip does not stand in for the main runway beside it. */
function withoutStrips(ends: EndState[]): EndState[] {
  const main = ends.every(isUnpaved) ? ends : ends.filter((end) => !isUnpaved(end));
  const longest = Math.max(...main.map(({ runway }) => runway.lengthFt ?? 0));
  const enough = Math.min(SHORT_RUNWAY_FT, longest / 2);
  return main.filter(({ runway }) => (runway.lengthFt ?? Infinity) >= enough);
}

/** For each wind in a period, the runway ends that it favours. With no wind known, all open ones. */
function favouredEnds(period: RunwayPeriod, { samples }: Situation): EndState[][] {
  const byWind = samples
    .filter((sample) => sample.conclusive && spansOverlap(sample, period))
    .map(({ conditions: { wind } }) => (wind ? rankOpenEnds(period.ends, wind) : []))
    .filter((ranked) => ranked.length > 0)
    .map((ranked): EndState[] => {
      const most = ranked[0]!.components.crosswindKt + EQUAL_CROSSWIND_KT;
      return ranked.filter(({ components }) => components.crosswindKt <= most);
    });
  return (byWind.length > 0 ? byWind : [period.ends.filter(isOpen)]).map(withoutStrips);
}

/** The best runway's affected ends, unless another that is as good is known to be better. */
export const bestEndsAffected = (
  period: RunwayPeriod,
  situation: Situation,
  isAffected: (end: EndState) => boolean,
  isBetter = (end: EndState) => !isAffected(end)
): EndState[] =>
  (period.ends.some(isAffected) ? favouredEnds(period, situation) : [])
    .filter((ends) => !ends.some(isBetter))
    .flatMap((ends) => ends.filter(isAffected));

/** Whether a runway that the directory does not list may be the best one under a new number. */
export function mayBeBest(scope: RunwayScope, period: RunwayPeriod, situation: Situation): boolean {
  const { runways } = situation.briefing.airport;
  const isListed = runways.some(({ ends }) =>
    ends.some(({ ident }) => scope.runwayEnds.includes(runwayEndKey(ident)))
  );
  if (isListed) return false;
  if (period.ends.length === 0 || period.hasUnnamed) return true;
  // "UNPAVED RWY 06R" lies beside the listed runway 06, and is no new number for it.
  const isParallel = scope.runwayEnds.some((key) => /[LR]$/.test(key));
  const isOtherKind = (end: EndState) =>
    isParallel ? !isUnpaved(end) : surfaceIn(end.runway.surface ?? '') === 'paved';
  const best = favouredEnds(period, situation)
    .flat()
    .filter((end) => scope.surface !== 'unpaved' || !isOtherKind(end));
  return scope.runwayEnds.some((key) =>
    best.some(({ end }) => {
      const apart = Math.abs(parseInt(key, 10) - parseInt(end.ident, 10)) % 18;
      return Number.isNaN(apart) || apart <= 1 || apart === 17;
    })
  );
}
