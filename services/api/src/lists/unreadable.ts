/** A fault in the whole file, with a message for the user. */
export class UnreadableList extends Error {}

export const SAVE_AGAIN = 'Save it as .xlsx or CSV UTF-8, without a password, and try again.';

/** Far more than any club's list, and few enough to read without holding up other requests. */
export const MAX_CELLS = 150_000;

export const tooManyCells = (): UnreadableList =>
  new UnreadableList(
    'The file holds more than the limit of 150,000 cells or 2 MB of text. Copy the list into a new one.',
  );

export function quote(text: string): string {
  return `"${text.length > 80 ? `${[...text].slice(0, 80).join('')}…` : text}"`;
}
