import { routeTitle, type Route } from '@preflight/core/planning';
import { formatZulu, fromIso } from '@preflight/core/time';
import { formatHeight } from '@preflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/common/ListRow';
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
  const { t } = useTranslation('route');
  const time = formatZulu(fromIso(route.departAt), useNow());
  const altitude = formatHeight(route.altitudeFt, useAppSelector(selectUnits));
  return <ListRow title={routeTitle(route)} detail={t('plan', { time, altitude })} {...row} />;
};
