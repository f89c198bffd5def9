import { coachName } from '@gainline/shared/evaluation/staff-names';
import { usualClosing, type Closing } from '@gainline/shared/evaluation/window-form';
import type { Team } from '@gainline/shared/people/team';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { DateField, TimeField } from '@/components/ui/date-field';
import { HStack, VStack } from '@/components/ui/layout';
import { CheckChips, RadioChips } from '@/components/ui/pills';
import type { Form } from '@/components/ui/use-form';
import { useRows } from '@/hooks/store/use-rows';

interface Terms extends Closing {
  leadCoachId: string;
  raterIds: string[];
}

/** All of the team's coaches score, and whoever opens it leads. */
export function usualTerms(team: Team, userId: string, now: number): Terms {
  return { ...usualClosing(now), leadCoachId: userId, raterIds: team.coachIds };
}

type Bound = { value: string; onChange: (value: string) => void; error: string | undefined };

export function ClosingFields({ day, time }: Record<keyof Closing, Bound>): ReactElement {
  return (
    <HStack align="flex-start" gap="ms">
      <DateField grow label="Closes on" {...day} />
      <TimeField grow label="Closes at" {...time} />
    </HStack>
  );
}

export function TermsCard({
  coachIds,
  field,
}: {
  coachIds: readonly string[];
  field: Form<Terms, unknown>['field'];
}): ReactElement {
  const rows = useRows();
  const staff = coachIds.map((id) => ({ value: id, label: coachName(rows, id) }));
  return (
    <Card title="Staff and deadline">
      <VStack gap="md">
        <CheckChips
          label="Who scores"
          hint="Each scores alone. Nobody sees another's bands until it closes."
          options={staff}
          {...field('raterIds')}
        />
        <RadioChips
          label="Lead"
          hint="Reviews the scores, seals and publishes."
          options={staff}
          {...field('leadCoachId')}
        />
        <ClosingFields day={field('day')} time={field('time')} />
      </VStack>
    </Card>
  );
}
