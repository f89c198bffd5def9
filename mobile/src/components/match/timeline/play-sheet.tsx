import { canNamePlayer } from '@gainline/shared/match/action';
import { awaitsConversion } from '@gainline/shared/match/countdowns';
import { playerLines } from '@gainline/shared/match/player-lines';
import { entriesByTap } from '@gainline/shared/match/timeline';
import {
  addConversion,
  canCountBoth,
  countBoth,
  countOnce,
  namePlayer,
  redoPlay,
  undoPlay,
} from '@gainline/shared/match/timeline-commands';
import { faultReasons } from '@gainline/shared/match/wording';
import type { Command } from '@gainline/shared/protocol/command';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { HStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTap } from '@/hooks/match/use-tap';
import { ShirtGrid } from '../command/shirt-grid';
import type { MatchProps } from '../match-route';
import { playerLabel, playTime, playTitle } from '../play-words';
import { provenance } from './provenance';
import { UndoClockSheet } from './undo-clock-sheet';

interface Props extends MatchProps {
  actionId: string;
  onClose: () => void;
}

/** Everything that can be put right about one line of the timeline. */
export function PlaySheet({ day, actionId, onClose }: Props): ReactElement | null {
  const { match, state } = day;
  const tap = useTap();
  const [undoingClock, setUndoingClock] = useState(false);
  const entry = entriesByTap(state.timeline).get(actionId);
  if (!entry) return null;
  if (undoingClock) return <UndoClockSheet day={day} entry={entry} onClose={onClose} />;

  const { action, fault, playerId } = entry;
  const run = (command: Command) => tap(command, onClose);
  const offer = (label: string, command: Command) => (
    <Button size="small" variant="quiet" label={label} onPress={() => run(command)} />
  );
  const canKick = state.format.kicks && awaitsConversion(entry);
  const shirts = playerLines(state, 0).map((line) => ({
    ...line,
    chosen: line.playerId === playerId,
  }));
  const undo = () =>
    action.type === 'clock' && !fault ? setUndoingClock(true) : run(undoPlay(match.id, actionId));

  return (
    <Sheet
      title={playTitle(day, entry, playerLabel)}
      onClose={onClose}
      footer={
        fault === 'undone' ? (
          <Button
            grow
            icon="refresh"
            label="Redo"
            onPress={() => run(redoPlay(match.id, actionId))}
          />
        ) : (
          <Button grow variant="outline" icon="arrow-undo" label="Undo" onPress={undo} />
        )
      }
    >
      {fault && <Banner tone="warning" message={`Does not count. ${faultReasons[fault]}`} />}
      <Text variant="caption">{`${playTime(entry)} · ${provenance(day, entry)}`}</Text>
      <HStack wrap>
        {canKick && offer('Add conversion', addConversion(match.id, actionId))}
        {canKick &&
          action.side === 'us' &&
          offer('Conversion missed', addConversion(match.id, actionId, { missed: true }))}
        {canCountBoth(entry) && offer('Count both', countBoth(match.id, actionId))}
        {state.doubts.some(({ later }) => later === entry) &&
          offer('Same as the one before', countOnce(match.id, actionId))}
        {playerId && !fault && offer('Remove the name', namePlayer(match.id, actionId))}
      </HStack>
      {canNamePlayer(action) && fault !== 'undone' && (
        <ShirtGrid
          day={day}
          title="Who was it?"
          shirts={shirts}
          onPick={(id) => run(namePlayer(match.id, actionId, id))}
        />
      )}
    </Sheet>
  );
}
