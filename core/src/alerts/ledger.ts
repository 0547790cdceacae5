import { z } from 'zod';
import { alsoText, compare } from '../briefing';
import { fromIso, HOUR, toIso, type Instant } from '../time';
import { isHazardous, labelOf, verdictText, type Reason } from '../verdict';
import type { StationCheck } from './watches';

const QUIET_FOR = 3 * HOUR;

/** After this long with no check at all, the same trouble is taken for a new spell of it. */
const FORGET_AFTER = 12 * HOUR;

const sentBreachSchema = z.object({
  watch: z.string(),
  station: z.string(),
  key: z.string(),
  /** Only a good reply from this source can show that the breach is over. */
  source: z.string(),
});

/** What the pilot has been told, and when. It is stored, so the rule holds across restarts. */
export const ledgerSchema = z.object({
  reviewedAt: z.iso.datetime().optional(),
  told: z.array(sentBreachSchema),
  /** By station. */
  pushedAt: z.record(z.string(), z.iso.datetime()),
});

export type Ledger = z.infer<typeof ledgerSchema>;
type SentBreach = z.infer<typeof sentBreachSchema>;

export const EMPTY_LEDGER: Ledger = { told: [], pushedAt: {} };

export interface Alert extends Pick<StationCheck, 'station' | 'airportId'> {
  title: string;
  body: string;
  /** The saved route that it is about. Absent for the home airport. */
  routeId?: string;
  breaches: SentBreach[];
}

function entriesOf(
  { watch, station, uncertainSources }: StationCheck,
  reason: Reason
): SentBreach[] {
  // A crosswind is worked out on the runways that the NOTAMs leave open.
  const onClosures = reason.topic === 'crosswind' && !uncertainSources.includes('notam');
  const signs = [reason, ...(reason.also ?? [])].filter(({ level }) => level === 'NO_GO');
  const sources = [
    ...signs.map(({ source = 'metar' }) => source),
    ...(onClosures ? ['notam'] : []),
  ];
  return sources.map((source) => ({ watch, station, key: reason.key, source }));
}

/** A key names its place, so a breach stays the same one whichever station it is filed under. */
const troubleOf = ({ watch, key }: Pick<SentBreach, 'watch' | 'key'>) => `${watch} ${key}`;

const breachesOf = (checks: StationCheck[]): SentBreach[] =>
  checks.flatMap((check) => check.breaches.flatMap((reason) => entriesOf(check, reason)));

const distinct = (told: SentBreach[]): SentBreach[] => [
  ...new Map(told.map((entry) => [`${troubleOf(entry)} ${entry.source}`, entry])).values(),
];

/** One alert for all that is new at a station. It is named after, and opens, the first of them. */
function alertFor(first: StationCheck, news: StationCheck[]): Alert {
  const lines = news.map((check) => {
    const texts = [...new Set(check.breaches.map(({ text }) => text))].join(' ');
    return check === first ? texts : `${check.subject}. ${texts}`;
  });
  const said = news.flatMap(({ breaches }) => breaches);
  const otherReasons = first.verdict.reasons.filter(
    ({ key, topic }) => topic !== 'source' && !said.some((one) => one.key === key)
  );
  const hazards = new Set(otherReasons.filter(isHazardous).map(labelOf));
  for (const one of said) hazards.delete(labelOf(one));
  const also = alsoText({ ...first.verdict, hazards: [...hazards], otherReasons });
  return {
    station: first.station,
    airportId: first.airportId,
    title: `${first.subject}: ${verdictText(first.verdict)}`,
    body: [...lines, also, `${first.judgedBy} apply.`].filter(Boolean).join('\n'),
    routeId: first.routeId,
    breaches: breachesOf(news),
  };
}

/**
 * The rule: a push only for a new breach, and at most one per station in three hours. A breach is
 * new until `noteSent` records it, so one that is held back, or not delivered, comes up again.
 * `watched` names every watch, also those that could not be checked this time. `over` are the stations
 * whose last alert no longer holds, and `held` the alerts that the three hours keep back.
 */
export function review(
  before: Ledger,
  { watched, checks }: { watched: string[]; checks: StationCheck[] },
  now: Instant
): { ledger: Ledger; alerts: Alert[]; held: Alert[]; over: string[] } {
  const lapsed = before.reviewedAt && now - fromIso(before.reviewedAt) > FORGET_AFTER;
  const known = lapsed ? [] : before.told.filter(({ watch }) => watched.includes(watch));
  const isUnsure = ({ watch, station, source }: SentBreach) =>
    checks
      .find((check) => check.watch === watch && check.station === station)
      ?.uncertainSources.some((uncertain) => uncertain === source) ?? true;
  const { added, kept } = compare(known, breachesOf(checks), isUnsure, troubleOf);
  const told = distinct(kept);
  const untold = new Set(added.map(troubleOf));
  const pushedAt = Object.fromEntries(
    Object.entries(before.pushedAt)
      // A clock that was set back would otherwise keep a station quiet for longer.
      .map(([station, at]) => [station, Math.min(fromIso(at), now)] as const)
      .filter(([, at]) => now - at < QUIET_FOR)
      .map(([station, at]) => [station, toIso(at)])
  );

  const news = checks
    .map((check) => ({
      ...check,
      breaches: check.breaches.filter(({ key }) => untold.has(troubleOf({ ...check, key }))),
    }))
    .filter(({ breaches }) => breaches.length > 0);
  const due = news.flatMap((check) => {
    const atStation = news.filter(({ station }) => station === check.station);
    return check === atStation[0] ? [alertFor(check, atStation)] : [];
  });
  const over = [...new Set(before.told.map(({ station }) => station))].filter(
    (station) => !told.some((entry) => entry.station === station)
  );
  const held = due.filter(({ station }) => pushedAt[station]);
  const alerts = due.filter((alert) => !held.includes(alert));
  return { ledger: { reviewedAt: toIso(now), told, pushedAt }, alerts, held, over };
}

export const noteSent = (ledger: Ledger, { station, breaches }: Alert, now: Instant): Ledger => ({
  ...ledger,
  told: distinct([...ledger.told, ...breaches]),
  pushedAt: { ...ledger.pushedAt, [station]: toIso(now) },
});
