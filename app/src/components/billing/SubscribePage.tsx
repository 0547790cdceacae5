import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { space } from '@assets/tokens';
import { MoveQuestion } from '@components/account/MoveQuestion';
import { Button } from '@components/common/Button';
import { Page, pageStyles } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { answersSeen, selectEntitlement, selectShowsPro } from '@store/billing';
import { useIsPro } from '@store/billing/hooks';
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
  const showsPro = useAppSelector(selectShowsPro);
  const proOnPhone = useAppSelector(selectEntitlement)?.onInstall;
  const hasCode = useAppSelector(({ billing: { draft, pending, answers } }) =>
    Boolean(draft || pending.length || answers.length)
  );
  // Decided on arrival, so that the field does not move while it is being typed in.
  const [cameWithCode] = useState(hasCode);
  const codeLeads = Boolean(codeFirst || cameWithCode);
  const usingCode = codeLeads || hasCode;

  const unlock = useEffectEvent(() => onUnlocked?.());
  useEffect(() => {
    if (isPro && focused && !showsPro) unlock();
  }, [isPro, focused, showsPro]);

  const scroller = useRef<ScrollView>(null);
  const column = useRef<View>(null);
  const codePanel = useRef<View>(null);
  const showCodePanel = () =>
    column.current &&
    codePanel.current?.measureLayout(column.current, (_x, y) =>
      scroller.current?.scrollTo({ y: y - space.m })
    );

  const panels = [
    <SubscriptionPanel
      key="plans"
      filled={!isPro && !usingCode}
      onUseCode={codeLeads ? undefined : showCodePanel}
    />,
    <View key="code" ref={codePanel} collapsable={false}>
      <Panel title={t('code.title')}>
        <RedeemCode filled={!isPro && usingCode} onAnswered={showCodePanel} />
      </Panel>
    </View>,
  ];

  return (
    <Page
      list
      title={t('title')}
      footer={
        isPro &&
        onUnlocked && <Button label={t('continue')} onPress={() => dispatch(answersSeen())} />
      }>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={column} collapsable={false} style={[pageStyles.column, pageStyles.spaced]}>
          <ProStatus feature={feature} />
          {proOnPhone && <MoveQuestion />}
          {codeLeads ? panels.reverse() : panels}
          <ProBenefits />
        </View>
      </ScrollView>
    </Page>
  );
};
