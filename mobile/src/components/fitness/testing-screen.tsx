import { testKey, type FitnessTest } from '@gainline/shared/fitness/fitness-test';
import { testsOnOffer } from '@gainline/shared/fitness/test-series';
import { byName } from '@gainline/shared/people/player-search';
import { activeSquadOf } from '@gainline/shared/register/attendance';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { choicesOf } from '@/components/ui/choice';
import { DateField } from '@/components/ui/date-field';
import { dotted } from '@/components/ui/dotted';
import { PillBody } from '@/components/ui/pill-body';
import { Pills } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMyTeams } from '@/hooks/players/use-my-teams';
import { useToday } from '@/hooks/players/use-today';
import { useRows } from '@/hooks/store/use-rows';
import { ResultList } from './result-list';
import { directionInWords, TestChoice } from './test-choice';

const SET_UP = 'set-up';

export function TestingScreen(): ReactElement {
  const params = useLocalSearchParams<{ team?: string }>();
  const rows = useRows();
  const teams = useMyTeams();
  const today = useToday();
  const [typedDate, setDate] = useState(today);
  const [test, choose] = useState<FitnessTest>();

  const team = teams.find(({ id }) => id === params.team) ?? teams[0];
  const players = team ? activeSquadOf(rows, team.id).sort(byName) : [];
  const date = typedDate || today;
  const tests = testsOnOffer(
    rows,
    players.map(({ id }) => id),
  );
  const key = test ? testKey(test) : SET_UP;
  const offered = !test || tests.some((each) => testKey(each) === key) ? tests : [...tests, test];

  const pinned = test ? (
    <>
      <Text variant="caption" align="center">
        {dotted(team?.name, dateInFull(date), directionInWords(test))}
      </Text>
      <Pills
        label="Tests"
        options={[
          ...offered.map((each) => ({ value: testKey(each), label: each.name })),
          { value: SET_UP, label: 'Other test or day' },
        ]}
        value={key}
        onChange={(chosen) => choose(offered.find((each) => testKey(each) === chosen))}
      />
    </>
  ) : (
    team &&
    teams.length > 1 && (
      <Pills
        label="Teams"
        options={choicesOf(teams)}
        value={team.id}
        onChange={(id) => router.setParams({ team: id })}
      />
    )
  );

  return (
    <Screen title="Testing night" body="list" pinned={pinned}>
      <PillBody key={key}>
        {players.length === 0 ? (
          <OnceLoaded>
            <EmptyState
              icon="stopwatch-outline"
              title="No players in this team"
              message="Add players, then type their results down the list."
              action={{ label: 'Go to Players', onPress: () => router.navigate('/players') }}
            />
          </OnceLoaded>
        ) : test ? (
          <ResultList players={players} test={test} date={date} />
        ) : (
          <>
            <DateField
              label="Date"
              max={today}
              value={typedDate}
              onChange={setDate}
              error={date > today ? 'A test cannot be dated in the future.' : undefined}
            />
            <TestChoice tests={tests} onChoose={(chosen) => date <= today && choose(chosen)} />
          </>
        )}
      </PillBody>
    </Screen>
  );
}
