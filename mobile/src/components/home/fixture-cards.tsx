import { lastResult, nextFixture } from '@gainline/shared/agenda/fixtures';
import { resultText } from '@gainline/shared/match/wording';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { dayOf, timeOf } from '@gainline/shared/schedule/local-time';
import { useDeferredValue, type ReactElement } from 'react';
import { meetText, nearDayText, placeText } from '@/components/calendar/event-wording';
import { openEvent } from '@/components/calendar/open-event';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Row, Rows } from '@/components/ui/row';
import { useMatchSummary } from '@/hooks/calendar/use-match-summary';
import { useRows } from '@/hooks/store/use-rows';

interface Props {
  now: number;
  /** The events that the ranked list shows already. */
  shownIds: readonly string[];
}

export function FixtureCards({ now, shownIds }: Props): ReactElement {
  const rows = useDeferredValue(useRows());
  const [next, last] = [nextFixture(rows, now, shownIds), lastResult(rows)];
  return (
    <>
      {next && <FixtureCard title="Next fixture" event={next} today={dayOf(now)} />}
      {last && <FixtureCard title="Last result" event={last} today={dayOf(now)} />}
    </>
  );
}

function FixtureCard(props: { title: string; event: CalendarEvent; today: string }): ReactElement {
  const { title, event, today } = props;
  const match = useMatchSummary(event.id);
  const result = match?.status === 'finished' ? resultText(match.score) : undefined;
  return (
    <Card title={title}>
      <Rows>
        <Row
          icon={result ? 'american-football-outline' : 'shield-outline'}
          title={event.title}
          caption={dotted(
            nearDayText(dayOf(event.start), today),
            !result && dotted(placeText(event), meetText(event)),
          )}
          value={result ?? timeOf(event.start)}
          onPress={() => openEvent(event.id, match?.status)}
        />
      </Rows>
    </Card>
  );
}
