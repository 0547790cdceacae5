import type { Aircraft } from '@preflight/core/loading';
import { formatNumber } from '@preflight/core/units';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { BalanceVerdict, Breaches } from '@components/aircraft/BalanceVerdict';
import { EnvelopeChart } from '@components/aircraft/EnvelopeChart';
import { LoadInputs } from '@components/aircraft/LoadInputs';
import { useLoadEditor } from '@components/aircraft/useLoadEditor';
import { WhatIfList } from '@components/aircraft/WhatIfList';
import { Fact } from '@components/common/Fact';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { useParams, useScreens } from '@navigators/routing';
import { useBackWhenGone } from '@navigators/useBackWhenGone';
import { selectAircraft, selectCurrentLoading } from '@store/aircraft';
import { useAppSelector } from '@store/hooks';

const Sheet = ({ aircraft }: { aircraft: Aircraft }) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const { navigate } = useScreens();
  const { id, tail } = aircraft;
  const loading = useAppSelector((state) => selectCurrentLoading(state, id));
  const editor = useLoadEditor(aircraft, loading);
  const { balance } = editor;

  const missing = t('common:missing');
  const amount = (value: number | undefined, unit: string) =>
    value === undefined ? missing : `${formatNumber(value, 2)} ${unit}`;
  const limits = balance?.cgLimits;
  const range =
    limits &&
    t('range', { forward: formatNumber(limits.forwardIn, 2), aft: formatNumber(limits.aftIn, 2) });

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
        <Fact name={t('weight')} value={amount(balance?.weightLb, 'lb')} />
        <Fact name={t('moment')} value={amount(balance?.momentLbIn, 'lb·in')} />
        <Fact name={t('cg')} value={amount(balance?.cgIn, 'in')} />
        <Fact name={t('cgLimits')} value={range ?? missing} />
      </Panel>
      <WhatIfList aircraft={aircraft} load={editor.load} />
    </Page>
  );
};

export const LoadSheet = () => {
  const { id } = useParams<'LoadSheet'>();
  const aircraft = useAppSelector((state) => selectAircraft(state, id));
  useBackWhenGone(aircraft);
  return aircraft ? <Sheet aircraft={aircraft} /> : null;
};
