import { fileStorage } from '@platform/fileStorage';
import { rowStorage } from '@platform/rowStorage';
import type { TextStorage } from '@platform/textStorage';
import { currentTroubles, noteTrouble } from './trouble';

/** Thrown by a reader for data that a later release wrote, which must stay where it is. */
export class NewerFormatError extends Error {}

/** JSON storage that never overwrites what it could not read, and reports every failed save. */
export interface Shelf {
  /** Undefined when nothing is stored, or when it cannot be read or `read` throws. */
  load<Value>(name: string, read: (stored: unknown) => Value): Promise<Value | undefined>;
  /** Resolves to whether the value is now stored. `undefined` removes it. */
  save(name: string, value: unknown): Promise<boolean>;
}

const failedSaves = new Map<string, () => Promise<boolean>>();

export const retryFailedSaves = () => Promise.all([...failedSaves.values()].map((save) => save()));

function shelfOn(storage: TextStorage): Shelf {
  const turns = new Map<string, Promise<unknown>>();

  function inTurn<Result>(name: string, job: () => Promise<Result>): Promise<Result> {
    const turn = (turns.get(name) ?? Promise.resolve()).then(job);
    turns.set(name, turn);
    return turn;
  }

  async function readOrSetAside<Value>(name: string, read: (stored: unknown) => Value) {
    const text = await storage.getItem(name);
    if (text === null) return undefined;
    try {
      return read(JSON.parse(text));
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      await storage.setItem(`${name}.unreadable-${Date.now()}`, text);
      await storage.removeItem(name);
      noteTrouble(name, 'setAside');
      return undefined;
    }
  }

  const load: Shelf['load'] = (name, read) =>
    inTurn(name, () =>
      readOrSetAside(name, read).catch(() => {
        noteTrouble(name, 'locked');
        return undefined;
      })
    );

  const save: Shelf['save'] = (name, value) =>
    inTurn(name, async () => {
      if (currentTroubles()[name] === 'locked') return false;
      try {
        if (value === undefined) await storage.removeItem(name);
        else await storage.setItem(name, JSON.stringify(value));
        if (failedSaves.delete(name)) noteTrouble(name, undefined);
        return true;
      } catch {
        failedSaves.set(name, () => save(name, value));
        noteTrouble(name, 'unsaved');
        return false;
      }
    });

  return { load, save };
}

export const rowShelf = shelfOn(rowStorage);
export const fileShelf = shelfOn(fileStorage);
