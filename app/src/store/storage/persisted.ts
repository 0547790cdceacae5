import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import { z } from 'zod';
import { rows } from '.';
import { NewerFormatError } from './versions';

type Stored = Record<string, unknown>;

interface Persistence<State> {
  name: string;
  /** The fields that are kept, and what each must look like when it is read back. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** The first turns version 1 into 2, and so on. Only ever add to the end. */
  migrations?: ((stored: Stored) => Stored)[];
  storage?: typeof rows;
}

const envelope = z.looseObject({ _persist: z.object({ version: z.number().int().positive() }) });

/** Keeps a feature's state under its own name, with a version. */
export function persisted<State extends object>(
  reducer: Reducer<State>,
  { name, schema, migrations = [], storage = rows }: Persistence<State>
): Reducer<State> {
  const version = migrations.length + 1;

  function read(stored: unknown): PersistedState {
    const { _persist, ...fields } = envelope.parse(stored);
    if (_persist.version > version) throw new NewerFormatError();
    const migrated = migrations
      .slice(_persist.version - 1)
      .reduce<Stored>((state, migrate) => migrate(state), fields);
    return { ...schema.parse(migrated), _persist: { version, rehydrated: true } };
  }

  const load = () => storage.load(name, read);
  // redux-persist's types predate Redux 5's preloaded-state parameter.
  return persistReducer(
    {
      key: name,
      keyPrefix: '',
      version,
      whitelist: Object.keys(schema.shape),
      serialize: false,
      // By default a slow read counts as empty after 5 s, and is then written over.
      timeout: 0,
      getStoredState: load,
      storage: {
        getItem: load,
        setItem: (_name: string, state: Stored) => storage.save(name, state),
        removeItem: () => storage.save(name, undefined),
      },
    },
    reducer
  ) as unknown as Reducer<State>;
}
