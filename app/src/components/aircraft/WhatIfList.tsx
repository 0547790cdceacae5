import { loadOf, weightAndBalance, type WeighedAircraft, type Load } from '@preflight/core/loading';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useProAction } from '@components/billing/useProAction';
import { Badge } from '@components/common/Badge';
import { Button } from '@components/common/Button';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { useScreens } from '@navigators/routing';
import { scenarioSaved, selectWhatIfs } from '@store/aircraft';
import { useIsPro } from '@store/billing/hooks';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { toneOf, useBalanceText } from './BalanceVerdict';

export const WhatIfList = ({ aircraft, load }: { aircraft: WeighedAircraft; load?: Load }) => {
  const { t } = useTranslation('aircraft', { keyPrefix: 'whatIf' });
  const { pointOf, verdictOf } = useBalanceText();
  const { navigate } = useScreens();
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const whatIfs = useAppSelector((state) => selectWhatIfs(state, aircraft.id));

  const unusedName = (number = 1): string => {
    const name = t('defaultName', { number });
    return whatIfs.some((whatIf) => whatIf.name === name) ? unusedName(number + 1) : name;
  };
  const duplicate = useProAction('whatIf', () => {
    if (!load) return;
    const id = uuid.v4();
    dispatch(scenarioSaved({ ...load, id, aircraftId: aircraft.id, name: unusedName() }));
    navigate('WhatIf', { id });
  });

  return (
    <Panel flush title={t('title')}>
      {whatIfs.map((whatIf) => {
        const saved = loadOf(aircraft, whatIf);
        const balance = saved && weightAndBalance(aircraft, saved);
        return (
          <ListRow
            key={whatIf.id}
            title={whatIf.name}
            detail={balance ? pointOf(balance) : t('unfinished')}
            aside={balance && <Badge label={verdictOf(balance)} tone={toneOf(balance)} />}
            onPress={() => navigate('WhatIf', { id: whatIf.id })}
          />
        );
      })}
      <Column padded>
        {whatIfs.length === 0 && <Note>{t('hint')}</Note>}
        <Button
          kind="outlined"
          icon={isPro ? Copy : Lock}
          label={t('create')}
          disabled={!load}
          onPress={duplicate}
        />
      </Column>
    </Panel>
  );
};
