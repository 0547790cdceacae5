import {
  isWeighed,
  loadOf,
  weightAndBalance,
  type WeighedAircraft,
  type LoadingScenario,
} from '@preflight/core/loading';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceVerdict, Breaches } from '@components/aircraft/BalanceVerdict';
import { EnvelopeChart } from '@components/aircraft/EnvelopeChart';
import { LoadInputs } from '@components/aircraft/LoadInputs';
import { SideBySide } from '@components/aircraft/SideBySide';
import { useLoadEditor } from '@components/aircraft/useLoadEditor';
import { Button } from '@components/common/Button';
import { useConfirm } from '@components/common/Confirm';
import { Field } from '@components/common/Field';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { useParams, useScreens } from '@navigators/routing';
import { useBackWhenGone } from '@navigators/useBackWhenGone';
import {
  scenarioDeleted,
  scenarioSaved,
  selectAircraft,
  selectCurrentLoading,
  selectScenario,
} from '@store/aircraft';
import { useIsPro } from '@store/billing/hooks';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

const Comparison = ({
  aircraft,
  whatIf,
}: {
  aircraft: WeighedAircraft;
  whatIf: LoadingScenario;
}) => {
  const { t } = useTranslation(['aircraft', 'common']);
  const { navigate } = useScreens();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isPro = useIsPro();
  const editor = useLoadEditor(aircraft, whatIf);
  const units = useAppSelector(selectUnits);
  const [nameAtFirst] = useState(whatIf.name);
  const [typedName, setTypedName] = useState(whatIf.name);
  const base = useAppSelector((state) => selectCurrentLoading(state, aircraft.id));

  const { name } = whatIf;
  const baseLoad = loadOf(aircraft, base);
  const current = {
    name: t('whatIf.current'),
    load: baseLoad,
    balance: baseLoad && weightAndBalance(aircraft, baseLoad, units),
  };
  const load = isPro ? editor.load : loadOf(aircraft, whatIf);
  const balance = load && weightAndBalance(aircraft, load, units);

  const rename = (text: string) => {
    setTypedName(text);
    dispatch(scenarioSaved({ ...whatIf, name: text.trim() || nameAtFirst }));
  };
  const remove = async () => {
    const question = { title: t('whatIf.deleteQuestion', { name }), action: t('common:delete') };
    if (await confirm(question)) dispatch(scenarioDeleted(whatIf.id));
  };

  return (
    <Page title={name} footer={<BalanceVerdict balance={balance} />}>
      {isPro ? (
        <Panel>
          <Field label={t('whatIf.name')} maxLength={40} value={typedName} onChangeText={rename} />
          <LoadInputs aircraft={aircraft} editor={editor} />
        </Panel>
      ) : (
        <Button
          kind="outlined"
          icon={Lock}
          label={t('whatIf.unlock')}
          onPress={() => navigate('Subscribe', { feature: 'whatIf' })}
        />
      )}
      <Panel title={t('whatIf.comparison')}>
        <SideBySide aircraft={aircraft} sides={[current, { name, load, balance }]} />
        <EnvelopeChart aircraft={aircraft} balance={current.balance} whatIf={balance} />
        <Breaches title={current.name} balance={current.balance} />
        <Breaches title={name} balance={balance} />
      </Panel>
      <Button kind="danger" label={t('whatIf.delete')} onPress={remove} />
    </Page>
  );
};

export const WhatIf = () => {
  const { id } = useParams<'WhatIf'>();
  const whatIf = useAppSelector((state) => selectScenario(state, id));
  const aircraft = useAppSelector((state) => selectAircraft(state, whatIf?.aircraftId));
  useBackWhenGone(aircraft);
  return aircraft && isWeighed(aircraft) && whatIf ? (
    <Comparison aircraft={aircraft} whatIf={whatIf} />
  ) : null;
};
