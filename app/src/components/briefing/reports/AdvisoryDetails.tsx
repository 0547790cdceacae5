import { advisoryLines, type AnyAdvisory, type Pirep } from '@preflight/core/advisories';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { DecodedLines } from './DecodedLines';
import { RawText } from './RawText';

interface Props {
  report: AnyAdvisory | Pirep;
  wording: Wording;
  now: Instant;
}

/** An advisory or a pilot report, decoded and raw. */
export const AdvisoryDetails = ({ report, wording, now }: Props) => (
  <>
    <DecodedLines report={report} lines={advisoryLines(report, wording, now)} />
    <RawText text={report.raw} testID="advisory-raw" />
  </>
);
