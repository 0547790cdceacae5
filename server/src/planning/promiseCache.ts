import { LRUCache } from 'lru-cache';

/** The most recently used results of slow work. Callers share work under way; failures are not kept. */
export class PromiseCache<Value> {
  private readonly values: LRUCache<string, Promise<Value>>;

  constructor(max: number) {
    this.values = new LRUCache({ max });
  }

  get(key: string, work: () => Promise<Value>): Promise<Value> {
    const value =
      this.values.get(key) ??
      work().catch((error: unknown) => {
        this.values.delete(key);
        throw error;
      });
    this.values.set(key, value);
    return value;
  }
}
