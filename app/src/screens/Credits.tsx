import { DISCLAIMER } from '@preflight/core/verdict';
import { useTranslation } from 'react-i18next';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { useDirectory } from '@content/directory';

export const Credits = () => {
  const { t } = useTranslation('settings');
  const directory = useDirectory();
  return (
    <Page title={t('credits.title')}>
      <Panel title={t('credits.disclaimer')}>
        <Txt>{DISCLAIMER}</Txt>
      </Panel>
      <Panel title={t('credits.data')}>
        <Txt>{t('credits.weather')}</Txt>
        <Txt>{t('credits.notices')}</Txt>
        <Txt>{t('credits.terrain')}</Txt>
        <Txt>{directory?.attribution}</Txt>
      </Panel>
      <Panel title={t('credits.design')}>
        <Txt>{t('credits.designText')}</Txt>
      </Panel>
    </Page>
  );
};
