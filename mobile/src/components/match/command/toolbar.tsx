import { recordClock } from '@gainline/shared/match/live-commands';
import { periodTitle } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { HStack } from '@/components/ui/layout';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import type { PanelProps } from './panel';

const tool = { stacked: true, grow: true, size: 'large', variant: 'outline' } as const;

/** Starting any period is one tap. Everything else about the clock is on its sheet. */
export function Toolbar({ day, onOpen }: Omit<PanelProps, 'onClose'>): ReactElement {
  const tap = useTap();
  const { status, clock } = day.state;
  const starters = {
    scheduled: { label: 'Start', kind: 'start' },
    halftime: { label: periodTitle(clock.period + 1, clock.periodCount), kind: 'resume' },
  } as const;
  const starter = (status === 'scheduled' || status === 'halftime') && starters[status];
  const clockIcon: IconName = clock.phase === 'paused' ? 'play' : 'pause';
  const over = status === 'finished';
  return (
    <HStack align="stretch">
      {!over && <Button {...tool} icon="swap-vertical" label="Sub" onPress={() => onOpen('sub')} />}
      {starter && (
        <Button
          {...tool}
          variant="primary"
          icon="play"
          label={starter.label}
          onPress={() => tap(recordClock(day.match.id, starter.kind))}
        />
      )}
      {status === 'live' && (
        <Button {...tool} icon={clockIcon} label="Clock" onPress={() => onOpen('clock')} />
      )}
      <Button
        {...tool}
        icon="list"
        label="Timeline"
        onPress={() => openMatchPage(day.match.id, 'timeline')}
      />
      <Button {...tool} icon="ellipsis-horizontal" label="More" onPress={() => onOpen('more')} />
    </HStack>
  );
}
