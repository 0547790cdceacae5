import {
  advisoryKind,
  advisoryLines,
  advisoryTitle,
  decodeAdvisory,
  decodePirep,
  lapseText,
} from '@preflight/core/advisories';
import { toIso, type Instant } from '@preflight/core/time';
import { BASE_UNITS, type Wording } from '@preflight/core/units';
import { linesText } from './lines';

function decode(raw: string, now: Instant) {
  const kind = advisoryKind(raw);
  if (!kind) throw new Error('This is not a SIGMET, an AIRMET, a CWA or a pilot report.');
  return kind === 'pirep' ? decodePirep(raw, now) : decodeAdvisory(raw, now);
}

const linesOf: typeof advisoryLines = (report, wording, now) => {
  const text = lapseText(report, now);
  return [
    ...(text ? [{ label: 'Out of date', text }] : []),
    ...advisoryLines(report, wording, now),
  ];
};

const isoOf = (at = Infinity) => (Number.isFinite(at) ? toIso(at) : undefined);

export function toJson(raw: string, now: Instant): object {
  const report = decode(raw, now);
  const plainText = linesOf(report, { units: BASE_UNITS }, now)
    .map(({ label, text }) => `${label}: ${text.replace(/\.$/, '')}.`)
    .join(' ');
  if (report.kind === 'pirep')
    return { ...report, observedAt: isoOf(report.observedAt), plainText };
  const { valid, body, shapes, reachNm, ...advisory } = report;
  return { ...advisory, validFrom: isoOf(valid.from), validTo: isoOf(valid.to), plainText };
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const report = decode(raw, now);
  return `${advisoryTitle(report)}\n${linesText(linesOf(report, wording, now))}`;
}
