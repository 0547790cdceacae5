import { formatZulu } from '../../time';
import { formatNumber } from '../../units';
import { POSITION } from '../position';
import { readTimestamp } from '../timestamp';
import { protect } from './names';

const UNITS: Record<string, string> = {
  FT: 'ft',
  NM: 'nm',
  NMR: 'nm radius',
  SM: 'sm',
  M: 'm',
  KM: 'km',
  IN: 'in',
  LB: 'lb',
  LBS: 'lb',
  KG: 'kg',
  KT: 'kt',
  KTS: 'kt',
  MHZ: 'MHz',
  KHZ: 'kHz',
  DEG: 'degrees',
  MIN: 'min',
  HR: 'h',
  HRS: 'hours',
  PCT: 'percent',
};
const SIDES: Record<string, string> = { N: 'north', S: 'south', E: 'east', W: 'west' };
const AREA_KINDS: Record<string, string> = { D: 'danger', R: 'restricted', P: 'prohibited' };
const HEIGHT = String.raw`(?:SFC|GND|FL ?\d{2,3}|\d{1,5} ?(?:FT|M)(?: (?:AGL|A?MSL))?)`;

const quantity = (digits: string) =>
  /^[1-9]\d{3,}(?:\.\d+)?$/.test(digits)
    ? formatNumber(Number(digits), 2)
    : digits.replace(/^\./, '0.');

const angle = (degrees: string, minutes: string, seconds: string | undefined, side: string) =>
  `${Number(degrees)}°${minutes}′${seconds ? `${seconds.replace(/\.0+$/, '')}″` : ''}${protect(side)}`;

/** A reference time in 1970, so that `formatZulu` always writes the year. */
const NO_YEAR = 0;

