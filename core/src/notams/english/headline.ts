import { formatLocal, formatZulu, formatZuluAndLocal, type Instant } from '../../time';
import { formatHeight, type Wording } from '../../units';
import { isProcedure, keywordOf } from '../meaning/classify';
import { notamStatus } from '../status';
import type { Closure, Notam, NotamStatus, Obstacle, Place, RunwayCondition } from '../types';
import { expandContractions, expandPhrase, withCapital } from './expand';
import { messageOf } from './plainText';

const LONGEST_HEADLINE = 110;
const PROCEDURE_KINDS: Record<string, string> = {
  IAP: 'Instrument approach',
  SID: 'Instrument departure',
  ODP: 'Takeoff minimums or departure procedure',
  STAR: 'Instrument arrival',
  CHART: 'Chart',
  VFP: 'Visual flight procedure',
  SPECIAL: 'Special instrument procedure',
};

function shortened(text: string): string {
  if (text.length <= LONGEST_HEADLINE) return text;
  const cut = text.lastIndexOf(' ', LONGEST_HEADLINE - 1);
  return `${text.slice(0, cut > 0 ? cut : LONGEST_HEADLINE).replace(/[,:;(-]$/, '')}…`;
}

function closureWords({ subject, what, part, to, except, proviso }: Closure, when: string): string {
  if (subject === 'unknown' && what === '') return `Possible closure${when}: read the notice`;
  const thing =
    subject === 'airport'
      ? 'airport'
      : expandPhrase(what.replace(/^APRON (?=.*(?:APN|RAMP|TXL|PAD))/, ''));
  const isMinor = subject !== 'airport' && subject !== 'runway';
  const words = [
    thing,
    part && isMinor && ` ${expandPhrase(part)}`,
    part && !isMinor ? ` partly closed (${expandPhrase(part)})` : ' closed',
    to && ` ${expandPhrase(`TO ${to}`)}`,
    when,
    except && `, ${expandPhrase(`EXC ${except}`)}`,
    proviso && ` (${expandPhrase(proviso)})`,
  ];
  // A Q-code alone, or a runway that may be a landmark, must not read as a certainty.
  return withCapital(words.filter(Boolean).join(''));
}

/** "Runway 08/26 closed, except for taxiing". */
export const closureText = (closure: Closure): string => closureWords(closure, '');

function timing(status: NotamStatus, { timeZone, now }: Wording): string {
  const time = (at: Instant) => formatLocal(at, timeZone, now) ?? formatZulu(at, now);
  if (status.state === 'upcoming') return ` from ${time(status.from)}`;
  if (status.state === 'possiblyInForce') return ' at times';
  return status.state === 'inForce' && status.until ? ` until ${time(status.until)}` : '';
}

function obstacleHeadline(obstacle: Obstacle, body: string, wording: Wording): string | undefined {
  const { kind, heightFtAgl, relativePosition, unlit } = obstacle;
  if (!kind || heightFtAgl === undefined) return undefined;
  const light = / LGTS?\b.*\b(?:U\/S|OTS)\b/.test(body)
    ? ' with its light out'
    : unlit
      ? ', not lighted'
      : '';
  const where = relativePosition ? `, ${expandPhrase(`(${relativePosition})`).slice(1, -1)}` : '';
  return `${withCapital(expandPhrase(kind))}${light}, ${formatHeight(heightFtAgl, wording.units)} above ground${where}`;
}

function conditionHeadline(conditions: RunwayCondition[]): string | undefined {
  const [worst] = conditions
    .filter(({ worstCode }) => worstCode !== undefined)
    .sort((a, b) => (a.worstCode ?? 0) - (b.worstCode ?? 0));
  if (!worst) return undefined;
  const facts = [
    worst.codes.length > 0 && `condition codes ${worst.codes.join('/')}`,
    worst.brakingAction && `braking action ${worst.brakingAction.toLowerCase()}`,
  ].filter(Boolean);
  return `Runway ${worst.runwayEnds[0]} ${facts.join(', ')}${conditions.length > 1 ? ' (the worst reported)' : ''}`;
}

