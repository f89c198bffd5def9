import { minutesPlayed, type PlayingTime } from '@gainline/shared/match/minutes';
import { actionNames, resultText } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { CardList } from '@/components/ui/card-list';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Tile } from '@/components/ui/tile';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';
import { ScoreLine } from '../score-line';
import { ScoreBreakdown } from './score-breakdown';

export function MatchSummary({ day }: MatchProps): ReactElement {
  const { state, match } = day;
  const now = useMatchNow(state.clock);
  const over = state.status === 'finished';
  const players = minutesPlayed(state, now);

  const notesOn = ({ playerId, starts, underHalf }: PlayingTime): string =>
    [
      starts ? 'Started' : 'Bench',
      ...state.cards.filter((card) => card.playerId === playerId).map((c) => actionNames[c.type]),
      ...(underHalf ? ['Under half the match'] : []),
    ].join(' · ');

  return (
    <Screen title="Match summary" body="list" pinned={<ScoreLine day={day} />}>
      <CardList
        title="Minutes played"
        items={players}
        keyOf={(player) => player.playerId}
        header={<ScoreBreakdown day={day} title={over ? resultText(state.score) : 'So far'} />}
        renderItem={(player) => (
          <Row
            testID="minutes-row"
            leading={<Tile size="sm" value={player.shirt} />}
            title={playerName(day, player.playerId)}
            caption={notesOn(player)}
            captionColor={player.underHalf ? 'warning' : undefined}
            value={`${player.minutes} min`}
          />
        )}
        empty={
          <EmptyState
            icon="shirt-outline"
            title="No minutes yet"
            message="Minutes played come from the team sheet, which you can fill in even after the match."
            action={{
              label: 'Pick the team',
              onPress: () => openMatchPage(match.id, 'team-sheet'),
            }}
          />
        }
      />
    </Screen>
  );
}
