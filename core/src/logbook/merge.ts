import { FIELDS } from './columns';
import type { Flight, LogEntry } from './entry';
import type { FileFlight } from './importCsv';

interface ImportPlan {
  added: LogEntry[];
  /** The file's version of flights that were edited, here or there, since the export. */
  changed: LogEntry[];
  alreadyLogged: number;
}

const FLIGHT_FIELDS = FIELDS.filter((field) => field !== 'id');

const contentOf = (flight: Flight) =>
  FLIGHT_FIELDS.map((field) => flight[field])
    .join('\0')
    .replace(/\s+/g, ' ');

/**
 * Pairs each row with at most one logged flight, so that nothing is added twice and yet two
 * identical flights stay two. The surest pairs go first: ID and content, content, then ID.
 */
export function planImport(
  logged: readonly LogEntry[],
  rows: FileFlight[],
  newId: () => string
): ImportPlan {
  const unpaired = new Map(logged.map((entry) => [entry.id, contentOf(entry)]));
  const usedIds = new Set(unpaired.keys());

  const inexact = rows
    .map((row) => ({ ...row, content: contentOf(row.flight) }))
    .filter(({ id, content }) => !(id && unpaired.get(id) === content && unpaired.delete(id)));

  const idsByContent = new Map<string, string[]>();
  for (const [id, content] of unpaired) {
    const ids = idsByContent.get(content);
    if (ids) ids.push(id);
    else idsByContent.set(content, [id]);
  }
  const unmatched = inexact.filter(({ content }) => {
    const matchId = idsByContent.get(content)?.pop();
    return !(matchId && unpaired.delete(matchId));
  });

  const plan: ImportPlan = {
    added: [],
    changed: [],
    alreadyLogged: rows.length - unmatched.length,
  };
  for (const { id, flight } of unmatched) {
    if (id && unpaired.delete(id)) {
      plan.changed.push({ ...flight, id });
    } else {
      const freeId = id && !usedIds.has(id) ? id : newId();
      usedIds.add(freeId);
      plan.added.push({ ...flight, id: freeId });
    }
  }
  return plan;
}