type Replacer = (...groups: string[]) => string;
const RULES: [RegExp, string | Replacer][] = [
  [/\((?:ASN|ASR) UNKNOWN\) ?/g, ''],
  [/\(ASN ([^()]{1,40})\)/g, (_, number) => `(${protect(`FAA study ${number}`)})`],
  [/\(ASR (\d+)\)/g, '(registration $1)'],
  [/\((?=\d{4}-[A-Z]{3}-\d)/g, `(${protect('FAA study ')}`],
  [/\b\d{4}-[A-Z]{3}-\d[\w/-]{0,60}/g, protect],
  [/\) (\d[\d.]{0,7}FT)(?= \((?:[\d.]{1,7}FT AGL|UNKNOWN))/g, '), top $1 MSL'],
  [/\) UNKNOWN(?= \([\d.]{1,7}FT AGL)/g, '), top elevation unknown'],
  [/(?<=FT AGL\)) (?=[A-Z])/g, ', '],
  [/(\d ?(?:NM|FT) [NSEW]{1,3}) (?=(?:APCH|DEP) END)/g, '$1 OF '],
  // A U.S. longitude typed without its leading zero.
  [
    /\b(\d{6}(?:\.\d\d?)?N)([6-9]\d[0-5]\d[0-5]\d(?:\.\d\d?)?W)\b/g,
    (_, lat, lon) => `${lat}0${lon}`,
  ],
  [
    new RegExp(`${POSITION.source}\\b`, 'g'),
    (_, d, m, s, ns, d2, m2, s2, ew) => `${angle(d, m, s, ns)} ${angle(d2, m2, s2, ew)}`,
  ],
  [
    /\b([A-Z]{3})(?:(?<=\(...) )?([0-3]\d\d)(\d{3}(?:\.\d)?)\b/g,
    (_, id, radial, distance) => `${protect(id)} radial ${radial} at ${Number(distance)} nm`,
  ],
  [/\bR-(\d{3})\b/g, 'radial $1'],
  [/\bR-?(\d{4}[A-Z]{0,2})\b(?<!RESTRICTED AREA \S{5,8})/g, 'restricted area R-$1'],
  [/\bW-?(\d{2,3}[A-Z]{0,2})(?= ACT\b)/g, 'warning area W-$1'],
  [
    /\b(AR\d{1,3}[A-Z]{0,2}(?:\([A-Z]{1,2}\))?)(?= ACT\b)/g,
    (_, id) => `air refueling track ${protect(id)}`,
  ],
  [/\b([IV]R\d{3,4})(?= ACT\b)/g, 'military training route $1'],
  [
    /\b(M?DA(?: CATS? [A-E\uff21-\uff25/]{1,9})?) (\d{2,5})\/ ?HA([AT]) (\d{2,4})\b/g,
    (_, kind, altitude, datum, height) =>
      `${kind} ${altitude}FT (${height}FT above ${datum === 'T' ? 'touchdown' : 'the airport'})`,
  ],
  [/\b(M?DA|HA[AT]|MEA|MOCA|MCA|MRA|MAA|RVR) (\d{3,5})\b(?![./-]\d| ?(?:FT|M)\b)/g, '$1 $2FT'],
  [
    /(?<![\d-])\b(\d{1,2}00)-(\d(?: [1357]\/[248])?|[13]\/[24])(?![\d/-]|\.\d|(?: \d\/\d)? \d{3,4} \()/g,
    'ceiling $1FT and visibility $2 sm',
  ],
  [/(?<=\b(?:SIGNS?|WINDCONE) (?:FOR|BTN|AT|[NSEW]{1,2}) [^.]{1,80}) LGT(?= U\/S)/g, ': LGT'],
  [/(?<![\d.,/])\b(\d{2,5})(?= (?:AGL|A?MSL)\b)/g, '$1FT'],
  [/\b(\d{2,5})(AGL|A?MSL)\b/g, '$1FT $2'],
  [
    /\bMSA (?:RW(?:Y )?(\d\d[LRC]?)|([A-Z]{3,5})) (\d\d) ?NM (\d{4,5})\b/g,
    (_, runway, fix, radius, altitude) =>
      `MSA WI ${radius}NM OF ${runway ? `RWY ${runway}` : protect(fix)}: ${altitude}FT`,
  ],
  [/(?<=SUNSET) \(HJ\)|(?<=SUNRISE) \(HN\)/g, ''],
  [
    /\bBAK[- ]?\d\d[AB]?\b(?! \(?(?:ARST|ARREST|CABLE|BARRIER))/g,
    (name) => `${protect(name)} arresting cable`,
  ],
  [/\bTEMP (?=GCA|OBST|LGT|LIGHT|TWY|RWY|TOWER|CLSD|CLOSED|FENC|STRUCT)/g, 'temporary '],
  [/\(([A-Z_]{3,12})(?= GPS \d\d-\d)/g, (_, site) => `(test ${protect(site)}`],
  [
    /(\bVIS(?:IBILITY)? (?:ALL CATS|CATS? [A-E\uff21-\uff25/]{1,9}) (?:\d(?: \d\/\d)?|\d\/\d))(?=[,.](?!\d))/g,
    '$1 sm',
  ],
  [
    /(?<=\b(?:FAF TO|FIX TO|PRIOR TO|DISTANCE TO|NM TO|AT THE) )MAP\b|\bMAP(?= (?:AT|TO) )/g,
    'MAPT',
  ],
  [
    /\b(?:CLIMB(?:ING)?(?: (?:LEFT|RIGHT) TURN)?|PER NM) TO \d{3,5}\b(?![./-]\d| ?(?:FT|FEET|M)\b)/g,
    '$&FT',
  ],
  [
    /(?<!AREA )\b[A-Z]{2}([DRP])\d{1,3}[A-Z]?(?= ACT)/g,
    (id, kind) => `${AREA_KINDS[kind]} area ${protect(id)}`,
  ],
  // Each part of a long notice ends with this, even mid-sentence.
  [/ ALL OTHER DATA REMAINS AS PUBLISHED\.(?<!\. ALL OTHER DATA REMAINS AS PUBLISHED\.)(?= )/g, ''],
  [/\bC\.R\.F\.I\./g, 'CRFI'],
  [/\bS-(\d\d?[LRC]?)\b/g, 'straight-in $1'],
  [/\b(TORA|TODA|ASDA) (\d{1,5} ?(?:FT|M)) (?=TORA|TODA|ASDA|LDA)/g, '$1 $2, '],
  [
    /^((?:RWY|TWY|APRON|ALL|AIRPORT: ALL)\b[^.:,]{0,80}?)(?<! (?:TO|DUE|FOR|OF|AND|CLSD)) WIP\b/,
    '$1: WIP',
  ],
  [/\b(CLSD|U\/S) (?=(?:MNT|CTC) )/g, '$1, '],
  [/\bWIP (?!ON|IN|AT|ADJ|BTN|AND|WI|OF|FOR|DUE|NEAR|WILL|IS|FM)(?=[A-Z]{3})/g, 'WIP, '],
  [
    /\b([0-3]\d{9})\b(?: ?(?:UTC|Z)\b)?(?<!(?:TEL|PHONE|CALL|CTC|FAX|\+):? ?\d{10})/g,
    (all, digits) => {
      const at = digits < '1' ? undefined : readTimestamp(digits);
      return at === undefined ? all : protect(formatZulu(at, NO_YEAR));
    },
  ],
  [new RegExp(`\\b(${HEIGHT}) ?- ?(?=\\d|FL|UNL)`, 'g'), '$1 TO '],
  [/\bFL ?(\d{2,3})\b/g, 'flight level $1'],
  [/\b(RWY|TWY)(?=\d)/g, '$1 '],
  [/\bRW(?=\d\d)/g, 'RWY '],
  [
    /\b(FICON|RWYCC|RSC \w{2,3}) ([0-6]\/[0-6]\/[0-6])\b/g,
    (_, kind, codes) =>
      `${kind === 'RWYCC' ? 'runway condition' : kind} codes ${codes} (6 is dry, 1 is poor, 0 is closed),`,
  ],
  // A number follows NR where it means "number".
  [/\bNR\/NR\/NR\b|(?<=\/)NR\b|\bNR(?=[/,)]|\.?$| \(|\. [A-Z]{3})/g, 'not reported'],
  [/\b(EXC|TAX|XNG) (?=\d+ ?(?:MIN|HR) (?:PPR|PN)\b)/g, '$1 WITH '],
  [
    /\b(\d+) ?(MIN|HR) (PPR|PN)\b(?: (\d[\d./-]{3,40}\d))?/g,
    (_, count, unit, kind, contact) =>
      `${kind} ${count}${unit} AHEAD${contact ? ` (CTC ${contact})` : ''}`,
  ],
  [/(?<=\d)(?:ST|ND|RD|TH)\b/g, (ending) => ending.toLowerCase()],
  [
    /(?<![\w.])(\d{1,7}(?:\.\d{1,3})?|\.\d{1,3})(FT|NMR?|SM|M|KM|IN|LBS?|KG|KTS?|MHZ|KHZ|DEG|MIN|HRS?|PCT| FT| NM)\b/g,
    (_, digits, unit) => {
      const isAmount = /FT|M$|LB|KG/.test(unit);
      return `${isAmount ? quantity(digits) : digits} ${protect(UNITS[unit.trim()] ?? unit)}`;
    },
  ],
  [/(\d) (MIN|MINS)\b/g, '$1 minutes'],
  [/(\d) (EST|MM)\b/g, (_, digit, unit) => `${digit} ${protect(unit === 'MM' ? 'mm' : unit)}`],
  [/\bLDA(?=\/DME| (?:[XYZ] )?RWY| APCH|-[A-Z])/g, protect],
  [/(\d)'(?=[ /,.]|$)/g, '$1 ft'],
  [/\bAMDT(?=\d)/g, 'AMDT '],
  [
    /(\b(?:MOA|AREAS?|ZONE|AIRSPACE|TRACK|ANCHOR|BE|IS|ARE|NOT|WHEN)|\d[A-Z\uff21-\uff3a]{0,2}|\)) ACT\b/g,
    '$1 active',
  ],
  [/\bACT(?= (?:SFC|GND|flight level|\d[\d,]* ft))/g, 'active'],
  [
    /\bHOLD ([NSEW]{1,2}), ([RL])T\b/g,
    (_, side, turn) => `HOLD ${SIDES[side] ?? side}, ${turn === 'R' ? 'right' : 'left'} turns`,
  ],
  [/ X (?=\d)/g, ' by '],
  [/\)(?=[A-Z]{3})/g, ') '],
  [/(\d) in(?= [A-Z]{3})/g, '$1-inch'],
  [/(?<=[A-Z]{3}) A(?= WI\b)/g, protect],
  [/\b(S[RS])-(?=S[RS]\b|\d{4})|(\d{4})-(?=S[RS]\b)/g, '$1$2 TO '],
  [/\b(MON|TUE|WED|THU|FRI|SAT|SUN) ?- ?(?=(?:MON|TUE|WED|THU|FRI|SAT|SUN)\b)/g, '$1 TO '],
  [
    /(?<![^ ])([NSEW])(?= (?:SIDE|END|EDGE|OF|RAMP|APN|APRON|APCH|DEP|HALF|PORTION|\d[\d,.]* (?:ft|m)\b))|(?<=\d (?:nm|ft|km|m) )([NSEW])(?= |$)/g,
    (side) => SIDES[side] ?? side,
  ],
  [/\bMAY(?= \d)|(?<=\d )MAY\b(?! (?:BE|NOT))/g, protect('May')],
  [/\bTO TRANSIENT(?=$| EXC|\.)/g, 'TO TRANSIENT ACFT'],
  [/\bTO HEL(?= (?:SKID|OPS))/g, 'TO helicopter'],
  [/(?<=\b(?:and|AND|OR|CAT) )A(?=\/|\b[.,]|$)|\bA(?=[/)-]|\. )|(?<=[/-])A\b/g, protect],
];

/** Rewrites positions, heights, times and other figures as a person would write them. */
export const expandFigures = (text: string): string =>
  RULES.reduce((result, [pattern, replace]) => result.replace(pattern, replace as string), text);
