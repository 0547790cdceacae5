import type { Airport } from '@preflight/core/airports';
import { formatZuluAndLocal } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouriteStar, placeOf } from '@components/airports/AirportRow';
import { RunwayFacts } from '@components/airports/RunwayFacts';
import { Button } from '@components/common/Button';
import { Fact } from '@components/common/Fact';
import { Column, Divider } from '@components/common/Layout';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Page } from '@components/common/Page';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { Note, Txt } from '@components/common/Txt';
import { useDirectory } from '@content/directory';
import { useNow } from '@device/clock';
import { useParams } from '@navigators/routing';
import { useOpenBriefing } from '@navigators/useOpenBriefing';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectSettings, settingsChanged } from '@store/settings';

const positionOf = ({ lat, lon }: Airport) =>
  `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;

const codesOf = ({ icao, iata, faa }: Airport) =>
  Object.entries({ ICAO: icao, IATA: iata, FAA: faa })
    .flatMap(([system, code]) => (code ? `${system} ${code}` : []))
    .join(' · ');

const Overview = ({ airport }: { airport: Airport }) => {
  const { t } = useTranslation('airports');
  const dispatch = useAppDispatch();
  const openBriefing = useOpenBriefing();
  const { units, homeIcao } = useAppSelector(selectSettings);
  const now = useNow();
  return (
    <Panel>
      <Column gap="none">
        <Txt variant="headline" ink="title">
          {airport.name}
        </Txt>
        <Txt ink="secondary">{placeOf(airport)}</Txt>
      </Column>
      <Column gap="xs">
        <Fact name={t('details.codes')} value={codesOf(airport) || airport.id} />
        <Fact name={t('details.elevation')} value={formatHeight(airport.elevationFt, units)} />
        <Fact name={t('details.position')} value={positionOf(airport)} />
        <Fact name={t('details.time')} value={formatZuluAndLocal(now, airport.timeZone)} />
      </Column>
      <Button label={t('details.brief')} onPress={() => openBriefing(airport.id)} />
      {homeIcao === airport.id ? (
        <Note centred>{t('details.home')}</Note>
      ) : (
        <Button
          kind="link"
          label={t('details.makeHome')}
          onPress={() => dispatch(settingsChanged({ homeIcao: airport.id }))}
        />
      )}
    </Panel>
  );
};

export const AirportDetails = () => {
  const { t } = useTranslation('airports');
  const { id } = useParams<'AirportDetails'>();
  const directory = useDirectory();
  const airport = directory?.find(id);
  if (!directory || !airport) {
    return (
      <Page title={id}>
        {directory ? (
          <Strip tone="grey" text={t('details.unknown', { id })} />
        ) : (
          <LoadingBlock height={240} />
        )}
      </Page>
    );
  }

  const { runways, frequencies } = airport;
  const notListed = <Txt ink="secondary">{t('details.notListed')}</Txt>;
  return (
    <Page title={airport.id} actions={<FavouriteStar id={airport.id} />}>
      <Overview airport={airport} />
      <Panel title={t('details.runways')}>
        {runways.length === 0 && notListed}
        {runways.map((runway, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <RunwayFacts runway={runway} />
          </Fragment>
        ))}
      </Panel>
      <Panel title={t('details.frequencies')}>
        {frequencies.length === 0 && notListed}
        {frequencies.map(({ use, mhz }, index) => (
          <Fact key={index} name={use} value={mhz.toFixed(3).replace(/0{1,2}$/, '')} />
        ))}
        {frequencies.length > 0 && airport.country !== 'US' && <Note>{t('details.partial')}</Note>}
      </Panel>
      <Note>{t('details.source', { version: directory.version })}</Note>
    </Page>
  );
};
