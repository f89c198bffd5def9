/** "Fly-half · 18 · U18", from whichever parts there are. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
