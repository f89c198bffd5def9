export interface WorkInWords {
  title: string;
  /** What the coach entered, a line at a time. */
  details: string[];
}

type Phrase = string | false | null | undefined;

/** Leaves out whatever is empty. */
export function words(title: Phrase[], details: Phrase[] = []): WorkInWords {
  const given = (phrases: Phrase[]): string[] => phrases.filter((it): it is string => !!it);
  return { title: given(title).join(', '), details: given(details) };
}
