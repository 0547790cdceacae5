import type { RemarkHazard, Span, Weather, WeatherCode } from '../../reports';
import { citing, prevails, timingOf, type Sample } from '../samples';
import type { Reason, Rule, Situation } from '../types';

interface Hazard {
  /** Lightning is of the kind "thunderstorm". */
  kind: string;
  name: string;
  /** Observed at the field, it is NO_GO. */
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

const WEATHER_HAZARDS: [name: string, severe: boolean, matches: (weather: Weather) => boolean][] = [
  ['Tornado or waterspout', true, (weather) => has('FC')(weather) && weather.intensity === 'heavy'],
  ['Funnel cloud', true, (weather) => has('FC')(weather) && weather.intensity !== 'heavy'],
  ['Thunderstorm', true, has('TS')],
  ['Freezing rain', true, has('FZ', 'RA')],
  ['Freezing drizzle', true, has('FZ', 'DZ')],
  ['Freezing precipitation', true, has('FZ', 'UP')],
  ['Volcanic ash', true, has('VA')],
  ['Hail', false, has('GR')],
  ['Small hail or snow pellets', false, has('GS')],
  ['Squalls', false, has('SQ')],
  ['Ice pellets', false, has('PL')],
  ['Heavy precipitation', false, isHeavyPrecipitation],
];

const REMARK_HAZARDS: Partial<Record<RemarkHazard['kind'], [name: string, severe: boolean]>> = {
  thunderstorm: ['Thunderstorm', true],
  funnelCloud: ['Funnel cloud', true],
  volcanicAsh: ['Volcanic ash', true],
  lightning: ['Lightning', false],
  hail: ['Hail', false],
  windShear: ['Wind shear', false],
};

export function hazardsOf({
  conditions,
  report,
  period,
}: Pick<Sample, 'conditions' | 'report' | 'period'>): Hazard[] {
  const { weather = [], windShear = [] } = conditions;
  const remarks = report.kind === 'metar' && !period ? report.remarkHazards : [];
  return [
    ...weather.flatMap((group) =>
      WEATHER_HAZARDS.filter(([, , matches]) => matches(group)).map(([name, severe]) => ({
        name,
        severe,
        nearby: group.vicinity,
        span: group.span,
      }))
    ),
    ...windShear.map(({ span }) => ({ name: 'Wind shear', severe: false, nearby: false, span })),
    ...remarks
      .filter(({ place }) => place !== 'distant')
      .flatMap(({ kind, place, span }) => {
        const [name, severe = false] = REMARK_HAZARDS[kind] ?? [];
        return name ? { name, severe, nearby: place === 'nearby', span } : [];
      }),
  ].map((one) => ({
    ...one,
    kind: one.name === 'Lightning' ? 'thunderstorm' : one.name.toLowerCase(),
  }));
}

function reasonOf(hazard: Hazard, sample: Sample, situation: Situation): Reason {
  const { period, decides, borrowed, from } = sample;
  const observedHere = !period && !hazard.nearby && !borrowed;
  const place = hazard.nearby ? 'nearby' : observedHere ? 'at the field' : undefined;
  const timing = timingOf(sample, situation);
  const isLater = from > situation.window.from;
  // For prevailing weather that has begun, the timing is "in the forecast" already.
  const forecast = period && (isLater || !prevails(period)) ? 'forecast' : undefined;
  return {
    key: `hazard:${hazard.kind}`,
    level: hazard.severe && observedHere && decides ? 'NO_GO' : 'CAUTION',
    topic: 'hazard',
    ...citing(sample, situation, hazard.span),
    text: `${[hazard.name, forecast, place, timing].filter(Boolean).join(' ')}.`,
    from: isLater ? from : undefined,
  };
}

export const hazardReasons: Rule = (situation) =>
  situation.samples.flatMap((sample) =>
    hazardsOf(sample).map((hazard) => reasonOf(hazard, sample, situation))
  );
