import type { ReactElement } from 'react';
import { MatchRoute } from '@/components/match/match-route';
import { MatchSummary } from '@/components/match/summary/match-summary';

export default function MatchSummaryRoute(): ReactElement {
  return <MatchRoute screen={MatchSummary} />;
}
