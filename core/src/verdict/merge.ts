import type { SourceName } from '../api';
import { REPORT_NAMES } from './citing';
import { excessOf } from './harm';
import { byGravity, firstOfEach } from './levels';
import { LIMITS, NEAR_SHARE } from './limits';
import type { Reason } from './types';

const SOURCE_WORDS: Partial<Record<SourceName, string>> = {
  ...REPORT_NAMES,
  sigmet: 'SIGMET',
  cwa: 'CWA',
  gairmet: 'G-AIRMET',
  pirep: 'pilot report',
};

const excess = (reason: Reason) => excessOf(reason) ?? 0;

function merged(alike: Reason[]): Reason {
  const [lead, ...also] = firstOfEach(alike, ({ source }) => source) as [Reason, ...Reason[]];
  if (also.length === 0) return lead;
  const words = also.map(({ source }) => SOURCE_WORDS[source!]);
  return { ...lead, also, origin: `${lead.origin} · also ${words.join(', ')}` };
}

/** A value that is far worse than the leading one is news, and keeps a reason of its own. */
function toldOnce(alike: Reason[]): Reason[] {
  const [lead] = alike.sort(byGravity) as [Reason];
  if (lead.hazard) return [merged(alike)];
  const worse = alike.filter((one) => excess(one) - excess(lead) > NEAR_SHARE);
  const same = alike.filter((one) => !worse.includes(one));
  return [same, worse.sort((a, b) => excess(b) - excess(a))]
    .filter((all) => all.length > 0)
    .map(merged);
}

/** Several signs of one hazard or limit are one reason: the gravest, which names the other sources. */
export function mergeSigns(reasons: Reason[]): Reason[] {
  const signs = reasons.filter(
    ({ hazard, key, level }) => (hazard || key in LIMITS) && level !== 'INCOMPLETE'
  );
  return reasons.flatMap((reason) => {
    if (!signs.includes(reason)) return reason;
    const alike = signs.filter(({ key }) => key === reason.key);
    return reason === alike[0] ? toldOnce(alike) : [];
  });
}
