import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import type { Player } from '@gainline/shared/people/player';
import type { Pillar } from '@gainline/shared/standard/pillar';

/** What every screen about one evaluation is given. */
export interface SubjectProps {
  window: EvaluationWindow;
  player: Player;
  /** In the words of the Standard that the window opened on. */
  pillars: readonly Pillar[];
}

/** What both views of a round are given. */
export interface RoundProps {
  title: string;
  windows: readonly EvaluationWindow[];
  cancelled: readonly EvaluationWindow[];
  /** The windows that are open to this coach, or still wait for their scores. */
  scorable: readonly EvaluationWindow[];
  pillars: readonly Pillar[];
  /** Goes from scoring by pillar to the list of players, or back. */
  onSwitch: () => void;
}
