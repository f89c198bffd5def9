import { counted } from '@gainline/shared/agenda/when';
import { tallyByCoach } from '@gainline/shared/evaluation/round';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import { isSealed } from '@gainline/shared/evaluation/window';
import { workloadOf, type Duty, type Job } from '@gainline/shared/evaluation/workload';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { dateInFull } from '@/components/progress/dates';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import type { IconName } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { space } from '@/constants/metrics';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { closingTime } from './wording';

const headings: Record<Duty, { title: string; icon: IconName }> = {
  score: { title: 'To score', icon: 'clipboard-outline' },
  seal: { title: 'To seal', icon: 'lock-open-outline' },
  publish: { title: 'To publish', icon: 'paper-plane-outline' },
  wait: { title: 'With the staff', icon: 'hourglass-outline' },
  done: { title: 'Finished', icon: 'lock-closed-outline' },
};

export function EvaluateScreen(): ReactElement {
  const engine = useEngine();
  const now = useWindowClock();
  const jobs = workloadOf(useRows(), engine.userId, now);
  return (
    <Screen
      title="Evaluate"
      wordmark
      left="bell"
      body="list"
      pinned={
        <HStack>
          <Button
            grow
            size="small"
            icon="people-outline"
            label="New round"
            onPress={() => router.push('/round/new')}
          />
          <Button
            grow
            size="small"
            variant="quiet"
            icon="person-outline"
            label="One player"
            spokenLabel="Evaluate one player"
            onPress={() => router.push('/evaluation/new')}
          />
        </HStack>
      }
    >
      <CardList
        items={jobs}
        keyOf={({ id }) => id}
        sectionOf={({ duty }) => headings[duty].title}
        renderItem={(job) => <JobLine job={job} now={now} />}
        onRefresh={() => engine.sync()}
        empty={
          <OnceLoaded>
            <EmptyState
              icon="clipboard-outline"
              title="No evaluations yet"
              message="Open a round to score the whole squad on the Standard. Each coach scores alone, then the lead seals the result."
            />
          </OnceLoaded>
        }
      />
    </Screen>
  );
}

function statusOf({ duty, isRound, windows, due, closesAt, mine }: Job, now: number): string {
  const closes = closesAt > now && `closes ${closingTime(closesAt, now)}`;
  switch (duty) {
    case 'score':
      return dotted(
        isRound && `${mine.submitted} of ${mine.asked} done`,
        closes || 'closed, not sealed',
      );
    case 'seal':
      return isRound ? `${windows.filter(isSealed).length} of ${windows.length} sealed` : 'closed';
    case 'publish':
      return isRound ? `${due.length} sealed, not published` : 'sealed, not published';
    case 'wait':
      return closes || 'waiting for the seal';
    case 'done':
      return dotted(isRound && counted(windows.length, 'player'), dateInFull(closesAt));
  }
}

function JobLine({ job, now }: { job: Job; now: number }): ReactElement {
  const { id, isRound, duty, title, teamName, windows } = job;
  const rows = useRows();
  const { userId } = useEngine();
  const isUnderWay = duty !== 'publish' && duty !== 'done';
  const raters = isUnderWay ? tallyByCoach(windows).filter(({ asked }) => asked > 0) : [];
  return (
    <>
      <Row
        icon={headings[duty].icon}
        title={title}
        caption={dotted(teamName, statusOf(job, now))}
        onPress={() => router.push(isRound ? `/round/${id}` : `/evaluation/${id}`)}
      />
      {raters.length > 0 && (
        <HStack wrap gap="xs" style={styles.raters}>
          {raters.map(({ coachId, submitted, asked }) => {
            const name = coachId === userId ? 'You' : coachName(rows, coachId);
            const done = submitted >= asked;
            const single = done ? 'submitted' : 'not submitted';
            return (
              <Badge
                key={coachId}
                tone={done ? 'success' : 'neutral'}
                label={`${name} ${isRound ? `${submitted}/${asked}` : `· ${single}`}`}
              />
            );
          })}
        </HStack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ raters: { paddingBottom: space.ms } });
