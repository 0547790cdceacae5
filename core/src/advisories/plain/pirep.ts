import { compassText } from '../../reports';
import { formatZuluAndLocal, type Instant } from '../../time';
import {
  formatDegrees,
  formatHeight,
  formatTemperature,
  formatWindSpeed,
  withCapital,
  type Units,
  type Wording,
} from '../../units';
import type { Encountered, Pirep } from '../types';
import { plainWords, type PlainLine } from './words';

const placeText = (place: string) =>
  place
    .replace(/^OV /, '')
    .replace(
      /\b([A-Z][A-Z\d]{2,3}) ?(\d{3}) ?(\d{3})\b/g,
      (_, fix, radial, nm) => `${Number(nm)} nm from ${fix} on the ${radial}° radial`
    )
    .replace(
      /^(\d{1,3}) ?([NSEW]{1,3})\b(?: OF)?( (?=\w))?/,
      (_, miles, point, of) => `${miles} nm ${compassText(point)}${of ? ' of ' : ''}`
    )
    .replace(/\b(\d\d)(\d\d)?([NS]) ?(\d{2,3}?)(\d\d)?([EW])\b/g, (_, d, m, ns, dd, mm, ew) =>
      m
        ? `${d}°${m}′${ns} ${Number(dd)}°${mm ?? '00'}′${ew}`
        : `${d}°${ns} ${Number(dd + (mm ?? ''))}°${ew}`
    )
    .replace(/ ?- ?/g, ' to ');

/** "BKN014-TOP025", "B005 T014", "005BKN030": a cover, with a base and a top. */
const skyText = (sky: string, units: Units) =>
  plainWords(
    sky
      .replace(/\bB ?(\d{3})/g, 'BASES $1 ')
      .replace(/\bT ?(\d{3})/g, 'TOPS $1')
      .replace(/\b(\d{3}) ?(FEW|SCT|BKN|OVC) ?(\d{3})\b/g, '$2 $1-$3')
      .replace(/\b(FEW|SCT|BKN|OVC)-(?=FEW|SCT|BKN|OVC)/g, '$1 TO ')
      .replace(/(?<=\w)[ ,/-]+TOPS? ?(?=\w)/g, ', TOPS ')
      .replace(/(?<=\d)[ /]+(?=FEW|SCT|BKN|OVC)/g, '; ')
      .replace(/(?<=FEW|SCT|BKN|OVC|BASE)(?=UNKN)/g, ' ')
      .replace(/ +/g, ' ')
      .trim(),
    units
  );

function temperatureText(text: string, units: Units): string {
  const [, minus, degrees] = /^([M-])?\+?(\d{1,2}) ?C?$/.exec(text) ?? [];
  return degrees ? formatTemperature(Number(degrees) * (minus ? -1 : 1), units) : text;
}

function windText(text: string, units: Units): string {
  const [, from, speed] = /^(\d{3})[/ ]?(\d{2,3}) ?(?:KTS?)?$/.exec(text) ?? [];
  if (!speed) return text;
  if (Number(speed) === 0) return 'calm';
  return `from ${formatDegrees(Number(from))} at ${formatWindSpeed(Number(speed), units)}`;
}

export function describePirep(pirep: Pirep, wording: Wording, now: Instant): PlainLine[] {
  const { fields, altitudeFt, observedAt } = pirep;
  const { units, timeZone } = wording;
  const { OV, TM, FL, TP, SK, WX, TA, WV, TB, IC, RM } = fields;
  const words = (text?: string) => text && plainWords(text, units);
  const lines = {
    Turbulence: words(TB),
    Icing: words(IC),
    Sky: SK && skyText(SK, units),
    Weather: words(WX),
    Temperature: TA && temperatureText(TA, units),
    Wind: WV && windText(WV, units),
    Remarks: words(RM),
    Height: altitudeFt === undefined ? words(FL) : formatHeight(altitudeFt, units),
    Where: OV && placeText(OV),
    Time: observedAt === undefined ? TM : formatZuluAndLocal(observedAt, timeZone, now),
    Aircraft: TP === 'UNKN' ? 'unknown' : TP,
  };
  return Object.entries(lines).flatMap(([label, text]) =>
    text ? { label, text: withCapital(text) } : []
  );
}

const worstOf = (layers: Encountered[], noun: string) => {
  const worst = (['severe', 'moderate', 'light', 'none'] as const).find((level) =>
    layers.some(({ intensity }) => intensity === level)
  );
  return layers.length > 0 && [worst === 'none' ? 'no' : worst, noun].filter(Boolean).join(' ');
};

/** What a report is mainly about: "moderate turbulence, light icing". */
export function pirepSubject(pirep: Pirep, units: Units): string {
  const { turbulence, icing, windShear, thunderstorm, fields } = pirep;
  const hazards = [
    thunderstorm && 'thunderstorms',
    windShear && 'wind shear',
    worstOf(icing, 'icing'),
    worstOf(turbulence, 'turbulence'),
  ].filter(Boolean);
  if (hazards.length > 0) return hazards.join(', ');
  if (fields.SK) return `sky: ${skyText(fields.SK, units)}`;
  return plainWords(fields.WX ?? fields.RM ?? '', units) || 'conditions aloft';
}
