import { formatFuel, formatWeight } from '@preflight/core/units';
import Plane from 'lucide-react-native/icons/plane';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { ListRow } from '@components/common/ListRow';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { useScreens } from '@navigators/routing';
import { selectAircraftList } from '@store/aircraft';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

export const AircraftList = () => {
  const { t } = useTranslation('aircraft');
  const { navigate } = useScreens();
  const fleet = useAppSelector(selectAircraftList);
  const units = useAppSelector(selectUnits);
  return (
    <Page
      title={t('title')}
      footer={<Button icon={Plus} label={t('add')} onPress={() => navigate('AircraftForm')} />}>
      {fleet.length === 0 ? (
        <EmptyState icon={Plane} title={t('empty.title')} text={t('empty.text')} />
      ) : (
        <Panel flush>
          {fleet.map(({ id, tail, maxGrossLb, tasKt, fuelBurnGph }) => (
            <ListRow
              key={id}
              title={tail}
              detail={t(maxGrossLb ? 'summary' : 'unweighed.summary', {
                gross: maxGrossLb && formatWeight(maxGrossLb, units, 1),
                tas: tasKt,
                burn: formatFuel(fuelBurnGph, units),
              })}
              onPress={() => navigate('LoadSheet', { id })}
            />
          ))}
        </Panel>
      )}
    </Page>
  );
};
