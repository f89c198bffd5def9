import { counted } from '@gainline/shared/agenda/when';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { dayOf } from '@gainline/shared/schedule/local-time';
import { drillsOf, plannedMinutes } from '@gainline/shared/schedule/plan';
import { plansToCopy, unplannedAfter } from '@gainline/shared/schedule/reuse';
import type { Plan } from '@gainline/shared/schedule/session';
import { useState, type ReactElement } from 'react';
import { dayText, hoursText } from '@/components/calendar/event-wording';
import { Button } from '@/components/ui/button';
import { CheckRow } from '@/components/ui/check-row';
import { toggled } from '@/components/ui/choice';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRows } from '@/hooks/store/use-rows';

interface Props<Choice> {
  event: CalendarEvent;
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

export function CopyFromSheet({ event, onChoose, onClose }: Props<Plan>): ReactElement {
  const rows = useRows();
  const sources = plansToCopy(rows, event);
  return (
    <Sheet title="Copy a previous session" onClose={onClose}>
      {sources.length === 0 && (
        <Text color="secondary">Once you have saved a session, you can copy it from here.</Text>
      )}
      <Rows>
        {sources.map(({ from, title, plan }) => (
          <Row
            key={from.id}
            title={title}
            caption={[
              dotted(rows.get('teams', from.teamId)?.name, dayText(dayOf(from.start))),
              drillsOf(plan.blocks)
                .map(({ name }) => name)
                .join(', '),
            ].join('\n')}
            value={`${plannedMinutes(plan.blocks)} min`}
            onPress={() => onChoose(plan)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}

export function CopyToSheet({ event, onChoose, onClose }: Props<CalendarEvent[]>): ReactElement {
  const trainings = unplannedAfter(useRows(), event);
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const ticked = trainings.filter(({ id }) => tickedIds.includes(id));
  return (
    <Sheet
      title="Use for later trainings"
      onClose={onClose}
      footer={
        <Button
          grow
          label={ticked.length > 0 ? `Copy to ${counted(ticked.length, 'training')}` : 'Copy'}
          disabled={ticked.length === 0}
          onPress={() => onChoose(ticked)}
        />
      }
    >
      <Text color="secondary">These have no plan yet. Each gets a copy of its own.</Text>
      <Rows>
        {trainings.length > 1 && (
          <CheckRow
            title={`All ${trainings.length}`}
            value={ticked.length === trainings.length}
            onChange={(all) => setTickedIds(all ? trainings.map(({ id }) => id) : [])}
          />
        )}
        {trainings.map((training) => (
          <CheckRow
            key={training.id}
            title={dayText(dayOf(training.start))}
            caption={dotted(hoursText(training), training.title)}
            value={tickedIds.includes(training.id)}
            onChange={() => setTickedIds(toggled(tickedIds, training.id))}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
