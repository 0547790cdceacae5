import type { AdvisoryHazard } from '../advisories';
import type { Chance, RemarkHazard, Span, Weather, WeatherCode } from '../reports';
import type { TimelineEntry } from './timeline';

/** Signs of one hazard are one reason, whatever their source. Stored alerts name it by this. */
export type Hazard =
  | AdvisoryHazard
  | 'funnelCloud'
  | 'freezingRain'
  | 'freezingDrizzle'
  | 'freezingPrecipitation'
  | 'hail'
  | 'snowPellets'
  | 'squalls'
  | 'icePellets'
  | 'peakWind'
  | 'urgent';

/** Observed at the field, these are NO_GO. */
const SEVERE: Hazard[] = [
  'funnelCloud',
  'thunderstorm',
  'freezingRain',
  'freezingDrizzle',
  'freezingPrecipitation',
  'ash',
];

export const isSevere = (hazard?: Hazard): boolean => SEVERE.some((one) => one === hazard);

/** The fields that make a reason one about a hazard. */
export const aboutHazard = (hazard: Hazard) =>
  ({ key: `hazard:${hazard}`, topic: 'hazard', hazard }) as const;

export interface ReportedHazard {
  hazard: Hazard;
  name: string;
  severe: boolean;
  nearby: boolean;
  span: Span;
}

const PRECIPITATION: WeatherCode[] = ['DZ', 'RA', 'SN', 'SG', 'IC', 'PL', 'GR', 'GS', 'UP'];

const has =
  (...wanted: WeatherCode[]) =>
  ({ codes }: Weather) =>
    wanted.every((code) => codes.includes(code));

const isHeavyPrecipitation = ({ intensity, codes }: Weather) =>
  intensity === 'heavy' && codes.some((code) => PRECIPITATION.includes(code));

const IN_WEATHER: [Hazard, name: string, matches: (weather: Weather) => boolean][] = [
  ['funnelCloud', 'Tornado or waterspout', (one) => has('FC')(one) && one.intensity === 'heavy'],
  ['funnelCloud', 'Funnel cloud', has('FC')],
  ['thunderstorm', 'Thunderstorm', has('TS')],
  ['freezingRain', 'Freezing rain', has('FZ', 'RA')],
  ['freezingDrizzle', 'Freezing drizzle', has('FZ', 'DZ')],
  ['freezingPrecipitation', 'Freezing precipitation', has('FZ', 'UP')],
  ['icing', 'Freezing fog (icing weather)', has('FZ', 'FG')],
  ['ash', 'Volcanic ash', has('VA')],
  ['hail', 'Hail', has('GR')],
  ['snowPellets', 'Small hail or snow pellets', has('GS')],
  ['squalls', 'Squalls', has('SQ')],
  ['icePellets', 'Ice pellets', has('PL')],
  ['precipitation', 'Heavy precipitation', isHeavyPrecipitation],
];

const IN_REMARKS: Partial<Record<RemarkHazard['kind'], [Hazard, name: string]>> = {
  thunderstorm: ['thunderstorm', 'Thunderstorm'],
  funnelCloud: ['funnelCloud', 'Funnel cloud'],
  volcanicAsh: ['ash', 'Volcanic ash'],
  lightning: ['thunderstorm', 'Lightning'],
  hail: ['hail', 'Hail'],
  freezingFog: ['icing', 'Freezing fog (icing weather)'],
  windShear: ['windShear', 'Wind shear'],
};

const IN_CHANCES: Record<Chance['of'], Hazard> = {
  lightning: 'thunderstorm',
  'freezing precipitation': 'freezingPrecipitation',
  fog: 'ifr',
  'lower cloud': 'ifr',
};

export function hazardsOf({
  conditions: { weather = [], windShear = [], chances = [] },
  report,
  period,
}: Pick<TimelineEntry, 'conditions' | 'report' | 'period'>): ReportedHazard[] {
  const remarks = report.kind === 'metar' && !period ? report.remarkHazards : [];
  const found = (hazard: Hazard, name: string, span: Span, nearby = false, isSign = false) => ({
    hazard,
    name,
    span,
    nearby,
    severe: isSevere(hazard) && !isSign,
  });
  return [
    ...weather.flatMap((group) =>
      IN_WEATHER.filter(([, , matches]) => matches(group)).map(([hazard, name]) =>
        found(hazard, name, group.span, group.vicinity)
      )
    ),
    ...windShear.map(({ span }) => found('windShear', 'Wind shear', span)),
    ...chances.map(({ of, span }) => found(IN_CHANCES[of], `A chance of ${of}`, span)),
    ...remarks.flatMap(({ kind, place, span }) => {
      const known = place !== 'distant' && IN_REMARKS[kind];
      return known ? found(...known, span, place === 'nearby', kind === 'lightning') : [];
    }),
  ];
}
