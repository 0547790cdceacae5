import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { Strip } from '@components/common/Strip';
import { useScreens } from '@navigators/routing';
import { selectAccount } from '@store/account';
import { useIsPro } from '@store/billing/hooks';
import { selectOnline } from '@store/connection';
import { selectEntries, selectSync, selectUnclaimedCount } from '@store/history';
import { syncHistory } from '@store/history/sync';
import { useAppDispatch, useAppSelector } from '@store/hooks';

/** Whether the history is synced and, if not, what would make it so. */
export const SyncStatus = () => {
  const { t } = useTranslation(['history', 'common']);
  const screens = useScreens();
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const account = useAppSelector(selectAccount);
  const online = useAppSelector(selectOnline);
  const sync = useAppSelector(selectSync);
  const hasSynced = useAppSelector((state) => selectEntries(state)?.some(({ synced }) => synced));
  const unclaimed = useAppSelector(selectUnclaimedCount);
  const toAccount = (label: string) => (
    <Button kind="outlined" label={label} onPress={() => screens.navigate('Account')} />
  );

  if (!account && (isPro || hasSynced)) {
    return (
      <Strip tone="notice" icon={CloudOff} text={t('sync.needsAccount')}>
        {toAccount(t('sync.signIn'))}
      </Strip>
    );
  }
  if (!account || !isPro) {
    const subscribe = () => screens.navigate('Subscribe', { feature: 'sync' });
    return (
      <Strip tone="notice" icon={CloudOff} text={t(hasSynced ? 'sync.stopped' : 'sync.needsPro')}>
        <Button kind="outlined" icon={Lock} label={t('sync.getPro')} onPress={subscribe} />
      </Strip>
    );
  }
  if (!online) return <Strip tone="grey" icon={CloudOff} text={t('sync.offline')} />;
  if (sync.is === 'failed') {
    return (
      <Strip tone="amber" title={t('sync.failed')} text={t('sync.failedDetail', sync)}>
        <Button kind="outlined" label={t('common:retry')} onPress={() => dispatch(syncHistory())} />
      </Strip>
    );
  }
  if (sync.is === 'full')
    return <Strip tone="amber" title={t('sync.full')} text={t('sync.fullDetail')} />;
  if (sync.is === 'running') return <Strip tone="grey" icon={RefreshCw} text={t('sync.running')} />;
  if (unclaimed > 0) {
    const text = t('sync.unclaimed', { count: unclaimed });
    return (
      <Strip tone="notice" icon={CloudCheck} title={t('sync.done', account)} text={text}>
        {toAccount(t('sync.claim'))}
      </Strip>
    );
  }
  return <Strip tone="green" icon={CloudCheck} text={t('sync.done', account)} />;
};
