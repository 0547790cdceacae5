import { concernsPilots, type LocatedTfr } from '@preflight/core/verdict';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { NothingListed } from '../NothingListed';
import { Unfold } from '../Unfold';
import type { BriefingView } from '../useBriefingView';
import { TfrCard } from './TfrCard';

export const TfrPanel = memo(({ view: { briefing, wording, now, at } }: { view: BriefingView }) => {
  const { t } = useTranslation('briefing');
  const main = briefing.tfrs.filter(({ tfr }) => concernsPilots(tfr));
  const others = briefing.tfrs.filter(({ tfr }) => !concernsPilots(tfr));
  const card = (located: LocatedTfr, index: number) => (
    <TfrCard
      key={index}
      located={located}
      wording={wording}
      now={now}
      at={at}
      airport={briefing.airport}
    />
  );
  const count = main.length > 0 && <Note>{main.length}</Note>;
  return (
    <Panel flush title={t('tfrs.title')} aside={count} testID="tfrs">
      {main.length === 0 && <NothingListed briefing={briefing} source="tfr" />}
      {main.map(card)}
      {others.length > 0 && (
        <Unfold label={t('tfrs.others', { count: others.length })}>{others.map(card)}</Unfold>
      )}
    </Panel>
  );
});
