import { counted } from '@gainline/shared/agenda/when';
import { copyFor, copyScoresInto } from '@gainline/shared/evaluation/copy-scores';
import { duplicateOf, hasSeenOthers } from '@gainline/shared/evaluation/duplicates';
import { isScoringDuplicate, owesScore } from '@gainline/shared/evaluation/may-score';
import { idsOf } from '@gainline/shared/evaluation/round';
import { coachName } from '@gainline/shared/evaluation/staff-names';
import {
  isUnderWay,
  mayAskForScores,
  statusAt,
  type EvaluationWindow,
} from '@gainline/shared/evaluation/window';
import { revealScores } from '@gainline/shared/evaluation/window-commands';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useWindowClock } from '@/hooks/evaluation/use-window-rows';
import { useEngine, useFromEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { playerNames } from './wording';

interface Props {
  windows: readonly EvaluationWindow[];
}

/** What a coach should know about these windows before scoring or sealing them. */
export function ScoringBanners({ windows }: Props): ReactElement {
  return (
    <>
      <DuplicateBanner windows={windows} />
      <CopyBanner windows={windows} />
      <BlindBanner windows={windows} />
    </>
  );
}

function DuplicateBanner({ windows }: Props): ReactElement | null {
  const rows = useRows();
  const others = windows.filter(isUnderWay).flatMap((window) => duplicateOf(rows, window) ?? []);
  const [other] = others;
  if (!other) return null;
  const who =
    others.length > 1 ? `${others.length} players are` : `${playerNames(rows, others)} is`;
  const isRound = other.roundId !== null && windows.length > 1;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title="Opened twice"
      message={`${who} also in ${other.roundName ?? 'an evaluation'}, led by ${coachName(rows, other.leadCoachId)}. Score only one. Either lead can cancel theirs under Staff and options.`}
      action={{
        label: 'See it',
        onPress: () =>
          router.replace(isRound ? `/round/${other.roundId}` : `/evaluation/${other.id}`),
      }}
    />
  );
}

function CopyBanner({ windows }: Props): ReactElement | null {
  const record = useRecord();
  const ids = useFromEngine(
    useShallow(({ rows, userId }) => idsOf(windows.filter((it) => copyFor(rows, it, userId)))),
  );
  const replaces = useFromEngine(({ rows, userId }) =>
    windows.some((it) => ids.includes(it.id) && hasSeenOthers(rows, it, userId)),
  );
  if (ids.length === 0) return null;
  const effect = replaces
    ? 'What you submitted there replaces any draft here.'
    : 'Copying keeps any band that you gave here.';
  const copy = async () => {
    if (await record(copyScoresInto(ids)))
      showToast(`Copied for ${counted(ids.length, 'player')}`, 'success');
  };
  return (
    <Banner
      icon="copy-outline"
      message={`You scored ${counted(ids.length, 'player')} in another evaluation. ${effect}`}
      action={{ label: 'Copy here', onPress: copy }}
    />
  );
}

/** Closed windows whose scores are held back, so that this coach's own can still count. */
function BlindBanner({ windows }: Props): ReactElement | null {
  const { userId } = useEngine();
  const now = useWindowClock();
  const record = useRecord();
  const [asking, setAsking] = useState(false);
  const late = useFromEngine(
    useShallow(({ rows }) =>
      windows.filter((it) => statusAt(it, now) === 'closed' && owesScore(rows, it, userId, now)),
    ),
  );
  const twice = useFromEngine(
    useShallow(({ rows }) =>
      windows.filter(
        (it) =>
          statusAt(it, now) === 'closed' &&
          mayAskForScores(it, userId) &&
          isScoringDuplicate(rows, it, userId),
      ),
    ),
  );
  if (late.length + twice.length === 0) return null;

  const withheld = [...new Set([...late, ...twice])].filter((it) => mayAskForScores(it, userId));
  const show = async () => {
    await record(revealScores(idsOf(withheld)));
    setAsking(false);
  };
  return (
    <>
      <Banner
        tone="warning"
        icon="time-outline"
        title={
          late.length === 0
            ? "The staff's scores are held back"
            : late.length < windows.length
              ? `Scoring has closed for ${counted(late.length, 'player')}`
              : 'Scoring has closed'
        }
        message={
          late.length === 0
            ? 'They come once you have submitted in the other evaluation, or it is cancelled.'
            : "You have not seen the others' scores, so yours still count if you submit before the seal. They are marked late."
        }
        action={
          withheld.length > 0 ? { label: 'See theirs', onPress: () => setAsking(true) } : undefined
        }
      />
      <ConfirmSheet
        visible={asking}
        title="See the staff's scores?"
        message={`What you have not submitted for ${counted(withheld.length, 'player')} is kept, but can then no longer count.`}
        confirmLabel="Show scores"
        cancelLabel="Finish mine first"
        onConfirm={show}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
