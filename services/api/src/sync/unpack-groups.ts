import { syncLimits } from '@gainline/shared/protocol/limits';
import { unpackList } from '@gainline/shared/protocol/packed-list';
import { Problem } from '../http/problem';

const MOST_BYTES_IN_CHARACTER = 3;

/** About the length of its JSON, and never more. Writing it out could take hundreds of megabytes. */
function charactersIn(value: unknown): number {
  if (typeof value === 'string') return value.length + 2;
  if (typeof value !== 'object' || value === null) return 1;
  let sum = 1;
  if (Array.isArray(value)) for (const item of value) sum += charactersIn(item) + 1;
  else for (const key in value) sum += key.length + 4 + charactersIn(value[key as keyof object]);
  return sum;
}

/** A phone's batches are small enough to be judged by their characters alone. */
function fitsInBody(body: object): boolean {
  const { bodyBytes } = syncLimits;
  const characters = charactersIn(body);
  if (characters * MOST_BYTES_IN_CHARACTER <= bodyBytes) return true;
  return characters <= bodyBytes && Buffer.byteLength(JSON.stringify(body)) <= bodyBytes;
}

/** Unpacks a request's groups in place, and holds the result to the limit of a plain request. */
export function unpackGroups(body: unknown): void {
  if (!(body instanceof Object && 'groups' in body) || Array.isArray(body.groups)) return;
  body.groups = unpackList(body.groups);
  if (!fitsInBody(body)) throw new Problem(413, 'tooLarge', 'This is too large once unpacked.');
}
