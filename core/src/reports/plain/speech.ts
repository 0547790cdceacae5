import type { Instant } from '../../time';
import { midSentence, type Wording } from '../../units';
import type { Line, Metar, Report, Taf } from '../types';
import { describeMetar } from './metar';
import { describePeriod, periodTitle } from './period';
import { listed } from './sentences';
import { spelled, spoken } from './spoken';
import { describeTaf } from './taf';

const forVoice = ({ units }: Wording): Wording => ({ units, oneUnit: true });

function sentence({ label, text, speech }: Line, { station }: Report): string {
  if (speech === 'textOnly') return `${text}.`;
  const name =
    station && typeof speech === 'object'
      ? `${label} ${speech.stationAfter} ${spelled(station)}`
      : label;
  return `${name}: ${midSentence(text)}.`;
}

const sentences = (lines: Line[], report: Report): string[] =>
  lines
    .filter(({ topic, speech }) => topic !== 'unread' && topic !== 'remark' && speech !== 'omit')
    .map((each) => sentence(each, report));

function said(report: Report, parts: string[]): string {
  if (report.refusal) return report.refusal.message;
  const incomplete = report.unread.some(({ inRemarks }) => !inRemarks);
  return spoken(listed([...parts, incomplete && 'Part of this report could not be read.'], ' '));
}

/** The observation as it would be read out, in Zulu time. Of the remarks, only hazards are said. */
export function speakMetar(metar: Metar, wording: Wording, now: Instant): string {
  const hazards = new Set(metar.remarkHazards.map(({ span }) => span.start));
  const lines = describeMetar(metar, forVoice(wording), now).map((each): Line =>
    each.span && hazards.has(each.span.start) ? { ...each, topic: 'hazard' } : each
  );
  return said(metar, sentences(lines, metar));
}

/** The forecast as it would be read out, leaving out the periods that are over. */
export function speakTaf(taf: Taf, wording: Wording, now: Instant): string {
  const inZulu = forVoice(wording);
  const periods = taf.periods
    .filter(({ to }) => to > now)
    .flatMap((period) => {
      const stated = describePeriod(taf, period, inZulu, now).filter(({ inherited }) => !inherited);
      return [`${periodTitle(period, inZulu, now)}.`, ...sentences(stated, taf)];
    });
  const whole = sentences(describeTaf(taf, inZulu, now), taf);
  return said(taf, [...whole.slice(0, 2), ...periods, ...whole.slice(2)]);
}
