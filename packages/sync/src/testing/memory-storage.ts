import type { Storage } from '../ports';

type Call = 'keys' | 'get' | 'set' | 'remove';

/** Storage in memory. Tests make it fail or stall through the two hooks. */
export class MemoryStorage implements Storage {
  readonly values = new Map<string, string>();
  before: (call: Call, keys: string[]) => void | Promise<void> = () => {};
  after: (call: Call, keys: string[]) => void | Promise<void> = () => {};

  keys(): Promise<string[]> {
    return this.call('keys', [], () => [...this.values.keys()]);
  }

  getMany(keys: string[]): Promise<(string | undefined)[]> {
    return this.call('get', keys, () => keys.map((key) => this.values.get(key)));
  }

  set(key: string, value: string): Promise<void> {
    return this.call('set', [key], () => void this.values.set(key, value));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.call('remove', keys, () => keys.forEach((key) => this.values.delete(key)));
  }

  private async call<Result>(call: Call, keys: string[], run: () => Result): Promise<Result> {
    await this.before(call, keys);
    const result = run();
    await this.after(call, keys);
    return result;
  }
}
