import { fold } from '../text/matcher';
import type { Player } from './player';

const wordsIn = (text: string): string[] => fold(text).split(/[^\p{L}]+/u);

/** Whether what a coach typed names one of the players: by any name, or else unmistakably. */
export function nameFinder(
  players: readonly Player[],
): (text: string, how: 'loosely' | 'surely') => boolean {
  const names = players.map(({ name }) => wordsIn(name).filter(Boolean));
  const words = new Set(names.flat().filter((word) => word.length > 1));
  const pairs = new Set(names.flatMap((name) => name.slice(1).map((last) => `${name[0]} ${last}`)));
  return (text, how) => {
    const owners = [...text.matchAll(/(\p{L}+)['’]s\b/gu)].map(([, owner]) => fold(owner!));
    const all = wordsIn(text.replace(/['’]s\b/g, ''));
    return (
      (how === 'loosely' ? all : owners).some((word) => words.has(word)) ||
      all.some((word, at) => pairs.has(`${word} ${all[at + 1]}`))
    );
  };
}
