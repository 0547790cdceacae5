import { logEntrySchema, type LogEntry } from '@preflight/core/logbook';
import { z } from 'zod';
import { checkVersion } from '../storage/versions';

/** Android cannot read a storage row over about 2 MB. A page of the longest entries is 0.7 MB. */
const ENTRIES_PER_PAGE = 100;
const FORMAT_VERSION = 1;

/** Entries in the order that they were logged, by page number. Each page is one storage row. */
export type Pages = Record<number, LogEntry[]>;

const numbered = (pages: Pages) =>
  Object.entries(pages).map(([number, entries]) => ({ number: Number(number), entries }));

/** The pages that change when entries are saved: in place if known, else at the end. */
export function pagesAfterSaving(pages: Pages, saved: readonly LogEntry[]): Pages {
  const unplaced = new Map(saved.map((entry) => [entry.id, entry]));
  const changed: Pages = {};
  let last = 0;
  for (const { number, entries } of numbered(pages)) {
    last = number;
    if (!entries.some(({ id }) => unplaced.has(id))) continue;
    changed[number] = entries.map((entry) => unplaced.get(entry.id) ?? entry);
    entries.forEach(({ id }) => unplaced.delete(id));
  }
  const added = [...unplaced.values()];
  for (let placed = 0; placed < added.length; last++) {
    const entries = changed[last] ?? pages[last] ?? [];
    const room = ENTRIES_PER_PAGE - entries.length;
    if (room <= 0) continue;
    changed[last] = [...entries, ...added.slice(placed, placed + room)];
    placed += room;
  }
  return changed;
}

export function pagesAfterDeleting(pages: Pages, id: string): Pages {
  const page = numbered(pages).find(({ entries }) => entries.some((entry) => entry.id === id));
  return page ? { [page.number]: page.entries.filter((entry) => entry.id !== id) } : {};
}

const rowSchema = z.object({ entries: z.array(logEntrySchema) });

export const parsePage = (row: unknown): LogEntry[] =>
  rowSchema.parse(checkVersion(row, FORMAT_VERSION)).entries;

export const toRows = (pages: Pages): Record<string, string> =>
  Object.fromEntries(
    numbered(pages).map(({ number, entries }) => [
      number,
      JSON.stringify({ version: FORMAT_VERSION, entries }),
    ])
  );
