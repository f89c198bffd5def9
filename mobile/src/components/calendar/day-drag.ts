import type { ScrollView, View } from 'react-native';
import { target } from '@/constants/metrics';

export interface Point {
  x: number;
  y: number;
}

interface Box extends Point {
  width: number;
  height: number;
}

const SCROLL_STEP = 12;
const FRAME_MS = 16;

function boxOf(view: View): Promise<Box> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

function holds(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height;
}

interface Layout {
  board: Box;
  source: Box;
  days: { day: string; box: Box }[];
  scrollY: number;
}

/** Finds the day under a finger that drags an event, and scrolls when it nears an edge. */
export class DayDrag {
  private readonly dayViews = new Map<View, string>();
  private scrollY = 0;
  private layout: Layout | undefined;
  /** Measured from where the dragged view was when it was lifted. */
  private finger: Point | undefined;
  private heading = 0;
  private timer: ReturnType<typeof setInterval> | undefined;

  /** `onHover` is given the finger's place on the board, and the day under it. */
  constructor(private readonly onHover: (at: Point, day: string | undefined) => void) {}

  /** Returns a function that takes the view away again. A day may have several. */
  placeDay(day: string, view: View): () => void {
    this.dayViews.set(view, day);
    return () => this.dayViews.delete(view);
  }

  scrolledTo(y: number): void {
    this.scrollY = y;
    this.hover();
  }

  async lift(views: { board: View; source: View; scroller: ScrollView }, at: Point): Promise<void> {
    this.finger = at;
    const [board, source, days] = await Promise.all([
      boxOf(views.board),
      boxOf(views.source),
      Promise.all([...this.dayViews].map(async ([view, day]) => ({ day, box: await boxOf(view) }))),
    ]);
    if (!this.finger) return;
    this.layout = { board, source, days, scrollY: this.scrollY };
    this.timer = setInterval(() => this.scrollAtEdge(views.scroller), FRAME_MS);
    this.hover();
  }

  moveBy({ x, y }: Point): void {
    if (!this.finger) return;
    this.finger = { x: this.finger.x + x, y: this.finger.y + y };
    this.heading += y;
    this.hover();
  }

  /** Ends the drag, and gives the day under the finger. */
  release(): string | undefined {
    const day = this.locate()?.day;
    clearInterval(this.timer);
    this.layout = this.finger = undefined;
    this.heading = 0;
    return day;
  }

  private locate(): { at: Point; day: string | undefined } | undefined {
    if (!this.layout || !this.finger) return undefined;
    const { board, source, days, scrollY } = this.layout;
    const [x, y] = [source.x + this.finger.x, source.y + this.finger.y];
    const under = days.find(({ box }) => holds(box, { x, y: y + this.scrollY - scrollY }));
    const day = holds(board, { x, y }) ? under?.day : undefined;
    return { at: { x: x - board.x, y: y - board.y }, day };
  }

  private hover(): void {
    const found = this.locate();
    if (found) this.onHover(found.at, found.day);
  }

  /** An event that is lifted near an edge scrolls nothing until it is drawn towards that edge. */
  private scrollAtEdge(scroller: ScrollView): void {
    const y = this.locate()?.at.y;
    if (y === undefined || !this.layout || Math.abs(this.heading) < SCROLL_STEP) return;
    const room = this.heading < 0 ? y : this.layout.board.height - y;
    if (room > target.min) return;
    const next = Math.max(0, this.scrollY + Math.sign(this.heading) * SCROLL_STEP);
    scroller.scrollTo({ y: next, animated: false });
  }
}
