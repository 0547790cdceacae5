import type { Airport } from '@preflight/core/airports';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@components/common/GlyphButton';
import { ListRow } from '@components/common/ListRow';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { favouriteToggled, selectFavourites } from '@store/places';

export const placeOf = ({ city, region, country }: Airport): string =>
  [city, region, country].filter(Boolean).join(', ');

export const FavouriteStar = ({ id }: { id: string }) => {
  const { t } = useTranslation('airports');
  const dispatch = useAppDispatch();
  const favourite = useAppSelector((state) => selectFavourites(state).includes(id));
  return (
    <GlyphButton
      icon={Star}
      filled={favourite}
      label={t(favourite ? 'search.removeFavourite' : 'search.addFavourite', { id })}
      onPress={() => dispatch(favouriteToggled(id))}
    />
  );
};

export const AirportRow = ({ airport, onPress }: { airport: Airport; onPress: () => void }) => (
  <ListRow
    testID={`airport-${airport.id}`}
    title={`${airport.id} · ${airport.name}`}
    detail={[airport.iata, placeOf(airport)].filter(Boolean).join(' · ')}
    action={<FavouriteStar id={airport.id} />}
    onPress={onPress}
  />
);
