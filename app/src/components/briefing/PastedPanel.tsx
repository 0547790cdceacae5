import { advisoryTitle, lapseText } from '@preflight/core/advisories';
import type { PastedItem } from '@preflight/core/pasted';
import { flightCategory } from '@preflight/core/reports';
import { tfrSpan, tfrTitle } from '@preflight/core/tfrs';
import { formatAge, type Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { isStale } from '@preflight/core/verdict';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@components/common/Badge';
import { CategoryBadge } from '@components/common/CategoryBadge';
import { Row } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { NotamDetails } from './notices/NotamDetails';
import { TfrDetails } from './notices/TfrDetails';
import { AdvisoryDetails } from './reports/AdvisoryDetails';
import { RawText } from './reports/RawText';
import { ReportDetails } from './reports/ReportDetails';

interface Props {
  item: PastedItem;
  wording: Wording;
  now: Instant;
}

const LONGEST_ECHO = 500;

/** Why it is out of date, if it is. A NOTAM's details say so themselves. */
function lapseOf(item: PastedItem, now: Instant, t: TFunction<['briefing', 'notices']>) {
  if ('report' in item) return lapseText(item.report, now);
  if (item.kind === 'metar' && isStale(item.metar, now)) {
    const { observedAt } = item.metar;
    if (observedAt === undefined) return t('notices:undatedMetar');
    return t('notices:staleMetar', { age: formatAge(observedAt, now) });
  }
  const span =
    item.kind === 'tfr' ? tfrSpan(item.tfr) : 'forecast' in item && item.forecast.validity;
  if (!span || span.to > now) return undefined;
  const age = formatAge(span.to, now);
  return t(item.kind === 'tfr' ? 'notices:endedTfr' : 'notices:endedTaf', { age });
}

/** One pasted report or notice, decoded as a briefing would show it. */
export const PastedPanel = memo(({ item, wording, now }: Props) => {
  const { t } = useTranslation(['briefing', 'notices']);
  const report =
    item.kind === 'metar' ? item.metar : 'forecast' in item ? item.forecast : undefined;
  const name = 'report' in item ? advisoryTitle(item.report) : item.kind.toUpperCase();
  const title =
    item.kind === 'unread' || item.kind === 'guidance' ? t(`decode.${item.kind}`) : name;
  const lapse = lapseOf(item, now, t);
  const isObserved = item.kind === 'metar' || item.kind === 'pirep';
  return (
    <Panel
      testID={`pasted-${item.kind}`}
      title={`${report?.station ?? ''} ${title}`.trim()}
      aside={
        <Row>
          {lapse && <Badge tone="grey" label={t(isObserved ? 'stale' : 'notices:ended')} />}
          {item.kind === 'metar' && !lapse && (
            <CategoryBadge category={flightCategory(item.metar.conditions).category} />
          )}
          <Badge quiet tone="notice" label={t('decode.pasted')} />
        </Row>
      }>
      {lapse && <Strip tone="amber" text={lapse} />}
      {report && <ReportDetails report={report} wording={wording} now={now} />}
      {'report' in item && <AdvisoryDetails report={item.report} wording={wording} now={now} />}
      {item.kind === 'notam' && <NotamDetails notam={item.notam} wording={wording} now={now} />}
      {item.kind === 'tfr' && (
        <>
          <Txt weight="medium">{tfrTitle(item.tfr)}</Txt>
          <TfrDetails tfr={item.tfr} wording={wording} now={now} />
        </>
      )}
      {item.kind === 'unread' && (
        <>
          <Strip tone="amber" text={item.message} />
          <RawText
            text={item.raw.length > LONGEST_ECHO ? `${item.raw.slice(0, LONGEST_ECHO)}…` : item.raw}
          />
        </>
      )}
    </Panel>
  );
});
