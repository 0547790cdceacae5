import { matchesIn, splitOn, textBefore } from '../regex';
import type { CoverKind, RunwayCondition, RunwayScope } from '../types';
import { oppositeEnd, RUNWAY_LIST, runwayEndsIn, SURFACE, surfaceIn } from './runways';
import { MAX_CLAUSE_LENGTH } from './statements';
import { assessSurface, CODE_FOR_BRAKING, type Cover } from './surface';
import { namesOtherThing } from './topics';
import { anyWord } from './wordPattern';

const COVERS: Record<CoverKind, string> = {
  ice: 'IC[EY]|ICED|GLAZED?|FROZEN RUTS',
  slush: 'SLUSHY?',
  water: 'WATER|FLOODED|FLOODING|PONDING',
  snow: 'SN|SNOWY?|SNOW ?DRIFTS?|SNOW(?:COVERED|BOUND)|DRIFTS',
  mud: 'MUD|MUDDY',
  soft: 'SOFT|SOAKED|WATERLOGG\\w+|BOGGY',
  slippery:
    'SLIPPERY|SLICK|CONTAMINATED|(?:LOW|POOR|REDUCED) (?:FRICTION|BRAKING)|(?:FRICTION|BRAKING ACTION|BA)(?: IS)? (?:LOW|REDUCED|DEGRADED|UNRELIABLE)',
};
const KINDS = Object.keys(COVERS) as CoverKind[];
const ANY_COVER = Object.values(COVERS).join('|');
const KIND_PATTERNS = KINDS.map((kind) => new RegExp(`^(?:${COVERS[kind]})$`));

const CODES = String.raw`[0-6X](?: ?[/,] ?[0-6X]){2}(?![\d/])`;
const MEASURES = 'FICON|RSC|RWYCC|CRFI|MU|BA|BRAKING|BREAKING ?ACTION|FRICTION|SFC COND';
const TELLS_OF_SURFACE = anyWord(MEASURES, ANY_COVER, CODES);
const CODE_GROUP = new RegExp(`(?<=^|[ :(])${CODES}|(?<=\\bRWYCC:? )[0-6]\\b`, 'g');
const GRADES = Object.keys(CODE_FOR_BRAKING).join('|');
const BRAKING = new RegExp(
  `\\b(?:BA|BRAKING|BR(?:A|EA)KING ?ACTION)(?: IS| REPORTED| ESTIMATED| AS| VERY)*:? (${GRADES})\\b(?=([^.]{0,60}))|\\b(NIL) BRAKING`,
  'g'
);
/** The grades of a runway's other parts. Outside a list, "NIL" may be said of anything. */
const FURTHER_GRADE = new RegExp(`(?:(?<=/)|\\b(?!NIL|ZERO))(?:${GRADES})\\b`, 'g');
const FRICTION =
  /\b(?:CRFI|MU|FRICTION(?: COEFFICIENTS?| COEF| INDEX| VALUES?)?)(?: IS| OF|:)?(?: -?\d+C)? ((?:0?\.)?\d\d(?:\/(?:0?\.)?\d\d){2}|0?\.\d\d?|(?<=MU )\d\d)\b/g;
const COVER = new RegExp(
  String.raw`(?:(\d+) ?(?:PCT|PERCENT|%) |(PATCHY ))?((?:1/8 ?IN|0?[1-3] ?MM|TRACE|THIN) )?(?:\d[\d/. ]{0,5}(?:IN|INS|MM|CM) )?(?:DRY |WET |(COMPACTED )|STANDING |LOOSE )?\b(${ANY_COVER})\b(?: (?:OVER|ON TOP OF) (?:COMPACTED )?(ICE|SN|SNOW))?`,
  'g'
);
/** The FAA's "patchy" is a quarter or less, so two patchy covers may be more. */
const PATCHY_PERCENT = 15;
/** Snow and ice that are absent, beside the runway, or only the name of a job. */
const NOT_ON_IT = new RegExp(
  String.raw`\b(?:NO|NOT|FREE OF|CLEAR(?:ED)? OF|POTABLE|REMOVAL OF|DE-|ANTI-) ?(?:STANDING |ANY )?(?:${ANY_COVER})(?: (?:AND|OR) (?:${ANY_COVER}))?\b` +
    String.raw`|\b(?:${ANY_COVER})(?: AND ICE)?[ -](?:REMOVAL|REMOVED|CLEAR\w+|CONTROL|PLOUGH\w*|PLOWS?|PLAN|BANKS?|BERMS?|PILES?|SHEDDING|SKATING|FREE|TOWER|SUPPLY|RWY \d+W|LANE|AERODROME)\b`,
  'g'
);
const BESIDE_IT = /\b(?:REMAINDER|REMAINING|WINDROWS?|ALONG|OUTSIDE)\b/;

const HEAD = new RegExp(
  String.raw`\b(?:(?:RSC|CRFI|\d{8}) (${RUNWAY_LIST})|(ALL |BOTH )?(?:(${SURFACE}) )?(?:RWY|RUNWAY)(S)?(?:[ -]?(${RUNWAY_LIST})|( ALL)\b|\b)|((?:MOV|MOVEMENT|MANOEUVRING) AREAS?|ALL (?:SFC|SURFACES)))`,
  'g'
);
/** Ends a sentence, or stands ahead of the next runway's report. */
const PIECE_END = new RegExp(
  String.raw`\.(?: |$)|; |,? (?=(?:RSC|\d{8}) \d\d|RMK\b)|(?<=\b(?:${ANY_COVER}|DRY|WET|GOOD|MEDIUM|POOR|NIL|\d/\d/\d))(?:,| AND)? (?=(?:RWY ?\d|TWY|APRON|APN))`,
  'g'
);
/** "AFTER HEAVY RAIN", ahead of the runway that the sentence is about. */
const OPENING_REASON =
  /^(?:DUE|OWING|BECAUSE|AFTER)\b.*?(?<!\b(?:ON|OF|TO|THE|AT|ALONG)) (?=(?:RWY|RUNWAY) ?\d)/;
