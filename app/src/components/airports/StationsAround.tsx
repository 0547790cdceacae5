import { nearbyReplySchema } from '@preflight/core/api';
import type { Point } from '@preflight/core/geo';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { LoadingBlock } from '@components/common/LoadingBlock';
import { Panel } from '@components/common/Panel';
import { Strip } from '@components/common/Strip';
import { config } from '@config';
import { useNow } from '@device/clock';
import { callBackend } from '@network/backend';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';
import { useFetch } from '@store/useRefresh';
import { DirectoryStations } from './DirectoryStations';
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
  const wording = { units: useAppSelector(selectUnits) };
  const now = useNow();
  const {
    data: reply,
    error,
    refresh,
  } = useFetch(
    () => callBackend({ path: '/nearby', query: { lat, lon }, reply: nearbyReplySchema }),
    { key: `${lat},${lon}`, everyMs: config.reloadAfterMs }
  );
  const stations = reply?.data;
  const failure =
    error ?? (reply?.status.ok === false ? (reply.status.errorMessage ?? '') : undefined);
  const failed = failure !== undefined;
  return (
    <>
      {failed && (
        <Strip tone="red" title={t('nearby.failed')} text={failure}>
          <Button kind="danger" label={t('common:retry')} onPress={refresh} />
        </Strip>
      )}
      {!failed && !stations && <LoadingBlock height={240} />}
      {!failed && stations?.length === 0 && (
        <EmptyState icon={RadioTower} title={t('nearby.none')} text={t('nearby.noneHint')} />
      )}
      {failed && !stations?.length && <DirectoryStations title={title} centre={{ lat, lon }} />}
      {!!stations?.length && (
        <Panel flush title={title}>
          {stations.map((station) => (
            <StationRow key={station.stationIcao} station={station} wording={wording} now={now} />
          ))}
        </Panel>
      )}
    </>
  );
};
