import type { ReactElement } from 'react';
import { MatchRoute } from '@/components/match/match-route';
import { MatchCommand } from '@/components/match/command/match-command';

export default function MatchCommandRoute(): ReactElement {
  return <MatchRoute screen={MatchCommand} />;
}
