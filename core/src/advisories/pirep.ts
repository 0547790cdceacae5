import { clockNear } from '../reports';
import { HOUR, type Instant } from '../time';
import { heightsIn, ICING, layersOf, SHEAR, stated, TURBULENCE, WAVE } from './encountered';
import { heightsSeenFrom, withFeet } from './figures';
import { mentionsIn } from './hazards';
import { hasHeights, LOW_LEVEL_FT } from './heights';
import { oneLine } from './text';
import type { Heights, Pirep, PirepField } from './types';

const FIELD =
  /\/ ?(OV|TM|FL|TP|SK|WX|TA|WV|TB|IC|RM)(?=[ \d]|$|(?<=FL)(?:DUR|UNK|SFC)|(?<=TB|IC|RM)(?:LGT|MOD|SEV|NEG|OCNL|CONS|TRACE|LLWS))/;
/** FIS-B puts "PIREP APA 061448Z" in front. */
const PIREP_START = /^(?:PIREP \S+ \d{6}Z? )?(?:[A-Z\d]{2,4} )?(U?UA) ?\/ ?OV/;
const AIREP_START =
  /^(?:AR[PS] ([A-Z\d]+) |([A-Z]{2,3}[A-Z\d]{1,5}) (?=\d{4}[NS] ?\d{5}[EW] \d{4} F))(\d+[NS] ?\d+[EW]|\S+)/;

const KNOTS = String.raw`\d{1,2}(?:(?: ?- ?| TO )\d{1,2})? ?K(?:TS?|NOTS?)?\b`;
const CHANGE = 'LOSS(?:ES)?|LOST|GAIN(?:S|ED)?|DROP|DECREASE|INCREASE|FLUCTUATIONS?';
/** "+/- 10-15 KTS", "+15/-10", "LOSS OF 20 KT", "15KT GAIN". Two digits with no unit are knots. */
const SPEED_CHANGE = new RegExp(
  String.raw`(?:\+(?:\d\d? ?)?/? ?- ?|\b(?:LOSS|GAIN)(?: OF)? )[1-9]\d\b(?! ?(?:F|DEG|[°%]|\.\d))|(?:(?:^|[ /])[-+]|±|\b(?:MINUS|PLUS)) ?${KNOTS}|\b(?:${CHANGE})(?: [A-Z/]+){0,3} ${KNOTS}|\b${KNOTS}(?: [A-Z/]+){0,2} (?:${CHANGE})\b`
);
const NEAR_GROUND =
  /\b(?:LLWS|LOW[ -]LEVEL|FINAL|RWY|RY|RUNWAY|LDG|LANDING|TKOF|TAKEOFF|MICROBURST)(?![A-Z])/;
const FREEZING_RAIN = /FZ ?(?:RA|DZ)|\b(?:FREEZING|FRZG?) ?(?:RA|RAIN|DZ|DRIZZLE|PRECIP\w*|PCPN)\b/;
const FREEZING_LEVEL = /\b(?:FR?ZG? ?LVL|FREEZING (?:LEVEL|LVL)) (?:AT |IS )?(\d+)FT\b(?! AGL)/;
const COVER = 'FEW|SCT|BKN|OVC';
/** "TOPS 4000FT", "TOP OVC 3200FT-3700FT", and the higher figure of "OVC 2500FT-5300FT". */
const TOPS = new RegExp(
  String.raw`(?:(?<!ON )\bTO?PS?:? (?:(?:${COVER}|AT|TO) )?|\b(?:${COVER}) (?=\d+FT-\d))(\d+)FT(?:-(\d+)FT)?\b(?! AGL)`,
  'g'
);
const BASES = new RegExp(
  String.raw`(?<!TO?PS? )\b(?:${COVER}|BASES?:?(?: AT)?) (\d+)FT\b(?! AGL)`,
  'g'
);

export const looksLikePirep = (raw: string): boolean =>
  [PIREP_START, AIREP_START].some((start) => start.test(oneLine(raw)));

function pirepFields(text: string): Pirep['fields'] {
  const fields: Pirep['fields'] = {};
  const parts = text.split(FIELD);
  for (let i = 1; i < parts.length; i += 2) {
    const name = parts[i] as PirepField;
    const value = parts[i + 1]!.replace(/=$/, '').trim();
    fields[name] = fields[name] ? `${fields[name]}/${value}` : value;
  }
  return fields;
}

/** "ARP UAL1 5624N01652W 1405 F390 … MS62 352/49 KT". */
function airepFields(text: string): Pirep['fields'] {
  const [, flight, TP = flight, OV] = AIREP_START.exec(text) ?? [];
  const [, TM] = / (\d{4}) F/.exec(text) ?? [];
  const [, FL] = / FL?(\d{3})\b/.exec(text) ?? [];
  const [, sign, degrees] = / ([MP])S?(\d\d)\b/.exec(text) ?? [];
  const [, direction, speed] = / (\d{3})\/(\d{1,3})(?: ?KT|\b)/.exec(text) ?? [];
  const [, TB] = /\b(?:TB|TURB) ((?:LGT|MOD|SEV|NEG)[A-Z-]*)/.exec(text) ?? [];
  const TA = degrees && (sign === 'M' ? `M${degrees}` : degrees);
  return { TP, OV, TM, FL, TA, WV: speed && `${direction}${speed.padStart(2, '0')}KT`, TB };
}

