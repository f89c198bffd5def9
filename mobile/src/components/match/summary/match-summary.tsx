import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dotted } from '@/components/ui/dotted';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useScreenAwake } from '@/lib/keep-awake';
import type { MatchProps } from '../match-route';
import { ScoreLine } from '../score-line';
import { TimelineTab } from '../timeline/timeline-tab';
import { LineUpTab } from './line-up-tab';
import { OverviewTab } from './overview-tab';

const tabs = [
  { value: 'overview', label: 'Overview' },
  { value: 'line-up', label: 'Line-up' },
  { value: 'timeline', label: 'Timeline' },
] as const;

/** A match's one page. The address can name the tab that it opens on. */
export function MatchSummary({ day, opensOn }: MatchProps & { opensOn?: string }): ReactElement {
  const { event, state } = day;
  const asked = useLocalSearchParams<{ tab?: string }>().tab ?? opensOn;
  const [tab, setTab] = useState(tabs.find(({ value }) => value === asked)?.value ?? 'overview');
  return (
    <Screen
      title="Match"
      body={tab === 'overview' ? 'scroll' : 'list'}
      right={{
        icon: 'calendar-outline',
        label: 'Fixture details',
        onPress: () => router.navigate(`/event/${event.id}`),
      }}
      pinned={
        <>
          <ScoreLine day={day} />
          <Text variant="caption" align="center">
            {dotted(
              event.cancelled && 'Cancelled',
              format(event.start, 'EEE d MMM yyyy'),
              event.location,
            )}
          </Text>
          <Pills label="Match" options={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      {(state.status === 'live' || state.status === 'halftime') && <Awake />}
      {tab === 'overview' && <OverviewTab day={day} />}
      {tab === 'line-up' && <LineUpTab day={day} />}
      {tab === 'timeline' && <TimelineTab day={day} />}
    </Screen>
  );
}

export function MatchTimeline({ day }: MatchProps): ReactElement {
  return <MatchSummary day={day} opensOn="timeline" />;
}

function Awake(): null {
  useScreenAwake();
  return null;
}
