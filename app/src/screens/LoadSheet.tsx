import { isWeighed, type WeighedAircraft } from '@preflight/core/loading';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { BalanceFigures } from '@components/aircraft/BalanceFigures';
import { BalanceVerdict, Breaches } from '@components/aircraft/BalanceVerdict';
import { EnvelopeChart } from '@components/aircraft/EnvelopeChart';
import { LoadInputs } from '@components/aircraft/LoadInputs';
import { useLoadEditor } from '@components/aircraft/useLoadEditor';
import { WhatIfList } from '@components/aircraft/WhatIfList';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { useParams, useScreens } from '@navigators/routing';
import { useBackWhenGone } from '@navigators/useBackWhenGone';
import { selectAircraft, selectCurrentLoading } from '@store/aircraft';
import { useAppSelector } from '@store/hooks';

const Sheet = ({ aircraft }: { aircraft: WeighedAircraft }) => {
  const { t } = useTranslation('aircraft');
  const { navigate } = useScreens();
  const { id, tail } = aircraft;
  const loading = useAppSelector((state) => selectCurrentLoading(state, id));
  const editor = useLoadEditor(aircraft, loading);
  const { balance } = editor;

  return (
    <Page
      title={tail}
      actions={
        <GlyphButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => navigate('AircraftForm', { id })}
        />
      }
      footer={<BalanceVerdict balance={balance} />}>
      <Panel title={t('loading')}>
        <LoadInputs aircraft={aircraft} editor={editor} />
      </Panel>
      <Panel title={t('result')}>
        <EnvelopeChart aircraft={aircraft} balance={balance} />
        <Breaches balance={balance} />
        <BalanceFigures balance={balance} />
      </Panel>
      <WhatIfList aircraft={aircraft} load={editor.load} />
    </Page>
  );
};

export const LoadSheet = () => {
  const { t } = useTranslation('aircraft');
  const { navigate } = useScreens();
  const { id } = useParams<'LoadSheet'>();
  const aircraft = useAppSelector((state) => selectAircraft(state, id));
  useBackWhenGone(aircraft);
  if (!aircraft) return null;
  if (isWeighed(aircraft)) return <Sheet aircraft={aircraft} />;
  return (
    <Page
      title={aircraft.tail}
      footer={
        <Button icon={Pencil} label={t('edit')} onPress={() => navigate('AircraftForm', { id })} />
      }>
      <EmptyState icon={Scale} title={t('unweighed.title')} text={t('unweighed.text')} />
    </Page>
  );
};
