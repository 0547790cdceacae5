import { FIELDS, type Field } from './columns';
import { nightLandingsOf, type Flight, type LogEntry } from './entry';
import type { FileFlight } from './importCsv';

export interface ChangedFlight {
  logged: LogEntry;
  /** The logged flight with the file's values, in the fields that the file has. */
  entry: LogEntry;
  fields: Field[];
  /** For a match without an ID: the row as a new flight, should it be another. */
  asNew?: LogEntry;
}

interface ImportPlan {
  added: LogEntry[];
  changed: ChangedFlight[];
  alreadyLogged: number;
}

const FLIGHT_FIELDS = FIELDS.filter((field) => field !== 'id');
/** Of the logged flights that a row may be, this many are compared with it. */
const MOST_COMPARED = 20;
/** A correction changes one of these. Another leg changes two. */
const LEG = ['from', 'to', 'totalHr'] as const;
const CHECKS = ['flightReview', 'instrumentCheck'] as const;

const plain = (value: Flight[keyof Flight]) => String(value).replace(/\s+/g, ' ');
const keyOf = (flight: Flight, fields: (keyof Flight)[]) =>
  plain(fields.map((field) => flight[field]).join('\0'));

function changesTo(logged: LogEntry, row: FileFlight) {
  const { flight, fields, unsortedNightLandings, isCheckride } = row;
  // A file that cannot tell full stops from touch-and-goes does not overrule a log that can.
  const keepsSorting =
    unsortedNightLandings > 0 && nightLandingsOf(logged) === nightLandingsOf(flight);
  const kept: Field[] = keepsSorting ? ['nightLandings', 'nightTouchAndGoes'] : [];
  if (isCheckride) kept.push(...CHECKS.filter((check) => !flight[check]));
  return FLIGHT_FIELDS.filter(
    (field) =>
      fields.includes(field) &&
      !kept.includes(field) &&
      logged[field] !== flight[field] &&
      plain(logged[field]) !== plain(flight[field])
  );
}

const legChanges = (logged: Flight, flight: Flight) =>
  LEG.filter((field) => logged[field] && flight[field] && logged[field] !== flight[field]).length;

/**
 * Pairs each row with at most one logged flight, so that nothing is added twice and yet two
 * identical flights stay two. The surest pairs go first.
 */
export function planImport(
  logged: readonly LogEntry[],
  rows: FileFlight[],
  newId: () => string
): ImportPlan {
  const unpaired = new Set(logged);
  const pairs = new Map<FileFlight, LogEntry>();
  const inFile = FLIGHT_FIELDS.filter((field) => rows.some(({ fields }) => fields.includes(field)));

  function pairBy(
    key: (flight: Flight, id?: string) => string | undefined,
    mostLegChanges = Infinity
  ) {
    const waiting = rows.filter((row) => !pairs.has(row));
    const groups = new Map<string | undefined, LogEntry[]>();
    for (const entry of waiting.length > 0 ? unpaired : []) {
      const name = key(entry, entry.id);
      if (!groups.get(name)?.push(entry)) groups.set(name, [entry]);
    }
    for (const row of groups.size > 0 ? waiting : []) {
      const group = groups.get(key(row.flight, row.id)) ?? [];
      const costs = group.slice(-MOST_COMPARED).map((entry) => {
        if (legChanges(entry, row.flight) > mostLegChanges) return Infinity;
        return group[1] ? changesTo(entry, row).length : 0;
      });
      const least = Math.min(...costs);
      if (least === Infinity) continue;
      const [entry] = group.splice(costs.indexOf(least) - costs.length, 1);
      if (entry && unpaired.delete(entry)) pairs.set(row, entry);
    }
  }
  pairBy((flight, id) => id && id + keyOf(flight, inFile));
  pairBy((flight) => keyOf(flight, inFile));
  pairBy((_, id) => id);
  for (const most of [0, 1]) pairBy((flight) => keyOf(flight, ['date', 'aircraftTail']), most);

  const usedIds = new Set(logged.map(({ id }) => id));
  function asNew({ id, flight }: FileFlight): LogEntry {
    const freeId = id && !usedIds.has(id) ? id : newId();
    usedIds.add(freeId);
    return { ...flight, id: freeId };
  }
  const plan: ImportPlan = { added: [], changed: [], alreadyLogged: 0 };
  for (const row of rows) {
    const match = pairs.get(row);
    const fields = match ? changesTo(match, row) : [];
    if (!match) plan.added.push(asNew(row));
    else if (fields.length === 0) plan.alreadyLogged++;
    else {
      const values = Object.fromEntries(fields.map((field) => [field, row.flight[field]]));
      const other = row.id === match.id ? undefined : asNew(row);
      plan.changed.push({ logged: match, entry: { ...match, ...values }, fields, asNew: other });
    }
  }
  return plan;
}
