import { v5 } from 'uuid';

const NAMESPACE = '6f0c1d52-7c1e-4b7a-9a53-2e5b8c4f9d10';

/** The same uuid on every device and server, for a row that must exist only once. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}
