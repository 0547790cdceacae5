import type { Airport } from '@preflight/core/airports';
import { formatNumber } from '@preflight/core/units';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { EmptyState } from '@components/common/EmptyState';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Panel } from '@components/common/Panel';
import { SearchBox } from '@components/common/SearchBox';
import { Note } from '@components/common/Txt';
import { useDirectory } from '@content/directory';
import { useAppSelector } from '@store/hooks';
import { selectFavourites, selectRecents } from '@store/places';
import { selectHomeId } from '@store/settings';
import { AirportRow } from './AirportRow';

const MOST_MATCHES = 15;

/** The search box with its matches or, while it is empty, the pilot's own airports. */
export const AirportSearch = ({ onChoose }: { onChoose: (airport: Airport) => void }) => {
  const { t } = useTranslation('airports');
  const directory = useDirectory();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const matches = useMemo(() => directory?.search(query, MOST_MATCHES) ?? [], [directory, query]);
  const known = {
    home: [useAppSelector(selectHomeId)],
    favourites: useAppSelector(selectFavourites),
    recents: useAppSelector(selectRecents),
  };

  const rowsOf = (airports: Airport[]) =>
    airports.map((airport) => (
      <AirportRow key={airport.id} airport={airport} onPress={() => onChoose(airport)} />
    ));

  const chooseBestMatch = () => {
    const [best] = directory?.search(typed, 1) ?? [];
    if (best) onChoose(best);
  };

  const results = () => {
    if (!directory) return <LoadingBlock height={120} />;
    if (query === '') {
      return (
        <>
          <Note>{t('search.hint', { size: formatNumber(directory.size) })}</Note>
          {(['home', 'favourites', 'recents'] as const).map((group) => {
            const airports = known[group].flatMap((id) => directory.find(id) ?? []);
            return (
              airports.length > 0 && (
                <Panel key={group} flush title={t(`search.${group}`)}>
                  {rowsOf(airports)}
                </Panel>
              )
            );
          })}
        </>
      );
    }
    if (matches.length > 0) return <Panel flush>{rowsOf(matches)}</Panel>;
    return (
      <EmptyState icon={SearchX} title={t('search.none', { query })} text={t('search.noneHint')} />
    );
  };

  return (
    <Column>
      <SearchBox
        autoFocus
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseBestMatch}
      />
      {results()}
    </Column>
  );
};
