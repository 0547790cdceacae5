import { compassText, listed } from '../../reports';
import { formatZuluAndLocal, type Instant } from '../../time';
import {
  formatDegrees,
  formatHeight,
  formatTemperature,
  formatWindSpeed,
  type Units,
  type Wording,
} from '../../units';
import { heightsSeenFrom } from '../figures';
import { skyInFeet } from '../pirep';
import type { Encountered, Pirep } from '../types';
import { heightsText, plainWords } from './words';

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
const skyText = ({ fields, altitudeFt }: Pirep, units: Units) =>
  plainWords(
    skyInFeet(fields.SK ?? '', altitudeFt)
      .replace(/\b(FEW|SCT|BKN|OVC)-(?=FEW|SCT|BKN|OVC)/g, '$1 TO ')
      .replace(/(?<=\w)(?<!\bON)[ ,/-]+TO?PS? (?=\w)/g, ', TOPS ')
      .replace(/(?<=\dFT)[ /-]+(?=(?:FEW|SCT|BKN|OVC|BASES?) \d)/g, '; '),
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

export function describePirep(pirep: Pirep, wording: Wording, now: Instant) {
  const { fields, altitudeFt, observedAt } = pirep;
  const { units, timeZone } = wording;
  const { OV, TM, FL, TP, SK, WX, TA, WV, TB, IC, RM } = fields;
  const words = (text?: string) => text && plainWords(text, units);
  const coded = (text?: string) => text && plainWords(text, units, heightsSeenFrom(altitudeFt));
  return {
    Turbulence: coded(TB),
    Icing: coded(IC),
    Sky: SK && skyText(pirep, units),
    Weather: words(WX),
    Temperature: TA && temperatureText(TA, units),
    Wind: WV && windText(WV, units),
    Remarks: words(RM),
    Height: altitudeFt === undefined ? words(FL) : formatHeight(altitudeFt, units),
    Where: OV && placeText(OV),
    Time: observedAt === undefined ? TM : formatZuluAndLocal(observedAt, timeZone, now),
    Aircraft: TP === 'UNKN' ? 'unknown' : TP,
  };
}

/** "moderate icing", with the band that the pilot gave for it. */
function worstText(layers: Encountered[], noun: string, units: Units) {
  const met = layers.filter(({ intensity }) => intensity !== 'none');
  const level = (['severe', 'moderate', 'light'] as const).find((one) =>
    met.some(({ intensity }) => intensity === one)
  );
  const bands = met.filter((one) => one.intensity === level && one.baseFt !== one.topFt);
  const heights = listed([...new Set(bands.map((one) => heightsText(one, units)))], ' and ');
  return met.length > 0 && listed([level, noun, heights.replace(/^(?=\d|surface)/, 'from ')], ' ');
}

const noneText = (layers: Encountered[], noun: string) =>
  layers.length > 0 && layers.every(({ intensity }) => intensity === 'none') && `no ${noun}`;

/** What a report is mainly about: "moderate turbulence, light icing, tops 6,000 ft". */
export function pirepSubject(pirep: Pirep, units: Units): string {
  const { turbulence, icing, cloud, freezingLevelFt, fields } = pirep;
  const hazards = listed([
    pirep.thunderstorm && 'thunderstorms',
    pirep.freezingRain && 'freezing precipitation',
    pirep.windShear && 'wind shear',
    pirep.mountainWave && 'mountain waves',
    worstText(icing, 'icing', units),
    worstText(turbulence, 'turbulence', units),
    noneText(icing, 'icing'),
    noneText(turbulence, 'turbulence'),
  ]);
  if (!hazards && fields.SK) return `sky: ${skyText(pirep, units)}`;
  const at = (name: string, ft?: number) =>
    ft !== undefined && `${name} ${formatHeight(ft, units)}`;
  const measured = listed([at('tops', cloud.topFt), at('freezing level', freezingLevelFt)]);
  if (hazards) return listed([hazards, measured]);
  return plainWords(listed([fields.WX, fields.RM]), units) || 'conditions aloft';
}
