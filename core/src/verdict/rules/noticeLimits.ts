// What may keep this pilot off the airport or its best runway, short of a plain closure.
import {
  closureText,
  scheduleText,
  type Closure,
  type Notam,
  type RunwayScope,
  type UnreadWords,
} from '../../notams';
import { bestEndsAffected, mayBeBest } from '../bestRunway';
import { timeText } from '../citing';
import { closuresIn, isSlippery, reachOf, type RunwayPeriod } from '../runways';
import type { Reason, Situation } from '../types';
import { inForce, isMarkedRead, noticeReason, timingOf } from './noticeReason';
import { slipperyBestEnds, surfaceText } from './runwayStates';

const LONGEST_QUOTE = 60;

/** Notices that state the same limit, so that one may take over from another. */
const statingSame = ({ body }: Notam, { briefing }: Situation) =>
  briefing.notams.filter((other) => other.body === body);

function limitText(
  closure: Closure,
  notam: Notam,
  period: RunwayPeriod,
  situation: Situation
): string {
  const { openHours, onlyFor } = closure;
  const isLater = period.from > situation.window.from;
  const from = isLater ? ` from ${timeText(period.from, situation)}` : '';
  if (notam.refused) return 'A notice that may be a closure could not be read.';
  if (openHours?.problem) return 'The airport has changed opening hours: read the notice.';
  if (openHours) {
    const hours = openHours.text ? `Open ${scheduleText(openHours)}` : 'They vary by date';
    return `Outside the airport's published hours${from}. ${hours}.`;
  }
  const told = closureText(closure);
  if (notam.schedule?.problem || (notam.undated && notam.datesUnread))
    return `${told}, at times that could not be read.`;
  if (period.inDoubt.includes(notam)) return `${told}, if the notice is still in force.`;
  const timing = onlyFor ? from : timingOf([statingSame(notam, situation)], period, situation);
  return `${told}${timing && `,${timing}`}.`;
}

function labelOf({ openHours, permission, limitation, subject }: Closure): string {
  if (openHours) return 'Opening hours';
  if (permission) return 'Prior permission';
  if (limitation) return 'Restriction';
  return subject === 'runway' ? 'Runway closure' : 'Closure';
}

function unreadText({ from, to, runways }: UnreadWords, { body }: Notam): string {
  const ends = runways?.runwayEnds.slice(0, 2).join('/');
  const about = runways ? (ends ? `runway ${ends}` : 'the runways') : 'the airport';
  const words = body.slice(from, to);
  const quote =
    words.length > LONGEST_QUOTE
      ? `${words.slice(0, words.lastIndexOf(' ', LONGEST_QUOTE))}…`
      : words;
  return `A notice about ${about} has words that were not understood: “${quote}”.`;
}

function slipperyRunways(period: RunwayPeriod, situation: Situation): Reason[] {
  const { airport, notams } = situation.briefing;
  const slippery = period.notams.filter((notam) => notam.runwayConditions.some(isSlippery));
  if (slippery.length === 0) return [];
  const reports = inForce(
    notams.filter((notam) => notam.runwayConditions.length > 0),
    period,
    situation
  );
  const best = slipperyBestEnds(
    reports.flatMap((notam) => notam.runwayConditions),
    period,
    situation
  );
  const bestNamedBy = (scope: RunwayScope) =>
    best.find(({ runway }) => reachOf(scope, runway, airport));
  return slippery.flatMap((notam) => {
    const condition = notam.runwayConditions
      .filter(isSlippery)
      .find((one) => bestNamedBy(one) ?? mayBeBest(one, period, situation));
    if (!condition) return [];
    const text = surfaceText(
      condition,
      bestNamedBy(condition)?.runway.ident ?? condition.runwayEnds.join('/')
    );
    return noticeReason(
      { key: `surface:${text}`, level: 'CAUTION', topic: 'runwayCondition', text },
      [notam],
      period.from
    );
  });
}

export function limitsIn(period: RunwayPeriod, situation: Situation): Reason[] {
  if (period.notams.length === 0) return [];
  const { airport } = situation.briefing;
  const isOfRunways = (notam: Notam) =>
    closuresIn(notam, period, airport).every(({ subject }) => subject === 'runway');
  const best = bestEndsAffected(period, situation, ({ limitedBy }) => limitedBy.some(isOfRunways));
  const isBest = (scope: RunwayScope) =>
    best.some(({ runway }) => reachOf(scope, runway, airport)) ||
    mayBeBest(scope, period, situation);

  const limits = period.notams.flatMap((notam): Reason[] => {
    const closure = closuresIn(notam, period, airport).find(
      (one) => one.subject !== 'runway' || notam.schedule?.problem || isBest(one)
    );
    const unread = notam.unread.find(({ runways }) => !runways || isBest(runways));
    if (!closure && !unread) return [];
    const said = closure
      ? ({
          topic: 'closure',
          label: labelOf(closure),
          text: limitText(closure, notam, period, situation),
        } as const)
      : ({ topic: 'unread', label: 'Notice to read', text: unreadText(unread!, notam) } as const);
    const isRead = isMarkedRead(notam, situation);
    const first = statingSame(notam, situation)
      .filter((one) => isMarkedRead(one, situation) === isRead)
      .at(-1)!;
    const key = `notam:${first.id || notam.body}`;
    const text = isRead ? `You marked this as read: ${said.text}` : said.text;
    return [
      noticeReason(
        { ...said, key, level: isRead ? 'NOTE' : 'CAUTION', text, markable: true },
        [notam],
        period.from
      ),
    ];
  });
  return [...limits, ...slipperyRunways(period, situation)];
}
