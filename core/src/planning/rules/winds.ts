import type { Reason } from '../../verdict';
import type { RouteFlight } from '../flight';
import { routeReason } from './reason';

export function windReasons({ altitudeFt, log, height, over }: RouteFlight): Reason[] {
  const altitude = height(altitudeFt);
  const [tooStrong, missing] = (['wind-too-strong', 'no-wind'] as const).map((problem) =>
    log.legs
      .filter((leg) => leg.problem === problem && over(leg.startNm + leg.distanceNm))
      .map(({ from, to }) => `${from.id} to ${to.id}`)
      .join(', ')
  );
  const readFrom = { source: 'winds', origin: 'Winds aloft', label: 'Strong wind aloft' } as const;
  const unflyable = `The wind at ${altitude} is too strong to fly ${tooStrong}.`;
  const stillAir = `No wind is forecast at ${altitude} for ${missing}, so time and fuel are worked out in still air.`;
  return [
    ...(tooStrong ? [routeReason('wind', 'NO_GO', unflyable, readFrom)] : []),
    ...(missing ? [routeReason('no-wind', 'NOTE', stillAir, readFrom)] : []),
  ];
}

export const windSkips = ({ log }: RouteFlight): string[] =>
  log.legs.flatMap(({ problem }) =>
    problem ? (problem === 'no-wind' ? 'No wind forecast' : 'Wind too strong to fly') : []
  );
