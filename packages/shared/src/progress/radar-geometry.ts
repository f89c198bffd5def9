import { BAND_COUNT, PILLAR_COUNT, type Pillar } from '../standard/pillar';
import type { BandsByKey } from './standing';

const WIDTH = 340;
const HEIGHT = 272;
const RADIUS = 88;
const LABEL_HEIGHT = 46;
/** A label at the side is narrow, so a long name needs more lines. */
const SIDE_LABEL_HEIGHT = 88;

interface Point {
  x: number;
  y: number;
}

/** The first axis points up, and the rest follow clockwise. */
function pointAt(axis: number, level: number): Point {
  const angle = (2 * Math.PI * axis) / PILLAR_COUNT;
  const reach = (RADIUS * level) / BAND_COUNT;
  return { x: WIDTH / 2 + reach * Math.sin(angle), y: HEIGHT / 2 - reach * Math.cos(angle) };
}

const pair = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
const outline = (levels: number[]): string =>
  `M${levels.map((level, axis) => pair(pointAt(axis, level))).join('L')}Z`;
const ring = (level: number): string => outline(Array<number>(PILLAR_COUNT).fill(level));
const indexes = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** What every radar shares, on screen and on paper. The lines are SVG paths. */
export const radarFrame = {
  viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  aspectRatio: WIDTH / HEIGHT,
  edge: ring(BAND_COUNT),
  grid: [
    ...indexes(BAND_COUNT - 1).map((index) => ring(index + 1)),
    ...indexes(PILLAR_COUNT).map(
      (axis) => `M${pair(pointAt(axis, 0))}L${pair(pointAt(axis, BAND_COUNT))}`,
    ),
  ].join(''),
};

/** The SVG path through one evaluation's bands. */
export function radarShape(pillars: readonly Pillar[], bands: BandsByKey): string {
  return outline(pillars.map(({ key }) => bands[key] ?? 0));
}

type LabelBox = Record<'left' | 'top' | 'width' | 'height', `${number}%`>;

/** The room beyond the tip of a pillar's axis, in which its label is centred. */
export function radarLabelBox({ order }: Pillar): LabelBox {
  const { x, y } = pointAt(order - 1, BAND_COUNT);
  const box = (left: number, top: number, width: number, height: number): LabelBox => ({
    left: `${(100 * left) / WIDTH}%`,
    top: `${(100 * top) / HEIGHT}%`,
    width: `${(100 * width) / WIDTH}%`,
    height: `${(100 * height) / HEIGHT}%`,
  });
  if (Math.round(x) === WIDTH / 2) {
    return box(0, y < HEIGHT / 2 ? 0 : HEIGHT - LABEL_HEIGHT, WIDTH, LABEL_HEIGHT);
  }
  const top = y - SIDE_LABEL_HEIGHT / 2;
  return x < WIDTH / 2
    ? box(0, top, x, SIDE_LABEL_HEIGHT)
    : box(x, top, WIDTH - x, SIDE_LABEL_HEIGHT);
}