const MAX_PIECES = 200;

function coversIn(part: string): Cover[] {
  return matchesIn(part, COVER).map(([, percent, patchy, thin, compacted, top = '', beneath]) => ({
    kind: KINDS[KIND_PATTERNS.findIndex((kind) => kind.test(beneath ?? top))]!,
    percent: percent ? Number(percent) : patchy ? PATCHY_PERCENT : 100,
    thin: Boolean(thin && !beneath && !compacted),
  }));
}

/** A runway may be reported once for each direction. */
const worstCodesIn = (report: string): number[] =>
  matchesIn(report, CODE_GROUP)
    .map(([group]) => (group.match(/\d/g) ?? []).map(Number))
    .sort((a, b) => Math.min(7, ...a) - Math.min(7, ...b))[0] ?? [];

function assess(pieces: string[]) {
  const report = pieces.join('. ');
  const frictions = matchesIn(report, FRICTION)
    .flatMap(([, figures = '']) => figures.split('/'))
    .map((figure) => (figure.includes('.') ? Number(figure) : Number(figure) / 100));
  const [brakingAction] = matchesIn(report, BRAKING)
    .flatMap(([, action, rest = '', nil]) => [action ?? nil!, ...(rest.match(FURTHER_GRADE) ?? [])])
    .sort((a, b) => CODE_FOR_BRAKING[a]! - CODE_FOR_BRAKING[b]!);
  // Three parts are the runway's thirds. Two add up.
  const parts = pieces.flatMap((piece) => {
    const cleared = textBefore(piece, BESIDE_IT).replace(NOT_ON_IT, '');
    return cleared.split(', ').length >= 3 ? cleared.split(', ') : cleared;
  });
  return assessSurface({
    codes: worstCodesIn(report),
    brakingAction,
    friction: frictions.length > 0 ? Math.min(...frictions) : undefined,
    parts: parts.map(coversIn),
  });
}

function scopeOf(heads: RegExpExecArray[]): RunwayScope {
  const named = heads.flatMap((head) => runwayEndsIn(head[1] ?? head[5] ?? ''));
  const isAll = heads.some((head) => head[2] ?? head[4] ?? head[6] ?? head[7]);
  return {
    runwayEnds: [...new Set([...named, ...named.map(oppositeEnd)])],
    allRunways: (named.length === 0 && isAll) || undefined,
    surface: heads.length === 1 ? surfaceIn(heads[0]?.[3] ?? '') : undefined,
  };
}

/** Whether the words ahead of the report name a taxiway, a light or the like, and not the runway. */
function isElsewhere(piece: string, hasHead: boolean): boolean {
  const lead = textBefore(piece, TELLS_OF_SURFACE);
  // "RWY 09 AND ALL TWY COVERED WITH ICE".
  const listed = hasHead
    ? lead.replace(/(?:,| AND) (?:ALL )?(?:TWY|TAXIWAY|APRON|APN)S?\b/g, '')
    : lead;
  const isListed =
    /(?:,| AND) (?:ALL )?(?:RWY|RUNWAY)/.test(lead) && !/\b(?:BTN|BETWEEN)\b/.test(lead);
  if (hasHead)
    return !isListed && (namesOtherThing(listed) || /\b(?:ADJ|STRIP|EDGES?)\b/.test(lead));
  return namesOtherThing(piece);
}

/**
 * A U.S. FICON, a Canadian RSC or CRFI, a SNOWTAM's lines, or prose. A sentence that names nothing
 * goes on about the last runway; `ofTheField` lets the first one be about the runways too.
 */
export function readRunwayConditions(body: string, ofTheField: boolean): RunwayCondition[] {
  if (!TELLS_OF_SURFACE.test(body)) return [];
  const reports = new Map<string, { scope: RunwayScope; pieces: string[] }>();
  let scope: RunwayScope | undefined = ofTheField ? { runwayEnds: [] } : undefined;
  for (const whole of splitOn(body, PIECE_END).slice(0, MAX_PIECES)) {
    const piece = whole.slice(0, MAX_CLAUSE_LENGTH).replace(OPENING_REASON, '');
    const heads = matchesIn(piece, HEAD);
    if (isElsewhere(piece, heads.length > 0)) scope = undefined;
    else if (heads.length > 0) {
      const named = scopeOf(heads);
      // "RWY 09 NARROWED. RWY COVERED WITH SNOW".
      scope = named.runwayEnds.length > 0 || named.allRunways ? named : (scope ?? named);
    }
    // The weather as the reason for something else is no report.
    const report = piece.replace(
      /\b(?:DUE|BECAUSE|IN CASE|IF|AFTER)\b(?!.*\bON (?:THE )?(?:RWY|RUNWAY)).*/,
      ''
    );
    if (!scope || !TELLS_OF_SURFACE.test(report.replace(NOT_ON_IT, ''))) continue;
    const key = [...scope.runwayEnds].sort().join();
    if (!reports.has(key)) reports.set(key, { scope, pieces: [] });
    reports
      .get(key)!
      .pieces.push(report.replace(/^(.*CRFI) \d\d[LRC]?(?:\/\d\d[LRC]?)?(?= )/, '$1'));
  }
  return [...reports.values()].map(({ scope, pieces }) => ({ ...scope, ...assess(pieces) }));
}
