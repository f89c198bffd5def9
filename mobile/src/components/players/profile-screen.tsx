import type { Player } from '@gainline/shared/people/player';
import { setArchived } from '@gainline/shared/people/player-commands';
import { sealsOf } from '@gainline/shared/progress/record';
import { statusOn } from '@gainline/shared/welfare/status';
import { welfareLabels } from '@gainline/shared/welfare/welfare-record';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FirstSyncCard } from '@/components/home/first-sync-card';
import { Shirt } from '@/components/identity/emblems';
import { AverageTile } from '@/components/progress/average-tile';
import { dateInBrief } from '@/components/progress/dates';
import { Banner } from '@/components/ui/banner';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { PillBody } from '@/components/ui/pill-body';
import { Pills } from '@/components/ui/pills';
import { Touchable } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { welfareTones } from '@/components/welfare/status-badge';
import { space } from '@/constants/metrics';
import { useToday } from '@/hooks/players/use-today';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useFromEngine } from '@/hooks/store/use-engine';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRecord } from '@/hooks/store/use-record';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { holdsEverything } from '@/lib/first-sync';
import { DetailsTab } from './details-tab';
import { GoalsTab } from './goals-tab';
import { HistoryTab } from './history-tab';
import { identityLine } from './identity-line';
import { PlayerName } from './player-name';
import { ProgressTab } from './progress-tab';
import { SeasonTab } from './season-tab';
import { TestsTab } from './tests-tab';

const tabs = [
  { value: 'progress', label: 'Progress', Body: ProgressTab },
  { value: 'history', label: 'History', Body: HistoryTab },
  { value: 'season', label: 'Season', Body: SeasonTab },
  { value: 'goals', label: 'Goals', Body: GoalsTab },
  { value: 'tests', label: 'Tests', Body: TestsTab },
] as const;

/** Opened from the header or the name, since a sixth pill would not fit a phone. */
const details = { value: 'details', Body: DetailsTab } as const;

const show = (tab: string): void => router.setParams({ tab });

export function ProfileScreen({ playerId, tab }: { playerId: string; tab?: string }): ReactElement {
  const player = useRow('players', playerId);
  const record = useRecord();
  const isComplete = useFromEngine(holdsEverything);
  const status = statusOn(useRows(), playerId, useToday())?.kind;
  const { value, Body } = [...tabs, details].find((each) => each.value === tab) ?? tabs[0];

  if (!player) {
    return (
      <Screen title="Profile" wordmark>
        {isComplete ? (
          <EmptyState
            icon="person-outline"
            title="Player not found"
            message="They may have moved to a team that you do not coach."
            action={{ label: 'See all players', onPress: () => router.replace('/players') }}
          />
        ) : (
          <FirstSyncCard />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={player.name}
      wordmark
      body="list"
      right={{
        icon: 'create-outline',
        label: 'Details and sharing',
        onPress: () => show('details'),
      }}
      pinned={
        <>
          <Identity player={player} />
          <Pills snug label="Profile" options={tabs} value={value} onChange={show} />
        </>
      }
    >
      <PillBody key={value}>
        {player.archived && (
          <Banner
            icon="archive-outline"
            message="Archived, with their record kept."
            action={{ label: 'Bring back', onPress: () => record(setArchived(player.id, false)) }}
          />
        )}
        {status && value !== 'season' && (
          <Banner
            tone={welfareTones[status]}
            message={welfareLabels[status]}
            action={{ label: 'See dates', onPress: () => show('season') }}
          />
        )}
        <Body player={player} />
      </PillBody>
    </Screen>
  );
}

function Identity({ player }: { player: Player }): ReactElement {
  const team = useRow('teams', player.teamId);
  const today = useToday();
  const [latest] = sealsOf(useRows(), player.id);
  const unsent = useUnsentSeals();
  const mayArrive = useMayArrive();
  const sealed = !latest
    ? !mayArrive && 'not evaluated yet'
    : unsent.includes(latest.id)
      ? 'seal pending'
      : `last sealed ${dateInBrief(latest.sealedAt, today)}`;
  return (
    <Touchable
      accessibilityHint="Shows details and sharing"
      onPress={() => show('details')}
      style={styles.block}
    >
      <Text variant="caption" align="center" numberOfLines={1}>
        {identityLine(player, team, today)}
      </Text>
      <HStack gap="ms" style={styles.fit}>
        <Shirt name={player.name} />
        <PlayerName name={player.name} />
        {latest && <AverageTile seal={latest} />}
      </HStack>
      <HStack gap="xxs" style={styles.fit}>
        <Text variant="caption" align="center" style={styles.status}>
          {dotted(player.pathwayShared ? 'Pathway shared' : 'Not shared', sealed)}
        </Text>
        <Icon name="chevron-forward" size={14} color="muted" />
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: space.xxs },
  fit: { maxWidth: '100%' },
  status: { flexShrink: 1 },
});
