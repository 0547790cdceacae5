import {
  MAX_CONTENT_BYTES,
  type ContentEdition,
  type ContentName,
  type ContentOffer,
} from '@preflight/core/api';
import { useEffect, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { files } from '@store/storage';

interface Options<Data, Opened> {
  name: ContentName;
  schema: z.ZodType<Data>;
  bundled: () => Promise<Data>;
  open: (data: Data) => Opened;
}

/** Content that ships with the app, is read on first use, and is replaced by a newer download. */
export function updatable<Data extends ContentEdition, Opened>(options: Options<Data, Opened>) {
  const { name, schema, bundled, open } = options;
  const file = `content-${name}`;
  const listeners = new Set<() => void>();
  const copyOf = (data: Data) => ({
    format: data.format,
    version: data.version,
    opened: open(data),
  });
  type Copy = ReturnType<typeof copyOf>;

  /** A temporary copy is only ever in memory, and hides the stored one. */
  let copies: { stored?: Copy; temporary?: Copy } = {};
  let reading: Promise<void> | undefined;
  const inUse = () => copies.temporary ?? copies.stored;

  function swap(changed: typeof copies): void {
    copies = { ...copies, ...changed };
    listeners.forEach((listener) => listener());
  }

  async function current(): Promise<Copy> {
    await (reading ??= bundled().then(async (shipped) => {
      const downloaded = await files.tryLoad(file, schema.parse);
      const isNewer = downloaded && downloaded.version > shipped.version;
      swap({ stored: copyOf(isNewer ? downloaded : shipped) });
      if (downloaded && !isNewer) await files.trySave(file, undefined);
    }));
    return inUse()!;
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Undefined for the moment it takes to open. */
  function useOpened(): Opened | undefined {
    useEffect(() => void current(), []);
    return useSyncExternalStore(subscribe, () => inUse()?.opened);
  }

  async function wants({ format, version, bytes }: ContentOffer): Promise<boolean> {
    const present = await current();
    return (
      format === present.format && version > present.version && bytes <= MAX_CONTENT_BYTES[name]
    );
  }

  /** Changes nothing if the download cannot be stored, or if it is damaged, which rejects. */
  async function install(download: unknown, temporary: boolean): Promise<void> {
    const data = schema.parse(download);
    const bytes = JSON.stringify(data).length;
    if (!(await wants({ format: data.format, version: data.version, bytes }))) return;
    if (temporary) swap({ temporary: copyOf(data) });
    else if (await files.trySave(file, data)) swap({ stored: copyOf(data) });
  }

  return {
    name,
    load: () => current().then(({ opened }) => opened),
    useOpened,
    wants,
    install,
    dropTemporary: () => swap({ temporary: undefined }),
  };
}
