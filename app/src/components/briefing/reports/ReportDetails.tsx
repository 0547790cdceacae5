import {
  describeMetar,
  describePeriod,
  describeTaf,
  periodsHolding,
  type Metar,
  type Span,
  type Forecast,
} from '@preflight/core/reports';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { Column } from '@components/common/Layout';
import { DecodedLines } from './DecodedLines';
import { PeriodHeading } from './PeriodHeading';
import { RawText } from './RawText';

/** The first period follows the header on its line. */
const periodStarts = ({ kind, periods }: Forecast) =>
  kind === 'taf' ? periods.slice(1).map(({ span }) => span.start) : [];

interface Props {
  report: Metar | Forecast;
  /** The group to highlight. A TAF then shows only the period that holds it. */
  span?: Span;
  wording: Wording;
  now: Instant;
}

/** A report, raw and decoded in full. */
export const ReportDetails = ({ report, span, wording, now }: Props) => {
  if (report.kind === 'metar') {
    return (
      <>
        <RawText text={report.raw} highlights={span && [span]} />
        <DecodedLines
          report={report}
          lines={describeMetar(report, wording, now)}
          highlight={span}
        />
      </>
    );
  }

  const holding = span ? periodsHolding(report, span) : [];
  return (
    <>
      <RawText
        text={report.raw}
        highlights={span && [span]}
        breaks={periodStarts(report)}
        table={report.kind === 'guidance'}
      />
      {(holding.length > 0 ? holding : report.periods).map((period, index) => (
        <Column key={index} gap="xs">
          <PeriodHeading taf={report} period={period} wording={wording} now={now} />
          <DecodedLines
            report={report}
            lines={describePeriod(report, period, wording, now)}
            highlight={span}
          />
        </Column>
      ))}
      <DecodedLines report={report} lines={describeTaf(report, wording, now)} highlight={span} />
    </>
  );
};
