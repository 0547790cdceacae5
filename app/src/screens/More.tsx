import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TowerControl from 'lucide-react-native/icons/tower-control';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ProLock } from '@components/billing/ProLock';
import { useProAction } from '@components/billing/useProAction';
import { Badge } from '@components/common/Badge';
import { ListRow } from '@components/common/ListRow';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { config } from '@config';
import { useScreens } from '@navigators/routing';
import { useIsPro } from '@store/billing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectMinimumsAreDefault } from '@store/settings';

export const More = () => {
  const { t } = useTranslation(['settings', 'airports', 'billing']);
  const { navigate } = useScreens();
  const isPro = useIsPro();
  const defaultMinimums = useAppSelector(selectMinimumsAreDefault);
  const openKneeboard = useProAction('kneeboard', () => navigate('Kneeboard'));
  const openPolicy = () => Linking.openURL(config.privacyUrl);
  return (
    <Page title={t('more.title')}>
      <Panel flush title={t('more.flying')}>
        <ListRow
          icon={Gauge}
          title={t('minimums.title')}
          aside={defaultMinimums && <Badge quiet tone="amber" label={t('minimums.defaults')} />}
          onPress={() => navigate('Minimums')}
        />
        <ListRow
          icon={ListChecks}
          title={t('more.checklists')}
          onPress={() => navigate('ChecklistList')}
        />
        <ListRow
          icon={TabletSmartphone}
          title={t('more.kneeboard')}
          aside={<ProLock />}
          onPress={openKneeboard}
        />
        <ListRow icon={History} title={t('more.history')} onPress={() => navigate('History')} />
      </Panel>
      <Panel flush title={t('more.reference')}>
        <ListRow
          icon={LocateFixed}
          title={t('airports:nearby.title')}
          onPress={() => navigate('Nearby')}
        />
        <ListRow
          icon={TowerControl}
          title={t('airports:search.details')}
          onPress={() => navigate('Search', { opens: 'details' })}
        />
        <ListRow
          icon={ScanText}
          title={t('more.decode')}
          detail={t('more.decodeDetail')}
          onPress={() => navigate('DecodeText')}
        />
        <ListRow
          icon={PenLine}
          title={t('more.endorsements')}
          onPress={() => navigate('Endorsements')}
        />
      </Panel>
      <Panel flush title={t('more.app')}>
        <ListRow
          icon={BadgeCheck}
          title={t('more.subscription')}
          aside={
            <Badge
              quiet
              tone={isPro ? 'green' : 'grey'}
              label={t(isPro ? 'more.pro' : 'more.free')}
            />
          }
          onPress={() => navigate('Subscribe')}
        />
        <ListRow icon={UserRound} title={t('more.account')} onPress={() => navigate('Account')} />
        <ListRow icon={Settings} title={t('title')} onPress={() => navigate('Settings')} />
        <ListRow icon={Shield} title={t('billing:plans.privacy')} onPress={openPolicy} />
        <ListRow icon={Info} title={t('credits.title')} onPress={() => navigate('Credits')} />
      </Panel>
    </Page>
  );
};
