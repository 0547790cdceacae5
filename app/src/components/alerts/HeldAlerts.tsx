import { formatZulu, fromIso } from '@preflight/core/time';
import { useTranslation } from 'react-i18next';
import { Strip } from '@components/common/Strip';
import { useNow } from '@device/clock';
import { selectLastCheck } from '@store/alerts/actions';
import { useAppSelector } from '@store/hooks';
import { selectSavedRoutes } from '@store/planning';

/** What the last check found, but could not send so soon after another alert. */
export const HeldAlerts = () => {
  const { t } = useTranslation('alerts');
  const check = useAppSelector(selectLastCheck);
  const saved = useAppSelector(selectSavedRoutes);
  const now = useNow();
  return check?.held
    ?.filter(({ routeId }) => !routeId || saved.some(({ id }) => id === routeId))
    .map(({ title, body }) => (
      <Strip
        key={title + body}
        tone="red"
        title={title}
        text={t('held', { body, time: formatZulu(fromIso(check.at), now) })}
        testID="held-alert"
      />
    ));
};
