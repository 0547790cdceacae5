import type { Point } from '../../geo';
import { formatLocal, formatZulu, type Instant } from '../../time';
import { withCapital, formatHeight, type Wording } from '../../units';
import { isProcedure, keywordOf } from '../meaning/classify';
import { obstacleOf } from '../obstacle';
import { isOfTheField } from '../meaning/subjects';
import { notamStatus } from '../status';
import type { Notam, Obstacle, RunwayCondition } from '../types';
import { closureText } from './closureText';
import { expandContractions, expandPhrase } from './expand';
import { messageOf } from './plainText';
import { LONGEST_HEADLINE, shortened } from './shortened';

const PROCEDURE_KINDS: Record<string, string> = {
  IAP: 'Instrument approach',
  SID: 'Instrument departure',
  ODP: 'Takeoff minimums or departure procedure',
  STAR: 'Instrument arrival',
  CHART: 'Chart',
  VFP: 'Visual flight procedure',
  SPECIAL: 'Special instrument procedure',
};

function timing(notam: Notam, { timeZone }: Wording, now: Instant, place?: Point): string {
  const status = notamStatus(notam, now, place);
  const time = (at: Instant) => formatLocal(at, timeZone, now) ?? formatZulu(at, now);
  if (status.state === 'expired') return ' (no longer in force)';
  if (status.state === 'upcoming') return ` from ${time(status.from)}`;
  if (status.state === 'possiblyInForce') return notam.schedule ? ' at times' : '';
  return status.state === 'inForce' && status.until ? ` until ${time(status.until)}` : '';
}

function obstacleHeadline(obstacle: Obstacle, body: string, wording: Wording): string | undefined {
  const { kind, heightFtAgl, relativePosition, unlit } = obstacle;
  if (!kind || heightFtAgl === undefined) return undefined;
  const light = / LGTS?\b.*\b(?:U\/S|OTS|OUT OF SERVICE)\b/.test(body)
    ? ' with its light out'
    : unlit
      ? ', not lighted'
      : '';
  const where = relativePosition ? `, ${expandPhrase(`(${relativePosition})`).slice(1, -1)}` : '';
  const radius = /\b[\d.]{1,6}NM RADIUS\b/.exec(body)?.[0];
  const spread = radius ? ` (${expandPhrase(radius)})` : '';
  return `${withCapital(expandPhrase(kind))}${spread}${light}, ${formatHeight(heightFtAgl, wording.units)} above ground${where}`;
}

function conditionHeadline(conditions: RunwayCondition[]): string | undefined {
  const [worst] = conditions
    .filter(({ codes, brakingAction }) => codes.length > 0 || brakingAction)
    .sort((a, b) => (a.worstCode ?? 0) - (b.worstCode ?? 0));
  const lowest = Math.min(...conditions.map(({ worstCode = Infinity }) => worstCode));
  if (worst?.worstCode !== lowest) return undefined;
  const facts = [
    worst.codes.length > 0 && `condition codes ${worst.codes.join('/')}`,
    worst.brakingAction && `braking action ${worst.brakingAction.toLowerCase()}`,
  ].filter(Boolean);
  return `${worst.allRunways ? 'All runways' : `Runway ${worst.runwayEnds[0] ?? ''}`.trim()} ${facts.join(', ')}${conditions.length > 1 ? ' (the worst reported)' : ''}`;
}

function procedureHeadline({ body, location }: Notam): string {
  const kind = PROCEDURE_KINDS[keywordOf(body)] ?? 'Instrument procedure';
  const name =
    /\b(?:HI-|COPTER )?(?:ILS|LOC|RNAV|PAR|VOR|NDB|TACAN|LDA|GLS)\b[^,.]{0,40}?(?:RWY \d\d?[LRC]?|-[A-F](?=,))|\b(?:[A-Z]+ ){1,3}(?:ONE|TWO|THREE|FOUR|FIVE|SIX|SEVEN|EIGHT|NINE) (?:RNAV )?(?:DEPARTURE|ARRIVAL)/.exec(
      body.slice(0, 250)
    );
  const others =
    name && (body.slice(0, 1000).match(/(?:AMDT \w+|ORIG[\w-]*) ?\.\./g) ?? []).length > 1
      ? ' and others'
      : '';
  const withdrawn =
    /(?:\. ?|NOTAM\] [A-Z ]{1,30} )PROCEDURE (?:NA|UNAVAILABLE|NOT AUTHORIZED)(\.|$)?/.exec(body);
  const verb = !withdrawn ? 'changed' : withdrawn[1] === undefined ? 'restricted' : 'not available';
  return `${kind} ${verb}${name ? `: ${expandPhrase(name[0], location)}` : ''}${others}`;
}

