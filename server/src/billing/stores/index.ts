import type { Store } from '@preflight/core/api';
import { STORE_NAMES } from '@preflight/core/offers';
import type { ServerContext } from '../../context';
import { readSettings } from '../../settings';
import type { StoreApi } from './api';
import { appStoreSettingsSchema, playSettingsSchema } from './settings';

type StoreContext = Pick<ServerContext, 'env' | 'clock'>;
type Connections = Partial<Record<Store, StoreApi>>;

const connections = new WeakMap<StoreContext, Promise<Connections>>();

/** The stores' libraries are slow to load, so each is loaded only when its key is set. */
async function connect({ env, clock }: StoreContext): Promise<Connections> {
  const stores: Connections = {};
  if (env.APP_STORE_PRIVATE_KEY?.trim()) {
    const { appStoreApi } = await import('./appStore');
    stores.app_store = appStoreApi(readSettings(appStoreSettingsSchema, env), clock);
  }
  if (env.PLAY_PRIVATE_KEY?.trim()) {
    const { playApi } = await import('./play');
    stores.play = playApi(readSettings(playSettingsSchema, env), clock);
  }
  return stores;
}

/** The stores that have a private key set. Rejects if their other settings are wrong. */
export function connectStores(context: StoreContext): Promise<Connections> {
  const stores = connections.get(context) ?? connect(context);
  connections.set(context, stores);
  return stores;
}

export async function storeApi(context: StoreContext, store: Store): Promise<StoreApi> {
  const api = (await connectStores(context))[store];
  if (!api) throw new Error(`This server has no key for ${STORE_NAMES[store]}.`);
  return api;
}
