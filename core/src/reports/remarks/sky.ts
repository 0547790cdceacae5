import { formatHeight, METRES_PER_FOOT, type Units } from '../../units';
import { codesOf, WEATHER_KIND, WEATHER_STARTS } from '../groups/weather';
import { layerText, weatherText } from '../plain/elements';
import { listed } from '../plain/sentences';
import { CLOUD_TYPE_CODES, CLOUD_TYPE_WORDS, COVER_WORDS } from '../plain/vocabulary';
import { LETTERS, note, phrases, type MetarDraft } from '../scan/reader';
import type { Cover, Span } from '../types';
import { SENSOR_SITE, siteText } from './station';

const COVER = '(FEW|SCT|BKN|OVC)';

const hundredsText = (hundreds: string | undefined, units: Units) =>
  formatHeight(Number(hundreds) * 100, units);

const substanceText = (code = '') =>
  CLOUD_TYPE_WORDS[code] ?? weatherText({ vicinity: false, codes: codesOf(code) });

function keepLowest({ report }: MetarDraft, hundreds: string | undefined, span: Span): void {
  const value = Number(hundreds) * 100;
  if (value < (report.remarkCeilingFt?.value ?? Infinity)) report.remarkCeilingFt = { value, span };
}

const heading = { topic: 'sky', label: 'Clouds', speech: 'textOnly' } as const;

const SHARES: Record<string, string> = {
  FEW: 'up to a quarter',
  SCT: 'up to half',
  BKN: 'most',
  OVC: 'all',
};

const SUBSTANCE = `${CLOUD_TYPE_CODES}|BLSN|BLDU|BLSA|FG|BR|HZ|FU|SN|RA|DZ|IC|VA`;

/** The main type for each figure of WMO code tables 0513, 0515 and 0509. */
const TYPES_BY_LEVEL = [
  ['low', 'CU TCU CB SC SC ST SF CU CB'],
  ['middle', 'AS AS AC AC AC AC AC ACC AC'],
  ['high', 'CI CI CI CI CS CS CS CS CC'],
] as const;

export const SKY_NOTES = [
  /** CIG 007V012, CIG 002 RWY11, and Canada's CIG VRB 3-6. */
  note<MetarDraft>({
    kind: 'ceiling',
    topic: 'sky',
    label: 'Ceiling',
    starts: 'C',
    pattern: `CIG ?(?:(\\d{3})(?:V(\\d{3}))?|VRB (\\d\\d?)-(\\d\\d?))(?: ${SENSOR_SITE})?`,
    read: (parts, draft, span) => keepLowest(draft, parts[1] ?? parts[3], span),
    describe: ([, first, second, from = first, to = second, runway, point], { units }) => {
      const low = hundredsText(from, units);
      const height = to ? `varying between ${low} and ${hundredsText(to, units)}` : low;
      return height + siteText(runway, point);
    },
  }),

  /** BKN014 V OVC. */
  note({
    ...heading,
    kind: 'variableCover',
    starts: 'FSBO',
    pattern: `${COVER}(\\d{3})? V ${COVER}`,
    describe: ([, first, base, second], { units }) =>
      `${base ? `the layer at ${hundredsText(base, units)}` : 'a layer'} varies between ${COVER_WORDS[first as Cover]} and ${COVER_WORDS[second as Cover]}`,
  }),

  /** FG SCT000, FU BKN020: a layer in the sky group that is not cloud. */
  note<MetarDraft>({
    ...heading,
    kind: 'obscuringLayer',
    starts: WEATHER_STARTS,
    pattern: `(${WEATHER_KIND}) ${COVER}(\\d{3})`,
    read: ([, code], { report }, span) => {
      if (code?.endsWith('FG')) report.remarkHazards.push({ kind: 'fog', place: 'atField', span });
    },
    describe: ([, code, cover = '', base], { units }) =>
      `${substanceText(code)} at ${Number(base) ? hundredsText(base, units) : 'the surface'} hides ${SHARES[cover]} of the sky`,
  }),

  note({
    ...heading,
    kind: 'furtherLayer',
    starts: 'FSBO',
    pattern: `${COVER}(\\d{3})(?:///|(CB|TCU))?`,
    describe: ([, cover, base, cloudType], { units }) => {
      const span = { start: 0, end: 0 };
      return layerText(
        { cover: cover as Cover, baseFt: Number(base) * 100, cloudType, span },
        units
      );
    },
  }),

  /** SC4AC2CI1, in Canada: each layer's type and the eighths of the sky that it covers. */
  note({
    ...heading,
    kind: 'typesAndEighths',
    starts: LETTERS,
    pattern: `((?:(?:${SUBSTANCE})[0-8]){1,8})`,
    describe: ([, layers = '']) =>
      listed(
        (layers.match(/\D+\d/g) ?? []).map(
          (layer) =>
            `${substanceText(layer.slice(0, -1))} over ${layer.slice(-1)} eighths of the sky`
        )
      )
        .replace(/1 eighths/g, '1 eighth')
        .replace(/ of the sky(?=,)/g, ''),
  }),

  /** 3CU020, in Japan. */
  note({
    ...heading,
    kind: 'eighthsAndBase',
    starts: '12345678',
    pattern: `([1-8])(${CLOUD_TYPE_CODES})(\\d{3})`,
    describe: ([, eighths, type, base], { units }) =>
      `${substanceText(type)} at ${hundredsText(base, units)} over ${eighths} eighth${eighths === '1' ? '' : 's'} of the sky`,
  }),

  /** 8/578. */
  note({
    ...heading,
    kind: 'typesByLevel',
    starts: '8',
    pattern: /8\/([\d/])([\d/])([\d/])/,
    describe: ([, ...figures]) =>
      listed(
        TYPES_BY_LEVEL.map(([level, types], i) => {
          const type = types.split(' ')[Number(figures[i]) - 1];
          return `${level}: ${type ? substanceText(type) : figures[i] === '0' ? 'none' : 'not visible'}`;
        }),
        '; '
      ),
  }),

  /** QBB180, in metres, in Russia and its neighbours. */
  note({
    ...heading,
    kind: 'baseInMetres',
    starts: 'Q',
    pattern: /QBB(\d{3})/,
    describe: ([, metres], { units }) =>
      `base at ${formatHeight(Number(metres) / METRES_PER_FOOT, units)}`,
  }),

  phrases(
    { ...heading, kind: 'skyPhrase' },
    {
      // In Italy, the cover of all the layers together.
      SKC: 'In all, the sky is clear',
      FEW: 'In all, up to a quarter of the sky is covered',
      SCT: 'In all, up to half of the sky is covered',
      BKN: 'In all, most of the sky is covered',
      OVC: 'In all, the whole sky is covered',
      BINOVC: 'Breaks in the overcast',
      'CIG RAG': 'The ceiling is ragged',
      'CIG RGD': 'The ceiling is ragged',
      'OBST OBSC': 'Obstacles are hidden by cloud',
      CONTRAILS: 'Condensation trails',
    }
  ),
];
