import { z } from 'zod';
import { fromIso, HOUR, toIso, type Instant } from '../time';
import { verdictText, type Reason } from '../verdict';
import type { Finding } from './watches';

const QUIET_FOR = 3 * HOUR;

/** After this long with no check at all, the same trouble is taken for a new spell of it. */
const FORGET_AFTER = 12 * HOUR;

const toldSchema = z.object({
  watch: z.string(),
  station: z.string(),
  key: z.string(),
  /** The one that must answer before this is over. */
  source: z.string(),
});

/** What the pilot has been told, and when. It is stored, so the rule holds across restarts. */
export const ledgerSchema = z.object({
  reviewedAt: z.iso.datetime().optional(),
  told: z.array(toldSchema),
  /** By station. */
  pushedAt: z.record(z.string(), z.iso.datetime()),
});

export type Ledger = z.infer<typeof ledgerSchema>;
type Told = z.infer<typeof toldSchema>;

export const EMPTY_LEDGER: Ledger = { told: [], pushedAt: {} };

export interface Alert {
  station: string;
  title: string;
  body: string;
  /** The saved route that it is about. Absent for the home airport. */
  routeId?: string;
  tells: Told[];
}

function entriesOf({ watch, station, doubted }: Finding, reason: Reason): Told[] {
  // A crosswind is worked out on the runways that the NOTAMs leave open.
  const onClosures = reason.topic === 'crosswind' && !doubted.includes('notam');
  const sources = [reason.source ?? 'metar', ...(onClosures ? ['notam'] : [])];
  return sources.map((source) => ({ watch, station, key: reason.key, source }));
}

const isOf = (finding: Finding) => (entry: Told) =>
  entry.watch === finding.watch && entry.station === finding.station;

const isTold = (told: Told[], finding: Finding, { key }: Reason) =>
  told.some((entry) => isOf(finding)(entry) && entry.key === key);

const distinct = (told: Told[]): Told[] => [
  ...new Map(told.map((entry) => [JSON.stringify(Object.values(entry)), entry])).values(),
];

/** The breaches already told that are still there, or that this check could not rule out. */
function stillStanding(told: Told[], findings: Finding[]): Told[] {
  const unsettled = told.filter((entry) => {
    const finding = findings.find((one) => isOf(one)(entry));
    return !finding || finding.doubted.some((source) => source === entry.source);
  });
  const seen = findings.flatMap((finding) =>
    finding.breaches
      .filter((reason) => isTold(told, finding, reason))
      .flatMap((reason) => entriesOf(finding, reason))
  );
  return distinct([...unsettled, ...seen]);
}

/** One alert for all that is new at a station. It is named after, and opens, the first of them. */
function alertFor(first: Finding, news: Finding[]): Alert {
  const lines = news.map((finding) => {
    const texts = [...new Set(finding.breaches.map(({ text }) => text))].join(' ');
    return finding === first ? texts : `${finding.subject}. ${texts}`;
  });
  return {
    station: first.station,
    title: `${first.subject}: ${verdictText(first.verdict)}`,
    body: lines.join('\n'),
    routeId: first.routeId,
    tells: news.flatMap((finding) => finding.breaches.flatMap((one) => entriesOf(finding, one))),
  };
}

/**
 * The rule: a push only for a new breach, and at most one per station in three hours. A breach is
 * new until `noteSent` records it, so one that is held back, or not delivered, comes up again.
 * `watched` names every watch, also those that gave no finding this time. `over` are the stations
 * whose last alert no longer holds.
 */
export function review(
  before: Ledger,
  { watched, findings }: { watched: string[]; findings: Finding[] },
  now: Instant
): { ledger: Ledger; alerts: Alert[]; over: string[] } {
  const lapsed = before.reviewedAt && now - fromIso(before.reviewedAt) > FORGET_AFTER;
  const known = lapsed ? [] : before.told.filter(({ watch }) => watched.includes(watch));
  const told = stillStanding(known, findings);
  const pushedAt = Object.fromEntries(
    Object.entries(before.pushedAt)
      // A clock that was set back would otherwise keep a station quiet for longer.
      .map(([station, at]) => [station, Math.min(fromIso(at), now)] as const)
      .filter(([, at]) => now - at < QUIET_FOR)
      .map(([station, at]) => [station, toIso(at)])
  );

  const news = findings
    .map((finding) => ({
      ...finding,
      breaches: finding.breaches.filter((reason) => !isTold(told, finding, reason)),
    }))
    .filter(({ station, breaches }) => breaches.length > 0 && !pushedAt[station]);
  const alerts = news.flatMap((finding) => {
    const atStation = news.filter(({ station }) => station === finding.station);
    return finding === atStation[0] ? [alertFor(finding, atStation)] : [];
  });
  const over = [...new Set(before.told.map(({ station }) => station))].filter(
    (station) => !told.some((entry) => entry.station === station)
  );
  return { ledger: { reviewedAt: toIso(now), told, pushedAt }, alerts, over };
}

export const noteSent = (ledger: Ledger, { station, tells }: Alert, now: Instant): Ledger => ({
  ...ledger,
  told: distinct([...ledger.told, ...tells]),
  pushedAt: { ...ledger.pushedAt, [station]: toIso(now) },
});
