import type { ProgramColour } from '@gainline/shared/people/program';

/** For shirts and shields. White lettering on each has a contrast of at least 7:1. */
export const kitColors: Record<ProgramColour, string> = {
  green: '#1D6423',
  navy: '#1B2A5B',
  blue: '#1749B5',
  teal: '#0B5F66',
  purple: '#5B2A91',
  maroon: '#6D1430',
  red: '#AA1717',
  amber: '#854300',
  black: '#1C1E23',
};
