import { UNIT_CHOICES, type Quantity } from '@preflight/core/units';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '@components/alerts/AlertSettings';
import { Labelled } from '@components/common/Labelled';
import { Column } from '@components/common/Layout';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Pills } from '@components/common/Pills';
import { ToggleRow } from '@components/common/ToggleRow';
import { HomeAndAuthority } from '@components/settings/HomeAndAuthority';
import { TextSizeStepper } from '@components/settings/TextSizeStepper';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  selectSettings,
  settingsChanged,
  THEME_CHOICES,
  type Settings as Values,
} from '@store/settings';

const QUANTITIES = Object.keys(UNIT_CHOICES) as Quantity[];

export const Settings = () => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const change = (changes: Partial<Values>) => dispatch(settingsChanged(changes));
  return (
    <Page title={t('title')}>
      <Panel flush title={t('display')}>
        <TextSizeStepper />
        <ToggleRow
          title={t('highContrast')}
          value={settings.highContrast}
          onChange={(highContrast) => change({ highContrast })}
        />
        <Column padded>
          <Labelled label={t('theme')}>
            <Pills
              label={t('theme')}
              choices={THEME_CHOICES}
              nameOf={(theme) => t(`themes.${theme}`)}
              value={settings.theme}
              onChange={(theme) => change({ theme })}
            />
          </Labelled>
        </Column>
      </Panel>
      <Panel title={t('flying')}>
        <HomeAndAuthority />
      </Panel>
      <AlertSettings />
      <Panel title={t('units')}>
        {QUANTITIES.map((quantity) => (
          <Labelled key={quantity} label={t(`quantities.${quantity}`)}>
            <Pills
              label={t(`quantities.${quantity}`)}
              choices={UNIT_CHOICES[quantity]}
              value={settings.units[quantity]}
              onChange={(unit) => change({ units: { ...settings.units, [quantity]: unit } })}
            />
          </Labelled>
        ))}
      </Panel>
    </Page>
  );
};
