import { advisoryTitle } from '@preflight/core/advisories';
import { newerReport, type BriefingResult } from '@preflight/core/briefing';
import { tfrTitle } from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { REPORT_NAMES, type Evidence } from '@preflight/core/verdict';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@components/common/Sheet';
import { Strip } from '@components/common/Strip';
import { NotamDetails } from './notices/NotamDetails';
import { ReadMark } from './notices/ReadMark';
import { TfrDetails } from './notices/TfrDetails';
import { AdvisoryDetails } from './reports/AdvisoryDetails';
import { ReportDetails } from './reports/ReportDetails';
import { Sentence } from './Sentence';

interface Opened {
  evidence: Evidence;
  /** The sentence that the evidence backs. */
  claim?: string;
}

export type OpenEvidence = (evidence: Evidence, claim?: string) => void;

/**
 * A sheet that traces a statement back to its raw text. Render `sheet`, and call `open`.
 * Given the result, an open report gives way to the one that replaces it.
 */
export function useEvidence(wording: Wording, now: Instant, result?: BriefingResult) {
  const { t } = useTranslation(['briefing', 'notices']);
  const [opened, setOpened] = useState<Opened>();
  const open: OpenEvidence = useCallback((evidence, claim) => setOpened({ evidence, claim }), []);
  if (!opened) return { open, sheet: null };

  const newer =
    result && opened.evidence.kind === 'report' && newerReport(result, opened.evidence.report);
  const { evidence, claim }: Opened = newer
    ? { evidence: { kind: 'report', report: newer } }
    : opened;
  const atAirport = result?.kind === 'AIRPORT' ? result : undefined;
  const title =
    evidence.kind === 'report'
      ? `${evidence.report.station ?? ''} ${REPORT_NAMES[evidence.report.kind]}`.trim()
      : evidence.kind === 'tfr'
        ? tfrTitle(evidence.tfr)
        : evidence.kind === 'advisory'
          ? advisoryTitle(evidence.report)
          : t('notams.sheet');
  const close = () => setOpened(undefined);
  const sheet = (
    <Sheet title={title} onClose={close}>
      {newer && <Strip tone="notice" text={t('notices:newerReport')} />}
      {!!claim && <Sentence weight="medium">{claim}</Sentence>}
      {evidence.kind === 'report' && (
        <ReportDetails report={evidence.report} span={evidence.span} wording={wording} now={now} />
      )}
      {evidence.kind === 'advisory' && (
        <AdvisoryDetails report={evidence.report} wording={wording} now={now} />
      )}
      {evidence.kind === 'tfr' && <TfrDetails tfr={evidence.tfr} wording={wording} now={now} />}
      {evidence.kind === 'notams' &&
        evidence.notams.map((notam, index) => (
          <NotamDetails
            key={index}
            notam={notam}
            wording={wording}
            now={now}
            at={atAirport?.verdict.window.from}
            place={atAirport?.briefing.airport}>
            {result && <ReadMark notam={notam} result={result} onDone={close} />}
          </NotamDetails>
        ))}
    </Sheet>
  );
  return { open, sheet };
}
