import { playerLines, type PlayerLine } from '@gainline/shared/match/player-lines';
import { formatText, resultText } from '@gainline/shared/match/wording';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { MatchPrompts } from '@/components/welfare/match-prompts';
import { useServerNow } from '@/hooks/store/use-server-now';
import { openMatchPage } from '../match-links';
import type { MatchProps } from '../match-route';
import { playerName } from '../play-words';
import { QuestionBanner } from '../questions/question-banner';
import { ResultSheet } from '../result-sheet';
import { ScoreBreakdown } from './score-breakdown';
import { ScoreChart } from './score-chart';

function scoringText({ tries, kicksMade, kicksTaken }: PlayerLine): string {
  return dotted(
    tries > 0 && `${tries} ${tries === 1 ? 'try' : 'tries'}`,
    kicksTaken > 0 && `${kicksMade} of ${kicksTaken} ${kicksTaken === 1 ? 'kick' : 'kicks'}`,
  );
}

function Scorers({ day }: MatchProps): ReactElement | null {
  const { state } = day;
  const scorers = playerLines(state, 0)
    .filter((line) => line.points > 0 || line.kicksTaken > 0)
    .sort((a, b) => b.points - a.points);
  const unnamed = state.timeline.filter(
    ({ action, scoreAfter, playerId }) =>
      scoreAfter && action.side === 'us' && action.type !== 'penaltyTry' && !playerId,
  ).length;
  if (state.sheet.length === 0 || scorers.length + unnamed === 0) return null;
  return (
    <Card title="Scorers">
      <Rows>
        {scorers.map((line) => (
          <Row
            key={line.playerId}
            testID="scorer"
            leading={<Tile size="sm" value={line.shirt ?? '–'} />}
            title={playerName(day, line.playerId)}
            caption={scoringText(line)}
            value={`${line.points} pts`}
          />
        ))}
      </Rows>
      {unnamed > 0 && (
        <Text variant="caption">
          {`${unnamed} of our scores ${unnamed === 1 ? 'has' : 'have'} no name. Tap one in the timeline to give it.`}
        </Text>
      )}
    </Card>
  );
}

export function OverviewTab({ day }: MatchProps): ReactElement {
  const { match, state } = day;
  const now = useServerNow(30_000);
  const [entering, setEntering] = useState(false);
  const hasScores = state.timeline.some((entry) => entry.scoreAfter);
  const title = state.status === 'finished' ? resultText(state.score) : 'So far';
  return (
    <>
      <MatchPrompts day={day} />
      <QuestionBanner day={day} now={now} />
      {state.status !== 'scheduled' && <ScoreBreakdown day={day} title={title} />}
      <Scorers day={day} />
      {hasScores && <ScoreChart day={day} now={now} />}
      <Card>
        <Rows>
          {!hasScores && (
            <Row
              icon="trophy-outline"
              title={state.result ? 'Change the result' : 'Enter the result'}
              caption="For a match that nobody recorded, or a walkover"
              onPress={() => setEntering(true)}
            />
          )}
          <Row
            icon="shirt-outline"
            title="Team sheet"
            caption={formatText(state.format)}
            onPress={() => openMatchPage(match.id, 'team-sheet')}
          />
          <Row
            icon="stopwatch-outline"
            title="Open match command"
            onPress={() => router.navigate(`/match/${match.id}`)}
          />
        </Rows>
      </Card>
      {entering && <ResultSheet day={day} onClose={() => setEntering(false)} />}
    </>
  );
}
