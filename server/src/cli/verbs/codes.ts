import { once } from 'node:events';
import { formatNumber } from '@preflight/core/units';
import type { Command } from 'commander';
import Papa from 'papaparse';
import { linkSettings } from '../../billing/offers/appLinks';
import {
  addCodes,
  campaignName,
  codeRow,
  createCampaign,
  labelCodes,
  withdraw,
  type NewCodes,
} from '../../billing/offers/campaigns';
import { exportCodes, listCampaigns, reportUse } from '../../billing/offers/reports';
import { openDatabase, type Database } from '../../db';
import { codesInFile } from '../codes/files';
import {
  addCodeOptions,
  addTermOptions,
  appStoreCodesOption,
  benefitOf,
  newCodesOf,
  type CodeOptions,
  type TermOptions,
} from '../codes/options';
import { campaignTable, dayTable } from '../codes/table';

async function withDatabase<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await openDatabase(process.env);
  return work(db).finally(() => db.destroy());
}

const publicUrl = () => linkSettings(process.env).PUBLIC_URL;

const countOf = (count: number) => `${formatNumber(count, 0)} ${count === 1 ? 'code' : 'codes'}`;

function printLeftOut(count: number, why: string): void {
  if (count > 0) console.log(`Left out ${formatNumber(count, 0)}: ${why}.`);
}

function printAdded(count: number, name: string, codes: NewCodes): void {
  const added = 'shared' in codes ? `the code ${codeRow(codes.shared).code}` : countOf(count);
  console.log(`Added ${added} to "${campaignName(name)}".`);
  const listed = 'listed' in codes ? codes.listed : 'forIphones' in codes ? codes.forIphones : [];
  printLeftOut(listed.length - count, 'repeated, or already in a campaign');
  if (!('labels' in codes)) return;
  const { labels } = codes;
  printLeftOut(labels.length - count, 'they have a code already');
  const first = labels.slice(0, 3).map((label) => `"${label}"`);
  console.log(`The list has ${formatNumber(labels.length, 0)}, starting with ${first.join(', ')}.`);
}

async function create(name: string, options: CodeOptions & TermOptions): Promise<void> {
  const { starts: startsAt, ends: endsAt, newOnly: newSubscribersOnly, store, title } = options;
  if (endsAt !== undefined && endsAt <= Date.now()) throw new Error('--ends is in the past.');
  const terms = { benefit: benefitOf(options), startsAt, endsAt, newSubscribersOnly, store };
  const codes = await newCodesOf(options);
  const count = await withDatabase((db) => createCampaign(db, { name, title, ...terms, codes }));
  printAdded(count, name, codes);
}

async function printCsv(db: Database, name: string, unusedOnly?: boolean): Promise<void> {
  let heading = 'code,link,uses,cap,withdrawn,label,redeemed,via\n';
  for await (const page of exportCodes(db, name, publicUrl())) {
    const codes = page.filter(({ uses, withdrawn }) => !unusedOnly || (uses === 0 && !withdrawn));
    const rows = Papa.unparse(codes, { header: false, newline: '\n', escapeFormulae: true });
    if (!process.stdout.write(heading + (rows && `${rows}\n`))) await once(process.stdout, 'drain');
    heading = '';
  }
}

export function register(program: Command): void {
  const codes = program.command('codes').description('run offer-code campaigns');

  addCodeOptions(addTermOptions(codes.command('create <campaign>')))
    .description('create a campaign and its codes')
    .action(create);

  addCodeOptions(codes.command('add <campaign>'))
    .addOption(appStoreCodesOption())
    .description('add codes to a campaign')
    .action(async (name: string, options: CodeOptions) => {
      const more = await newCodesOf(options);
      printAdded(await withDatabase((db) => addCodes(db, name, more)), name, more);
    });

  codes
    .command('label <campaign> <path>')
    .description("label a campaign's codes from a CSV file of codes and labels")
    .action(async (name: string, path: string) => {
      const labelled = (await codesInFile(path, true)).filter(({ label }) => label);
      if (labelled.length === 0)
        throw new Error(`${path} has no labels. Head their column "label".`);
      const count = await withDatabase((db) => labelCodes(db, name, labelled));
      console.log(`Labelled ${countOf(count)} of "${campaignName(name)}".`);
      printLeftOut(labelled.length - count, 'repeated, or not in this campaign');
    });

  codes
    .command('list')
    .description('list the campaigns')
    .option('--json', 'print JSON')
    .action(async ({ json }: { json?: boolean }) => {
      const campaigns = await withDatabase((db) => listCampaigns(db, Date.now()));
      if (json) console.log(JSON.stringify(campaigns));
      else console.log(campaigns.length > 0 ? campaignTable(campaigns) : 'No campaigns yet.');
    });

  codes
    .command('export <campaign>')
    .description("print a campaign's codes, links and labels as CSV")
    .option('--unused', 'only codes that are neither used nor withdrawn')
    .action((name: string, { unused }: { unused?: boolean }) =>
      withDatabase((db) => printCsv(db, name, unused))
    );

  codes
    .command('cards <campaign>')
    .description('print an HTML sheet with a card for each code that can still be used')
    .action(async (name: string) => {
      const { cardSheet } = await import('../codes/cards');
      console.log(await withDatabase((db) => cardSheet(db, name, publicUrl())));
    });

  codes
    .command('withdraw <campaign>')
    .description('stop a campaign, or one of its codes; time already granted stays')
    .option('--code <code>', 'only this code')
    .action(async (name: string, { code }: { code?: string }) => {
      await withDatabase((db) => withdraw(db, name, code));
      console.log(`Withdrew ${code ? 'one code' : 'all'} of "${campaignName(name)}".`);
    });

  codes
    .command('report <campaign>')
    .description("show a campaign's use, day by day")
    .option('--json', 'print JSON')
    .action(async (name: string, { json }: { json?: boolean }) => {
      const report = await withDatabase((db) => reportUse(db, name, Date.now()));
      const days = dayTable(report.days);
      console.log(json ? JSON.stringify(report) : `${campaignTable([report])}\n\n${days}`);
    });
}
