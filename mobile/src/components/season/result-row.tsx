import { outcomeOf } from '@gainline/shared/season/team-season';
import type { PlayedMatch } from '@gainline/shared/season/totals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OutcomeDiscs } from '@/components/identity/outcome-discs';
import { dateInFull } from '@/components/progress/dates';
import { dotted } from '@/components/ui/dotted';
import { Row } from '@/components/ui/row';

export function ResultRow({
  match,
  detail,
}: {
  match: PlayedMatch;
  detail?: string;
}): ReactElement {
  const { event, opponent, score } = match;
  return (
    <Row
      leading={<OutcomeDiscs outcomes={[outcomeOf(match)]} />}
      title={`v ${opponent}`}
      caption={dotted(dateInFull(event.start), detail)}
      value={`${score.us}–${score.them}`}
      onPress={() => router.push(`/match/${event.id}/summary`)}
    />
  );
}
