import { textBefore, matchesIn, splitOn } from '../regex';
import type { Closure, RunwayScope } from '../types';
import { RUNWAY_LIST, runwayEndsIn, SURFACE, surfaceIn } from './runways';

/** One thing that a statement is about. `part` holds any words that narrow it. */
export type Subject = Pick<Closure, keyof RunwayScope | 'subject' | 'what' | 'part'> & {
  /** It is not clear that this is the thing closed. */
  uncertain?: boolean;
};

const NOUNS = {
  runway: `RWYS?|RUNWAYS?|RY|(?:${SURFACE}|AIRSTRIP)(?= \\d\\d[LRC]?/)`,
  taxiway: 'TWYS?|TAXIWAYS?|TXY|TXL|TAXI ?LANES?|EXIT|TURN ?OFF|TWYL|INTERSECTION(?= [A-Z]\\d? *$)',
  apron:
    'APRONS?|APN|RAMPS?|STANDS?|GATES?|SPOTS?|PARKING|PRKG|PADS?|RUN[- ]?UP|DE-?ICING (?:AREA|BAY)|WASH RACK|HOLDING (?:BAY|POINT)|HLDG (?:BAY|POINT)|TURN ?AROUND|TIE ?DOWNS?|COMPASS ROSE',
  facility:
    '(?:GLIDERS?|GLD|ULM|WINCH\\w*) (?:STRIP|RWY|RUNWAY|AREA)|ADO|ARO|ATS|RADAR|GCA|SHELTERS?|TWR|TOWER|ATCT|ATC|AFIS|APP|APCH(?! END)|TRACON|RAPCON|FSS|FBO|FIXED BASE OP\\w+|BASE OP\\w+|HELIPADS?|HELIPORT|FATO|TLOF|A?LZ|DZ|TERMINAL|HANGARS?|OFFICE|STATION|CUSTOMS|RESTAURANT|CAFE|CLUB ?HOUSE|SHOP|TOILETS|CAR PARK|LOUNGE|FUEL|100LL|AVGAS|ROAD|RD|BLDG|BUILDING|RESTROOMS?|ATZ|OVERRUN|STOPWAY|SWY|SAFETY AREA|AWYS?|AIRWAYS?|ROUTES?|RTE|FIR|AIRSPACE|SECTOR|RANGE|FREQ',
  airport: 'AD|AP|AERODROMES?|AIRPORTS?|ARPT|AIRFIELD|AFLD|AIRSTRIP|FIELD|AIR STATION',
} as const;
const KINDS = Object.keys(NOUNS) as (keyof typeof NOUNS)[];
const NOUN = new RegExp(
  `\\b(?=[A-Z1]\\w)(?:${KINDS.map((kind) => `(${NOUNS[kind]})`).join('|')})(?:\\b|(?=\\d\\d[LRC]?\\b))`,
  'g'
);
const NUMBERS = new RegExp(`^[:-]? ?(${RUNWAY_LIST})`);
/** Before a noun, these make it a landmark: "TWY A AT RWY 09". */
export const LOCATION_WORD =
  /\b(?:BTN|BTWN|BETWEEN|OF|FM|FROM|TO|AT|ADJ|ADJACENT|NEAR|ABM|ABEAM|FOR|ON|WITH|VIA|INT|INTERSECTION|END|THR|XNG|CROSSING|SERVING|BEHIND|BEYOND|TOWARDS?|ONTO|IN|INSIDE|WI|DUE|INCL|INCLUDING|EXC|EXCEPT)\b|\(/;
const FILLER =
  /\b(?:IS|ARE|WILL|SHALL|BE|REMAINS?|NOW|CURRENTLY|STILL|FULLY|TOTALLY|THE|TEMPO|TEMPORARILY|TEMP|PERM|PERMANENTLY|COMPLETELY|ENTIRE|FULL (?:LEN|LENGTH)|ALL (?:SFC|SURFACES)|(?:ALL )?(?:MOV|MOVEMENT|MANOEUVRING|MANEUVERING) AREAS?|WIP(?: CONST| MAINT)?|AD|AP|AERODROME|AIRPORT|ARPT|AIRFIELD|AFLD)\b|[-:,()]/g;
/** Words ahead of a noun that narrow it, in place or in time. */
const NARROWING =
  /\d ?(?:FT|M)\b|\d{4}|\b(?:OF|PORTIONS?|PARTS?|FIRST|LAST|END|HALF|WATER|GLIDER|WHEN|IF|WHILE|DURING|AFTER|EXP|EXPECT|POSSIBLE|DLY|DAILY|NIGHT\w*|MON|TUE|WED|THU|FRI|SAT|SUN|[A-Z]{3,6}DAYS?)\b/;

const ITEM_LINK = /,? AND |, ?| & | - (?=RWY|TWY)|\/(?<=(?:AERODROME|AIRFIELD|AIRPORT|\bA[DP])\/)/g;
const BETWEEN = /\b(?:BTN|BTWN|BETWEEN)\b/;
/** "RWY 09 OPN, TWY A CLSD": the first item is a statement of its own. */
const HAS_OWN_VERB =
  /(?<!NOT) (?:OPN|OPEN|AVBL|AVAILABLE|IN USE)$|\b(?:LGTS?|PAPI|VASI|ILS|ALS) U\/S$/;

export const isTaxiwayOrApron = (kind?: Closure['subject']): boolean =>
  kind === 'taxiway' || kind === 'apron';

interface Noun {
  kind: (typeof KINDS)[number];
  from: number;
  to: number;
}

export function nounsIn(text: string): Noun[] {
  return matchesIn(text, NOUN).map((match) => ({
    kind: KINDS.find((_, at) => match[at + 1] !== undefined) ?? 'facility',
    from: match.index,
    to: match.index + match[0].length,
  }));
}

const unlessFiller = (text: string) =>
  text.replace(FILLER, '').trim() === ''
    ? undefined
    : text.replace(/^[-:, ]+|(?: (?:IS|ARE|WILL|BE))*[-:, ]*$/g, '');

/** Cuts "TWY A BTN TWY B AND RWY 09, RWY 18" into its items, keeping each "BTN … AND …" whole. */
export function itemsOf(text: string): string[] {
  const links = matchesIn(text, ITEM_LINK);
  if (links.length === 0) return [text];
  const items: string[] = [];
  let awaitsAnd = false;
  splitOn(text, ITEM_LINK).forEach((piece, at) => {
    const link = links[at - 1]?.[0] ?? '';
    const completesBetween: boolean = awaitsAnd && /AND|&/.test(link);
    const opening = textBefore(piece, BETWEEN);
    if (items.length > 0 && (completesBetween || nounsIn(opening).length === 0)) {
      items[items.length - 1] += link + piece;
    } else items.push(piece);
    awaitsAnd = BETWEEN.test(piece) || (awaitsAnd && !completesBetween);
  });
  return items;
}

const SURFACE_WORD = new RegExp(`\\b${SURFACE}\\b`, 'g');
/** A verb or a reason, after which a new subject may follow with no full stop. */
const RUNS_ON = /^(?:DUE|OWING|BECAUSE)\b|\b(?:AVBL|AVAILABLE|U\/S|REVERTS?|[A-Z]{4,}ED)\b/;
const ENDS_AS_LANDMARK = new RegExp(
  `(?:${LOCATION_WORD.source}|\\bBTN .* AND|\\d ?(?:FT|M))(?: THE)? ?$`
);

function runwayAt(item: string, noun: Noun): Subject {
  const [before, after] = [item.slice(0, noun.from), item.slice(noun.to)];
  const numbers = NUMBERS.exec(after);
  const rest = after
    .slice(numbers?.[0].length ?? (/^ ALL\b/.test(after) ? 4 : 0))
    .replace(/^ INCL(?:UDING)? .*/, '');
  const lead = NARROWING.test(before) ? before.replace(/^(?:AD AP|AERODROME) /, '') : '';
  const narrowing = `${lead.replace(/\bOF (?:THE )?$/, '')}${rest}`.replace(SURFACE_WORD, '');
  const part = unlessFiller(narrowing.replace(/ {2}/, ' '));
  const surface = surfaceIn(`${before.slice(-12)}${item.slice(noun.from)}`);
  const isAll = /\b(?:ALL|BOTH) $/.test(before) || /^ ALL\b/.test(after);
  const allRunways = !numbers && (isAll || (item[noun.to - 1] === 'S' && !part));
  const name = allRunways ? 'RWYS' : `RWY ${numbers?.[1] ?? ''}`;
  return {
    subject: numbers || allRunways || !part ? 'runway' : 'unknown',
    runwayEnds: runwayEndsIn(numbers?.[1] ?? ''),
    allRunways: allRunways || undefined,
    surface,
    what: `${allRunways ? 'ALL ' : ''}${surface === 'unpaved' ? 'UNPAVED ' : ''}${name}`.trim(),
    part,
  };
}

/** "ATC NOT AVBL AD" and "DUE TO APRON WORKS RWY 09" end on their real subject. */
function runOnSubject(item: string, nouns: Noun[]): Subject | undefined {
  const last = nouns.at(-1);
  if (!last || nouns.length < 2 || (last.kind !== 'airport' && last.kind !== 'runway'))
    return undefined;
  const ahead = item.slice(0, last.from);
  if (!RUNS_ON.test(ahead) || ENDS_AS_LANDMARK.test(ahead)) return undefined;
  return subjectsOfItem(item.slice(last.from))[0];
}

function subjectsOfItem(item: string): Subject[] {
  const nouns = nounsIn(item);
  if (nouns.length === 0) return [];
  const runOn = runOnSubject(item, nouns);
  if (runOn) return [runOn];
  const linked = (from: number, noun: Noun) => LOCATION_WORD.test(item.slice(from, noun.from));
  // "AD AP" also merely opens a notice, and "RWY 09 RUNUP PAD" is a pad: the later noun decides.
  let head = nouns[0];
  for (const noun of nouns.slice(1)) {
    if (!head || isTaxiwayOrApron(head.kind)) break;
    if (head.kind === 'facility' && !isTaxiwayOrApron(noun.kind)) continue;
    if (linked(head.to, noun) || noun.kind === 'airport') continue;
    if (head.kind === 'runway' && noun.kind === 'runway') break;
    // "RWY 09/27 TWY A CLSD" may be a list with its comma lost.
    if (head.kind === 'runway' && noun.kind === 'taxiway') break;
    head = noun;
  }
  if (!head) return [];
  const { kind, to } = head;
  const others = nouns
    .filter((noun) => noun.kind === 'runway' && noun.from >= to && !linked(to, noun))
    .map((noun) => ({ ...runwayAt(item, noun), uncertain: true }))
    .filter(({ subject }) => subject === 'runway');
  if (kind === 'runway') return [runwayAt(item, head), ...others];
  if (kind === 'airport') {
    const before = item.slice(0, head.from);
    const isPlural = item[to - 1] === 'S' || /\bALL\b/.test(before);
    const part = isPlural || NARROWING.test(before) ? item : item.slice(to);
    const rest = unlessFiller(part.replace(/^ (?:AP|AERODROME)\b/, ''));
    return [{ subject: kind, runwayEnds: [], what: 'AD', part: rest }];
  }
  const what = unlessFiller(item.replace(/^(?:AD AP|AERODROME|SVC|COM) /, '')) ?? item;
  const lastNoun = nouns.at(-1);
  // "TWR AD CLSD" may be a list with its comma lost.
  const endsOnAirport =
    lastNoun?.kind === 'airport' && lastNoun.from >= to && !unlessFiller(item.slice(lastNoun.to));
  if (endsOnAirport && !linked(to, lastNoun)) {
    others.push({ subject: 'airport', runwayEnds: [], what: 'AD', uncertain: true });
  }
  return [{ subject: kind, runwayEnds: [], what }, ...others];
}

/** What the words before "CLSD" name, landmarks aside. */
export function subjectsOf(text: string): Subject[] {
  const subjects: Subject[] = [];
  let followsLandmark = false;
  for (const item of itemsOf(text).filter((one) => !HAS_OWN_VERB.test(one))) {
    for (const found of subjectsOfItem(item)) {
      const last = subjects.at(-1);
      const isMinor = isTaxiwayOrApron(found.subject);
      if (isMinor && last?.subject === found.subject) last.what += `, ${found.what}`;
      else subjects.push(followsLandmark && !isMinor ? { ...found, uncertain: true } : found);
    }
    // In "TWY A AT RWY 09 AND RWY 18" the second runway may be one more landmark.
    followsLandmark =
      /\b(?:AT|OF|FM|FROM|TO|FOR) (?:RWY|RUNWAY)/.test(item) &&
      subjects.at(-1)?.subject !== 'runway';
  }
  return subjects;
}
