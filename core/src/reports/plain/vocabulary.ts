import type { Cover, WeatherCode } from '../types';

export const WEATHER_WORDS: Record<WeatherCode, string> = {
  MI: 'shallow',
  PR: 'partial',
  BC: 'patches of',
  DR: 'low drifting',
  BL: 'blowing',
  FZ: 'freezing',
  SH: 'showers',
  TS: 'thunderstorm',
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  IC: 'ice crystals',
  PL: 'ice pellets',
  GR: 'hail',
  GS: 'small hail or snow pellets',
  UP: 'precipitation of unknown type',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust or sand whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
};

export const COVER_WORDS: Record<Cover, string> = {
  FEW: 'a few clouds',
  SCT: 'scattered clouds',
  BKN: 'broken clouds',
  OVC: 'overcast',
  VV: 'sky hidden',
};

export const CLOUD_TYPE_WORDS: Record<string, string> = {
  CBMAM: 'cumulonimbus mammatus',
  ACSL: 'standing lenticular altocumulus',
  CCSL: 'standing lenticular cirrocumulus',
  SCSL: 'standing lenticular stratocumulus',
  TCU: 'towering cumulus',
  ACC: 'altocumulus castellanus',
  CB: 'cumulonimbus',
  CU: 'cumulus',
  CF: 'cumulus fractus',
  ST: 'stratus',
  SF: 'stratus fractus',
  SC: 'stratocumulus',
  NS: 'nimbostratus',
  AS: 'altostratus',
  AC: 'altocumulus',
  CI: 'cirrus',
  CS: 'cirrostratus',
  CC: 'cirrocumulus',
};

export const CLOUD_TYPE_CODES = Object.keys(CLOUD_TYPE_WORDS).join('|');

const POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** "NW" is "northwest", and "NNW" is "north-northwest". */
export const compassText = (code: string): string =>
  [...code].map((point, i) => POINTS[point] + (code.length === 3 && i === 0 ? '-' : '')).join('');
