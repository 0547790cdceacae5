import { formatAge, formatZulu, fromIso } from '@preflight/core/time';
import { minimumsTitle } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { ProLock } from '@components/billing/ProLock';
import { useProAction } from '@components/billing/useProAction';
import { Button } from '@components/common/Button';
import { Fact } from '@components/common/Fact';
import { Column } from '@components/common/Layout';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { ToggleRow } from '@components/common/ToggleRow';
import { Note } from '@components/common/Txt';
import { useNow } from '@device/clock';
import { isBatteryLimited } from '@platform/background';
import { pushService } from '@platform/push';
import { selectAlerts } from '@store/alerts';
import { selectLastCheck, turnAlertsOff, turnAlertsOn } from '@store/alerts/actions';
import { useIsPro } from '@store/billing/hooks';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectChosenSet, selectHomeId } from '@store/settings';
import { useFetch } from '@store/useRefresh';
import { HeldAlerts } from './HeldAlerts';

const AlertStatus = () => {
  const { t } = useTranslation('alerts');
  const { permission, runsInBackground } = useAppSelector(selectAlerts);
  const lastCheck = useAppSelector(selectLastCheck);
  const isPro = useIsPro();
  const now = useNow();
  const batteryLimited = useFetch(isBatteryLimited).data;

  if (!isPro) return <Strip tone="amber" text={t('lapsed')} />;
  if (permission === 'refused') {
    const { openSettings } = pushService;
    return (
      <Strip tone="amber" title={t('refused')} text={t('refusedHelp')} testID="alerts-refused">
        {openSettings && <Button kind="link" label={t('openSettings')} onPress={openSettings} />}
      </Strip>
    );
  }
  const at = lastCheck && fromIso(lastCheck.at);
  const checked = at && t('checkedAt', { time: formatZulu(at, now), age: formatAge(at, now) });
  return (
    <>
      <Fact name={t('lastCheck')} value={checked || t('checking')} />
      <HeldAlerts />
      {!!lastCheck?.troubles.length && (
        <Strip
          tone="red"
          title={t('failed')}
          text={`${lastCheck.troubles.join('. ')}.`}
          testID="alerts-failed"
        />
      )}
      {runsInBackground === false && <Strip tone="notice" text={t('noBackground')} />}
      {batteryLimited && <Strip tone="notice" text={t('batteryLimited')} />}
      <Note>{t('caveat')}</Note>
    </>
  );
};

export const AlertSettings = () => {
  const { t } = useTranslation('alerts');
  const dispatch = useAppDispatch();
  const home = useAppSelector(selectHomeId);
  const { alertsOn } = useAppSelector(selectAlerts);
  const set = useAppSelector(selectChosenSet);
  const title = minimumsTitle({ defaults: !set, minimumsName: set?.name });
  const turnOn = useProAction('alerts', () => dispatch(turnAlertsOn()));
  return (
    <Panel flush title={t('title')} aside={<ProLock />} testID="alert-settings">
      <ToggleRow
        title={t('toggle')}
        detail={`${t('about', { home })} ${t('judgedBy', { title })}`}
        value={alertsOn}
        onChange={(on) => (on ? turnOn() : dispatch(turnAlertsOff()))}
      />
      {alertsOn && (
        <Column padded>
          <AlertStatus />
        </Column>
      )}
    </Panel>
  );
};
