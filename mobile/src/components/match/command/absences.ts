import { bloodBin, sinBin } from '@gainline/shared/match/countdowns';
import type { Card } from '@gainline/shared/match/lineup';
import type { MatchDay } from '@/hooks/match/use-match-day';
import { countdownText, shirtLabel } from '../play-words';

/** Somebody who is off for a card or for blood. */
interface Absence {
  id: string;
  playerId: string | undefined;
  tone: 'warning' | 'danger';
  /** "Sin bin 4:10". */
  status: string;
  who: string;
  /** Both, for the scoreboard. */
  short: string;
}

/** The countdown that ends soonest comes first, and those sent off last. */
export function absencesOf(day: MatchDay, now: number): Absence[] {
  const { state } = day;
  const whoIs = ({ playerId, side }: Pick<Card, 'playerId' | 'side'>): string => {
    if (playerId) return shirtLabel(day, playerId);
    return side === 'us' ? 'Ours' : 'Theirs';
  };
  const timed = [
    ...sinBin(state, now).map((card) => ({ ...card, blood: false })),
    ...bloodBin(state, now).map((injury) => ({ ...injury, side: 'us' as const, blood: true })),
  ].sort((a, b) => a.leftMs - b.leftMs);

  return [
    ...timed.map(({ id, blood, leftMs, ...off }): Absence => {
      const [who, left] = [whoIs(off), countdownText(leftMs)];
      const status = `${blood ? 'Blood' : 'Sin bin'} ${left}`;
      const short = blood ? status : `${who} · ${left}`;
      return { id, playerId: off.playerId, tone: blood ? 'danger' : 'warning', status, who, short };
    }),
    ...state.cards
      .filter(({ sendsOff }) => sendsOff)
      .map((card): Absence => {
        const [{ id, playerId }, who] = [card, whoIs(card)];
        return { id, playerId, tone: 'danger', status: 'Sent off', who, short: `Red: ${who}` };
      }),
  ];
}
