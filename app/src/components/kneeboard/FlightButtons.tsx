import type { RouteResult } from '@preflight/core/briefing';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/common/Button';
import { useAppDispatch } from '@store/hooks';
import { flightChanged } from '@store/planning';

/** The next take-off or landing, and a way to take back the last. */
export const FlightButtons = ({ result }: { result: RouteResult }) => {
  const { snapshot, briefing, request } = result;
  const { t } = useTranslation('kneeboard');
  const dispatch = useAppDispatch();
  const { state, next } = briefing.progress;
  const { flightTimes = [] } = request;
  const give = (times: number[]) => dispatch(flightChanged({ routeId: snapshot.route.id, times }));
  const inAir = state === 'underWay';
  return (
    <>
      {state !== 'landed' && (
        <Button
          kind="outlined"
          label={t(inAir ? 'navLog.land' : 'navLog.takeOff', { airport: next.id })}
          onPress={() => give([...flightTimes, Date.now()])}
        />
      )}
      {state !== 'planned' && (
        <Button
          kind="link"
          label={t(inAir ? 'navLog.undoTakeOff' : 'navLog.undoLanding')}
          onPress={() => give(flightTimes.slice(0, -1))}
        />
      )}
    </>
  );
};
