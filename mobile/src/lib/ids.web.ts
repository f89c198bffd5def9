// crypto.randomUUID exists only over HTTPS, and a club may try the server on its own network first.
import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}
