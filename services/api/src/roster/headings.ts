import type { ListChoices, ListColumn, ListPreview } from '@gainline/shared/imports/list';
import { squadFields, type SquadField } from '@gainline/shared/imports/squad';
import { nameKey } from '@gainline/shared/text/name-key';
import { chooseColumns, type Table } from '../lists/table';
import { quote } from '../lists/unreadable';

// These only make the first guess. Any other heading is set by the admin in the preview.
/** Spellings with only their letters and digits kept. Where two columns fit, the earlier wins. */
const SPELLINGS: Record<SquadField, RegExp[]> = {
  name: [/^(fullname|nameandsurname|firstandlastname)$/, /^names?$/, /^$/],
  firstName: [/^(first|given|fore|christian)names?$/, /^(first|fname)$/],
  lastName: [/^(last|family|sur)names?$/, /^(last|lname|secondname)$/],
  dob: [/^(dob|birthdate|date(of)?birth)(dob|[dmy]{3,})?$/, /^(birthday|born|dateborn)$/],
  email: [/^(personal|own)e?mail(address)?$/, /^(primary|main)?e?mails?(address(es)?|id)?1?$/],
  position: [/^(primary|main|preferred|playing|usual|first|1st)?positions?1?$/, /^(pos|posn)$/],
  team: [/^teams?(name)?$/, /^(squad|agegroup|agegrade)$/],
  role: [/^(roles?|type)$/],
};

const FILLER = /\b(what|is|the|your|please|enter|of|or|s)\b/g;
const CHILD = /\b(child(ren|s\b)?|(son|daughter|kid)\b)/g;
const PLAYER = /\b(player|athlete|member|student|pupil|participant)(s(?!urname))?/g;
const FAMILY =
  /parent|guardian|carer|caregiver|mother|father|\b(mum|mom|dad)|account holder|contact ?\d/i;
const STRANGER = /\bkin\b|emergency|contact|coach|manager|doctor/i;
const NOT_A_PERSON = /team|club|school|squad|group|user|nick|middle|known|prefer|street|event/i;

const isSomeoneElses = (heading: string): boolean => FAMILY.test(heading) || STRANGER.test(heading);

