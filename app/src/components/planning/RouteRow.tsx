import { departureText, routeTitle, type Route } from '@preflight/core/planning';
import { fromIso } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/common/ListRow';
import { useDirectory } from '@content/directory';
import { useNow } from '@device/clock';
import { useAppSelector } from '@store/hooks';
import { selectUnits } from '@store/settings';

interface Props {
  route: Route;
  onPress: () => void;
  action?: ReactNode;
  testID: string;
}

export const RouteRow = ({ route, ...row }: Props) => {
  const { t } = useTranslation('planning');
  const timeZone = useDirectory()?.find(route.points[0] ?? '')?.timeZone;
  const leaving = departureText(fromIso(route.departAt), timeZone, useNow());
  const altitude = formatHeight(route.altitudeFt, useAppSelector(selectUnits));
  return <ListRow title={routeTitle(route)} detail={t('plan', { leaving, altitude })} {...row} />;
};