/** The first sentence, without the figures that draw an area. */
function summaryOf(notam: Notam): string {
  const message = messageOf(notam).slice(0, 1500);
  const restricted = /^(?:[A-Z]{2}\.\.)*(AIRSPACE .{3,60}?)\.\. ?TEMPORARY FLIGHT RESTRICTION/.exec(
    message
  );
  if (restricted) {
    const place = expandContractions(`${restricted[1]}.`).slice('Airspace '.length, -1).trim();
    return `Temporary flight restriction: ${place}`;
  }
  const brief = message
    .replace(/^AIRSPACE: /, '')
    .replace(/^ADS-B, AUTO DEPENDENT .{1,160}? (?:SERVICES|SER) /, 'ADS-B SERVICES ')
    .replace(/^ROUTE \([^)]*\):/, 'ROUTE')
    .replace(
      /WI AN AREA DEFINED AS ([\d.]+ ?NM) RADIUS OF (?:[A-Z]{3})?\d\S+ \((\d[^()]*|\.\d[^()]*)\)/,
      'WI $1 OF A POINT ($2)'
    )
    .replace(/WI AN AREA DEFINED AS ([\d.]+ ?NM) RADIUS OF (?:\d{6}\S+ \((\w+)\))?/, 'WI $1 OF $2')
    .replace(
      /WI(?: AN|THIN(?: AN)?) AREA DEFINED AS .*? (?=(?:SFC|FL\d{3}|\d+FT(?: AGL| MSL)?)-)/,
      'WI AN AREA, '
    )
    .replace(/^REF (?:TO )?(?:AIP|NOTAM) [^,]{1,90}, ?(?![A-Z]\d{4}\/)/, '');
  const sentences = expandContractions(brief, notam.location).split(/\.(?: |$)/);
  const [first = '', second] = sentences;
  return first.length < 25 && second ? `${first}. ${second}` : first;
}

const GRAVITY = ['airport', 'runway', 'unknown'];

/** One line for the digest: "Runway 08/26 closed until 14:00 local, except for taxiing". */
export function headline(notam: Notam, wording: Wording, now: Instant, place?: Point): string {
  if (notam.refused) return 'Notice too long to decode';
  if (notam.cancellation)
    return `Cancels ${notam.supersedes ? `notice ${notam.supersedes}` : 'an earlier notice'}`;
  const when = () => timing(notam, wording, now, place);
  const [closure, ...more] = notam.closures
    .filter((one) => isOfTheField(one) && !one.limitation)
    .sort((a, b) => GRAVITY.indexOf(a.subject) - GRAVITY.indexOf(b.subject));
  if (closure?.subject === 'unknown' && notam.body)
    return shortened(`Possible closure: ${summaryOf(notam)}`);
  if (closure) {
    const [, ...others] = new Set([closure, ...more].map((one) => closureText(one)));
    const [second = ''] = others;
    const rest =
      others.length > 1
        ? `${others.length} more closures`
        : second.replace(/^./, (c) => c.toLowerCase());
    // Never shortened: the exception at its end may be what matters.
    return [closureText(closure, when()), rest].filter(Boolean).join('; ');
  }
  if (isProcedure(notam.body)) return procedureHeadline(notam);
  const obstacle = obstacleOf(notam);
  const summary =
    (obstacle && obstacleHeadline(obstacle, notam.body, wording)) ??
    conditionHeadline(notam.runwayConditions) ??
    summaryOf(notam);
  const isOneFact = notam.type === 'CLOSURE' || notam.outage?.isWholeMessage;
  const isWhole = isOneFact && summary.length < 2 * LONGEST_HEADLINE;
  return (isWhole ? summary + when() : shortened(summary)) || 'Notice with no text';
}
