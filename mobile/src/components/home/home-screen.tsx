import { priorities } from '@gainline/shared/agenda/agenda-item';
import { daysUntil } from '@gainline/shared/agenda/when';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { LiveMatchCard } from '@/components/match/live-match-card';
import { MatchQuestions } from '@/components/match/questions/match-questions';
import { AlertsInvitation } from '@/components/notifications/alerts-invitation';
import { HomeScreenCard } from '@/components/settings/home-screen-card';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useAgenda } from '@/hooks/home/use-agenda';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useNote } from '@/hooks/store/use-note';
import { holdsEverything } from '@/lib/first-sync';
import { AgendaCard } from './agenda-card';
import { FirstSyncCard } from './first-sync-card';
import { FixtureCards } from './fixture-cards';

const flag = z.boolean();

export function HomeScreen(): ReactElement {
  const engine = useEngine();
  const isComplete = useFromEngine(holdsEverything);
  const hasPlayers = useFromEngine(({ rows }) => rows.all('players').length > 0);
  const [declinedAlerts, setDeclinedAlerts] = useNote('declined-alerts', flag);
  const { items, now } = useAgenda();

  const live = items.filter(({ type }) => type === 'liveMatch');
  const needed = items.filter(
    ({ type, priority }) => type !== 'liveMatch' && priority >= priorities.fromPlayer,
  );
  const later = items.filter(({ priority }) => priority < priorities.fromPlayer);
  const isAllLaterToday = later.every(({ dueAt }) => dueAt > now && daysUntil(dueAt, now) === 0);

  return (
    <Screen title="Home" wordmark left="bell" onRefresh={() => engine.sync()}>
      {live.map(({ refId }) => (
        <LiveMatchCard key={refId} matchId={refId} />
      ))}
      <AgendaCard title="Needs you" items={needed} now={now} />
      <AgendaCard
        title={isAllLaterToday ? 'Later today' : 'Now and next'}
        items={later}
        now={now}
      />
      {!isComplete && <FirstSyncCard />}
      {isComplete && items.length === 0 && <NothingToday />}
      <MatchQuestions now={now} />
      <FixtureCards now={now} shownIds={items.map(({ refId }) => refId)} />
      {isComplete && !hasPlayers && <AddSquadCard />}
      {items.length > 0 && !declinedAlerts && (
        <AlertsInvitation onDismiss={() => setDeclinedAlerts(true)} />
      )}
      {isComplete && <HomeScreenCard dismissible />}
    </Screen>
  );
}

function NothingToday(): ReactElement {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing needs you today"
      message="Matches, sessions and evaluations appear here when they are due."
      action={{ label: 'Create an event', icon: 'add', onPress: () => router.push('/event/new') }}
    />
  );
}

function AddSquadCard(): ReactElement {
  return (
    <Card title="Next step">
      <Rows>
        <Row
          icon="people-outline"
          title="Add your players"
          caption="Evaluations and team sheets start with a squad"
          onPress={() => router.navigate('/players')}
        />
      </Rows>
    </Card>
  );
}
