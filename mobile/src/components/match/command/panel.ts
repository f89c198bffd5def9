import type { CardType } from '@gainline/shared/match/scoring';
import type { MatchProps } from '../match-route';

/** The sheets that open over Match Command, one at a time. */
export type PanelName =
  | 'sub'
  | 'clock'
  | 'correct'
  | 'repair'
  | 'reset'
  | 'end'
  | 'more'
  | 'link'
  | 'question'
  | 'result'
  | CardType;

export interface PanelProps extends MatchProps {
  onOpen: (panel: PanelName) => void;
  onClose: () => void;
}
