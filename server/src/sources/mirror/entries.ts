export const NO_ITEMS = '[]';

/** Keys, each with its new list as JSON. */
export type Changes = Map<string, string>;

/**
 * A list of items for each key. The lists are held as JSON, in a fraction of the memory that
 * objects would take, and read when they are asked for.
 */
export class Entries<Item> {
  private readonly lists = new Map<string, string>();
  /** Counts the changes. */
  version = 0;

  get size(): number {
    return this.lists.size;
  }

  keys(): string[] {
    return [...this.lists.keys()];
  }

  has(key: string): boolean {
    return this.lists.has(key);
  }

  json(key: string): string {
    return this.lists.get(key) ?? NO_ITEMS;
  }

  get(key: string): Item[] {
    return JSON.parse(this.json(key));
  }

  all(): Item[] {
    return this.keys().flatMap((key) => this.get(key));
  }

  holds(key: string, item: Item): boolean {
    return this.lists.get(key)?.includes(JSON.stringify(item)) ?? false;
  }

  /** The changes that leave exactly `lists`. */
  replacedBy(lists: Changes): Changes {
    const gone = this.keys().filter((key) => !lists.has(key));
    return new Map([
      ...gone.map((key) => [key, NO_ITEMS] as const),
      ...[...lists].filter(([key, list]) => this.lists.get(key) !== list),
    ]);
  }

  apply(changes: Changes): void {
    for (const [key, list] of changes) {
      if (list === NO_ITEMS) this.lists.delete(key);
      else this.lists.set(key, list);
    }
    if (changes.size > 0) this.version++;
  }

  /** A value that is worked out again only after a change. */
  derive<Value>(compute: () => Value): () => Value {
    let known: { version: number; value: Value } | undefined;
    return () => {
      if (known?.version !== this.version) known = { version: this.version, value: compute() };
      return known.value;
    };
  }
}
