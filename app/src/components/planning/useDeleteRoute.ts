import { routeTitle, type Route } from '@preflight/core/planning';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common/Confirm';
import { useAppDispatch } from '@store/hooks';
import { deleteRoute } from '@store/planning/actions';

/** Asks first. */
export function useDeleteRoute() {
  const { t } = useTranslation(['planning', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async (route: Route) => {
    const title = t('saved.question', { name: routeTitle(route) });
    if (await confirm({ title, action: t('common:delete') })) dispatch(deleteRoute(route.id));
  };
}
