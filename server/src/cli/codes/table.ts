import { STORE_NAMES } from '@preflight/core/offers';
import type { CampaignSummary } from '../../billing/offers/reports';

/** A column for each heading, as wide as its widest cell. */
function table<Item>(items: Item[], cellsByHeading: Record<string, (item: Item) => unknown>) {
  const columns = Object.entries(cellsByHeading).map(([heading, cellOf]) => {
    const cells = [heading, ...items.map((item) => `${cellOf(item)}`)];
    const width = Math.max(...cells.map(({ length }) => length));
    return cells.map((cell) => cell.padEnd(width));
  });
  const line = (row: number) => columns.map((cells) => cells[row]).join('  ');
  return columns[0]!.map((_, row) => line(row).trimEnd()).join('\n');
}

const minute = (iso: string | null) => (iso ? `${iso.slice(0, 16).replace('T', ' ')}Z` : '-');

/** A store counts the uses of its own codes, so none are shown for them. */
export const campaignTable = (campaigns: CampaignSummary[]): string =>
  table(campaigns, {
    Campaign: ({ name }) => name,
    Status: ({ status }) => status,
    Grants: ({ grants, store }) => (store ? `${grants} in ${STORE_NAMES[store]}` : grants),
    For: ({ newSubscribersOnly }) => (newSubscribersOnly ? 'new subscribers' : 'anyone'),
    Starts: ({ startsAt }) => minute(startsAt),
    Ends: ({ endsAt }) => minute(endsAt),
    Codes: ({ codes }) => codes,
    Uses: ({ store, uses }) => (store ? '-' : uses),
    Left: ({ store, left }) => (store ? '-' : (left ?? 'no cap')),
    'For iPhones': ({ appStoreCodesLeft: left }) => (left === 0 ? 'run out' : (left ?? '-')),
  });

export const dayTable = (days: { day: string; uses: number }[]): string =>
  table(days, { 'Day (UTC)': ({ day }) => day, Uses: ({ uses }) => uses });
