import type { RosterColumn } from '@gainline/shared/people/roster';
import { UnreadableRoster } from './sheets';

export type Field = Exclude<RosterColumn['readAs'], 'ignored'>;

/** Spellings with only their letters and digits kept. Where two columns fit, the earlier wins. */
const SPELLINGS: Record<Field, RegExp[]> = {
  name: [/^(fullname|nameandsurname|firstandlastname|nameofplayer)$/, /^names?$/, /^$/],
  firstName: [/^(first|given|fore|christian)names?$/, /^(first|fname)$/],
  lastName: [/^(last|family|sur)names?$/, /^(last|lname|secondname)$/],
  dob: [/^(dob|dateofbirth|birthdate|datebirth)(dob|[dmy]{3,})?$/, /^(birthday|born|dateborn)$/],
  email: [/^(personal|own)e?mail(address)?$/, /^(primary|main)?e?mails?(address(es)?|id)?1?$/],
  position: [/^(primary|main|preferred|playing|usual|first|1st)?positions?1?$/, /^(pos|posn)$/],
};

const PLAYER = /^(player|athlete|member|student|pupil|child|participant)(s(?!urname|econd))?/;
const SOMEONE_ELSE =
  /parent|guardian|carer|caregiver|mother|father|\b(mum|mom|dad|kin)|emergency|coach|manager/i;

export const isSomeoneElses = (heading: string): boolean => SOMEONE_ELSE.test(heading);

function fit(heading: string, field: Field): number {
  if (isSomeoneElses(heading) || heading.length > 80) return 0;
  const letters = heading.toLowerCase().replace(/\(.*?\)|[^\p{L}\d]/gu, '');
  const bare = letters.replace(PLAYER, '');
  const rank = letters ? SPELLINGS[field].findIndex((spelling) => spelling.test(bare)) : -1;
  if (rank < 0) return 0;
  return 10 - rank + (bare === letters ? 0 : 0.5);
}

const has = (cells: string[], field: Field): boolean => cells.some((cell) => fit(cell, field) > 0);

export function isHeadingRow(cells: string[]): boolean {
  return (
    has(cells, 'dob') && (has(cells, 'name') || (has(cells, 'firstName') && has(cells, 'lastName')))
  );
}

export function explainMissingHeadings(rows: string[][]): string {
  if (rows.some((cells) => has(cells, 'dob'))) {
    return 'No column of names was found. Head one "Name", or two "First name" and "Last name".';
  }
  if (rows.some((cells) => has(cells, 'name') || has(cells, 'lastName'))) {
    return 'No column of birth dates was found. Head one "Date of birth".';
  }
  return 'No headings were found. Put a row with "Name" and "Date of birth" above the players.';
}

export function readHeadings(cells: string[], rowAbove: string[] = []): RosterColumn[] {
  const headings = withGroups(cells, rowAbove);
  const columns = headings.map((heading): RosterColumn => ({ heading, readAs: 'ignored' }));
  const claim = (field: Field, readAs = field): void => {
    const fits = headings.map((heading) => fit(heading, field));
    const best = fits.reduce((a, b) => Math.max(a, b));
    const [column, rival] = columns.filter((_, index) => best > 0 && fits[index] === best);
    if (column && rival) {
      throw new UnreadableRoster(
        `The columns "${column.heading}" and "${rival.heading}" seem to hold the same thing. Rename the one that is not the player's, or remove it.`,
      );
    }
    if (column) column.readAs = readAs;
  };

  if (has(headings, 'lastName')) {
    claim(has(headings, 'firstName') ? 'firstName' : 'name', 'firstName');
    claim('lastName');
  } else {
    claim('name');
  }
  claim('dob');
  claim('email');
  claim('position');
  return columns;
}

/** "Parent" in a merged cell over "Name" and "Email" makes them a parent's. A title does not. */
function withGroups(cells: string[], rowAbove: string[]): string[] {
  const start = cells.findIndex(Boolean);
  if (!rowAbove.slice(start + 1).some(Boolean)) return cells;
  let group = '';
  const grouped = cells.map((cell, index) => {
    group = rowAbove[index] || group;
    return cell && isSomeoneElses(group) ? `${group}: ${cell}` : cell;
  });
  return isHeadingRow(grouped) ? grouped : cells;
}
