import type { AirportSnapshot } from '@preflight/core/sources';
import { minimumsTitle } from '@preflight/core/verdict';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { FavouriteRow } from '@components/airports/FavouriteRow';
import { useBriefingResult } from '@components/briefing/useBriefingResult';
import { DataWarnings } from '@components/briefing/verdict/DataWarnings';
import { Button } from '@components/common/Button';
import { GlyphButton } from '@components/common/GlyphButton';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { useMinute } from '@device/clock';
import { useScreens } from '@navigators/routing';
import { useLiveSnapshots } from '@store/briefing/hooks';
import { useAppSelector } from '@store/hooks';
import { selectFavourites } from '@store/places';
import { selectHomeId } from '@store/settings';

export const Favourites = () => {
  const { t } = useTranslation(['airports', 'briefing']);
  const { navigate } = useScreens();
  const favourites = useAppSelector(selectFavourites);
  const ids = [...new Set([useAppSelector(selectHomeId), ...favourites])];
  const { snapshots, loading, unknownIds, reload } = useLiveSnapshots(ids);
  const now = useMinute();
  const home = useBriefingResult<AirportSnapshot>(snapshots[0], now);

  return (
    <Page
      title={t('search.favourites')}
      actions={
        <GlyphButton
          icon={RefreshCw}
          label={t('briefing:refresh')}
          disabled={loading}
          onPress={reload}
        />
      }>
      {home && <DataWarnings warnings={home.verdict.warnings} />}
      <Panel flush title={home ? minimumsTitle(home.request) : t('search.favourites')}>
        {ids.map((id, index) => (
          <FavouriteRow
            key={id}
            id={id}
            snapshot={snapshots[index]}
            unknown={unknownIds.includes(id)}
            now={now}
          />
        ))}
      </Panel>
      <Note>{t(favourites.length > 0 ? 'favourites.about' : 'favourites.none')}</Note>
      <Button
        kind="outlined"
        label={t('favourites.add')}
        onPress={() => navigate('Search', { opens: 'briefing' })}
      />
    </Page>
  );
};
