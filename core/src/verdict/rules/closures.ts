import type { Runway } from '../../airports/types';
import { closureText, notamStatus, runwayEndKey, type Closure, type Notam } from '../../notams';
import { formatZulu, spansOverlap } from '../../time';
import {
  conditionCode,
  hasNoOpenEnd,
  isOpen,
  landRunways,
  mayMatter,
  rankOpenEnds,
  WORST_USABLE_CODE,
  type EndState,
  type Phase,
} from '../runways';
import { firstOfEach } from '../levels';
import { citing, type Sample } from '../samples';
import type { Level, Reason, Situation } from '../types';

/** Runways whose crosswinds differ by no more than this are equally good. */
const EQUAL_CROSSWIND_KT = 0.5;

const shutsAirport = ({ subject, applies, allRunways }: Closure) =>
  applies === 'closed' && (subject === 'airport' || allRunways === true);

function reasonOf(level: Level, text: string, notams: Notam[], phase?: Phase): Reason {
  const ids = notams.map(({ id }) => id).filter(Boolean);
  return {
    key: `notam:${ids[0] ?? text}`,
    level,
    topic: 'closure',
    source: 'notam',
    text,
    origin: `NOTAM ${ids.join(', ')}`.trim(),
    from: phase?.from,
    evidence: { kind: 'notams', notams },
  };
}

/** " from 14:00Z" or " until 20:00Z". */
function timingOf(notams: Notam[], phase: Phase, { briefing, window, now }: Situation): string {
  if (phase.from > window.from) return ` from ${formatZulu(phase.from, now)}`;
  const ends = notams.map((notam) => {
    const status = notamStatus(notam, phase.from, briefing.airport);
    return (status.state === 'inForce' && status.until) || Infinity;
  });
  const end = Math.min(...ends);
  return end === Infinity ? '' : ` until ${formatZulu(end, now)}`;
}

const stateOf = (notams: Notam[]) =>
  notams.some(({ closures }) => closures.length > 0) ? 'closed' : 'unusable (nil braking)';

function shutdownIn(phase: Phase, situation: Situation): Reason | undefined {
  const whole = phase.notams.find(
    (notam) => !phase.inDoubt.includes(notam) && notam.closures.some(shutsAirport)
  );
  if (!whole && !hasNoOpenEnd(phase)) return undefined;

  const notams = whole ? [whole] : [...new Set(phase.ends.flatMap((end) => end.closedBy))];
  const isCertain = whole !== undefined || !phase.hasUnnamed;
  const [only, another] = landRunways(situation.briefing.airport);
  let subject = isCertain ? 'Every runway' : 'Every numbered runway';
  if (only && !another) subject = `The only runway, ${only.ident},`;
  if (whole?.closures.some((one) => shutsAirport(one) && !one.allRunways)) subject = 'The airport';
  const text = `${subject} is ${stateOf(notams)}${timingOf(notams, phase, situation)}.`;
  const level = isCertain && phase.from === situation.window.from ? 'NO_GO' : 'CAUTION';
  return { ...reasonOf(level, text, notams, phase), key: 'closed' };
}

/** For each wind in a phase, the runway ends that it favours. With no wind known, all open ones. */
function favouredEnds(phase: Phase, samples: Sample[]): EndState[][] {
  const favoured = samples
    .filter((sample) => sample.decides && spansOverlap(sample, phase))
    .map(({ conditions: { wind } }) => (wind ? rankOpenEnds(phase.ends, wind) : []))
    .filter((ranked) => ranked.length > 0)
    .map((ranked) => {
      const most = ranked[0]!.components.crosswindKt + EQUAL_CROSSWIND_KT;
      return ranked.filter(({ components }) => components.crosswindKt <= most);
    });
  return favoured.length > 0 ? favoured : [phase.ends.filter(isOpen)];
}

/** Whether a runway that the directory does not list may be a favoured one under a new number. */
function mayBeFavoured(keys: string[], runways: Runway[], favoured: EndState[]): boolean {
  const listed = runways.flatMap(({ ends }) => ends.map(({ ident }) => runwayEndKey(ident)));
  if (keys.some((key) => listed.includes(key))) return false;
  if (keys.length === 0 || runways.length === 0) return true;
  if (runways.some(({ ends }) => ends.length === 0)) return true;
  return keys.some((key) =>
    favoured.some(({ end }) => {
      const apart = Math.abs(parseInt(key, 10) - parseInt(end.ident, 10)) % 18;
      return Number.isNaN(apart) || apart <= 1 || apart === 17;
    })
  );
}

