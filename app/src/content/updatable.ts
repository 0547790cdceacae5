import {
  MAX_CONTENT_BYTES,
  type ContentEdition,
  type ContentName,
  type ContentOffer,
} from '@preflight/core/api';
import { useEffect, useSyncExternalStore } from 'react';
import type { z } from 'zod';
import { fileStorage } from '@platform/fileStorage';

interface Options<Data, Opened> {
  name: ContentName;
  schema: z.ZodType<Data>;
  bundled: () => Promise<Data>;
  open: (data: Data) => Opened;
}

/** Content that ships with the app, is read when first asked for, and gives way to a newer copy. */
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

  /** A demo backend's copy is only ever in memory, over the one that lasts. */
  let copies: { lasting?: Copy; demo?: Copy } = {};
  let reading: Promise<void> | undefined;
  const inUse = () => copies.demo ?? copies.lasting;

  function swap(changed: typeof copies): void {
    copies = { ...copies, ...changed };
    listeners.forEach((listener) => listener());
  }

  /** A download that is damaged, or that an upgrade of the app has overtaken, is removed. */
  async function readDownload(shipped: Data): Promise<Data | undefined> {
    const text = await fileStorage.getItem(file);
    if (text === null) return undefined;
    try {
      const data = schema.parse(JSON.parse(text));
      if (data.version > shipped.version) return data;
    } catch {
      // The launch check fetches it again.
    }
    await fileStorage.removeItem(file);
  }

  async function current(): Promise<Copy> {
    await (reading ??= bundled().then(async (shipped) => {
      const downloaded = await readDownload(shipped).catch(() => undefined);
      swap({ lasting: copyOf(downloaded ?? shipped) });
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

  /** Rejects, having changed nothing, when the download is unsound or cannot be stored. */
  async function install(download: unknown, fromDemo: boolean): Promise<void> {
    const data = schema.parse(download);
    const text = JSON.stringify(data);
    if (!(await wants({ format: data.format, version: data.version, bytes: text.length }))) return;
    if (fromDemo) return swap({ demo: copyOf(data) });
    await fileStorage.setItem(file, text);
    swap({ lasting: copyOf(data) });
  }

  return {
    name,
    load: () => current().then(({ opened }) => opened),
    useOpened,
    wants,
    install,
    dropDemo: () => swap({ demo: undefined }),
  };
}