function wordsOf(heading: string): string {
  return heading
    .replace(/(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ');
}

interface Heading {
  index: number;
  text: string;
  field?: SquadField;
  /** Higher where the spelling is surer, or says that the column is the player's. */
  fit: number;
  owner: 'child' | 'player' | 'unsaid';
}

function readHeading(text: string, index = 0): Heading {
  const words = wordsOf(text.slice(0, 80));
  const owner = words.match(CHILD) ? 'child' : words.match(PLAYER) ? 'player' : 'unsaid';
  const bare = words.replace(CHILD, '').replace(PLAYER, '').replace(FILLER, '').replace(/ /g, '');
  const heading: Heading = { index, text, owner, fit: 0 };
  if (isSomeoneElses(text) || (!bare && owner === 'unsaid')) return heading;
  for (const field of squadFields) {
    const rank = SPELLINGS[field].findIndex((spelling) => spelling.test(bare));
    if (rank >= 0) return { ...heading, field, fit: 10 - rank + (owner === 'unsaid' ? 0 : 5) };
  }
  return heading;
}

export const isSquadHeading = (cell: string): boolean => readHeading(cell).fit > 0;

/** "Parent" in a merged cell over "Name" and "Email" makes them a parent's. A title does not. */
function withGroups({ headings, above }: Table): string[] {
  const groups = above.at(-1) ?? [];
  if (!groups.slice(headings.findIndex(Boolean) + 1).some(Boolean)) return headings;
  let group = '';
  const grouped = headings.map((heading, index) => {
    group = groups[index] || group;
    return heading && isSomeoneElses(group) ? `${group}: ${heading}` : heading;
  });
  return grouped.filter(isSquadHeading).length >= 2 ? grouped : headings;
}

/** One column of whole names, or one of first names and one of last. */
type NameSource = [Heading] | [Heading, Heading];

/** Every set of columns that could name the player. Those that name the same person count once. */
function nameSources(headings: Heading[], { lines }: Table): NameSource[] {
  const sample = lines.slice(0, 50);
  const mostly = (test: (cells: string[]) => boolean): boolean =>
    sample.filter(({ cells }) => test(cells)).length >= sample.length / 2;
  const holding = (field: SquadField): Heading[] => headings.filter((each) => each.field === field);

  const wholes = holding('name').sort((a, b) => b.fit - a.fit);
  const lasts = holding('lastName');
  const nearest = (to: Heading, among: Heading[]): Heading | undefined => {
    const distance = ({ index, owner }: Heading): number =>
      Math.abs(index - to.index) + (owner === to.owner ? 0 : headings.length);
    return [...among].sort((a, b) => distance(a) - distance(b))[0];
  };
  // Beside "Surname", "Name" is the first name.
  const firsts = holding('firstName');
  if (firsts.length === 0) firsts.push(...lasts.flatMap((last) => nearest(last, wholes) ?? []));
  const pairs = firsts.flatMap((first): NameSource[] => {
    const last = nearest(first, lasts);
    return last ? [[first, last]] : [];
  });
  const known = [...pairs, ...wholes.filter((each) => !firsts.includes(each)).map(alone)];
  if (known.length === 0) return [];

  const keysIn = (source: NameSource, cells: string[]): string[] =>
    source.flatMap(({ index }) => (cells[index] ?? '').split(/[ ,]+/)).map(nameKey);
  // Whatever its heading says, a column that shares the surnames names a relative.
  const sharesNames = (heading: Heading): boolean =>
    mostly((cells) => {
      const words = keysIn(known[0]!, cells);
      return keysIn([heading], cells).some((word) => word && words.includes(word));
    });
  const others = headings.filter(
    (heading) =>
      !heading.field &&
      !isSomeoneElses(heading.text) &&
      !NOT_A_PERSON.test(heading.text) &&
      mostly((cells) => /^\D+ \D+$/.test(cells[heading.index] ?? '')) &&
      (/name/i.test(heading.text) || sharesNames(heading)),
  );
  const sources = [...known, ...others.map(alone)].slice(0, 10);
  const agree = (a: NameSource, b: NameSource): boolean =>
    mostly((cells) => keysIn(a, cells).every((word) => keysIn(b, cells).includes(word)));
  const named = sources.filter(([{ index }]) =>
    sample.some(({ cells }) => /\p{L}{2}/u.test(cells[index] ?? '')),
  );
  return named.filter((source, at) => !named.slice(0, at).some((other) => agree(other, source)));
}

const alone = (heading: Heading): NameSource => [heading];

function askForName(sources: NameSource[], answer: string | undefined, preview: ListPreview) {
  const options = sources.map((source) => ({
    value: source.map(({ index }) => index).join(),
    label: source.map(({ text }) => text).join(' and '),
  }));
  const chosen = options.findIndex(({ value }) => value === answer);
  const label = 'Which column names the player?';
  preview.questions.push({ id: 'name', label, options, answer: options[chosen]?.value ?? null });
  return sources[chosen];
}

/** Where a list is about a child but filled in by an adult, a plain "Email" is the adult's. */
function mayBeAnAdults(email: Heading, headings: Heading[], names: number): boolean {
  if (email.owner !== 'unsaid' || /personal|own/i.test(email.text)) return false;
  const family = headings.filter(
    ({ text, field }) =>
      FAMILY.test(text) ||
      (!field && /(first|last).?name/i.test(text) && !STRANGER.test(text) && !/prefer/i.test(text)),
  );
  if (family.some(({ text }) => /mail/i.test(text))) return false;
  const before = headings[email.index - 1]?.text ?? '';
  const isForm = /^timestamp$/i.test(headings[0]!.text);
  return (
    names > 1 ||
    family.length > 0 ||
    (isSomeoneElses(before) && /name|contact$/i.test(before)) ||
    headings.some(
      ({ field, owner }) => field && (owner === 'child' || (isForm && owner === 'player')),
    )
  );
}

const isNameField = ({ readAs }: Pick<ListColumn, 'readAs'>): boolean => /name/i.test(readAs);

export function readColumns(
  found: Table,
  choices: ListChoices,
  preview: ListPreview,
): ListColumn[] {
  const table = { ...found, headings: withGroups(found) };
  const headings = table.headings.map(readHeading);
  const guesses: Partial<Record<SquadField, number>> = {};

  const sources = nameSources(headings, table);
  const mustAsk = sources.length > 1 && !choices.columns.some(isNameField);
  const [first, last] = mustAsk
    ? (askForName(sources, choices.answers.name, preview) ?? [])
    : sources.length === 1
      ? sources[0]!
      : [];
  if (first && last) Object.assign(guesses, { firstName: first.index, lastName: last.index });
  else if (first) guesses.name = first.index;

  for (const field of ['dob', 'email', 'position', 'team', 'role'] as const) {
    const [best, rival] = headings
      .filter((heading) => heading.field === field)
      .sort((a, b) => b.fit - a.fit);
    if (!best) continue;
    const doubt =
      best.fit === rival?.fit
        ? `The columns ${quote(best.text)} and ${quote(rival.text)} seem to hold the same thing, so neither is read. Set the one that is the player's.`
        : field === 'email' && mayBeAnAdults(best, headings, sources.length)
          ? `The column ${quote(best.text)} may hold parents' addresses, so it is left out. Set it if they are the players' own.`
          : undefined;
    if (!doubt) guesses[field] = best.index;
    else if (!choices.columns.some(({ readAs }) => readAs === field)) preview.notes.push(doubt);
  }
  return chooseColumns(table, guesses, choices.columns);
}
