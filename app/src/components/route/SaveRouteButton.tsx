import { isSamePlan, type Route } from '@preflight/core/planning';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';
import { GlyphButton } from '@components/common/GlyphButton';
import { useToast } from '@components/common/Toast';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { routeDeleted, routeSaved, selectSavedRoutes } from '@store/routes';

export const SaveRouteButton = ({ route }: { route: Route }) => {
  const { t } = useTranslation('route');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const saved = useAppSelector(selectSavedRoutes).find((one) => isSamePlan(one, route));

  const toggle = () => {
    dispatch(saved ? routeDeleted(saved.id) : routeSaved(route));
    if (!saved) toast(t('saved.done'));
  };

  return (
    <GlyphButton
      icon={Bookmark}
      filled={!!saved}
      label={t(saved ? 'saved.unsave' : 'saved.save')}
      onPress={toggle}
    />
  );
};
