/** Who could be replaced, and who could not come on, at one point of the log. */
export interface Pitch {
  lineup: readonly string[];
  sentOff: readonly string[];
}

export type SubFault = 'notInLineup' | 'alreadyOn' | 'sentOff';

export const subFaults: Record<SubFault, string> = {
  notInLineup: 'The player coming off is not in the lineup.',
  alreadyOn: 'The player coming on is already in the lineup.',
  sentOff: 'A player who was sent off cannot come on again.',
};

export function subFault(pitch: Pitch, offId: string, onId: string): SubFault | undefined {
  if (!pitch.lineup.includes(offId)) return 'notInLineup';
  if (pitch.lineup.includes(onId)) return 'alreadyOn';
  return pitch.sentOff.includes(onId) ? 'sentOff' : undefined;
}
