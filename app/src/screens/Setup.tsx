import { DISCLAIMER } from '@preflight/core/verdict';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ticket from 'lucide-react-native/icons/ticket';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { themedStyles } from '@assets/theme';
import { space } from '@assets/tokens';
import { SetupExtras } from '@components/billing/SetupExtras';
import { Button } from '@components/common/Button';
import { Column, Row } from '@components/common/Layout';
import { Footer, pageStyles } from '@components/common/Page';
import { Strip } from '@components/common/Strip';
import { Txt } from '@components/common/Txt';
import { HomeAndAuthority } from '@components/settings/HomeAndAuthority';
import { SkyBackdrop } from '@components/setup/SkyBackdrop';
import { StepCard } from '@components/setup/StepCard';
import { useContentTop } from '@components/shell/AppFrame';
import { useSystemBack } from '@device/useSystemBack';
import { askForLocation } from '@platform/position';
import { selectHasUnsentCode } from '@store/billing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectHomeId, settingsChanged } from '@store/settings';

export const Setup = () => {
  const { t } = useTranslation(['setup', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const homeId = useAppSelector(selectHomeId);
  const hasUnsentCode = useAppSelector(selectHasUnsentCode);
  const [step, setStep] = useState(0);
  const [homeWanted, setHomeWanted] = useState(false);
  const advance = () => setStep(step + 1);
  const retreat = step > 0 ? () => setStep(step - 1) : undefined;
  useSystemBack(retreat);

  const cards = [
    <StepCard
      key="disclaimer"
      icon={CloudSun}
      title={t('disclaimer.title')}
      text={t('disclaimer.text')}>
      <Strip tone="notice" text={DISCLAIMER} />
      <Button label={t('disclaimer.action')} onPress={advance} />
    </StepCard>,
    <StepCard key="home" icon={TowerControl} title={t('home.title')}>
      <HomeAndAuthority homeError={homeWanted && !homeId ? t('home.missing') : undefined} />
      <Button label={t('next')} onPress={homeId ? advance : () => setHomeWanted(true)} />
    </StepCard>,
    <StepCard
      key="location"
      icon={LocateFixed}
      title={t('location.title')}
      text={t('location.text')}>
      <Button label={t('location.action')} onPress={() => askForLocation().finally(advance)} />
      <Button kind="outlined" label={t('location.skip')} onPress={advance} />
    </StepCard>,
    <StepCard key="extras" icon={Ticket} title={t('extras.title')} text={t('extras.text')}>
      <SetupExtras />
    </StepCard>,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useContentTop()}
      style={styles.screen}>
      <SkyBackdrop />
      <ScrollView
        key={step}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.content]}>
        <Column gap="xs" style={styles.brand}>
          <Txt variant="figure" weight="bold" ink="title" centred>
            {t('name')}
          </Txt>
          <Txt ink="secondary" centred>
            {t('tagline')}
          </Txt>
        </Column>
        {cards[step]}
        <View style={styles.foot}>
          <Row
            accessible
            role="img"
            aria-label={t('step', { number: step + 1, count: cards.length })}
            style={styles.dots}>
            {cards.map(({ key }, index) => (
              <View key={key} style={[styles.dot, index === step && styles.currentDot]} />
            ))}
          </Row>
          {retreat && (
            <Button kind="link" label={t('common:back')} style={styles.back} onPress={retreat} />
          )}
        </View>
      </ScrollView>
      {/* Outside the scroll, so that no answer to a code pushes it off the screen. */}
      {step === cards.length - 1 && (
        <Footer>
          <Button
            kind={hasUnsentCode ? 'outlined' : 'filled'}
            label={t('finish')}
            onPress={() => dispatch(settingsChanged({ setupDone: true }))}
          />
        </Footer>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: space.s },
  brand: { flexGrow: 1, paddingTop: space.xxl, paddingBottom: space.l },
  foot: { minHeight: 48, justifyContent: 'center' },
  dots: { position: 'absolute', alignSelf: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5, borderWidth: 1, borderColor: colors.title },
  currentDot: { backgroundColor: colors.title },
  back: { alignSelf: 'flex-start' },
}));
