import { formatDegrees, formatHeight, formatWindSpeed } from '../../units';
import { REMARK_TIME, remarkTime } from '../dates';
import { DEGREES, PLAIN_WIND, plainWind } from '../groups/wind';
import { windText } from '../plain/elements';
import { listed, remarkTimeText } from '../plain/sentences';
import { note, type MetarDraft } from '../scan/reader';
import { NO_TEXT } from '../span';

/** PK WND 28045/1955. */
const peakWind = note<MetarDraft>({
  kind: 'peakWind',
  topic: 'wind',
  label: 'Peak wind',
  starts: 'P',
  pattern: `PK ?WND (${DEGREES})(\\d{2,3})(?:/(${REMARK_TIME}))?`,
  read: ([, direction, speed, time], draft, span) => {
    const at = remarkTime(draft.at, time);
    draft.report.peakWind = { directionDeg: Number(direction), speedKt: Number(speed), at, span };
  },
  describe: ([, direction, speed, time], wording) =>
    `${formatWindSpeed(Number(speed), wording.units)} from ${formatDegrees(Number(direction))}` +
    (time ? ` at ${remarkTimeText(time, wording)}` : ''),
});

/** WSHFT 1715 FROPA. */
const windShift = note({
  kind: 'windShift',
  topic: 'wind',
  label: 'Wind shift',
  starts: 'W',
  pattern: `WSHFT (${REMARK_TIME})( FROPA)?`,
  describe: ([, time = '', front], wording) =>
    listed([`at ${remarkTimeText(time, wording)}`, front && 'as a front passed']),
});

/** WIND 1400FT 23021KT in Norway, WIND THR14 20001KT in Italy, RWY36 35008KT in Turkey. */
const windElsewhere = note({
  kind: 'windElsewhere',
  topic: 'wind',
  label: 'Wind',
  starts: 'WRT',
  pattern:
    '(?:WI?ND )?(?:(\\d{3,4})FT|(?:THR|RWY|R) ?(\\d\\d[LCR]?))[ /]' +
    `(?:${PLAIN_WIND}|/{5}KT)(?: (${DEGREES})V(${DEGREES}))?`,
  describe: ([, feet, runway, ...measured], { units }) => {
    const [, speed, , , from, to] = measured;
    const where = feet ? formatHeight(Number(feet), units) : `runway ${runway}`;
    if (!speed) return `at ${where}: not measured`;
    const wind = plainWind(measured, NO_TEXT);
    if (from) wind.variesDeg = [Number(from), Number(to)];
    return `at ${where}: ${windText(wind, units)}`;
  },
});

export const WIND_NOTES = [peakWind, windShift, windElsewhere];
