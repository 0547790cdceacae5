import type { Point } from '@preflight/core/geo';
import { formatDegrees, formatDistance } from '@preflight/core/units';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@components/common/Layout';
import { ListRow } from '@components/common/ListRow';
import { Panel } from '@components/common/Panel';
import { Note } from '@components/common/Txt';
import { useDirectory } from '@content/directory';
import { useOpenBriefing } from '@navigators/useOpenBriefing';

const RADIUS_NM = 50;

/** The airports with a station's code around a point, for when no reports can be had. */
export const DirectoryStations = ({
  title,
  centre: { lat, lon },
}: {
  title: string;
  centre: Point;
}) => {
  const { t } = useTranslation('airports');
  const openBriefing = useOpenBriefing();
  const directory = useDirectory();
  const around = useMemo(
    () => directory?.within({ lat, lon }, RADIUS_NM).filter(({ airport }) => airport.icao) ?? [],
    [directory, lat, lon]
  );
  if (around.length === 0) return null;
  return (
    <Panel flush title={title}>
      {around.map(({ airport: { id, name }, distanceNm, bearingDeg }) => (
        <ListRow
          key={id}
          testID={`station-${id}`}
          title={`${id} · ${name}`}
          detail={
            formatDistance(distanceNm) +
            (distanceNm >= 0.5 ? ` · ${formatDegrees(bearingDeg)}` : '')
          }
          onPress={() => openBriefing(id)}
        />
      ))}
      <Column padded>
        <Note>{t('nearby.fromDirectory')}</Note>
      </Column>
    </Panel>
  );
};
