import { routeTitle, type Route } from '@preflight/core/planning';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@components/common/GlyphButton';
import { Panel } from '@components/common/Panel';
import { Txt } from '@components/common/Txt';
import { useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';
import { RouteRow } from './RouteRow';
import { useDeleteRoute } from './useDeleteRoute';

export const SavedRoutes = ({ onOpen }: { onOpen: (route: Route) => void }) => {
  const { t } = useTranslation('planning');
  const routes = useAppSelector(selectSavedRoutes);
  const remove = useDeleteRoute();

  return (
    <Panel title={t('saved.title')} flush={routes.length > 0}>
      {routes.length === 0 && <Txt ink="secondary">{t('saved.empty')}</Txt>}
      {routes.map((route) => (
        <RouteRow
          key={route.id}
          testID="saved-route"
          route={route}
          onPress={() => onOpen(route)}
          action={
            <GlyphButton
              icon={Trash}
              label={t('saved.remove', { name: routeTitle(route) })}
              onPress={() => remove(route)}
            />
          }
        />
      ))}
    </Panel>
  );
};
