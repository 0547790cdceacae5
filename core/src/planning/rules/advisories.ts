import { encounterReasons, gravityOf, mergeSigns, type Reason } from '../../verdict';
import type { RouteSituation } from '../situation';

/** Leaves out what an airport that the flight lands at already tells as gravely. */
export function advisoryReasons({ encounters, visitsAhead }: RouteSituation): Reason[] {
  const told = visitsAhead.flatMap(({ verdict }) => verdict.encounters);
  const fresh = encounters.filter(
    (one) =>
      !told.some(
        (other) => other.report.raw === one.report.raw && gravityOf(other) <= gravityOf(one)
      )
  );
  return mergeSigns(encounterReasons(fresh));
}
