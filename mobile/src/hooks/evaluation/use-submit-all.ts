import { counted } from '@gainline/shared/agenda/when';
import { progressOf } from '@gainline/shared/evaluation/my-score';
import { idsOf } from '@gainline/shared/evaluation/round';
import { submitComplete } from '@gainline/shared/evaluation/score-commands';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { displayName } from '@gainline/shared/people/squad';
import { overlongComment } from '@gainline/sync/typed-comments';
import { router } from 'expo-router';
import { showToast } from '@/components/ui/toast';
import { haptic } from '@/lib/haptics';
import { useEngine } from '../store/use-engine';
import { useRecord } from '../store/use-record';
import { useFoldComments } from './use-typed-comments';

/**
 * Submits every complete sheet. One with a comment that is too long stays behind, and that comment
 * opens. Resolves to whether nothing stayed behind.
 */
export function useSubmitAll(): (windows: readonly EvaluationWindow[]) => Promise<boolean> {
  const engine = useEngine();
  const record = useRecord();
  const fold = useFoldComments();

  return async (windows) => {
    const { rows, userId } = engine;
    const fit = windows.filter(({ id }) => overlongComment(engine, id) === undefined);
    if (!(await fold(idsOf(fit)))) return false;
    const ready = fit.filter((window) => progressOf(rows, window, userId).ready);
    if (ready.length > 0 && !(await record(submitComplete(idsOf(ready))))) return false;

    const news = `Submitted for ${counted(ready.length, 'player')}`;
    const left = windows.find((window) => !fit.includes(window));
    if (!left) {
      haptic('success');
      showToast(news, 'success');
      return true;
    }
    showToast(
      `${news}. Your comment on ${displayName(rows, left.playerId)} is too long.`,
      'warning',
    );
    const params = { id: left.id, comment: overlongComment(engine, left.id) };
    router.navigate({ pathname: '/evaluation/[id]', params });
    return false;
  };
}
