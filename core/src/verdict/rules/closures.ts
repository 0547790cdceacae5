import type { Airport } from '../../airports/types';
import { surfaceIn, type Closure, type Notam } from '../../notams';
import { citing } from '../citing';
import { firstOfEach } from '../levels';
import {
  closersOf,
  hasNoOpenEnd,
  isOpen,
  landRunways,
  snowClosureIn,
  type EndState,
  type RunwayPeriod,
} from '../runways';
import type { Reason, Situation } from '../types';
import { limitsIn } from './noticeLimits';
import { inForce, noticeReason, noticesOf, timingOf } from './noticeReason';

/** "The runway" where the directory knows of no second one, or by number where it lists one with none. */
function isTheOnlyRunway({ runwayEnds, surface }: Closure, airport: Airport): boolean {
  const [only, another] = landRunways(airport);
  if (another) return false;
  if (runwayEnds.length === 0) return !surface;
  // A left or right runway has a neighbour that the directory lacks.
  const isWhole = runwayEnds.length > 1 && !runwayEnds.some((end) => /\D/.test(end));
  return (
    only?.ends.length === 0 && isWhole && (!surface || surface === surfaceIn(only.surface ?? ''))
  );
}

const shutsAirport = (closure: Closure, airport: Airport) =>
  closure.applies === 'closed' &&
  (closure.subject === 'airport' ||
    (closure.subject === 'runway' &&
      (closure.allRunways ? !closure.surface : isTheOnlyRunway(closure, airport))));

const closedTiming = (ends: EndState[], period: RunwayPeriod, situation: Situation) =>
  timingOf(
    ends.map((end) => closersOf(end, situation.briefing)),
    period,
    situation
  );

const stateOf = (notams: Notam[]) =>
  notams.some(({ closures }) => closures.length > 0) ? 'closed' : 'unusable (nil braking)';

function shutdownIn(period: RunwayPeriod, situation: Situation): Reason | undefined {
  const { airport, notams: all } = situation.briefing;
  const shuts = ({ closures }: Notam) => closures.some((one) => shutsAirport(one, airport));
  const whole = period.notams.filter((notam) => !period.inDoubt.includes(notam) && shuts(notam));
  if (whole.length === 0 && !hasNoOpenEnd(period)) return undefined;

  const notams =
    whole.length > 0 ? whole : [...new Set(period.ends.flatMap((end) => end.closedBy))];
  const isCertain = whole.length > 0 || !period.hasUnnamed;
  const [only, another] = landRunways(airport);
  let subject = isCertain ? 'Every runway' : 'Every numbered runway';
  if (only && !another) subject = `The only runway${only.ident && `, ${only.ident},`}`;
  const closures = whole.flatMap((notam) => notam.closures);
  if (closures.some((one) => one.applies === 'closed' && one.subject === 'airport'))
    subject = 'The airport';
  const timing =
    period.ends.length > 0
      ? closedTiming(period.ends, period, situation)
      : timingOf([all.filter(shuts)], period, situation);
  const level = isCertain && period.from === situation.window.from ? 'NO_GO' : 'CAUTION';
  const text = `${subject} is ${stateOf(notams)}${timing}.`;
  return noticeReason(
    { key: 'closed', level, topic: 'closure', label: 'Airport closure', text },
    notams,
    period.from
  );
}

/** Runways that are closed, or close in the window, while others are left. They change no verdict. */
function closedRunways(situation: Situation): Reason[] {
  const { runwayPeriods, briefing, window } = situation;
  const told = new Set<string>();
  return runwayPeriods.flatMap((period) => {
    const closed = landRunways(briefing.airport).flatMap((runway) => {
      const ends = period.ends.filter((end) => end.runway === runway);
      return ends.length > 0 && !ends.some(isOpen) && !told.has(runway.ident) ? ends : [];
    });
    const names = [...new Set(closed.map(({ runway }) => runway.ident))];
    if (names.length === 0 || hasNoOpenEnd(period)) return [];
    for (const name of names) told.add(name);
    const closers = closed.flatMap((end) => closersOf(end, briefing));
    const notams = inForce([...new Set(closers)], window, situation);
    const isNow = period.from === window.from;
    const timing = names.length > 1 && isNow ? '' : closedTiming(closed, period, situation);
    const subject = names.length > 1 ? `Runways ${names.join(', ')} are` : `Runway ${names[0]} is`;
    const text = `${subject} ${stateOf(notams)}${timing}.`;
    const key = `closed:runways${isNow ? '' : `:${names}`}`;
    return noticeReason({ key, level: 'NOTE', topic: 'closure', text }, notams, period.from);
  });
}

/** SNOCLO, which only the METAR carries. */
function snowClosures(situation: Situation): Reason[] {
  return situation.samples.flatMap((sample) => {
    const { report, period, neighbour, conclusive } = sample;
    const note = snowClosureIn(report);
    if (!note || period || neighbour) return [];
    return {
      key: 'closed:snow',
      level: conclusive ? 'NO_GO' : 'CAUTION',
      topic: 'closure',
      label: 'Airport closure',
      text: `The airport is closed by snow${conclusive ? '' : ' in an old report'}.`,
      ...citing(sample, situation, note.span),
    };
  });
}

/** Closures and runway conditions in the window, each told once with all its notices. */
export function closureReasons(situation: Situation): Reason[] {
  const { runwayPeriods, window } = situation;
  const found = [
    ...runwayPeriods.flatMap(
      (period) => shutdownIn(period, situation) ?? limitsIn(period, situation)
    ),
    ...closedRunways(situation),
    ...snowClosures(situation),
  ];
  return firstOfEach(found, ({ key }) => key).map((first) => {
    const from = first.from === window.from ? undefined : first.from;
    if (first.evidence?.kind !== 'notams') return { ...first, from };
    const notams = new Set(found.filter(({ key }) => key === first.key).flatMap(noticesOf));
    return noticeReason({ ...first, markable: first.evidence.markable }, [...notams], from);
  });
}
