import { fromIso, HOUR } from '../../time';
import { timeText, WINDOW_LENGTH, type Reason } from '../../verdict';
import { clockAt, LATE, type RouteFlight } from '../flight';
import type { RouteSituation } from '../situation';
import { routeReason } from './reason';

/** A TAF runs for at least 24 hours, and a new one comes every 6. */
const SURE_REACH = 18 * HOUR;

export function timingNotes(flight: RouteFlight): Reason[] {
  const plannedAt = fromIso(flight.snapshot.route.departAt);
  if (flight.progress.state !== 'planned' || flight.request.now - plannedAt <= LATE) return [];
  const text = `The departure time of ${timeText(plannedAt, clockAt(flight, 0))} has passed, so this is for leaving now.`;
  return [routeReason('late', 'NOTE', text, { source: 'winds' })];
}

/** When to brief again a flight that is further off than its airports' forecasts. */
export function beyondForecasts(flight: RouteSituation): Reason[] {
  const times = flight.visits
    .filter(({ verdict }) =>
      verdict.reasons.some(({ level, topic }) => level === 'INCOMPLETE' && topic === 'coverage')
    )
    .map(({ at }) => at + WINDOW_LENGTH - SURE_REACH);
  const readyAt = Math.ceil(Math.max(...times) / HOUR) * HOUR;
  if (readyAt <= flight.request.now) return [];
  const text = `The forecasts do not cover this flight yet. Brief it again from ${timeText(readyAt, clockAt(flight, 0))}.`;
  return [routeReason('beyond', 'INCOMPLETE', text, { topic: 'coverage', source: 'taf' })];
}

export function alternateNotes({ toAlternate }: RouteFlight): Reason[] {
  if (!toAlternate) return [];
  const text = `The way from ${toAlternate.from.id} to the alternate, ${toAlternate.to.id}, is checked for fuel only.`;
  return [routeReason('alternate', 'NOTE', text, { source: 'winds' })];
}