/** A code may stand for a braking action or for bare ice, and is named only when it was reported. */
function slipperyText({ runwayConditions }: Notam, runway: string, code: number): string {
  const isReported = runwayConditions.some(({ codes }) => codes.includes(code));
  return `Runway ${runway} is reported slippery${isReported ? `, with condition code ${code} of 6` : ''}`;
}

function limitsIn(phase: Phase, situation: Situation): Reason[] {
  const { runways } = situation.briefing.airport;
  const favoured = favouredEnds(phase, situation.samples);
  // A parallel runway with nothing against it is as good, so all that are favoured must be limited.
  const limited = favoured.filter((ends) => ends.every((end) => end.limitedBy.length > 0)).flat();

  return phase.notams.flatMap((notam): Reason[] => {
    const caution = (text: string) => reasonOf('CAUTION', text, [notam], phase);
    const timing = phase.inDoubt.includes(notam)
      ? ' if the notice is still in force'
      : timingOf([notam], phase, situation);
    const closures = notam.closures.filter(mayMatter);
    if (closures[0] && notam.schedule?.problem) {
      return [caution(`${closureText(closures[0])}, at times that could not be read.`)];
    }

    const hit = limited.find((end) => end.limitedBy.includes(notam));
    const hitKeys = hit?.runway.ends.map(({ ident }) => runwayEndKey(ident)) ?? [];
    const closure = closures.find(
      ({ subject, allRunways, runwayEnds }) =>
        subject !== 'runway' ||
        allRunways ||
        runwayEnds.some((key) => hitKeys.includes(key)) ||
        mayBeFavoured(runwayEnds, runways, favoured.flat())
    );
    if (closure) return [caution(`${closureText(closure)}${timing && `,${timing}`}.`)];

    const unlisted = notam.runwayConditions.find(
      ({ runwayEnds, worstCode = Infinity }) =>
        worstCode <= WORST_USABLE_CODE && mayBeFavoured(runwayEnds, runways, favoured.flat())
    );
    const slippery = hit
      ? slipperyText(notam, hit.runway.ident, conditionCode(notam, hit.runway))
      : unlisted && slipperyText(notam, unlisted.runwayEnds.join('/'), unlisted.worstCode ?? 0);
    return slippery ? [{ ...caution(`${slippery}.`), topic: 'runwayCondition' }] : [];
  });
}

/** Runways that are closed now while others are left. They change no verdict by themselves. */
function closedRunways([phase]: Phase[], situation: Situation): Reason[] {
  if (!phase || shutdownIn(phase, situation)) return [];
  const closed = landRunways(situation.briefing.airport).flatMap((runway) => {
    const ends = phase.ends.filter((end) => end.runway === runway);
    return ends.length > 0 && !ends.some(isOpen) ? ends : [];
  });
  const names = [...new Set(closed.map(({ runway }) => runway.ident))];
  if (names.length === 0) return [];
  const notams = [...new Set(closed.flatMap(({ closedBy }) => closedBy))];
  const until = names.length > 1 ? '' : timingOf(notams, phase, situation);
  const subject = names.length > 1 ? `Runways ${names.join(', ')} are` : `Runway ${names[0]} is`;
  const text = `${subject} ${stateOf(notams)}${until}.`;
  return [{ ...reasonOf('NOTE', text, notams, phase), key: 'closed:runways' }];
}

function unreadNotices({ briefing, window }: Situation): Reason[] {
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
    const { report, period, borrowed, decides } = sample;
    const note = [...report.notes, ...report.remarks].find(({ kind }) => kind === 'closedBySnow');
    if (!note || period || borrowed) return [];
    return {
      key: 'closed:snow',
      level: decides ? 'NO_GO' : 'CAUTION',
      topic: 'closure',
      text: `The airport is closed by snow${decides ? '' : ' in an old report'}.`,
      ...citing(sample, situation, note.span),
    };
  });
}

/** Closures and runway conditions in the window, each told once, from when it first applies. */
export function closureReasons(situation: Situation): Reason[] {
  const { phases, window } = situation;
  const found = [
    ...phases.flatMap((phase) => shutdownIn(phase, situation) ?? limitsIn(phase, situation)),
    ...closedRunways(phases, situation),
    ...snowClosures(situation),
    ...unreadNotices(situation),
  ];
  return firstOfEach(found, ({ key }) => key).map((reason) =>
    reason.from === window.from ? { ...reason, from: undefined } : reason
  );
}
