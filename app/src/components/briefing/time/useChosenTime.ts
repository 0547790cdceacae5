import { MINUTE, type Instant } from '@preflight/core/time';
import { useCallback, useState } from 'react';
import { useOnForeground } from '@device/foreground';
import { useParams } from '@navigators/routing';

/** Long enough to share a card from another app and come back. */
const SAME_VISIT = 15 * MINUTE;

export type ChooseTime = (at: Instant | undefined) => void;

/** A later time for one airport. It is never stored, and ends with the visit or when it comes. */
export function useChosenTime(airportId: string, now: Instant) {
  const asked = useParams<'Brief'>();
  const [chosen, setChosen] = useState(asked);
  const [taken, setTaken] = useState(asked);
  if (asked !== taken) {
    setTaken(asked);
    setChosen(asked);
  } else if (chosen && (chosen.airportId !== airportId || chosen.at <= now)) setChosen(undefined);
  useOnForeground(() => {
    if (chosen && Date.now() - chosen.chosenAt > SAME_VISIT) setChosen(undefined);
  });
  const choose: ChooseTime = useCallback(
    (at) => setChosen(at === undefined ? undefined : { airportId, at, chosenAt: Date.now() }),
    [airportId]
  );
  return { at: chosen?.at, choose };
}
