import { fold } from '../text/matcher';
import { drillsOf } from './plan';
import type { Block } from './session';

interface Item {
  name: string;
  /** 0 where the coach gave no number. */
  count: number;
}

/** "6 balls", "6 x balls" or "balls x6". The 10 of "10 m rope" counts nothing. */
function itemOf(words: string): Item {
  const before = /^(\d+)\s*(?:[x×]\s+|\s)\s*(?!c?m\b|kg\b)(\S.*)$/i.exec(words);
  if (before) return { count: Number(before[1]), name: before[2] ?? '' };
  const after = /^(.*\S)\s+[x×]\s*(\d+)$/i.exec(words);
  return after ? { count: Number(after[2]), name: after[1] ?? '' } : { count: 0, name: words };
}

/** What to bring. Drills run one after another, so each item is the most that any drill needs. */
export function equipmentFor(blocks: readonly Block[]): string[] {
  const items = new Map<string, Item>();
  for (const { equipment } of drillsOf(blocks)) {
    const listed = (equipment ?? '').split(/[,;+&\n]| and /).map((words) => words.trim());
    for (const item of listed.filter(Boolean).map(itemOf)) {
      const key = fold(item.name).replace(/s$/, '');
      if (item.count > (items.get(key)?.count ?? -1)) items.set(key, item);
    }
  }
  return [...items.values()].map(({ name, count }) =>
    count > 0 ? `${count} ${name}` : name.charAt(0).toUpperCase() + name.slice(1),
  );
}
