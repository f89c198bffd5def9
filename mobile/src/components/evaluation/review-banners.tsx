import { isScoringDuplicate, mayScore } from '@gainline/shared/evaluation/may-score';
import type { Review } from '@gainline/shared/evaluation/review';
import { coachName, namesInWords } from '@gainline/shared/evaluation/staff-names';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { useSealWasRefused } from '@/hooks/evaluation/use-seal-choices';
import { useEngine } from '@/hooks/store/use-engine';
import { useRows } from '@/hooks/store/use-rows';

/** What stands between a closed window and its seal. */
export function ReviewBanners({
  window,
  review,
  onScore,
}: {
  window: EvaluationWindow;
  review: Review;
  onScore: () => void;
}): ReactElement {
  const { userId } = useEngine();
  const rows = useRows();
  const isBlind = mayScore(rows, window, userId);
  const wasRefused = useSealWasRefused(window.id);
  const { awaitedIds, unsubmittedIds } = review;
  const leads = window.leadCoachId === userId;
  const mayRead = leads || window.submittedBy.includes(userId);

  return (
    <>
      {leads && wasRefused && (
        <Banner
          tone="warning"
          title="Take a second look"
          message="Your seal was not accepted. Your overrides and summary are kept: check them against these scores and seal again."
        />
      )}
      {!leads && (
        <Banner
          icon="lock-open-outline"
          title={`Waiting for ${coachName(rows, window.leadCoachId)} to seal`}
          message={
            mayRead
              ? 'Scoring has closed. The lead may change a default.'
              : 'Scoring has closed. Only the lead and the coaches who submitted see the scores.'
          }
        />
      )}
      {mayRead && awaitedIds.length > 0 && !isScoringDuplicate(rows, window, userId) && (
        <Banner
          tone="warning"
          icon="cloud-download-outline"
          title={`Scores from ${namesInWords(rows, awaitedIds, userId)} are not on this device yet`}
          message="They arrive at the next sync. Until then the defaults leave them out, and it cannot be sealed."
        />
      )}
      {isBlind && (
        <Banner
          icon="eye-off-outline"
          message="You have not seen anyone else's scores, so yours still count until the seal."
          action={{
            label: window.submittedBy.includes(userId) ? 'Correct' : 'Score',
            onPress: onScore,
          }}
        />
      )}
      {window.submittedBy.length === 0 ? (
        <Banner
          tone="warning"
          title="Nobody submitted a score"
          message="The staff can still submit until the seal. Otherwise the lead can cancel this under Staff and options."
        />
      ) : (
        unsubmittedIds.length > 0 && (
          <Banner
            icon="person-outline"
            message={`Not submitted by ${namesInWords(rows, unsubmittedIds, userId)}.`}
          />
        )
      )}
    </>
  );
}
