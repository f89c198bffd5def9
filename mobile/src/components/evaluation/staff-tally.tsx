import { tallyByCoach } from '@gainline/shared/evaluation/round';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';

/** Who has submitted. */
export function StaffTally({ windows }: { windows: readonly EvaluationWindow[] }): ReactElement {
  const rows = useRows();
  const { userId } = useEngine();
  return (
    <Rows>
      {tallyByCoach(windows).map(({ coachId, submitted, asked, leads }) => {
        const done = asked > 0 && submitted >= asked;
        const single = done ? 'Submitted' : 'Not submitted';
        const count = asked > 1 ? `${submitted} of ${asked} submitted` : single;
        return (
          <Row
            key={coachId}
            title={coachName(rows, coachId)}
            caption={dotted(coachId === userId && 'You', leads && 'Lead')}
            trailing={
              <Badge
                label={asked === 0 ? 'Not scoring' : count}
                tone={done ? 'success' : 'neutral'}
                icon={done ? 'checkmark' : undefined}
              />
            }
          />
        );
      })}
    </Rows>
  );
}
