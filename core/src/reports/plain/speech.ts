import type { Wording } from '../../units';
import type { Line, Metar, Report, Taf } from '../types';
import { describeMetar } from './metar';
import { describePeriod, periodTitle } from './period';
import { listed } from './sentences';
import { spelled, spoken } from './spoken';
import { describeTaf } from './taf';

/** These lines' words already say what they are about. */
const SELF_EVIDENT = ['Clouds', 'Weather', 'Trend', 'Lightning', 'Seen'];

/** A listener needs the weather, not its arithmetic. */
const NOT_SAID = ['Spread', 'Humidity', 'Forecaster'];

/** A listener has no heading to tell whose report this is. */
const LINKS_TO_STATION: Partial<Record<string, string>> = { Observed: 'at', Issued: 'for' };

function sentence({ label, text }: Line, { station }: Report): string {
  // Second units and "unchanged" help the eye and clutter the ear.
  const words = text.replace(/ \((?:[\d,.]+ \w+|unchanged)\)/g, '');
  if (SELF_EVIDENT.includes(label)) return `${words}.`;
  const link = LINKS_TO_STATION[label];
  const name = station && link ? `${label} ${link} ${spelled(station)}` : label;
  return `${name}: ${words.replace(/^[A-Z](?=[a-z ])/, (first) => first.toLowerCase())}.`;
}

function sentences(lines: Line[], report: Report): string[] {
  return lines
    .filter(
      ({ topic, label }) => topic !== 'unread' && topic !== 'remark' && !NOT_SAID.includes(label)
    )
    .map((each) => sentence(each, report));
}

function said(report: Report, parts: string[]): string {
  if (report.refusal) return report.refusal.message;
  const incomplete = report.unread.some(({ inRemarks }) => !inRemarks);
  return spoken(listed([...parts, incomplete && 'Part of this report could not be read.'], ' '));
}

/** The observation as it would be read out, in Zulu time. Of the remarks, only hazards are said. */
export function speakMetar(metar: Metar, wording: Wording): string {
  const hazards = new Set(metar.remarkHazards.map(({ span }) => span.start));
  const lines = describeMetar(metar, { ...wording, timeZone: undefined }).map((each): Line =>
    each.span && hazards.has(each.span.start) ? { ...each, topic: 'hazard' } : each
  );
  return said(metar, sentences(lines, metar));
}

/** The forecast as it would be read out, leaving out the periods that are over. */
export function speakTaf(taf: Taf, wording: Wording): string {
  const inZulu = { ...wording, timeZone: undefined };
  const periods = taf.periods
    .filter(({ to }) => to > wording.now)
    .flatMap((period) => {
      const stated = describePeriod(taf, period, inZulu).filter(
        ({ text }) => !text.endsWith('(unchanged)')
      );
      return [`${periodTitle(period, inZulu)}.`, ...sentences(stated, taf)];
    });
  const whole = sentences(describeTaf(taf, inZulu), taf);
  return said(taf, [...whole.slice(0, 2), ...periods, ...whole.slice(2)]);
}
