import pg from 'pg';
import { linkSettings } from '../billing/offers/appLinks';
import { storeApi } from '../billing/stores';
import { InvalidPurchase } from '../billing/stores/api';
import type { Clock } from '../context';
import { openDatabase } from '../db';
import { openModel } from '../narration/model';
import type { Env } from '../settings';
import { startSources } from '../sources';
import { UPSTREAM_TIMEOUT_MS } from '../sources/upstream';
import { attempt, off, type Finding } from './finding';
import { checkSources } from './sources';

const NO_SUCH_PURCHASE = '2000000000000001';

function optionalChecks(env: Env, clock: Clock) {
  const withStores = { env, clock };
  /** A store that says it has no such purchase has accepted the key. */
  const askStore = (store: 'app_store' | 'play') => async () => {
    await (await storeApi(withStores, store)).status(NO_SUCH_PURCHASE).catch((error) => {
      if (!(error instanceof InvalidPurchase)) throw error;
    });
    return 'It accepts the key.';
  };
  return [
    {
      name: 'database',
      setting: 'DATABASE_URL',
      fix: 'Check DATABASE_URL.',
      async work() {
        const limits = {
          connectionTimeoutMillis: UPSTREAM_TIMEOUT_MS,
          query_timeout: UPSTREAM_TIMEOUT_MS,
        };
        const client = new pg.Client({ connectionString: env.DATABASE_URL, ...limits });
        await client.connect();
        const { rows } = await client
          .query('show transaction_read_only')
          .finally(() => client.end());
        if (rows[0].transaction_read_only === 'on') throw new Error('It is read-only.');
        return 'It answers, and is open for writing.';
      },
    },
    {
      name: 'model',
      setting: 'MODEL_URL',
      fix: 'Check MODEL_URL, MODEL_NAME and MODEL_KEY. A reasoning model needs MODEL_TEMPERATURE=none and MODEL_MAX_TOKENS=none.',
      async work() {
        await openModel(env)?.('KDEN is VFR. The wind is calm.', new AbortController().signal);
        return 'It retold a short briefing.';
      },
    },
    {
      name: 'app store',
      setting: 'APP_STORE_PRIVATE_KEY',
      fix: "Check the APP_STORE_ settings. Apple also answers 401 until the app's first release.",
      work: askStore('app_store'),
    },
    {
      name: 'google play',
      setting: 'PLAY_PRIVATE_KEY',
      fix: "Check the PLAY_ settings, and the account's permissions in the Play Console.",
      work: askStore('play'),
    },
    {
      name: 'privacy',
      setting: 'PRIVACY_URL',
      fix: 'Both stores require a privacy policy.',
      work: () => `The app's link leads to ${linkSettings(env).PRIVACY_URL}`,
    },
  ].map(({ name, setting, fix, work }) =>
    env[setting]?.trim() ? attempt(name, fix, work) : off(name, `${setting} is not set.`)
  );
}

/** Calls each service afresh through the server's own clients, and changes none of its data. */
export async function checkServices(env: Env, clock: Clock): Promise<Finding[]> {
  const db = await openDatabase({}, 'memory');
  const causes = new Map<string, string>();
  const log = {
    warn: ({ source = '', cause = '' }: { source?: string; cause?: string }) =>
      void causes.set(source, cause),
  };
  const context = { db, env, clock, log, demo: false };
  try {
    // Without credentials, the NOTAM mirror does not spend the day's bulk download.
    const sources = startSources({ ...context, env: { ...env, NMS_CLIENT_ID: undefined } });
    try {
      await sources.tick();
      const findings = await checkSources(sources, context, causes);
      return [...findings, ...(await Promise.all(optionalChecks(env, clock)))];
    } finally {
      await sources.stop();
    }
  } finally {
    await db.destroy();
  }
}
