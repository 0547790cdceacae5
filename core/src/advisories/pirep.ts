import { clockNear } from '../reports';
import type { Instant } from '../time';
import { readHazard } from './hazards';
import { readHeights } from './heights';
import { oneLine } from './text';
import type { Encountered, Intensity, Pirep, PirepField } from './types';

const FIELD = /\/ ?(OV|TM|FL|TP|SK|WX|TA|WV|TB|IC|RM)(?=[ \d]|$|(?<=FL)(?:DUR|UNK|SFC))/;
const PIREP_START = /^(?:[A-Z\d]{2,4} )?U?UA ?\/ ?OV/;
const AIREP_START =
  /^(?:AR[PS] ([A-Z\d]+) |([A-Z]{2,3}[A-Z\d]{1,5}) (?=\d{4}[NS] ?\d{5}[EW] \d{4} F))(\d+[NS] ?\d+[EW]|\S+)/;

/** Worst first. */
const INTENSITIES: [Intensity, RegExp][] = [
  ['severe', /\b(?:SEV(?:ERE)?|SVR|EXTRM|EXTREME|HVY|HEAVY)(?![A-Z])/],
  ['moderate', /\b(?:MOD(?:ERATE)?|MDT)(?![A-Z])/],
  ['light', /\b(?:LGT|LT|LIGHT|TRACE|TRC)(?![A-Z])|^-/],
  ['none', /\b(?:NEG|NIL|NONE|SMOOTH|SMTH)\b/],
];
const DENIED = /\b(?:NO|NEG|NIL|NEGATIVE|WITHOUT) (?:[A-Z]+ (?:OR|AND) )?[A-Z]+(?: SHEAR)?/g;
const WIND_SHEAR =
  /\b(?:LLWS|WS|WIND ?SHEAR|MICROBURST)\b|(?:^|[ /])[-+] ?\d{1,2} ?K(?:TS?|NOTS)\b/;
const TURBULENCE = /\b(?:TURB\w*|TB|CHOP|CAT)\b/;
const ICING = /\b(?:ICE|ICING|ICG|RIME)\b/;
/** An intensity with the word that it belongs to, as in "HVY RA" or "LGT-MOD CHOP". */
const RATED =
  /\b(?:(?:LGT|LIGHT|MOD|MODERATE|HVY|HEAVY|SEV|SEVERE|TRACE)(?:[ /-]| TO ))+(RA|RAIN|SN|SNOW|SHRA|PCPN|PRECIP\w*|TURB\w*|CHOP|ICE|ICING|RIME)\b/g;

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

const intensityOf = (text: string) => INTENSITIES.find(([, words]) => words.test(text))?.[0];

/** A lone level, as in "MOD 080", is a height too. */
const layerOf = (text: string): Encountered => ({
  intensity: intensityOf(text),
  ...readHeights(text.replace(/(?<![\d/-]|[A-Z]{2}[WOV] |FL ?|TO |AND )(\d{3})$/, 'FL$1')),
});

/** The layers of its own field, and any that the remarks give an intensity for. */
function layersOf(field: string | undefined, remarks: string, named: RegExp): Encountered[] {
  const own = field?.split(/\/(?= ?[A-Z]{3,})(?!Z[A-Z]{2}\b)/).map(layerOf) ?? [];
  const about = remarks.replace(RATED, (rated, noun) => (named.test(noun) ? rated : ''));
  const intensity = named.test(about) ? intensityOf(about) : undefined;
  return intensity ? [...own, { intensity }] : own;
}

/** Reads a pilot report, or an airliner's position report. */
export function decodePirep(raw: string, now: Instant): Pirep {
  const text = oneLine(raw);
  const fields = AIREP_START.test(text) ? airepFields(text) : pirepFields(text);
  const { TM = '', FL, TB, IC, WX, RM } = fields;
  const stated = (...parts: (string | undefined)[]) => parts.join(' ').replace(DENIED, '');
  const remarks = stated(RM);
  const [, hour, minute] = /^([01]\d|2[0-3]):?([0-5]\d)/.exec(TM) ?? [];
  return {
    kind: 'pirep',
    raw,
    fields,
    urgent: /^(?:[A-Z\d]{2,4} )?UUA\b|^ARS /.test(text),
    observedAt: hour ? clockNear(now, hour, minute) : undefined,
    altitudeFt: altitudeOf(FL),
    turbulence: layersOf(TB, remarks, TURBULENCE),
    icing: layersOf(IC, remarks, ICING),
    windShear: WIND_SHEAR.test(stated(TB, WX, RM)),
    thunderstorm: readHazard(stated(WX))?.hazard === 'thunderstorm',
  };
}
