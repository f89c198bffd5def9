import { counted } from '@gainline/shared/agenda/when';
import { playerName } from '@gainline/shared/notifications/subject';
import { pillarAverage } from '@gainline/shared/progress/record';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { Pills } from '@/components/ui/pills';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useEvaluationRows, useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useUnsentSeals } from '@/hooks/progress/use-unsent-seals';
import { useEngine } from '@/hooks/store/use-engine';
import { AgreementCards } from './agreement-cards';
import { Identity } from './identity';
import { ManagedScreen } from './managed-screen';
import { PublishSheet } from './publish-sheet';
import { roundEntries, type RoundEntry } from './round-entries';
import { SealSheet, type Seen } from './seal-sheet';
import { StaffTally } from './staff-tally';
import type { RoundProps } from './subject';
import { SubmitAllButton } from './submit-all-button';
import { closingTime } from './wording';

const views = [
  { value: 'players', label: 'Players' },
  { value: 'agreement', label: 'Staff agreement' },
] as const;

export function RoundByPlayer(round: RoundProps): ReactElement {
  const { title, windows, scorable, pillars, onSwitch } = round;
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useEvaluationRows();
  const unsent = useUnsentSeals();
  const [view, setView] = useState<'players' | 'agreement'>('players');
  const [sealing, setSealing] = useState<Seen[]>();
  const [publishing, setPublishing] = useState(false);

  const entries = roundEntries(rows, windows, userId, now);
  const within = (name: RoundEntry['section']) => entries.filter(({ section }) => section === name);
  const [open] = within('Open');
  const agreed = entries.flatMap(({ window, basedOn }) => (basedOn ? { window, basedOn } : []));
  const publishable = within('Sealed').flatMap(({ window }) =>
    window.leadCoachId === userId ? window : [],
  );
  const sealed = within('Sealed').length + within('Published').length;
  const caption = dotted(
    rows.get('teams', rows.get('players', windows[0]?.playerId ?? '')?.teamId ?? '')?.name,
    counted(windows.length, 'player'),
    open ? `closes ${closingTime(open.window.closesAt, now)}` : `closed · ${sealed} sealed`,
  );
  const showsAgreement = !open && view === 'agreement';

  const scoringButtons = (
    <>
      <Button grow variant="quiet" label="By pillar" onPress={onSwitch} />
      <SubmitAllButton windows={scorable} />
    </>
  );
  const leadButtons = agreed.length + publishable.length > 0 && (
    <>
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
    </>
  );

  return (
    <ManagedScreen
      title={title}
      windows={windows}
      body={showsAgreement ? 'scroll' : 'list'}
      pinned={
        <>
          <Identity caption={caption} />
          {!open && <Pills label="Round" options={views} value={view} onChange={setView} />}
        </>
      }
      bottomBar={scorable.length > 0 ? scoringButtons : !showsAgreement && leadButtons}
    >
      {showsAgreement ? (
        <AgreementCards windows={windows} pillars={pillars} />
      ) : (
        <CardList
          items={entries}
          keyOf={({ window }) => window.id}
          sectionOf={({ section }) => `${section} · ${within(section).length}`}
          footer={
            <Card title="Staff">
              <StaffTally windows={windows} />
            </Card>
          }
          renderItem={({ window, caption: status, warns, submitted }) => {
            const seal = rows.get('seals', window.id);
            const isPending = unsent.includes(window.id);
            return (
              <Row
                title={playerName(rows, window.playerId)}
                caption={isPending ? 'Seal pending' : status}
                captionColor={warns || isPending ? 'warning' : undefined}
                value={seal && pillarAverage(seal).toFixed(1)}
                trailing={submitted && <Icon name="checkmark-circle" size={22} color="brand" />}
                onPress={() => router.push(`/evaluation/${window.id}`)}
              />
            );
          }}
        />
      )}
      {sealing && (
        <SealSheet seen={sealing} onClose={() => setSealing(undefined)}>
          <Text>
            The staff are within one band on every pillar. Each takes its default bands, with any
            override or summary that you entered.
          </Text>
          <Text variant="caption">
            {sealing.map(({ window }) => playerName(rows, window.playerId)).join(', ')}
          </Text>
        </SealSheet>
      )}
      {publishing && <PublishSheet windows={publishable} onClose={() => setPublishing(false)} />}
    </ManagedScreen>
  );
}
