import { formatZuluAndLocal } from '../../time';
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
import { conditionLines, doubtLines, line, noteLines } from './lines';
import { periodTitle, summarizeConditions } from './period';
import { listed } from './sentences';

/** Fog and low cloud form readily when the spread is this small. */
const NARROW_SPREAD_C = 2;

function headerLine(metar: Metar, { timeZone, now }: Wording): Line {
  const { observedAt, special, automated, corrected } = metar;
  const text = listed([
    observedAt === undefined ? 'time not given' : formatZuluAndLocal(observedAt, timeZone, now),
    special && 'a special report',
    automated && 'by an automatic station',
    corrected && 'corrected',
  ]);
  const time = metar.raw.search(/\d{6}Z/);
  const span = time < 0 ? undefined : { start: 0, end: time + 7 };
  return line('report', 'Observed', text, span);
}

function spreadText(spreadC: number, { temperature }: Units): string {
  const size = `${formatNumber(temperature === '°F' ? spreadC * 1.8 : spreadC, 1)} ${temperature}`;
  return spreadC <= NARROW_SPREAD_C ? `${size}, close enough for fog or low cloud to form` : size;
}

function airLines(metar: Metar, units: Units, elevationFt: number | undefined): Line[] {
  const { temperatureC, dewpointC, altimeterInHg } = metar;
  const degrees = (label: string, reading: Metar['temperatureC']) => {
    const text = reading ? formatTemperature(reading.value, units, 1) : 'not reported';
    return line('temperature', label, text, reading?.span);
  };
  const lines = [degrees('Temperature', temperatureC), degrees('Dew point', dewpointC)];
  const [spread, humidity] = [temperatureSpreadC(metar), relativeHumidity(metar)];
  if (spread !== undefined && humidity !== undefined) {
    lines.push(line('temperature', 'Spread', spreadText(spread, units)));
    lines.push(line('temperature', 'Humidity', `${Math.round(humidity)}%`));
  }
  const altimeter = altimeterInHg ? formatPressure(altimeterInHg.value, units) : 'not reported';
  lines.push(line('pressure', 'Altimeter', altimeter, altimeterInHg?.span));
  const density = elevationFt === undefined ? undefined : densityAltitudeFt(metar, elevationFt);
  if (density !== undefined) {
    const stepFt = units.height === 'm' ? 50 / METRES_PER_FOOT : 100;
    const height = formatHeight(Math.round(density / stepFt) * stepFt, units);
    lines.push(line('pressure', 'Density altitude', `about ${height}`));
  }
  return lines;
}

function weatherLines(metar: Metar, units: Units): Line[] {
  const { conditions, minimumVisibility: lowest, runwayVisualRanges, recentWeather } = metar;
  const lines = conditionLines(conditions, units, (element) =>
    metar.unread.some(({ mayBe, during }) => mayBe === element && !during)
      ? 'not known'
      : 'not reported'
  );
  const afterVisibility = [
    ...(lowest
      ? [line('visibility', 'Lowest visibility', visibilityText(lowest, units), lowest.span)]
      : []),
    ...runwayVisualRanges.map((range) =>
      line('runway', 'Runway visual range', visualRangeText(range, units), range.span)
    ),
    ...(conditions.weather ? [] : [line('weather', 'Weather', 'not observed')]),
  ];
  lines.splice(lines.findIndex(({ topic }) => topic === 'visibility') + 1, 0, ...afterVisibility);
  return lines.concat(
    recentWeather.map((each) => line('weather', 'Recent weather', weatherText(each), each.span))
  );
}

/** Every item of a METAR in plain language. The field's elevation adds the density altitude. */
export function describeMetar(metar: Metar, wording: Wording, elevationFt?: number): Line[] {
  if (metar.refusal) return [line('unread', 'Not decoded', metar.refusal.message)];
  const header = headerLine(metar, wording);
  if (metar.missing) return [header, line('report', 'Missing', 'the station sent no observation')];
  const at = metar.observedAt ?? wording.now;
  return [
    header,
    ...weatherLines(metar, wording.units),
    ...airLines(metar, wording.units, elevationFt),
    ...noteLines(metar.notes, wording, at),
    ...metar.trends.flatMap((trend) => {
      const text = `${periodTitle(trend, wording)}: ${summarizeConditions(trend.stated, wording)}`;
      return [
        line('trend', 'Trend', text, trend.span),
        ...noteLines(trend.notes, wording, at, 'trend'),
      ];
    }),
    ...noteLines(metar.remarks, wording, at, 'remark'),
    ...doubtLines(metar),
  ];
}
