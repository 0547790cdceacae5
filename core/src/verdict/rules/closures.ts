import type { Airport } from '../../airports/types';
import {
  closureText,
  notamStatus,
  scheduleText,
  surfaceIn,
  type Closure,
  type Notam,
} from '../../notams';
import { MINUTE, spansOverlap, type Instant } from '../../time';
import { bestEndsAffected, mayBeBest } from '../bestRunway';
import { firstOfEach } from '../levels';
import {
  closersOf,
  closuresIn,
  hasNoOpenEnd,
  isOpen,
  isSlippery,
  landRunways,
  reachOf,
  snowClosureIn,
  type EndState,
  type RunwayPeriod,
} from '../runways';
import { citing, timeText } from '../citing';
import type { Level, Reason, Situation } from '../types';
import { noticeReason } from './noticeReason';
import { surfaceText } from './runwayStates';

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

const reasonOf = (level: Level, text: string, notams: Notam[], period?: RunwayPeriod) =>
  noticeReason({ level, topic: 'closure', text }, notams, period?.from);

/** When the last of some notices that overlap or follow one another ends. */
function joinedEnd(notams: Notam[], from: Instant, { briefing }: Situation): Instant {
  let end = from;
  for (let step = 0; step <= notams.length && end < Infinity; step++) {
    // One that ends at 23:59 is followed by one that starts at 00:00.
    const at = step === 0 ? end : end + MINUTE;
    const ends = notams.map((notam) => {
      const status = notamStatus(notam, at, briefing.airport);
      if (status.state === 'possiblyInForce' && step === 0) return Infinity;
      return status.state === 'inForce' ? (status.until ?? Infinity) : end;
    });
    if (Math.max(...ends) <= end) return end;
    end = Math.max(...ends);
  }
  // Schedules that keep taking over from each other.
  return Infinity;
}

/** " from…", or " until…" when the first of the groups of notices runs out. */
function timingOf(groups: Notam[][], period: RunwayPeriod, situation: Situation): string {
  const { window } = situation;
  if (period.from > window.from) return ` from ${timeText(period.from, situation)}`;
  const end = Math.min(...groups.map((notams) => joinedEnd(notams, period.from, situation)));
  return end === Infinity ? '' : ` until ${timeText(end, situation)}`;
}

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
  return { ...reasonOf(level, text, notams, period), key: 'closed' };
}

function limitText(
  closure: Closure,
  notam: Notam,
  period: RunwayPeriod,
  situation: Situation
): string {
  const { openHours, onlyFor } = closure;
  const isLater = period.from > situation.window.from;
  const from = isLater ? ` from ${timeText(period.from, situation)}` : '';
  if (openHours?.problem) return 'The airport has changed opening hours: read the notice.';
  if (openHours) {
    const hours = openHours.text ? `Open ${scheduleText(openHours)}` : 'They vary by date';
    return `Outside the airport's published hours${from}. ${hours}.`;
  }
  const told = closureText(closure);
  if (notam.schedule?.problem || (notam.undated && notam.datesUnread))
    return `${told}, at times that could not be read.`;
  if (period.inDoubt.includes(notam)) return `${told}, if the notice is still in force.`;
  const timing = onlyFor ? from : timingOf([[notam]], period, situation);
  return `${told}${timing && `,${timing}`}.`;
}

const isGeneral = ({ subject }: Closure) => subject !== 'runway';

/** What may keep this pilot off the airport or its best runway, or makes that runway slippery. */
function limitsIn(period: RunwayPeriod, situation: Situation): Reason[] {
  const { airport } = situation.briefing;
  const ofRunways = period.notams.filter(
    (notam) => !closuresIn(notam, period, airport).some(isGeneral)
  );
  const best = bestEndsAffected(period, situation, ({ limitedBy }) =>
    limitedBy.some((notam) => ofRunways.includes(notam))
  );
  const bestNamedBy = (scope: Parameters<typeof reachOf>[0]) =>
    best.find(({ runway }) => reachOf(scope, runway, airport));

  return period.notams.flatMap((notam): Reason[] => {
    const closure = closuresIn(notam, period, airport).find(
      (one) =>
        isGeneral(one) ||
        notam.schedule?.problem ||
        bestNamedBy(one) ||
        mayBeBest(one, period, situation)
    );
    if (closure)
      return [reasonOf('CAUTION', limitText(closure, notam, period, situation), [notam], period)];

    const condition = notam.runwayConditions
      .filter(isSlippery)
      .find((one) => bestNamedBy(one) ?? mayBeBest(one, period, situation));
    if (!condition) return [];
    const name = bestNamedBy(condition)?.runway.ident ?? condition.runwayEnds.join('/');
    const text = surfaceText(condition, name);
    return [
      noticeReason({ level: 'CAUTION', topic: 'runwayCondition', text }, [notam], period.from),
    ];
  });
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
    const notams = [...new Set(closed.flatMap(({ closedBy }) => closedBy))];
    const isNow = period.from === window.from;
    const timing = names.length > 1 && isNow ? '' : closedTiming(closed, period, situation);
    const subject = names.length > 1 ? `Runways ${names.join(', ')} are` : `Runway ${names[0]} is`;
    const text = `${subject} ${stateOf(notams)}${timing}.`;
    return {
      ...reasonOf('NOTE', text, notams, period),
      key: `closed:runways${isNow ? '' : `:${names}`}`,
    };
  });
}

function refusedNotices({ briefing, window }: Situation): Reason[] {
  return briefing.notams
    .filter(
      (notam) =>
        notam.refused &&
        spansOverlap({ from: notam.effectiveFrom, to: notam.effectiveTo ?? Infinity }, window)
    )
    .map((notam) =>
      reasonOf('CAUTION', 'A notice that may be a closure could not be read.', [notam])
    );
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
      text: `The airport is closed by snow${conclusive ? '' : ' in an old report'}.`,
      ...citing(sample, situation, note.span),
    };
  });
}

/** Closures and runway conditions in the window, each told once, from when it first applies. */
export function closureReasons(situation: Situation): Reason[] {
  const { runwayPeriods, window } = situation;
  const found = [
    ...runwayPeriods.flatMap(
      (period) => shutdownIn(period, situation) ?? limitsIn(period, situation)
    ),
    ...closedRunways(situation),
    ...snowClosures(situation),
    ...refusedNotices(situation),
  ];
  return firstOfEach(found, ({ key }) => key).map((reason) =>
    reason.from === window.from ? { ...reason, from: undefined } : reason
  );
}
