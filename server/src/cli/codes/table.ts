import { STORE_NAMES } from '@preflight/core/offers';
import type { CampaignSummary } from '../../billing/offers/reports';

export function table(rows: (string | number)[][]): string {
  const cells = rows.map((row) => row.map(String));
  const width = (column: number) => Math.max(...cells.map((row) => row[column]?.length ?? 0));
  const widths = cells[0]?.map((_, column) => width(column)) ?? [];
  const line = (row: string[]) => row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
  return cells.map((row) => line(row).join('  ').trimEnd()).join('\n');
}

const minute = (iso: string | null) => (iso ? `${iso.slice(0, 16).replace('T', ' ')}Z` : '-');

/** A store counts the uses of its own codes, so none are shown for them. */
export const campaignTable = (campaigns: CampaignSummary[]): string =>
  table([
    [
      'Campaign',
      'Status',
      'Grants',
      'For',
      'Starts',
      'Ends',
      'Codes',
      'Uses',
      'Left',
      'For iPhones',
    ],
    ...campaigns.map((campaign) => [
      campaign.name,
      campaign.status,
      campaign.store ? `${campaign.grants} in ${STORE_NAMES[campaign.store]}` : campaign.grants,
      campaign.newSubscribersOnly ? 'new subscribers' : 'anyone',
      minute(campaign.startsAt),
      minute(campaign.endsAt),
      campaign.codes,
      ...(campaign.store ? ['-', '-'] : [campaign.uses, campaign.left ?? 'no cap']),
      campaign.appStoreCodesLeft === 0 ? 'run out' : (campaign.appStoreCodesLeft ?? '-'),
    ]),
  ]);
