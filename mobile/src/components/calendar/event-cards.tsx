import { phaseName, resultText } from '@gainline/shared/match/wording';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { minutesIn } from '@gainline/shared/schedule/local-time';
import { plannedMinutes } from '@gainline/shared/schedule/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScoreTile } from '@/components/match/score-tile';
import { SlotTotal } from '@/components/session/slot-total';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { HStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMatchSummary } from '@/hooks/calendar/use-match-summary';
import { useSessionDraft } from '@/hooks/session/use-session-draft';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRow } from '@/hooks/store/use-rows';

export function FixtureCard({ event }: { event: CalendarEvent }): ReactElement | null {
  const match = useMatchSummary(event.id);
  const teamName = useRow('teams', event.teamId)?.name;
  if (!match) return null;
  const { status, score, opponent, clock, sheet } = match;

  if (status === 'scheduled') {
    const caption = sheet.length > 0 ? `${sheet.length} on the team sheet` : 'No team sheet yet';
    return (
      <Card title="Opponent">
        <Rows>
          <Row icon="shield-outline" title={opponent} caption={caption} />
        </Rows>
      </Card>
    );
  }
  const isOver = status === 'finished';
  const tone = isOver ? 'neutral' : 'danger';
  const label = isOver ? resultText(score) : `Live · ${phaseName(clock)}`;
  return (
    <Card title={isOver ? 'Result' : 'Score'} aside={<Badge tone={tone} label={label} />}>
      <HStack>
        <Text variant="value" align="center" style={styles.side}>
          {teamName}
        </Text>
        <ScoreTile size="lg" score={score} side="us" name={teamName ?? 'Us'} />
        <ScoreTile size="lg" score={score} side="them" name={opponent} />
        <Text variant="value" align="center" style={styles.side}>
          {opponent}
        </Text>
      </HStack>
    </Card>
  );
}

export function PlanCard({ event }: { event: CalendarEvent }): ReactElement {
  const session = useRow('sessions', event.id);
  const mayArrive = useMayArrive();
  const { unsaved } = useSessionDraft(event);
  return (
    <Card title="Session" aside={unsaved && <Badge tone="warning" label="Unsaved changes" />}>
      {session?.blocks.length ? (
        <>
          {session.title !== event.title && <Text variant="strong">{session.title}</Text>}
          <SlotTotal planned={plannedMinutes(session.blocks)} slot={minutesIn(event)} />
          <Rows>
            {session.blocks.map((block) => (
              <Row
                key={block.id}
                title={block.name}
                caption={block.drills.map(({ name }) => name).join(', ') || 'No drills yet'}
                value={`${plannedMinutes([block])} min`}
              />
            ))}
          </Rows>
        </>
      ) : mayArrive ? (
        <LoadingState />
      ) : (
        <Text color="secondary">
          Nothing is planned yet. Add blocks and drills to fill the {minutesIn(event)} minutes.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ side: { flex: 1 } });
