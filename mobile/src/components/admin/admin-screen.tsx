import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { AccountsTab } from './accounts-tab';
import { AdminPage } from './admin-page';
import { PlayersTab } from './players-tab';
import { ProgramTab } from './program-tab';
import { TeamsTab } from './teams-tab';

const tabs = [
  { value: 'accounts', label: 'Accounts', Body: AccountsTab },
  { value: 'teams', label: 'Teams', Body: TeamsTab },
  { value: 'players', label: 'Players', Body: PlayersTab },
  { value: 'program', label: 'Program', Body: ProgramTab },
] as const;

export function AdminScreen(): ReactElement {
  const params = useLocalSearchParams<{ tab?: string }>();
  const { value: tab, Body } = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  return (
    <AdminPage title="Admin">
      {(program) => (
        <Screen
          title="Admin"
          body={tab === 'players' ? 'list' : 'scroll'}
          pinned={
            <>
              <Text variant="display" heading={2} align="center" numberOfLines={2}>
                {program.name}
              </Text>
              <Pills
                label="Parts of the program"
                options={tabs}
                value={tab}
                onChange={(chosen) => router.setParams({ tab: chosen })}
              />
            </>
          }
        >
          <Body program={program} />
        </Screen>
      )}
    </AdminPage>
  );
}
