export const subReasons = ['injury', 'blood', 'head'] as const;
export type SubReason = (typeof subReasons)[number];

/** A player may go off with no replacement, or join a side that is short. */
export interface Sub {
  playerOffId?: string;
  playerOnId?: string;
  reason?: SubReason;
}

/** Who could be replaced, and who could not come on, at one point of the log. */
export interface Pitch {
  lineup: readonly string[];
  sentOff: readonly string[];
  /** Off for the day with a suspected concussion. */
  headInjured?: readonly string[];
  playersASide?: number;
}

export const subFaults = {
  notInLineup: 'The player coming off is not in the lineup.',
  alreadyOn: 'The player coming on is already in the lineup.',
  sentOff: 'A player who was sent off cannot come on again.',
  headInjured: 'A player who came off with a head injury cannot play again today.',
  sideFull: 'The side is not short, so somebody must come off.',
};
export type SubFault = keyof typeof subFaults;

export function subFault(pitch: Pitch, { playerOffId, playerOnId }: Sub): SubFault | undefined {
  const { lineup, sentOff, headInjured = [], playersASide = 0 } = pitch;
  if (playerOffId && !lineup.includes(playerOffId)) return 'notInLineup';
  if (!playerOnId) return undefined;
  if (lineup.includes(playerOnId)) return 'alreadyOn';
  if (sentOff.includes(playerOnId)) return 'sentOff';
  if (headInjured.includes(playerOnId)) return 'headInjured';
  return playerOffId || lineup.length < playersASide ? undefined : 'sideFull';
}
