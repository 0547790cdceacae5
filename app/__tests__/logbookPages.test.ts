import { fromRows, pagesAfterDeleting, pagesAfterSaving, toRows } from '@store/logbook/pages';

const entries = (count, from = 0, remarks = '') =>
  Array.from({ length: count }, (_, index) => ({ id: String(from + index), remarks }));
const reopened = (rows) => fromRows(Object.entries(rows));

test('a long logbook is read back whole and in order, from rows far below 2 MB', () => {
  const log = entries(1250, 0, '\u0001'.repeat(1000));
  const rows = toRows(pagesAfterSaving({}, log));
  expect(Math.max(...Object.values(rows).map((row) => row.length))).toBeLessThan(1_000_000);
  const { pages, isWhole } = fromRows(Object.entries(rows).reverse());
  expect(isWhole).toBe(true);
  expect(Object.values(pages).flat()).toEqual(log);
});

test('adding, editing or deleting a flight writes one page', () => {
  const pages = pagesAfterSaving({}, entries(300));
  expect(pagesAfterSaving(pages, entries(1, 300))).toEqual({ 3: entries(1, 300) });
  expect(pagesAfterSaving(pages, entries(1, 100, 'edited'))).toEqual({
    1: [...entries(1, 100, 'edited'), ...entries(99, 101)],
  });
  expect(pagesAfterDeleting(pages, '0')).toEqual({ 0: entries(99, 1) });
});

test.each(['{"version":1,"entr', '{"version":2,"entries":[]}'])(
  'the row %s is reported, and new flights go past it',
  (row) => {
    const { pages, isWhole } = reopened({ ...toRows({ 0: entries(5) }), 1: row });
    expect(isWhole).toBe(false);
    expect(Object.values(pages).flat()).toEqual(entries(5));
    expect(Object.keys(pagesAfterSaving(pages, entries(150, 5)))).toEqual(['2', '3']);
  }
);
