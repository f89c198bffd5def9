import type { ReactElement } from 'react';
import { MatchRoute } from '@/components/match/match-route';
import { MatchTimeline } from '@/components/match/summary/match-summary';

export default function MatchTimelineRoute(): ReactElement {
  return <MatchRoute screen={MatchTimeline} />;
}
