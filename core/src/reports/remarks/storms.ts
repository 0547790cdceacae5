import { formatDepth } from '../../units';
import { REMARK_TIME, remarkTime } from '../dates';
import { toMiles } from '../groups/visibility';
import { codesOf, intensityOf, WEATHER_KIND, WEATHER_STARTS } from '../groups/weather';
import { weatherText } from '../plain/elements';
import { listed, listedWithAnd } from '../plain/sentences';
import { CLOUD_TYPE_CODES, CLOUD_TYPE_WORDS } from '../plain/vocabulary';
import { LETTERS, note, type MetarDraft } from '../scan/reader';
import type { RemarkHazard, Span } from '../types';
import { eventTimesText, hazardPlace, LOCATION, locationText } from './places';

const MODIFIERS: Record<string, string> = {
  OCNL: 'occasional',
  ONCL: 'occasional',
  FRQ: 'frequent',
  CONS: 'continuous',
  CONTUS: 'continuous',
  ISOL: 'isolated',
  INTMT: 'intermittent',
  PTCHY: 'patchy',
  WDSPRD: 'widespread',
  'VRY LGT': 'very light',
  LGT: 'light',
  MDT: 'moderate',
  HVY: 'heavy',
  EMBD: 'embedded',
  DSNT: 'distant',
  DIST: 'distant',
  VC: 'nearby',
};

const MODIFIER = `(?:(${Object.keys(MODIFIERS).join('|')}) )?`;
const MODIFIER_STARTS = 'OFCIPWVLMHED';

function addHazard(
  { report }: MetarDraft,
  kind: RemarkHazard['kind'],
  place: RemarkHazard['place'] | undefined,
  span: Span
): void {
  if (place) report.remarkHazards.push({ kind, place, span });
}

/** In free text such as "NO TS" or "CB NIL", the code is not a sighting. */
const isNegated = ({ report: { raw } }: MetarDraft, { start, end }: Span) =>
  raw.startsWith(' NO ', start - 4) || raw.startsWith(' NIL', end);

const LIGHTNING_PATHS: Record<string, string> = {
  IC: 'within cloud',
  CC: 'cloud to cloud',
  CG: 'cloud to ground',
  CA: 'cloud to air',
};

/** OCNL LTGICCG OHD, LTG DSNT NE-SE. */
const lightning = note<MetarDraft>({
  kind: 'lightning',
  topic: 'hazard',
  label: 'Lightning',
  speech: 'textOnly',
  starts: MODIFIER_STARTS,
  pattern: `${MODIFIER}LTN?G(?: ?((?:IC|C[CGA]){1,4}))?(${LOCATION})`,
  read: (parts, draft, span) =>
    addHazard(draft, 'lightning', hazardPlace(`${parts[1] ?? ''}${parts[3]}`, 'nearby'), span),
  describe: ([, modifier = '', paths, where = ''], wording) => {
    const kinds = paths?.match(/../g)?.map((path) => LIGHTNING_PATHS[path] ?? path);
    const what = listed(
      [MODIFIERS[modifier], 'lightning', kinds && `(${listedWithAnd(kinds)})`],
      ' '
    );
    return what + locationText(where, wording);
  },
});

const SIGHTINGS: Record<string, [words: string, hazard?: RemarkHazard['kind']]> = {
  TORNADO: ['tornado', 'funnelCloud'],
  'FUNNEL CLOUD': ['funnel cloud', 'funnelCloud'],
  'FUNNEL CLOUDS': ['funnel clouds', 'funnelCloud'],
  WATERSPOUT: ['waterspout', 'funnelCloud'],
  'VOLCANIC ASH': ['volcanic ash', 'volcanicAsh'],
  LLWS: ['low-level wind shear', 'windShear'],
  'WIND SHEAR': ['wind shear', 'windShear'],
  WS: ['wind shear', 'windShear'],
  MICROBURST: ['microburst', 'windShear'],
  VIRGA: ['virga (precipitation that does not reach the ground)'],
  'ROTOR CLD': ['rotor cloud', 'rotor'],
  'ROTOR CLDS': ['rotor clouds', 'rotor'],
  'ROTOR CLOUD': ['rotor cloud', 'rotor'],
  'WALL CLD': ['wall cloud'],
  'FG BANK': ['fog bank', 'fog'],
  'FG BNK': ['fog bank', 'fog'],
  'CVCTV CLD': ['convective cloud'],
  SMOKE: ['smoke'],
  HZY: ['haze'],
  PCPN: ['precipitation'],
};

const HAZARD_CODES: Record<string, RemarkHazard['kind']> = {
  TS: 'thunderstorm',
  FC: 'funnelCloud',
  VA: 'volcanicAsh',
  GR: 'hail',
  FG: 'fog',
  FZFG: 'freezingFog',
  CB: 'cumulonimbus',
  CBMAM: 'cumulonimbus',
  ACSL: 'lenticular',
  CCSL: 'lenticular',
  SCSL: 'lenticular',
};

