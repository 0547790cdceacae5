import { formatZulu, fromIso } from '../../time';
import type { Reason } from '../../verdict';
import { LATE, type RouteFlight } from '../flight';
import { routeReason } from './reason';

/** Says so when the flight that is judged is not the whole of the one that was planned. */
export function timingNotes({ snapshot, request, underWay, ahead }: RouteFlight): Reason[] {
  const plannedAt = fromIso(snapshot.route.departAt);
  if (underWay ? ahead.fromNm === 0 : request.now - plannedAt <= LATE) return [];
  const time = formatZulu(plannedAt, request.now);
  const text = underWay
    ? `This is for a flight that left at ${time}, and covers only what is still ahead of it.`
    : `The departure time of ${time} has passed, so this is for leaving now.`;
  return [routeReason('late', 'NOTE', text, { source: 'winds' })];
}

export function alternateNotes({ toAlternate }: RouteFlight): Reason[] {
  if (!toAlternate) return [];
  const text = `The way from ${toAlternate.from.id} to the alternate, ${toAlternate.to.id}, is checked for fuel only.`;
  return [routeReason('alternate', 'NOTE', text, { source: 'winds' })];
}
