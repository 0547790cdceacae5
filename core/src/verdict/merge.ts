import type { SourceName } from '../api';
import { byGravity } from './levels';
import type { Reason } from './types';

const SOURCE_WORDS: Record<string, string> = {
  metar: 'METAR',
  taf: 'TAF',
  sigmet: 'SIGMET',
  cwa: 'CWA',
  gairmet: 'G-AIRMET',
  pirep: 'pilot report',
};

const sourcesOf = (reasons: Reason[]): SourceName[] => [
  ...new Set(reasons.flatMap(({ source }) => source ?? [])),
];

/** Several signs of one hazard are one reason: the gravest, which names the other sources. */
export function mergeSigns(reasons: Reason[]): Reason[] {
  const signs = reasons.filter(({ hazard, level }) => hazard && level !== 'INCOMPLETE');
  return reasons.flatMap((reason) => {
    if (!signs.includes(reason)) return reason;
    const [gravest, ...rest] = signs.filter(({ key }) => key === reason.key).sort(byGravity);
    if (reason !== gravest) return [];
    const also = sourcesOf(rest)
      .filter((source) => source !== reason.source)
      .map((source) => rest.find((sign) => sign.source === source)!);
    if (also.length === 0) return reason;
    const words = sourcesOf(also).map((source) => SOURCE_WORDS[source] ?? source);
    return { ...reason, also, origin: `${reason.origin} · also ${words.join(', ')}` };
  });
}
