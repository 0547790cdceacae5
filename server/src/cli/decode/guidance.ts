import {
  decodeGuidance,
  periodCategory,
  periodTitle,
  summarizeConditions,
} from '@preflight/core/reports';
import { toIso, type Instant } from '@preflight/core/time';
import { BASE_UNITS, type Wording } from '@preflight/core/units';
import { categoryText } from '@preflight/core/verdict';
import { accepted } from './lines';

export function toJson(raw: string): object {
  const guidance = accepted(decodeGuidance(raw));
  const hours = guidance.periods.map((period) => ({
    at: toIso(period.at!),
    probability: period.probability,
    ...periodCategory(guidance, period),
    plainText: summarizeConditions(period.stated, { units: BASE_UNITS }),
  }));
  return { stationIcao: guidance.station, issuedAt: toIso(guidance.issuedAt!), hours };
}

export function toText(raw: string, wording: Wording, now: Instant): string {
  const guidance = accepted(decodeGuidance(raw));
  const hours = guidance.periods.map(
    (period) =>
      `${periodTitle(period, wording, now)}: ${categoryText(periodCategory(guidance, period))}. ${summarizeConditions(period.stated, wording)}`
  );
  return [guidance.raw, '', `Model guidance for ${guidance.station}`, ...hours].join('\n');
}
