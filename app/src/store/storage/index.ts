import { Mutex } from 'async-mutex';
import { fileStorage } from '@platform/fileStorage';
import { rowStorage } from '@platform/rowStorage';
import type { TextStorage } from '@platform/textStorage';
import { setProblem, storageProblems } from './problems';
import { NewerFormatError } from './versions';

/** Checks stored JSON, and throws if it is damaged. */
export type Parse<Value> = (stored: unknown) => Value;

const failedSaves = new Map<string, () => Promise<boolean>>();

export const retryFailedSaves = () => Promise.all([...failedSaves.values()].map((save) => save()));

/**
 * JSON values by name. Nothing rejects: a load gives undefined, and a save false. Saving
 * `undefined` removes the value. `label` goes before a name in the banners.
 */
export function jsonStorage(storage: TextStorage, label = '') {
  const mutexes = new Map<string, Mutex>();

  function exclusively<Result>(name: string, job: () => Promise<Result>) {
    if (!mutexes.has(name)) mutexes.set(name, new Mutex());
    return mutexes.get(name)!.runExclusive(job);
  }

  async function write(name: string, value: unknown): Promise<boolean> {
    try {
      if (value === undefined) await storage.removeItem(name);
      else await storage.setItem(name, JSON.stringify(value));
      return true;
    } catch {
      return false;
    }
  }

  async function readOrSetAside<Value>(name: string, parse: Parse<Value>) {
    const text = await storage.getItem(name);
    if (text === null) return undefined;
    try {
      const value = parse(JSON.parse(text));
      if (storageProblems()[label + name] === 'locked') setProblem(label + name, undefined);
      return value;
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      await storage.setItem(`${name}.unreadable-${Date.now()}`, text);
      await storage.removeItem(name);
      setProblem(label + name, 'setAside');
      return undefined;
    }
  }

  /** What cannot be read is copied aside or locked against saves, and a banner says so. */
  const load = <Value>(name: string, parse: Parse<Value>) =>
    exclusively(name, () =>
      readOrSetAside(name, parse).catch(() => void setProblem(label + name, 'locked'))
    );

  /** A failure shows a banner, which offers to try again. */
  const save = (name: string, value: unknown): Promise<boolean> =>
    exclusively(name, async () => {
      const key = label + name;
      if (storageProblems()[key] === 'locked') return false;
      const saved = await write(name, value);
      if (!saved) failedSaves.set(key, () => save(name, value));
      if (!saved || failedSaves.delete(key)) setProblem(key, saved ? undefined : 'unsaved');
      return saved;
    });

  /** For what can be fetched again: no banner, and nothing is moved or locked. */
  const tryLoad = <Value>(name: string, parse: Parse<Value>) =>
    exclusively(name, () => storage.getItem(name))
      .then((text) => (text === null ? undefined : parse(JSON.parse(text))))
      .catch(() => undefined);

  /** For a caller that handles the failure itself. */
  const trySave = (name: string, value: unknown) => exclusively(name, () => write(name, value));

  return { load, save, tryLoad, trySave };
}

export const rows = jsonStorage(rowStorage);
export const files = jsonStorage(fileStorage);
