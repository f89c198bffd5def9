import { percentOf } from '../register/attendance';
import type { SeasonLine } from './team-season';

type Cell = string | number | undefined;

/** Text is always quoted, and an apostrophe stops a spreadsheet from running it as a formula. */
function written(cell: Cell): string {
  if (typeof cell !== 'string') return String(cell ?? '');
  return `"${cell.replace(/^[=+\-@\t\r＝＋－＠]/, "'$&").replaceAll('"', '""')}"`;
}

const BYTE_ORDER_MARK = '\uFEFF';

export function seasonCsv(
  seasonName: string,
  teamName: string,
  lines: readonly SeasonLine[],
): string {
  const fields: Record<string, (line: SeasonLine) => Cell> = {
    Season: () => seasonName,
    Team: () => teamName,
    Player: (line) => line.name,
    Appearances: (line) => line.appearances,
    Minutes: (line) => line.minutes,
    Tries: (line) => line.tries,
    Points: (line) => line.points,
    'Kicks made': (line) => line.kicksMade,
    'Kicks taken': (line) => line.kicksTaken,
    'Yellow cards': (line) => line.yellowCards,
    'Red cards': (line) => line.redCards,
    Attended: (line) => line.attendance.attended,
    Registers: (line) => line.attendance.of,
    'Attendance %': (line) => percentOf(line.attendance),
    'Band change': (line) => line.bandChange,
  };
  const table = [
    Object.keys(fields),
    ...lines.map((line) => Object.values(fields).map((cellOf) => cellOf(line))),
  ];
  return BYTE_ORDER_MARK + table.map((cells) => `${cells.map(written).join(',')}\r\n`).join('');
}
