import { nearbyReplySchema, type NearbyReply } from '@preflight/core/api';
import type { Point } from '@preflight/core/geo';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { config } from '@config';
import { useNow } from '@device/clock';
import { callBackend, type BackendError } from '@network/backend';
import { selectOnline } from '@store/connection';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { StationRow } from './StationRow';

/** The stations around one point. Give it a new `key` for another point. */
export const StationsAround = ({
  title,
  centre: { lat, lon },
}: {
  title: string;
  centre: Point;
}) => {
  const { t } = useTranslation(['airports', 'common']);
  const wording = { units: useAppSelector(selectUnits), now: useNow() };
  const online = useAppSelector(selectOnline);
  const [{ stations, failure }, setLoaded] = useState<{
    stations?: NearbyReply['data'];
    failure?: string;
  }>({});
  const [attempt, setAttempt] = useState(0);
  const reloadRound = Math.floor(wording.now / config.reloadAfterMs);

  useEffect(() => {
    let wanted = true;
    callBackend({ path: '/nearby', query: { lat, lon }, reply: nearbyReplySchema }).then(
      ({ data, status }) =>
        wanted &&
        setLoaded({ stations: data, failure: status.ok ? undefined : (status.errorMessage ?? '') }),
      ({ message }: BackendError) =>
        wanted && setLoaded((earlier) => ({ ...earlier, failure: message }))
    );
    return () => {
      wanted = false;
    };
  }, [lat, lon, online, attempt, reloadRound]);

  const failed = failure !== undefined;
  return (
    <>
      {failed && (
        <Strip tone="red" title={t('nearby.failed')} text={failure}>
          <Button kind="danger" label={t('common:retry')} onPress={() => setAttempt(attempt + 1)} />
        </Strip>
      )}
      {!failed && !stations && <LoadingBlock height={240} />}
      {!failed && stations?.length === 0 && (
        <EmptyState icon={RadioTower} title={t('nearby.none')} text={t('nearby.noneHint')} />
      )}
      {!!stations?.length && (
        <Panel flush title={title}>
          {stations.map((station) => (
            <StationRow key={station.stationIcao} station={station} wording={wording} />
          ))}
        </Panel>
      )}
    </>
  );
};
