import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { answersSeen, selectBilling } from '@store/billing';
import { useIsPro } from '@store/billing/useIsPro';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { ProBenefits } from './ProBenefits';
import type { ProFeature } from './proFeatures';
import { ProStatus } from './ProStatus';
import { RedeemCode } from './RedeemCode';
import { SubscriptionPanel } from './SubscriptionPanel';

interface Props {
  feature?: ProFeature;
  codeFirst?: boolean;
  /** Takes the pilot on to the feature, once they have Pro and have read what a code gave them. */
  onUnlocked?: () => void;
}

export const SubscribePage = ({ feature, codeFirst, onUnlocked }: Props) => {
  const { t } = useTranslation('billing');
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const focused = useIsFocused();
  const showsGrant = useAppSelector((state) =>
    selectBilling(state).answers.some(({ reply }) => reply.outcome === 'granted')
  );
  const hasCodeInHand = useAppSelector(({ billing: { draft, pending, answers } }) =>
    Boolean(draft || pending.length || answers.length)
  );
  // Decided on arrival, so that the field does not move while it is being typed in.
  const [cameWithCode] = useState(hasCodeInHand);
  const codeLeads = Boolean(codeFirst || cameWithCode);

  const unlock = useEffectEvent(() => onUnlocked?.());
  useEffect(() => {
    if (isPro && focused && !showsGrant) unlock();
  }, [isPro, focused, showsGrant]);

  const panels = [
    <SubscriptionPanel key="plans" filled={!isPro && !codeLeads} />,
    <Panel key="code" title={t('code.title')}>
      <RedeemCode filled={!isPro && codeLeads} />
    </Panel>,
  ];

  return (
    <Page
      title={t('title')}
      footer={
        isPro &&
        onUnlocked && <Button label={t('continue')} onPress={() => dispatch(answersSeen())} />
      }>
      <ProStatus feature={feature} />
      {codeLeads ? panels.reverse() : panels}
      <ProBenefits />
    </Page>
  );
};
