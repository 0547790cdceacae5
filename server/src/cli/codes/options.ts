import type { Benefit, Store } from '@preflight/core/api';
import { possibleDates, readDate } from '@preflight/core/logbook';
import { DAY, fromIso, type Instant } from '@preflight/core/time';
import { numberField } from '@preflight/core/input';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { z } from 'zod';
import { MOST_CODES_AT_ONCE, type NewCodes } from '../../billing/offers/campaigns';
import { parserOf } from '../parserOf';
import { codesInFile } from './files';
import { labelsInFile } from './members';

export interface CodeOptions {
  code?: string;
  cap?: number;
  batch?: number;
  file?: string;
  labels?: string;
  heading?: boolean;
  appStoreCodes?: string;
}

export interface TermOptions {
  title?: string;
  trial?: number;
  months?: number;
  year?: boolean;
  starts?: Instant;
  ends?: Instant;
  newOnly?: boolean;
  store?: Store;
}

const titleSchema = z.string().trim().min(1).max(80);

/** An ISO time with its offset, or a date, which stands for `intoDay` after its midnight UTC. */
const instantAt = (intoDay: number) => (typed: string) => {
  const text = typed.trim().toUpperCase();
  const withSeconds = text.replace(/[T ](\d\d:\d\d)(?=[Z+-])/, 'T$1:00');
  if (z.iso.datetime({ offset: true }).safeParse(withSeconds).success) return fromIso(withSeconds);
  const [date, other] = text.includes(':') ? [] : possibleDates(readDate(typed));
  if (other) throw new InvalidArgumentError(`It could be ${date} or ${other}. Write one of those.`);
  if (!date)
    throw new InvalidArgumentError(
      'Write a real date, such as 2027-07-26, or a time with its zone, such as 2027-07-26T18:00Z.'
    );
  return fromIso(date) + intoDay;
};

function storeNamed(typed: string): Store {
  const name = typed.toLowerCase().replace(/[^a-z]/g, '');
  if (/^((apple)?appstore|apple|ios)$/.test(name)) return 'app_store';
  if (/^((google)?play(store)?|google|android)$/.test(name)) return 'play';
  throw new InvalidArgumentError('Write app_store or play.');
}

const SINGLE_USE = ['batch', 'labels', 'file'];

const count = (flags: string, help: string, max: number, conflicts: string[]) =>
  new Option(flags, help)
    .argParser(parserOf(numberField({ min: 1, max, whole: true })))
    .conflicts(conflicts);

export const addCodeOptions = (command: Command) =>
  command
    .addOption(new Option('--code <code>', 'one shared code').conflicts(SINGLE_USE))
    .addOption(count('--cap <uses>', 'its most uses (default: no cap)', 1e9, SINGLE_USE))
    .addOption(count('--batch <count>', 'single-use codes', MOST_CODES_AT_ONCE, ['file', 'labels']))
    .addOption(new Option('--labels <path>', 'one for each row of a CSV file').conflicts('file'))
    .option('--no-heading', 'every row of the --labels file is a person')
    .option('--file <path>', "a store's CSV file of one-time codes");

export const appStoreCodesOption = () =>
  new Option(
    '--app-store-codes <path>',
    "a CSV file of App Store offer codes, which iPhones get in exchange for the campaign's own"
  ).conflicts(['code', ...SINGLE_USE]);

export const addTermOptions = (command: Command) =>
  command
    .addOption(count('--trial <days>', 'grant a trial', 365, ['months', 'year']))
    .addOption(count('--months <count>', 'grant months', 120, ['year']))
    .option('--year', 'grant a year')
    .option('--starts <date>', 'the first day (UTC), or an ISO time', instantAt(0))
    .option('--ends <date>', 'the last day (UTC), or an ISO time', instantAt(DAY))
    .option('--title <text>', "the offer's name on its pages and cards", parserOf(titleSchema))
    .option('--new-only', 'only for people who have never had Pro')
    .option('--store <store>', 'register codes that app_store or play issued', storeNamed);

export function benefitOf({ trial, months, year }: TermOptions): Benefit {
  if (trial) return { unit: 'days', count: trial };
  if (months) return { unit: 'months', count: months };
  if (year) return { unit: 'years', count: 1 };
  throw new Error('Say what the codes grant: --trial DAYS, --months COUNT or --year.');
}

export async function newCodesOf(options: CodeOptions): Promise<NewCodes> {
  const { code, cap, batch, labels, heading, appStoreCodes, file } = options;
  if (appStoreCodes) return { forIphones: await codesInFile(appStoreCodes) };
  if (code !== undefined) return { shared: code, cap };
  if (batch) return { batch };
  if (labels) return { labels: await labelsInFile(labels, heading) };
  if (file) return { listed: await codesInFile(file) };
  throw new Error('Say which codes: --code CODE, --batch COUNT, --labels PATH or --file PATH.');
}
