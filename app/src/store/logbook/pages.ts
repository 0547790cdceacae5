import { logEntrySchema, type LogEntry } from '@preflight/core/logbook';
import { z } from 'zod';
import { checkVersion } from '../storage/versions';

const ENTRIES_PER_PAGE = 100;
/** Android cannot read a storage row over about 2 MB, and a character can take 6 bytes. */
const REMARKS_PER_PAGE = 150_000;
const FORMAT_VERSION = 1;

/** Entries in the order that they were logged, by page number. Each page is one storage row. */
export type Pages = Record<number, LogEntry[]>;

const numbered = (pages: Pages) =>
  Object.entries(pages).map(([number, entries]) => ({ number: Number(number), entries }));

const fitsAPage = (entries: LogEntry[]) =>
  entries.length <= ENTRIES_PER_PAGE &&
  entries.reduce((sum, { remarks }) => sum + remarks.length, 0) <= REMARKS_PER_PAGE;

/** The pages that change when entries are saved: in place if known and they fit, else at the end. */
export function pagesAfterSaving(pages: Pages, saved: readonly LogEntry[]): Pages {
  const unplaced = new Map(saved.map((entry) => [entry.id, entry]));
  const changed: Pages = {};
  let last = 0;
  for (const { number, entries } of numbered(pages)) {
    last = number;
    if (!entries.some(({ id }) => unplaced.has(id))) continue;
    const edited = entries.map((entry) => unplaced.get(entry.id) ?? entry);
    changed[number] = fitsAPage(edited) ? edited : entries.filter(({ id }) => !unplaced.has(id));
    changed[number].forEach(({ id }) => unplaced.delete(id));
  }
  for (const entry of unplaced.values()) {
    const longer = [...(changed[last] ?? pages[last] ?? []), entry];
    if (fitsAPage(longer)) changed[last] = longer;
    else changed[++last] = [entry];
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

/** Beside each page is a list of its flights, which says what was lost if the page is damaged. */
export const idsKey = (page: number) => `ids.${page}`;

export const toRows = (pages: Pages): Record<string, string> =>
  Object.fromEntries(
    numbered(pages).flatMap(({ number, entries }) => [
      [number, JSON.stringify({ version: FORMAT_VERSION, entries })],
      [idsKey(number), JSON.stringify(idsOf(entries))],
    ])
  );

export const idsOf = (entries: LogEntry[]) => entries.map(({ id }) => id);
export const parseIds = (row: unknown) => z.array(z.string()).parse(row);