function procedureHeadline({ body, location }: Notam): string {
  const kind = PROCEDURE_KINDS[keywordOf(body)] ?? 'Instrument procedure';
  const name =
    /\b(?:HI-|COPTER )?(?:ILS|LOC|RNAV|VOR|NDB|TACAN|LDA|GLS)\b[^,.]{0,40}?RWY \d\d?[LRC]?|\b[A-Z]+ [A-Z]+ (?:RNAV )?(?:DEPARTURE|ARRIVAL)(?! PROC)/.exec(
      body.slice(0, 250)
    );
  return `${kind} changed${name ? `: ${expandPhrase(name[0], location)}` : ''}`;
}

/** The first sentence, without the figures that draw an area. */
function gistOf(notam: Notam): string {
  const message = messageOf(notam).slice(0, 1500);
  const restricted = /^(?:[A-Z]{2}\.\.)*(AIRSPACE .{3,60}?)\.\. ?TEMPORARY FLIGHT RESTRICTION/.exec(
    message
  );
  if (restricted) {
    const place = expandContractions(`${restricted[1]}.`).replace(/^Airspace:? |\.$/g, '');
    return `Temporary flight restriction: ${place}`;
  }
  const brief = message
    .replace(/^AIRSPACE: /, '')
    .replace(
      /WI AN AREA DEFINED AS ([\d.]+ ?NM) RADIUS OF \d\S+ \((\d[^()]*|\.\d[^()]*)\)/,
      'WI $1 OF A POINT ($2)'
    )
    .replace(/WI AN AREA DEFINED AS ([\d.]+ ?NM) RADIUS OF (?:\d{6}\S+ \((\w+)\))?/, 'WI $1 OF $2')
    .replace(/WI AN AREA DEFINED AS .* TO POINT OF ORIGIN/, 'WI AN AREA,');
  const sentences = expandContractions(brief, notam.location).split(/\.(?: |$)/);
  const [first = '', second] = sentences;
  return first.length < 25 && second ? `${first}. ${second}` : first;
}

const GRAVITY = ['airport', 'runway', 'unknown', 'taxiway', 'apron', 'facility'];

/** One line for the digest: "Runway 08/26 closed until 14:00 local, except for taxiing". */
export function headline(notam: Notam, wording: Wording, place?: Place): string {
  if (notam.refused) return 'Notice too long to decode';
  if (notam.cancellation)
    return `Cancels ${notam.supersedes ? `notice ${notam.supersedes}` : 'an earlier notice'}`;
  const when = () => timing(notamStatus(notam, wording.now, place), wording);
  const [closure, ...more] = notam.closures
    .filter(({ subject }) => subject !== 'facility')
    .sort((a, b) => GRAVITY.indexOf(a.subject) - GRAVITY.indexOf(b.subject));
  if (closure && closure.subject !== 'unknown') {
    const rest =
      more.length === 1 && more[0]
        ? `; ${closureText(more[0]).replace(/^./, (c) => c.toLowerCase())}`
        : more.length > 1
          ? `; ${more.length} more closures`
          : '';
    return shortened(closureWords(closure, when()) + rest);
  }
  if (isProcedure(notam.body)) return procedureHeadline(notam);
  const gist =
    (notam.obstacle && obstacleHeadline(notam.obstacle, notam.body, wording)) ??
    conditionHeadline(notam.runwayConditions) ??
    gistOf(notam);
  const endsOnOutage = notam.outage && /(?:out of service|available|unusable|closed)$/.test(gist);
  return shortened(endsOnOutage ? gist + when() : gist) || 'Notice with no text';
}

/** "In force now, until 14:00Z (07:00 local)", "From …", or why it is possibly in force. */
export function statusText(notam: Notam, wording: Wording, place?: Place): string {
  const status = notamStatus(notam, wording.now, place);
  const time = (at: Instant) => formatZuluAndLocal(at, wording.timeZone, wording.now);
  const until = (at?: Instant) => {
    if (at === undefined) return notam.undated ? 'with no times given' : 'until further notice';
    return `until ${time(at)}${notam.estimatedEnd && at === notam.effectiveTo ? ', estimated' : ''}`;
  };
  switch (status.state) {
    case 'inForce':
      return `In force now, ${until(status.until)}`;
    case 'upcoming':
      return notam.schedule?.problem
        ? `Possibly in force from ${time(status.from)}. ${notam.schedule.problem}`
        : `From ${time(status.from)} ${until(status.until)}`;
    case 'possiblyInForce':
      return `Possibly in force. ${status.reason}`;
    case 'expired':
      return 'Expired';
    case 'cancellation':
      return 'Cancellation';
  }
}
