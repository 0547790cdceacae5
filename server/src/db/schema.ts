import type { Kysely } from 'kysely';
import type { AccountsTables } from './tables/accounts';
import type { BillingTables } from './tables/billing';
import type { HistoryTables } from './tables/history';
import type { SourcesTables } from './tables/sources';

export type Tables = SourcesTables & AccountsTables & BillingTables & HistoryTables;

/** A transaction is one too. */
export type Database = Kysely<Tables>;
