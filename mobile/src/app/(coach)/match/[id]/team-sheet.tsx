import type { ReactElement } from 'react';
import { MatchRoute } from '@/components/match/match-route';
import { TeamSheetEditor } from '@/components/match/team-sheet/team-sheet-editor';

export default function TeamSheetEditorRoute(): ReactElement {
  return <MatchRoute screen={TeamSheetEditor} />;
}
