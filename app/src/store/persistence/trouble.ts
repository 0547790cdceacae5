import { useSyncExternalStore } from 'react';

/** `setAside`: unreadable, and copied out of harm's way. `locked`: could not even be copied. */
export type StorageTrouble = 'unsaved' | 'setAside' | 'locked';

// Kept outside Redux, since trouble begins while the store is still being read.
let troubles: Readonly<Record<string, StorageTrouble>> = {};
const listeners = new Set<() => void>();

export function noteTrouble(name: string, trouble: StorageTrouble | undefined): void {
  if (troubles[name] === trouble) return;
  const { [name]: _earlier, ...others } = troubles;
  troubles = trouble ? { ...others, [name]: trouble } : others;
  listeners.forEach((listener) => listener());
}

export const currentTroubles = () => troubles;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useStorageTroubles = () => useSyncExternalStore(subscribe, currentTroubles);
