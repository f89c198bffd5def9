import { z } from 'zod';
import { Refusal } from '../protocol/command';
import { drillSchema, MOST_DRILLS, TOO_MANY_DRILLS, type Block, type Drill } from './session';

export function drillsOf(blocks: readonly Block[]): Drill[] {
  return blocks.flatMap((block) => block.drills);
}

export function plannedMinutes(blocks: readonly Block[]): number {
  return drillsOf(blocks).reduce((total, drill) => total + drill.minutes, 0);
}

/** A drill as it is typed. */
export const drillFormSchema = drillSchema.extend({
  minutes: z.string().transform(Number).pipe(drillSchema.shape.minutes),
  equipment: drillSchema.shape.equipment
    .unwrap()
    .trim()
    .transform((equipment) => equipment || null),
});

function upserted<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  const isKnown = items.some(({ id }) => id === item.id);
  return isKnown ? items.map((other) => (other.id === item.id ? item : other)) : [...items, item];
}

function placed<Item extends { id: string }>(items: readonly Item[], item: Item, index: number) {
  const others = items.filter(({ id }) => id !== item.id);
  others.splice(index, 0, item);
  return others;
}

export function withBlock(blocks: readonly Block[], block: Block): Block[] {
  return upserted(blocks, block);
}

export function withDrill(blocks: readonly Block[], block: Block, drill: Drill): Block[] {
  return withBlock(blocks, { ...block, drills: upserted(block.drills, drill) });
}

/** Leaves out the block or drill with this id. */
export function without(blocks: readonly Block[], id: string): Block[] {
  return blocks
    .filter((block) => block.id !== id)
    .map((block) => ({ ...block, drills: block.drills.filter((drill) => drill.id !== id) }));
}

/** One line of the plan as a flat list: a block's heading, or one of its drills. */
export interface PlanLine {
  id: string;
  block: Block;
  drill?: Drill;
}

export function linesOf(blocks: readonly Block[]): PlanLine[] {
  return blocks.flatMap((block) => [
    { id: block.id, block },
    ...block.drills.map((drill) => ({ id: drill.id, block, drill })),
  ]);
}

/** A block takes its drills along. A drill joins the block under whose heading it lands. */
export function withLineMoved(blocks: readonly Block[], from: number, to: number): Block[] {
  const lines = linesOf(blocks);
  const [moved] = lines.splice(from, 1);
  if (!moved) return [...blocks];
  const above = lines.slice(0, to);
  if (!moved.drill) return placed(blocks, moved.block, above.filter((line) => !line.drill).length);

  const homeId = (above.at(-1) ?? lines[0])?.block.id;
  const rest = without(blocks, moved.id);
  const home = rest.find(({ id }) => id === homeId) ?? moved.block;
  if (home.drills.length >= MOST_DRILLS) throw new Refusal(TOO_MANY_DRILLS);
  const index = above.filter((line) => line.drill && line.block.id === homeId).length;
  return withBlock(rest, { ...home, drills: placed(home.drills, moved.drill, index) });
}

/** Where a line goes on "Move up" or "Move down". Undefined where it can go no further. */
export function stepFrom(blocks: readonly Block[], from: number, step: -1 | 1): number | undefined {
  const lines = linesOf(blocks);
  const line = lines[from];
  if (!line) return undefined;
  if (line.drill) return from + step > 0 && from + step < lines.length ? from + step : undefined;
  const neighbour = blocks[blocks.indexOf(line.block) + step];
  return neighbour && lines.findIndex(({ id }) => id === neighbour.id);
}
