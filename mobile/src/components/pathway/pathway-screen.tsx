import { playerLimits } from '@gainline/shared/pathway/player-writes';
import type { Pathway } from '@gainline/shared/pathway/pathway';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { dotted } from '@/components/ui/dotted';
import { VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { EvaluationsTab } from './evaluations-tab';
import { GoalsTab, MatchesTab, ScheduleTab, TestsTab } from './list-tabs';
import { GoalSheet, RequestSheet } from './message-sheets';
import { PathwayPage } from './pathway-page';

const header = { title: 'My Pathway', left: 'bell' } as const;

const tabs = [
  { value: 'evaluations', label: 'Evaluations', Body: EvaluationsTab },
  { value: 'schedule', label: 'Schedule', Body: ScheduleTab },
  { value: 'goals', label: 'Goals', Body: GoalsTab },
  { value: 'matches', label: 'Matches', Body: MatchesTab },
  { value: 'tests', label: 'Tests', Body: TestsTab },
] as const;

export function PathwayScreen(): ReactElement {
  return (
    <PathwayPage header={header}>
      {(pathway, refresh) => <PathwayTabs pathway={pathway} refresh={refresh} />}
    </PathwayPage>
  );
}

function PathwayTabs({ pathway, refresh }: { pathway: Pathway; refresh: () => unknown }) {
  const params = useLocalSearchParams<{ tab?: string }>();
  const { value: tab, Body } = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  const [sheet, setSheet] = useState<'goal' | 'request'>();
  const close = () => setSheet(undefined);
  const { name, position, teamName, programName } = pathway.player;
  const hasAsked = pathway.requests.some(({ status }) => status === 'pending');
  const proposed = pathway.goals.filter(({ status }) => status === 'proposed');
  const isFull = proposed.length >= playerLimits.proposedGoals;

  const actions: Partial<Record<typeof tab, ReactElement>> = {
    evaluations: (
      <Button
        grow
        label={hasAsked ? 'Evaluation requested' : 'Ask for evaluation'}
        disabled={hasAsked}
        onPress={() => setSheet('request')}
      />
    ),
    goals: (
      <Button
        grow
        label={isFull ? `${proposed.length} goals await your coach` : 'Propose goal'}
        disabled={isFull}
        onPress={() => setSheet('goal')}
      />
    ),
  };

  return (
    <Screen
      {...header}
      body={tab === 'evaluations' ? 'scroll' : 'list'}
      onRefresh={refresh}
      bottomBar={actions[tab]}
      pinned={
        <>
          <VStack gap="xxs">
            <Text variant="display" heading={2} align="center" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" align="center" numberOfLines={2}>
              {dotted(position, teamName, programName)}
            </Text>
          </VStack>
          <Pills
            label="Parts of your pathway"
            options={tabs}
            value={tab}
            onChange={(chosen) => router.setParams({ tab: chosen })}
          />
        </>
      }
    >
      <Body pathway={pathway} onRefresh={refresh} />
      {sheet === 'goal' && <GoalSheet onClose={close} />}
      {sheet === 'request' && <RequestSheet onClose={close} />}
    </Screen>
  );
}
