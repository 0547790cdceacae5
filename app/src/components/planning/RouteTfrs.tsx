import { noTfrsText, type RouteSnapshot } from '@preflight/core/planning';
import type { Tfr } from '@preflight/core/tfrs';
import type { Instant } from '@preflight/core/time';
import type { Wording } from '@preflight/core/units';
import { concernsPilots } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { TfrCard } from '@components/briefing';
import { Entry } from '@components/briefing/Entry';
import { Unfold } from '@components/briefing/Unfold';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';

interface Props {
  snapshot: RouteSnapshot;
  tfrs: Tfr[];
  wording: Wording;
  now: Instant;
}

export const RouteTfrs = ({ snapshot, tfrs, wording, now }: Props) => {
  const { t } = useTranslation('planning');
  const main = tfrs.filter(concernsPilots);
  const others = tfrs.filter((tfr) => !concernsPilots(tfr));
  const card = (tfr: Tfr) => (
    <TfrCard
      key={tfr.id}
      located={{ tfr, areas: tfr.areas.map((area) => ({ area })) }}
      wording={wording}
      now={now}
    />
  );
  return (
    <Panel flush title={t('tfrs.title')}>
      {main.length === 0 && (
        <Entry>
          <Txt ink="secondary">{noTfrsText(snapshot)}</Txt>
        </Entry>
      )}
      {main.map(card)}
      {others.length > 0 && (
        <Unfold label={t('tfrs.others', { count: others.length })}>{others.map(card)}</Unfold>
      )}
    </Panel>
  );
};
