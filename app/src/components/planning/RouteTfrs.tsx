import type { RouteResult } from '@preflight/core/briefing';
import { noTfrsText } from '@preflight/core/planning';
import type { Tfr } from '@preflight/core/tfrs';
import { concernsPilots } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TfrCard } from '@components/briefing';
import { Entry } from '@components/briefing/Entry';
import { Unfold } from '@components/briefing/Unfold';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

export const RouteTfrs = memo(({ result }: { result: RouteResult }) => {
  const { tfrs } = result.briefing;
  const { t } = useTranslation('planning');
  const main = tfrs.filter(concernsPilots);
  const others = tfrs.filter((tfr) => !concernsPilots(tfr));
  const card = (tfr: Tfr) => (
    <TfrCard
      key={tfr.id}
      located={{ tfr, areas: tfr.areas.map((area) => ({ area })) }}
      wording={result.wording}
      now={result.request.now}
    />
  );
  return (
    <Panel flush title={t('tfrs.title')}>
      {main.length === 0 && (
        <Entry>
          <Txt ink="secondary">{noTfrsText(result.snapshot)}</Txt>
        </Entry>
      )}
      {main.map(card)}
      {others.length > 0 && (
        <Unfold label={t('tfrs.others', { count: others.length })}>{others.map(card)}</Unfold>
      )}
    </Panel>
  );
});