/** TS SE MOV NE, CB DSNT W, FUNNEL CLOUD B13 6 NE, VCSH N-E. */
const sighting = note<MetarDraft>({
  kind: 'sighting',
  topic: 'weather',
  label: 'Seen',
  speech: 'textOnly',
  starts: `-+${LETTERS}`,
  pattern:
    `${MODIFIER}(?:(${Object.keys(SIGHTINGS).join('|')})|(${CLOUD_TYPE_CODES})( TR)?|([-+])?(VC)?(${WEATHER_KIND}))` +
    `(${LOCATION})`,
  read: (
    [, modifier = '', sight = '', cloud = '', , , vicinity = '', weather, where],
    draft,
    span
  ) => {
    if (isNegated(draft, span)) return false;
    const kinds = [
      SIGHTINGS[sight]?.[1],
      ...[...new Set([cloud, weather ?? '', ...codesOf(weather)])].map(
        (code) => HAZARD_CODES[code]
      ),
    ];
    for (const kind of kinds) {
      // With no position, only funnel cloud, wind shear and fog are taken to be at the field.
      const defaultPlace = ['funnelCloud', 'windShear', 'fog'].includes(kind ?? '')
        ? 'atField'
        : 'nearby';
      if (kind)
        addHazard(draft, kind, hazardPlace(modifier + vicinity + where, defaultPlace), span);
    }
    return true;
  },
  describe: (
    [, modifier = '', sight = '', cloud = '', trace, sign, vicinity, weather, where],
    wording
  ) => {
    const what = weather
      ? weatherText({ intensity: intensityOf(sign), vicinity: !!vicinity, codes: codesOf(weather) })
      : (SIGHTINGS[sight]?.[0] ?? CLOUD_TYPE_WORDS[cloud]);
    const subject = listed([trace && 'a trace of', MODIFIERS[modifier], what], ' ');
    return subject + locationText(where ?? '', wording);
  },
});

const EVENTS = `(?:[BE](?:${REMARK_TIME}|MM)){1,12}`;
const WEATHER_EVENTS = new RegExp(`(${WEATHER_KIND})(${EVENTS})(?!\\d)`, 'g');

/** RAB05E30SNB20, TSB0159E30. */
const beganAndEnded = note<MetarDraft>({
  kind: 'beganAndEnded',
  topic: 'weather',
  label: 'Since the last report',
  starts: WEATHER_STARTS,
  pattern: `((?:${WEATHER_KIND}${EVENTS}){1,12})`,
  read: ([, events = ''], draft, span) => {
    const last = events.match(/TS[A-Z]*?(?:[BE]\d+)+/g)?.pop();
    const reported = draft.report.conditions.weather?.some(({ codes }) => codes.includes('TS'));
    if (last && /B\d+$/.test(last) && !reported) addHazard(draft, 'thunderstorm', 'nearby', span);
    const freezing = events.match(/FZ(?:RA|DZ|UP)[A-Z]*?(?:[BE](?:\d+|MM))+/g) ?? [];
    const ends = freezing.flatMap((times) => /E(\d+|MM)$/.exec(times)?.[1] ?? []);
    if (ends.length === 0) return;
    const at = Math.max(
      ...ends.map((end) => (end === 'MM' ? draft.at : remarkTime(draft.at, end)))
    );
    draft.report.freezingEnded = { at, span };
  },
  describe: ([, events = ''], wording) =>
    events
      .replace(WEATHER_EVENTS, (_, codes: string, times: string) => {
        const weather = weatherText({ vicinity: false, codes: codesOf(codes) });
        return `; ${weather} ${eventTimesText(times, wording)}`;
      })
      .slice(2),
});

/** GR 1 3/4. */
const hailSize = note<MetarDraft>({
  kind: 'hailSize',
  topic: 'hazard',
  label: 'Hail',
  starts: 'G',
  pattern: /GR (M|LESS THAN )?((?:\d )?[13]\/[24]|\d)/,
  read: (_, draft, span) => addHazard(draft, 'hail', 'atField', span),
  describe: ([, less, inches], { units }) =>
    `largest stones ${less ? 'less than ' : ''}${formatDepth(toMiles(inches), units)} across`,
});

/** MTNS OBSC ALQDS, MT TOPS OBSCD W. */
const mountainsObscured = note<MetarDraft>({
  kind: 'mountainsObscured',
  topic: 'sky',
  label: 'Clouds',
  speech: 'textOnly',
  starts: 'M',
  pattern: `MTN?S?( TOPS?)? OBSC(?:D|URED)?(${LOCATION})`,
  read: (_, draft, span) => addHazard(draft, 'mountainsObscured', 'nearby', span),
  describe: ([, tops, where = ''], wording) =>
    `${tops ? 'Mountain tops' : 'Mountains'} are hidden by cloud${locationText(where, wording)}`,
});

export const STORM_NOTES = [beganAndEnded, lightning, hailSize, mountainsObscured, sighting];
