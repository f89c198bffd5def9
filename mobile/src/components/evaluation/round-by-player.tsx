import { counted } from '@gainline/shared/agenda/when';
import { owesScore } from '@gainline/shared/evaluation/may-score';
import { nextDeadline } from '@gainline/shared/evaluation/round';
import { isSealed, statusAt } from '@gainline/shared/evaluation/window';
import { displayName } from '@gainline/shared/people/squad';
import { pillarAverage } from '@gainline/shared/progress/record';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Pills } from '@/components/ui/pills';
import { Row } from '@/components/ui/row';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';
import { AgreementCards } from './agreement-cards';
import { Identity } from './identity';
import { except, LeftOut } from './left-out';
import { ManagedScreen } from './managed-screen';
import { PublishSheet } from './publish-sheet';
import { RoundDeadlines } from './round-deadlines';
import { roundEntries, type RoundEntry } from './round-entries';
import { RoundSealSheet } from './round-seal-sheet';
import { RoundTasks } from './round-tasks';
import { ScoringBanners } from './scoring-banners';
import type { Seen } from './seal-sheet';
import { StaffTally } from './staff-tally';
import type { RoundProps } from './subject';
import { SubmitAllButton } from './submit-all-button';
import { closingTime } from './wording';

const views = [
  { value: 'players', label: 'Players' },
  { value: 'agreement', label: 'Staff agreement' },
] as const;

export function RoundByPlayer(round: RoundProps): ReactElement {
  const { title, windows, cancelled, scorable, pillars, onSwitch } = round;
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useRows();
  const [view, setView] = useState<'players' | 'agreement'>('players');
  const [sealing, setSealing] = useState<Seen[]>();
  const [publishing, setPublishing] = useState(false);

  const entries = roundEntries(rows, [...windows, ...cancelled], userId, now);
  const within = (name: RoundEntry['section']) => entries.filter(({ section }) => section === name);
  const deadline = nextDeadline(windows, now);
  const closed = windows.filter((window) => statusAt(window, now) !== 'open');
  const agreed = entries.flatMap(({ window, basedOn }) => (basedOn ? { window, basedOn } : []));
  const publishable = windows.filter(
    ({ status, leadCoachId }) => status === 'sealed' && leadCoachId === userId,
  );
  const caption = dotted(
    windows[0]?.teamName,
    counted(windows.length, 'player'),
    deadline ? `closes ${closingTime(deadline, now)}` : 'closed',
    closed.length > 0 && `${windows.filter(isSealed).length} sealed`,
  );
  const showsAgreement = closed.length > 0 && view === 'agreement';
  const leads = agreed.length + publishable.length > 0;
  const scores = scorable.some((window) => !leads || owesScore(rows, window, userId, now));

  const buttons = (scores || leads) && (
    <VStack grow>
      {scores && (
        <HStack>
          <Button grow variant="quiet" label="By pillar" onPress={onSwitch} />
          <SubmitAllButton windows={scorable} />
        </HStack>
      )}
      {leads && (
        <HStack>
          {publishable.length > 0 && (
            <Button
              grow
              variant={agreed.length > 0 ? 'quiet' : 'primary'}
              label={`Publish ${publishable.length}`}
              onPress={() => setPublishing(true)}
            />
          )}
          {agreed.length > 0 && (
            <Button
              grow
              icon="lock-closed"
              label={`Seal ${agreed.length} agreed`}
              onPress={() => setSealing(agreed)}
            />
          )}
        </HStack>
      )}
    </VStack>
  );

  return (
    <ManagedScreen
      title={title}
      windows={windows}
      body={showsAgreement ? 'scroll' : 'list'}
      pinned={
        windows.length > 0 && (
          <>
            <Identity caption={caption} />
            {closed.length > 0 && (
              <Pills label="Round" options={views} value={view} onChange={setView} />
            )}
          </>
        )
      }
      bottomBar={!showsAgreement && buttons}
    >
      {showsAgreement ? (
        <>
          <LeftOut windows={except(windows, closed)} why={() => 'Still open'} />
          <AgreementCards windows={closed} pillars={pillars} />
        </>
      ) : (
        <CardList
          items={entries}
          keyOf={({ window }) => window.id}
          sectionOf={({ section }) => `${section} · ${within(section).length}`}
          header={
            windows.length === 0 ? (
              <Banner
                icon="close-circle-outline"
                title="This round was cancelled"
                message="Nothing went on a player's record. Any scores of yours can still be read."
              />
            ) : (
              <>
                {deadline && windows.some(({ closesAt }) => closesAt !== deadline) && (
                  <RoundDeadlines windows={windows} />
                )}
                <ScoringBanners windows={windows} />
                <RoundTasks windows={windows} />
              </>
            )
          }
          footer={
            windows.length > 0 && (
              <Card title="Staff">
                <StaffTally windows={windows} />
              </Card>
            )
          }
          renderItem={(entry) => <PlayerLine {...entry} />}
        />
      )}
      {sealing && (
        <RoundSealSheet seen={sealing} entries={entries} onClose={() => setSealing(undefined)} />
      )}
      {publishing && (
        <PublishSheet windows={publishable} onClose={() => setPublishing(false)}>
          <LeftOut
            windows={except(windows, publishable).filter(({ status }) => status !== 'published')}
            why={(window) => (isSealed(window) ? 'Led by a colleague' : 'Not sealed yet')}
          />
        </PublishSheet>
      )}
    </ManagedScreen>
  );
}

function PlayerLine({ window, caption, warns, submitted }: RoundEntry): ReactElement {
  const rows = useRows();
  const seal = rows.get('seals', window.id);
  const isPending = useUnsentSeals().includes(window.id);
  const isArchived = rows.get('players', window.playerId)?.archived;
  return (
    <Row
      title={displayName(rows, window.playerId)}
      caption={dotted(isArchived && 'Archived', isPending ? 'Seal pending' : caption)}
      captionColor={warns || isPending ? 'warning' : undefined}
      value={seal && pillarAverage(seal).toFixed(1)}
      trailing={submitted && <Icon name="checkmark-circle" size={22} color="brand" />}
      onPress={() => router.push(`/evaluation/${window.id}`)}
    />
  );
}
