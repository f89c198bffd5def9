import { progressOf } from '@gainline/shared/evaluation/my-score';
import { windowsOfRound } from '@gainline/shared/evaluation/round';
import { submitScores } from '@gainline/shared/evaluation/score-commands';
import { OVERALL } from '@gainline/shared/evaluation/sheet-edits';
import { statusAt } from '@gainline/shared/evaluation/window';
import { dutyOf } from '@gainline/shared/evaluation/workload';
import type { Pillar } from '@gainline/shared/standard/pillar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { BelowTheFold } from '@/components/ui/below-the-fold';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { showToast } from '@/components/ui/toast';
import { useGoBack } from '@/components/ui/use-go-back';
import {
  useFoldComments,
  useFoldOnPause,
  useTypedComments,
} from '@/hooks/evaluation/use-typed-comments';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { haptic } from '@/lib/haptics';
import { CommentField } from './comment-field';
import { EvidenceSheet } from './evidence-sheet';
import { Identity } from './identity';
import { ManagedScreen } from './managed-screen';
import { PillarScoringCard } from './pillar-scoring-card';
import { ScoringBanners } from './scoring-banners';
import { StaffTally } from './staff-tally';
import type { SubjectProps } from './subject';
import { BLIND_PROMISE, CHANGES_UNSUBMITTED, closingTime } from './wording';

const CARDS_IN_VIEW = 4;

/** One coach's scores for one player. Each card watches its own pillar. */
export function ScoringScreen({
  onSubmitted,
  ...subject
}: SubjectProps & { onSubmitted: () => void }): ReactElement {
  const { window, player, pillars } = subject;
  const [insist, setInsist] = useState(false);
  const [studied, setStudied] = useState<Pillar>();
  const cards = pillars.map((pillar) => (
    <PillarScoringCard
      key={pillar.key}
      windowId={window.id}
      pillar={pillar}
      insist={insist}
      onEvidence={setStudied}
    />
  ));
  return (
    <ManagedScreen
      title={player.name}
      windows={[window]}
      pinned={<ScoringStatus {...subject} />}
      bottomBar={
        <ScoringButtons {...subject} onSubmitted={onSubmitted} onRefused={() => setInsist(true)} />
      }
    >
      <ScoringBanners windows={[window]} />
      {cards.slice(0, CARDS_IN_VIEW)}
      <BelowTheFold>
        {cards.slice(CARDS_IN_VIEW)}
        <Card>
          <CommentField windowId={window.id} about={OVERALL} label="Overall comment" />
        </Card>
        <Card title="Staff">
          <StaffTally windows={[window]} />
        </Card>
      </BelowTheFold>
      {studied && (
        <EvidenceSheet window={window} pillar={studied} onClose={() => setStudied(undefined)} />
      )}
    </ManagedScreen>
  );
}

function ScoringStatus({ window, player, pillars }: SubjectProps): ReactElement {
  const rows = useRows();
  const { stage, scored } = progressOf(rows, window, useEngine().userId);
  const now = useWindowClock();
  const isOpen = statusAt(window, now) === 'open';
  const caption = dotted(
    player.archived ? 'Archived' : player.position,
    window.teamName,
    isOpen ? `closes ${closingTime(window.closesAt, now)}` : 'closed',
    `${scored} of ${pillars.length} scored`,
  );
  return (
    <Identity caption={caption}>
      {stage === 'submitted' ? (
        <Badge
          tone="success"
          icon="checkmark"
          label={isOpen ? 'Submitted · you can edit until it closes' : 'Submitted'}
        />
      ) : stage === 'edited' ? (
        <Badge tone="warning" icon="create-outline" label={CHANGES_UNSUBMITTED} />
      ) : (
        <Badge
          icon="eye-off-outline"
          label={isOpen ? BLIND_PROMISE : 'Only you can see these until you submit'}
        />
      )}
    </Identity>
  );
}

function ScoringButtons({
  window,
  onSubmitted,
  onRefused,
}: SubjectProps & Record<'onSubmitted' | 'onRefused', () => void>) {
  const { userId } = useEngine();
  const now = useWindowClock();
  const rows = useRows();
  const record = useRecord();
  const fold = useFoldComments();
  const goBack = useGoBack('/evaluate');
  const typed = useTypedComments(window.id);
  useFoldOnPause(window.id);

  const saveDraft = async () => {
    if (await fold([window.id])) showToast('Draft saved', 'success');
  };
  const submit = async () => {
    if (!(await fold([window.id]))) return;
    if (!(await record(submitScores(window.id)))) return onRefused();
    haptic('success');
    onSubmitted();
  };

  if (typed || progressOf(rows, window, userId).stage !== 'submitted') {
    return (
      <>
        <Button grow variant="quiet" label="Save draft" onPress={saveDraft} />
        <Button grow label="Submit my scores" onPress={submit} />
      </>
    );
  }

  const round = window.roundId ? windowsOfRound(rows, window.roundId) : [];
  const place = round.findIndex(({ id }) => id === window.id);
  const next = [...round.slice(place + 1), ...round].find(
    (each) => dutyOf(rows, each, userId, now) === 'score',
  );
  return (
    <>
      <Button grow variant="quiet" label="Done" onPress={goBack} />
      {next && (
        <Button grow label="Next player" onPress={() => router.replace(`/evaluation/${next.id}`)} />
      )}
    </>
  );
}
