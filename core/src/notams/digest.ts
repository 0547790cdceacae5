import type { Instant } from '../time';
import { decodeNotam } from './decode';
import { isOfTheField } from './meaning/subjects';
import { knownFieldsOf, notamToRecord } from './records';
import { flatMap } from './regex';
import { hasExpired } from './status';
import { NOTAM_TYPES, type Notam, type NotamGroup } from './types';

/** "KDEN" and "DEN" are one place, as are "PHNL" and "HNL". */
const placeKey = ({ location }: Notam) => location.replace(/^K(?=\w{3}$)|^P(?=[AH]\w\w$)/, '');
const numberKey = (notam: Notam, id: string) => `${placeKey(notam)} ${id.replace(/^FDC /, '')}`;

function groupsOf(notams: Notam[], keyOf: (notam: Notam) => string | number): Notam[][] {
  const groups = new Map<string | number, Notam[]>();
  for (const notam of notams) {
    const key = keyOf(notam);
    if (!groups.get(key)?.push(notam)) groups.set(key, [notam]);
  }
  return [...groups.values()];
}

function joinParts(notams: Notam[], now: Instant): Notam[] {
  const pieces = notams.filter(({ parts }) => parts);
  const joined = groupsOf(pieces, (notam) => numberKey(notam, notam.id)).map((group) => {
    group.sort((a, b) => (a.parts?.held[0] ?? 0) - (b.parts?.held[0] ?? 0));
    const text = group.map((part) => part.text).join('\n');
    return decodeNotam(text, now, knownFieldsOf(notamToRecord(group[0]!)));
  });
  return notams.filter(({ parts }) => !parts).concat(joined);
}

/** Same for both formats: the ICAO copy has no keyword, other spacing, and heights in F and G. */
function messageKey({ body, limits }: Notam): string {
  const heights = limits ? `${limits.lower}-${limits.upper}` : '';
  return `${body}${body.includes(heights) ? '' : heights}`
    .replace(/^(?:AD AP|AD|AP|OBST|NAV|COM|SVC|APRON|AIRSPACE|IAP|SID|STAR|ODP) /, '')
    .split(/[ .,]+/)
    .join('');
}

/** Drops the ICAO copy of a domestic notice. Grouping by the sum of their times keeps it fast. */
function withoutDuplicates(notams: Notam[]): Notam[] {
  const byPeriod = groupsOf(notams, (notam) => notam.effectiveFrom + (notam.effectiveTo ?? 0));
  return flatMap(byPeriod, (group) => {
    if (group.length === 1) return group;
    const kept = new Map<string, Notam>();
    for (const notam of group) {
      const { format, schedule, refused } = notam;
      const key = [
        placeKey(notam),
        notam.effectiveFrom,
        messageKey(notam),
        schedule?.text.replace('DAILY', 'DLY'),
        format === 'bare' || refused ? notam.id : '',
      ].join('|');
      const duplicate = kept.get(key);
      if (!duplicate || (duplicate.format === 'icao' && format !== 'icao')) kept.set(key, notam);
    }
    return [...kept.values()];
  });
}

const inDigestOrder = (a: Notam, b: Notam) =>
  NOTAM_TYPES.indexOf(a.type) - NOTAM_TYPES.indexOf(b.type) || b.effectiveFrom - a.effectiveFrom;

/**
 * The notices that a pilot should read: parts joined; duplicate, replaced, cancelled and expired
 * ones left out. Closures come first, then restrictions; the newest first within each type.
 */
export function digest(notams: Notam[], now: Instant): Notam[] {
  const all = joinParts(notams, now);
  const withdrawn = new Set<string>();
  for (const notam of all) {
    // A replacement may come out ahead of its start, and the old notice holds until then.
    const isDue = notam.cancellation || notam.effectiveFrom <= now;
    if (notam.supersedes && notam.supersedes !== notam.id && isDue) {
      withdrawn.add(numberKey(notam, notam.supersedes));
    } else if (notam.cancellation && notam.id) withdrawn.add(numberKey(notam, notam.id));
  }
  const snowtams = all.filter(({ format }) => format === 'snowtam');
  const hasSuccessor = (old: Notam) =>
    old.format === 'snowtam' &&
    snowtams.some(
      ({ location, effectiveFrom }) =>
        location === old.location && effectiveFrom > old.effectiveFrom && effectiveFrom <= now
    );
  const isCurrent = (notam: Notam) =>
    !notam.cancellation &&
    !hasExpired(notam, now) &&
    !hasSuccessor(notam) &&
    (withdrawn.size === 0 || !withdrawn.has(numberKey(notam, notam.id)));
  return withoutDuplicates(all.filter(isCurrent)).sort(inDigestOrder);
}

/** It closes the airport or a runway, and not only a taxiway or an apron. */
export const closesRunwayOrAirport = ({ type, closures }: Notam): boolean =>
  type === 'CLOSURE' && closures.some(isOfTheField);

/** The types that have notices, in digest order. */
export const groupByType = (notams: Notam[]): NotamGroup[] =>
  NOTAM_TYPES.map((type) => ({ type, notams: notams.filter((one) => one.type === type) })).filter(
    (group) => group.notams.length > 0
  );
