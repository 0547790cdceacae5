import type { Airport } from '@preflight/core/airports';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AirportPicker } from '@components/airports/AirportPicker';
import { StationsAround } from '@components/airports/StationsAround';
import { GlyphButton } from '@components/common/GlyphButton';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page } from '@components/common/Page';
import { Strip } from '@components/common/Strip';
import { currentPosition } from '@platform/position';
import type { PositionResult } from '@platform/positionResult';

/** About half a mile: enough to order stations, and all that the backend needs to be told. */
const coarse = (degrees: number) => Number(degrees.toFixed(2));

export const Nearby = () => {
  const { t } = useTranslation('airports');
  const [position, setPosition] = useState<PositionResult>();
  const [airport, setAirport] = useState<Airport>();

  const locate = () => {
    setAirport(undefined);
    setPosition(undefined);
    currentPosition().then(setPosition);
  };
  useEffect(locate, []);

  const stations = () => {
    if (airport)
      return (
        <StationsAround
          key={airport.id}
          title={t('nearby.around', { id: airport.id })}
          centre={airport}
        />
      );
    if (!position) return <LoadingBlock height={240} />;
    if (typeof position === 'string') return <Strip tone="notice" text={t(`nearby.${position}`)} />;
    return (
      <StationsAround
        title={t('nearby.aroundYou')}
        centre={{ lat: coarse(position.lat), lon: coarse(position.lon) }}
      />
    );
  };

  return (
    <Page
      title={t('nearby.title')}
      actions={<GlyphButton icon={LocateFixed} label={t('nearby.useLocation')} onPress={locate} />}>
      <AirportPicker label={t('nearby.centre')} airportId={airport?.id} onChange={setAirport} />
      {stations()}
    </Page>
  );
};
