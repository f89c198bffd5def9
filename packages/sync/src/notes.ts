import type { Folder } from './folder';

/** Small values that stay on this device: a half-typed comment, a run sheet's times, a toggle. */
export class Notes {
  private readonly values = new Map<string, unknown>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly folder: Folder,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    const names = await this.folder.names();
    const values = await this.folder.readMany(names);
    names.forEach((name, index) => this.values.set(name, values[index]));
  }

  get(name: string): unknown {
    return this.values.get(name);
  }

  names(): string[] {
    return [...this.values.keys()];
  }

  /** Shows at once. Undefined removes the note. Rejects if it could not be stored. */
  set(name: string, value: unknown): Promise<void> {
    if (value === undefined) this.values.delete(name);
    else this.values.set(name, value);
    this.onChange();

    const store = (): Promise<void> =>
      this.values.has(name) ? this.folder.write(name, this.get(name)) : this.folder.remove([name]);
    const stored = this.lastWrite.then(store, store);
    this.lastWrite = stored;
    return stored;
  }
}
