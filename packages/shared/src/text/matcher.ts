/** Letters that Unicode does not split into a plain letter and an accent. */
const plainLetters: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Drops case, accents and apostrophes, and reads a hyphen as a space. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’ʻʼ]/g, '')
    .replace(/[æðđħıłøœßþ]/g, (letter) => plainLetters[letter] ?? letter)
    .replace(/-/g, ' ');
}

/** A test for text that holds every word of `query`, whatever the accents or case. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (text) => {
    if (words.length === 0) return true;
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}
