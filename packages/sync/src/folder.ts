import type { z } from 'zod';
import type { Storage } from './ports';

/** The keys of a storage that start with one prefix, holding JSON. */
export class Folder {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
  ) {}

  folder(name: string): Folder {
    return new Folder(this.storage, `${this.prefix}${name}/`);
  }

  async names(): Promise<string[]> {
    const keys = await this.storage.keys();
    const { prefix } = this;
    return keys.flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])).sort();
  }

  /** Gives undefined for a value that is missing or cannot be read, and still reads the others. */
  async readMany(names: string[]): Promise<unknown[]> {
    if (names.length === 0) return [];
    try {
      const texts = await this.storage.getMany(names.map((name) => this.prefix + name));
      return texts.map((text) => (text ? JSON.parse(text) : undefined));
    } catch {
      if (names.length === 1) return [undefined];
      return (await Promise.all(names.map((name) => this.readMany([name])))).flat(1);
    }
  }

  async read<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const [value] = await this.readMany([name]);
    return schema.safeParse(value).data;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.writeJson(name, JSON.stringify(value));
  }

  writeJson(name: string, json: string): Promise<void> {
    return this.storage.set(this.prefix + name, json);
  }

  async remove(names: string[]): Promise<void> {
    if (names.length > 0) await this.storage.removeMany(names.map((name) => this.prefix + name));
  }
}
