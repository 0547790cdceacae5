import { useSyncExternalStore } from 'react';

/** `setAside`: damaged, and copied to another name. `locked`: unread, so never written to. */
export type StorageProblem = 'unsaved' | 'setAside' | 'locked';

// Kept outside Redux, since they begin while the store is still being read.
let problems: Readonly<Record<string, StorageProblem>> = {};
const listeners = new Set<() => void>();

export function setProblem(name: string, problem: StorageProblem | undefined): void {
  if (problems[name] === problem) return;
  const { [name]: _earlier, ...others } = problems;
  problems = problem ? { ...others, [name]: problem } : others;
  listeners.forEach((listener) => listener());
}

export const storageProblems = () => problems;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useStorageProblems = () => useSyncExternalStore(subscribe, storageProblems);
