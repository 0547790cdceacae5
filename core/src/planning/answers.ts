import type { AirportDirectory } from '../airports';
import type { RoutePoint } from '../api';
import { toIso, type Instant } from '../time';
import { formatFuel, type Units } from '../units';
import { readDeparture } from './departure';
import type { RouteAnswers } from './form';
import { airportPoint, resolvePoints } from './points';
import { DEFAULT_STOP_MINUTES, type Stop } from './route';
import { flownBy, type RouteAircraft, type RoutePlan } from './snapshot';

interface FieldProblem {
  /** Its path in the form, such as "waypoints.0.text". */
  field: string;
  message: string;
}

interface Known {
  id: string;
  aircraft: RouteAircraft;
  directory: AirportDirectory;
  lookedUp: RoutePoint[];
  units: Units;
  now: Instant;
}

/** Each point typed, with its field. Empty waypoints are skipped. */
export const typedPoints = ({ departure, waypoints, destination }: RouteAnswers) =>
  [
    { field: 'departure', text: departure },
    ...waypoints.map(({ text }, row) => ({ field: `waypoints.${row}.text`, text })),
    { field: 'destination', text: destination },
  ].filter(({ text }) => text !== '');

/** The plan that a filled form describes, or what is wrong with its fields. */
export function planFromAnswers(
  answers: RouteAnswers,
  { id, aircraft, directory, lookedUp, units, now }: Known
): { plan: RoutePlan } | { problems: FieldProblem[] } {
  const typed = typedPoints(answers);
  const waypoints = answers.waypoints
    .map((waypoint, row) => ({ ...waypoint, path: `waypoints.${row}` }))
    .filter(({ text }) => text !== '');
  const problems: FieldProblem[] = [];
  const refuse = (field: string, message: string) => problems.push({ field, message });
  const checkFuel = (field: string, gallons = 0) => {
    const full = aircraft.fuelCapacityGal;
    if (full && gallons > full) refuse(field, `The tanks hold ${formatFuel(full, units)}.`);
  };

  answers.waypoints.forEach(({ text, use }, row) => {
    if (text === '' && use !== 'over')
      refuse(`waypoints.${row}.text`, 'Enter the airport of this stop.');
  });
  const stops = waypoints.flatMap(({ use, groundMinutes, fuelGal, path }, row): Stop[] => {
    if (use === 'over') return [];
    checkFuel(`${path}.fuelGal`, fuelGal);
    const minutes = groundMinutes ?? DEFAULT_STOP_MINUTES;
    return [{ index: row + 1, groundMinutes: minutes, refuel: use === 'refuel', fuelGal }];
  });
  const found = resolvePoints(
    typed.map(({ text }) => text),
    directory,
    lookedUp,
    stops
  );
  if ('problems' in found) {
    for (const { index, message } of found.problems) refuse(typed[index]!.field, message);
  }

  const code = answers.alternate.toUpperCase();
  const alternate = code ? directory.find(code) : undefined;
  if (code && !alternate) refuse('alternate', `"${code}" is not a known airport code.`);
  if (alternate && alternate.id === directory.find(answers.destination)?.id) {
    refuse('alternate', 'That is the destination.');
  }
  checkFuel('fuelGal', answers.fuelGal);

  const leaving = readDeparture(answers, directory.find(answers.departure)?.timeZone, now);
  if ('points' in found && 'field' in leaving) problems.push(leaving);
  if (problems.length > 0 || 'problems' in found || 'field' in leaving) return { problems };

  const { aircraftId, altitudeFt, tasKt, fuelGal, allowanceGal, reserveMinutes } = answers;
  const route = {
    ...{ id, aircraftId, altitudeFt, stops, fuelGal, allowanceGal, reserveMinutes },
    tasKt: tasKt ?? aircraft.tasKt,
    aircraftSpeed: tasKt === undefined,
    points: found.points.map((point) => point.id),
    alternate: alternate?.id,
    departAt: toIso(leaving.at),
  };
  return {
    plan: {
      ...flownBy(route, aircraft),
      points: found.points,
      alternate: alternate && airportPoint(alternate),
    },
  };
}