/** Three digits are hundreds of feet. Four or five were typed in feet. */
function altitudeOf(level = ''): number | undefined {
  const [digits] = /^\d{2,5}\b/.exec(level) ?? [];
  return digits ? Number(digits) * (digits.length > 3 ? 1 : 100) : undefined;
}

function cloudIn(text: string): Heights {
  const extreme = (pattern: RegExp, pick: typeof Math.max) => {
    const feet = [...text.matchAll(pattern)].flatMap(([, one, other = one]) => [
      Number(one),
      Number(other),
    ]);
    return feet.length > 0 ? pick(...feet) : undefined;
  };
  return { baseFt: extreme(BASES, Math.min), topFt: extreme(TOPS, Math.max) };
}

/** Shear on final, or at no stated height, was near the ground. */
function shearHeightsIn(text: string, altitudeFt?: number): Heights | undefined {
  if (NEAR_GROUND.test(text)) return { topFt: LOW_LEVEL_FT, aboveGround: true };
  const heights = heightsIn(text);
  if (hasHeights(heights)) return heights;
  return altitudeFt === undefined ? { topFt: LOW_LEVEL_FT, aboveGround: true } : undefined;
}

/** A report gives no day. It is from the last 24 hours, with one to spare for a wrong clock. */
const timeOf = (clock: string, now: Instant) => {
  const [, hour, minute] = /^([01]\d|2[0-3]):?([0-5]\d)/.exec(clock) ?? [];
  return hour ? clockNear(now - 11 * HOUR, hour, minute) : undefined;
};

/** "B120", and the older "005BKN030" for a base and a top. */
export const skyInFeet = (sky: string, altitudeFt?: number): string =>
  withFeet(
    sky
      .replace(/(?<![A-Z])([BT]) ?(?=\d{3})/g, (_, end) => (end === 'B' ? ' BASES ' : ' TOPS '))
      .replace(/^(\d{3}) ?(FEW|SCT|BKN|OVC) ?(\d{3})\b/, '$2 $1-$3'),
    heightsSeenFrom(altitudeFt)
  );

/** Spells out "BLO 4K", "BLO 60", and the second height of "NEG ABV 060 MOD BLO". */
const spelledOut = (words: string) =>
  words
    .replace(/(?<=\b(?:BL[OW]|BELOW) )([1-9])K\b/g, '$1000')
    .replace(/(?<=\b(?:BL[OW]|BELOW) )[2-9][05]\b(?! ?(?:K|F|DEG))/g, '0$&')
    .replace(/\b(?:ABV|ABOVE) (\d+)\D{1,40}?\b(?:BL[OW]|BELOW)\b(?! ?(?:FL ?)?\d)/g, '$& $1');

/** Reads a pilot report, or an airliner's position report. */
export function decodePirep(raw: string, now: Instant): Pirep {
  const text = oneLine(raw);
  const fields = AIREP_START.test(text) ? airepFields(text) : pirepFields(text);
  const { TM = '', FL, TB = '', IC = '', SK = '', WX = '', RM = '' } = fields;
  const altitudeFt = altitudeOf(FL);
  const inFeet = (words: string) => withFeet(spelledOut(words), heightsSeenFrom(altitudeFt));
  const remarks = stated(inFeet(RM));
  const told = [...[TB, IC, WX].map((field) => stated(inFeet(field))), remarks].join(', ');
  const speedChanged = SPEED_CHANGE.test(told);
  const mountainWave =
    WAVE.test(told) && (speedChanged || /\b(?:MOD|SEV)\S* (?:MTW|MTN|MOUNTAIN)/.test(told));
  const windShear = SHEAR.test(told) || (speedChanged && !mountainWave);
  // These figures are shown, so in the remarks only sure heights count.
  const shown = `${skyInFeet(SK, altitudeFt)}, ${withFeet(RM)}`;
  const freezingLevel = FREEZING_LEVEL.exec(withFeet(RM))?.[1];
  return {
    kind: 'pirep',
    raw,
    fields,
    urgent: PIREP_START.exec(text)?.[1] === 'UUA' || text.startsWith('ARS '),
    observedAt: timeOf(TM, now),
    altitudeFt,
    turbulence: layersOf(inFeet(TB), remarks, TURBULENCE),
    icing: layersOf(inFeet(IC), remarks, ICING),
    windShear,
    shearHeights: windShear ? shearHeightsIn(told, altitudeFt) : undefined,
    mountainWave,
    freezingRain: FREEZING_RAIN.test(told),
    thunderstorm: mentionsIn(stated(WX)).some(({ hazard }) => hazard === 'thunderstorm'),
    cloud: cloudIn(shown),
    freezingLevelFt: freezingLevel ? Number(freezingLevel) : undefined,
  };
}
