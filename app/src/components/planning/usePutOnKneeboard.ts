import { useTranslation } from 'react-i18next';
import { useConfirm } from '@components/common/Confirm';
import { useAppDispatch } from '@store/hooks';
import { selectIsFlying } from '@store/planning';
import { putOnKneeboard } from '@store/planning/actions';

/** Gives the kneeboard the last briefing, and says whether it did. A flight under way needs a yes. */
export function usePutOnKneeboard(): () => Promise<boolean> {
  const { t } = useTranslation('planning');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return () =>
    dispatch(async (_, getState) => {
      const question = t('replaceFlight', { returnObjects: true });
      if (selectIsFlying(getState()) && !(await confirm(question))) return false;
      dispatch(putOnKneeboard());
      return true;
    });
}
