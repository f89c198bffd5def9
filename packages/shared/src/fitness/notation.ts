import { isSeconds, testKey, type Named } from './fitness-test';

/** How a test's results are typed and shown. Times are stored in seconds, and the Yo-Yo in metres. */
interface Notation {
  /** What a result is measured in. */
  measure: string;
  /** Says what to type. */
  hint: string;
  /** Undefined for text that is not a result. */
  read(typed: string): number | undefined;
  /** As it would be typed. */
  write(value: number): string;
  show(value: number): string;
  /** The size of a change. */
  showGap(gap: number): string;
}

/** The unit of a coach's own test that is timed in minutes and seconds. */
export const MINUTES = 'm:ss';

/** Some keypads offer only a comma as the decimal mark. "1,200" could be read two ways. */
function readNumber(typed: string): number | undefined {
  const isNumber = /^-?(\d+|\d*[.,]\d+)$/.test(typed) && !/^-?[1-9]\d{0,2},\d{3}$/.test(typed);
  return isNumber ? Number(typed.replace(',', '.')) : undefined;
}

function readTime(typed: string): number | undefined {
  const [, minutes, seconds] = /^(\d{1,3}):([0-5]\d(?:[.,]\d+)?)$/.exec(typed) ?? [];
  return seconds ? tidy(60 * Number(minutes) + Number(seconds.replace(',', '.'))) : undefined;
}

/** So that 5.1 after 5.3 is not a change of -0.20000000000000018. */
export const tidy = (value: number): number => Number(value.toFixed(6));

function writeTime(value: number): string {
  const seconds = tidy(value % 60);
  return `${Math.floor(value / 60)}:${seconds < 10 ? '0' : ''}${seconds}`;
}

function plain(unit: string): Notation {
  const show = (value: number): string => `${value} ${unit}`;
  return {
    measure: `In ${unit}`,
    hint: 'a number, like 5.4',
    read: readNumber,
    write: String,
    show,
    showGap: show,
  };
}

const seconds: Notation = {
  ...plain('s'),
  measure: 'Seconds',
  hint: 'seconds, like 5.4',
  read: (typed) => readTime(typed) ?? readNumber(typed),
  show: (value) => (value < 60 ? `${value} s` : writeTime(value)),
};

const minutes: Notation = {
  ...seconds,
  measure: 'Minutes and seconds',
  hint: 'minutes and seconds, like 4:55 or 4.55',
  // A number pad has no colon. Bare digits are refused, as 455 may mean 4:55 or 7:35.
  read: (typed) => readTime(typed.replace(/^(\d{1,2})[.,](\d\d)$/, '$1:$2')),
  write: writeTime,
};

const SHUTTLE_METRES = 40;

/** Level and shuttle, in the order in which they are run. */
const yoYoStages = [
  ...['5.1', '9.1', '11.1', '11.2', '12.1', '12.2', '12.3', '13.1', '13.2', '13.3', '13.4'],
  ...Array.from({ length: 80 }, (_, index) => `${14 + Math.floor(index / 8)}.${1 + (index % 8)}`),
];

const stageAt = (metres: number): string | undefined => yoYoStages[metres / SHUTTLE_METRES - 1];

const yoYo: Notation = {
  ...plain('m'),
  measure: 'Level and shuttle',
  hint: 'level and shuttle, like 16.4',
  read(typed) {
    const shuttles = yoYoStages.indexOf(typed.replace(/[,:]/, '.')) + 1;
    if (shuttles > 0) return shuttles * SHUTTLE_METRES;
    return /^\d+$/.test(typed) && stageAt(Number(typed)) ? Number(typed) : undefined;
  },
  write: (metres) => stageAt(metres) ?? String(metres),
  show: (metres) => (stageAt(metres) ? `${stageAt(metres)} (${metres} m)` : `${metres} m`),
};

export function notationOf(test: Named): Notation {
  const key = testKey(test);
  if (key === 'yoyoir1/m') return yoYo;
  if (key === 'bronco/s' || test.unit.toLowerCase() === MINUTES) return minutes;
  return isSeconds(test.unit) ? seconds : plain(test.unit);
}
