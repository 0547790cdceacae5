import { formatZuluAndLocal, type Instant } from '../../time';
import {
  formatHeight,
  formatNumber,
  formatPressure,
  formatTemperature,
  METRES_PER_FOOT,
} from '../../units';
import type { Units, Wording } from '../../units';
import { densityAltitudeFt, relativeHumidity, temperatureSpreadC } from '../derived';
import type { Line, Metar } from '../types';
import { visibilityText, visualRangeText, weatherText } from './elements';
import { conditionLines, doubtLines, line, missingLine, noteLines, selfEvident } from './lines';
import { periodTitle, summarizeConditions } from './period';
import { listed } from './sentences';

/** Fog and low cloud form readily when the spread is this small. */
const NARROW_SPREAD_C = 2;

function headerLine(metar: Metar, { timeZone }: Wording, now: Instant): Line {
  const { observedAt, special, automated, corrected } = metar;
  const text = listed([
    observedAt === undefined ? 'time not given' : formatZuluAndLocal(observedAt, timeZone, now),
    special && 'a special report',
    automated && 'by an automatic station',
    corrected && 'corrected',
  ]);
  const time = metar.raw.search(/\d{6}Z/);
  const span = time < 0 ? undefined : { start: 0, end: time + 7 };
  return { ...line('report', 'Observed', text, span), speech: { stationAfter: 'at' } };
}

function spreadText(spreadC: number, { temperature }: Units): string {
  const size = `${formatNumber(temperature === '°F' ? spreadC * 1.8 : spreadC, 1)} ${temperature}`;
  return spreadC <= NARROW_SPREAD_C ? `${size}, close enough for fog or low cloud to form` : size;
}

function airLines(metar: Metar, units: Units, elevationFt: number | undefined): Line[] {
  const { temperatureC, dewpointC, altimeterInHg } = metar;
  const degrees = (label: string, reading: Metar['temperatureC']) =>
    reading
      ? line('temperature', label, formatTemperature(reading.value, units, 1), reading.span)
      : missingLine('temperature', label);
  const lines = [degrees('Temperature', temperatureC), degrees('Dew point', dewpointC)];
  const [spread, humidity] = [temperatureSpreadC(metar), relativeHumidity(metar)];
  if (spread !== undefined && humidity !== undefined) {
    // A listener needs the weather, not its arithmetic.
    lines.push({ ...line('temperature', 'Spread', spreadText(spread, units)), speech: 'omit' });
    lines.push({ ...line('temperature', 'Humidity', `${Math.round(humidity)}%`), speech: 'omit' });
  }
  lines.push(
    altimeterInHg
      ? line(
          'pressure',
          'Altimeter',
          formatPressure(altimeterInHg.value, units),
          altimeterInHg.span
        )
      : missingLine('pressure', 'Altimeter')
  );
  const density = elevationFt === undefined ? undefined : densityAltitudeFt(metar, elevationFt);
  if (density !== undefined) {
    const stepFt = units.height === 'm' ? 50 / METRES_PER_FOOT : 100;
    const height = formatHeight(Math.round(density / stepFt) * stepFt, units);
    lines.push(line('pressure', 'Density altitude', `about ${height}`));
  }
  return lines;
}

function weatherLines(metar: Metar, wording: Wording): Line[] {
  const { units, oneUnit } = wording;
  const { conditions, minimumVisibility: lowest, runwayVisualRanges, recentWeather } = metar;
  const lines = conditionLines(conditions, wording, (element) =>
    metar.unread.some(({ mayBe, during }) => mayBe === element && !during)
      ? 'not known'
      : 'not reported'
  );
  const afterVisibility = [
    ...(lowest
      ? [
          line(
            'visibility',
            'Lowest visibility',
            visibilityText(lowest, units, oneUnit),
            lowest.span
          ),
        ]
      : []),
    ...runwayVisualRanges.map((range) =>
      line('runway', 'Runway visual range', visualRangeText(range, wording), range.span)
    ),
    ...(conditions.weather ? [] : [selfEvident(missingLine('weather', 'Weather', 'not observed'))]),
  ];
  lines.splice(lines.findIndex(({ topic }) => topic === 'visibility') + 1, 0, ...afterVisibility);
  return lines.concat(
    recentWeather.map((each) => line('weather', 'Recent weather', weatherText(each), each.span))
  );
}

/** Every item of a METAR in plain language. The field's elevation adds the density altitude. */
export function describeMetar(
  metar: Metar,
  wording: Wording,
  now: Instant,
  elevationFt?: number
): Line[] {
  if (metar.refusal) return [line('unread', 'Not decoded', metar.refusal.message)];
  const header = headerLine(metar, wording, now);
  if (metar.missing) return [header, line('report', 'Missing', 'the station sent no observation')];
  const at = metar.observedAt ?? now;
  return [
    header,
    ...weatherLines(metar, wording),
    ...airLines(metar, wording.units, elevationFt),
    ...noteLines(metar.notes, wording, now, at),
    ...metar.trends.flatMap((trend) => {
      const text = `${periodTitle(trend, wording, now)}: ${summarizeConditions(trend.stated, wording)}`;
      return [
        selfEvident(line('trend', 'Trend', text, trend.span)),
        ...noteLines(trend.notes, wording, now, at, 'trend'),
      ];
    }),
    ...noteLines(metar.remarks, wording, now, at, 'remark'),
    ...doubtLines(metar),
  ];
}
