import { useTranslation } from 'react-i18next';
import { AirportSearch } from '@components/airports/AirportSearch';
import { Page } from '@components/common/Page';
import { useParams, useScreens } from '@navigators/routing';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

export const Search = () => {
  const { t } = useTranslation('airports');
  const { opens } = useParams<'Search'>();
  const { navigate } = useScreens();
  const openBriefing = useOpenBriefing();
  return (
    <Page title={t(`search.${opens}`)}>
      <AirportSearch
        onChoose={({ id }) =>
          opens === 'briefing' ? openBriefing(id) : navigate('AirportDetails', { id })
        }
      />
    </Page>
  );
};
