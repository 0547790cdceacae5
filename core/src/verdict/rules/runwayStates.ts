import { conditionOfState, type RunwayCondition } from '../../notams';
import { runwayStatesOf } from '../../reports';
import { bestEndsAffected, mayBeBest } from '../bestRunway';
import { isSlippery, landRunways, reachOf, type EndState, type RunwayPeriod } from '../runways';
import { citing } from '../citing';
import type { Reason, Situation } from '../types';

/** A code may stand for a braking action or for bare ice, and is named only when it was reported. */
export function surfaceText(condition: RunwayCondition, runway: string): string {
  const { codes, worstCode = 0, brakingAction, friction, cover } = condition;
  const subject = runway ? `Runway ${runway}` : 'A runway';
  if (cover === 'soft' || cover === 'mud')
    return `${subject} is reported ${cover === 'mud' ? 'muddy' : 'soft'}.`;
  const facts = codes.includes(worstCode)
    ? [`condition code ${worstCode} of 6`]
    : [
        cover !== 'slippery' && cover,
        brakingAction && `braking action ${brakingAction.toLowerCase()}`,
        friction !== undefined && `friction ${friction.toFixed(2)}`,
      ].filter(Boolean);
  return `${subject} is reported slippery${facts.length > 0 ? `, with ${facts.join(' and ')}` : ''}.`;
}

/** The best runway's slippery ends. A runway with no report is not known to be better. */
export function slipperyBestEnds(
  reports: RunwayCondition[],
  period: RunwayPeriod,
  situation: Situation
): EndState[] {
  const reportsOf = ({ runway }: EndState) =>
    reports.filter((one) => reachOf(one, runway, situation.briefing.airport));
  const isAffected = (end: EndState) => reportsOf(end).some(isSlippery);
  return bestEndsAffected(
    period,
    situation,
    isAffected,
    (end) => reportsOf(end).length > 0 && !isAffected(end)
  );
}

/** The state of the best runway, where the airport's own METAR gives it. */
export function runwayStateReasons(situation: Situation): Reason[] {
  const { samples, runwayPeriods, briefing } = situation;
  const { airport } = briefing;
  const sample = samples.find(({ period, neighbour }) => !period && !neighbour);
  const [period] = runwayPeriods;
  if (sample?.report.kind !== 'metar' || !period) return [];
  const reported = runwayStatesOf(sample.report).map((state) => ({
    ...conditionOfState(state),
    span: state.span,
  }));
  const states = reported
    .filter(isSlippery)
    .sort((a, b) => (a.worstCode ?? 0) - (b.worstCode ?? 0));
  if (states.length === 0) return [];
  const [best] = slipperyBestEnds(reported, period, situation);
  const state = states.find((one) =>
    best ? reachOf(one, best.runway, airport) : mayBeBest(one, period, situation)
  );
  const told = state ?? states[0]!;
  const name = (state && best?.runway.ident) ?? told.runwayEnds.join('/');
  const runways = landRunways(airport);
  const isShut =
    sample.conclusive &&
    runways.length > 0 &&
    runways.every((runway) =>
      states.some((one) => one.worstCode === 0 && reachOf(one, runway, airport) === 'sure')
    );
  const unusable = isShut && runways.length > 1 ? 'Every runway' : `Runway ${name}`;
  return [
    {
      key: 'runwayState',
      level: isShut ? 'NO_GO' : state ? 'CAUTION' : 'NOTE',
      topic: 'runwayCondition',
      text:
        told.worstCode === 0
          ? `${unusable.trim()} is reported out of use.`
          : surfaceText(told, name),
      ...citing(sample, situation, told.span),
    },
  ];
}
