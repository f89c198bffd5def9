import { playerName } from '@gainline/shared/people/squad';
import { breachesIn, dayPlayed } from '@gainline/shared/welfare/selection';
import { statusOn } from '@gainline/shared/welfare/status';
import { welfareLabels, type WelfareRecord } from '@gainline/shared/welfare/welfare-record';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Banner } from '@/components/ui/banner';
import type { MatchDay } from '@/hooks/match/use-match-day';
import { useToday } from '@/hooks/players/use-today';
import { useNote } from '@/hooks/store/use-note';
import { NewRecordSheet } from './new-record-sheet';
import { RecordSheet } from './record-sheet';
import { welfareTones } from './status-badge';

const dismissedSchema = z.array(z.string());

interface Props {
  day: MatchDay;
  /** On Match Command: touchline size, and only for whoever is on the pitch. */
  touchline?: boolean;
}

/** Warns of a stood-down player in the side, says who was hurt, and asks what follows a red card. */
export function MatchPrompts({ day: { rows, match, state }, touchline }: Props): ReactElement {
  const today = useToday();
  const [dismissed = [], dismiss] = useNote(`no-suspension/${match.id}`, dismissedSchema);
  const [reviewed, review] = useState<WelfareRecord>();
  const [suspended, suspend] = useState<string>();
  const matchDay = dayPlayed(rows, match.id);
  const isOver = state.status === 'finished';

  // Undoing a head injury's sub puts the player back on, and leaves the stand-down to be withdrawn.
  const onPitch = (isOver ? [] : state.lineup).flatMap((playerId) => {
    const status = statusOn(rows, playerId, matchDay > today ? matchDay : today);
    return status?.kind === 'stoodDown' ? status : [];
  });
  const picked = touchline
    ? []
    : state.sheet.flatMap((it) => breachesIn(rows, match.id, it.playerId));
  const warned = [...new Set([...onPitch, ...picked])];
  const hurt = (touchline ? [] : state.injuries).flatMap(({ playerId }) => {
    const status = statusOn(rows, playerId, today);
    return status?.startedOn === matchDay && !warned.includes(status) ? status : [];
  });
  // During play this would push the buttons off a small screen, and it can wait.
  const unsettled = (touchline && !isOver ? [] : state.sentOff).filter(
    (playerId) =>
      rows.get('players', playerId) &&
      !dismissed.includes(playerId) &&
      !rows
        .where('welfareRecords', 'playerId', playerId)
        .some(({ kind, startedOn }) => kind === 'suspended' && startedOn >= matchDay),
  );

  return (
    <>
      {warned.map((record) => (
        <Banner
          key={record.id}
          large={touchline}
          tone="danger"
          message={`${playerName(rows, record.playerId)} ${isOver ? 'was picked while stood down' : 'is stood down and must not play'}.`}
          action={{ label: 'Review', onPress: () => review(record) }}
        />
      ))}
      {[...new Set(hurt)].map((record) => (
        <Banner
          key={record.id}
          tone={welfareTones[record.kind]}
          message={`${playerName(rows, record.playerId)} is ${welfareLabels[record.kind].toLowerCase()}.`}
          action={{ label: 'Review', onPress: () => review(record) }}
        />
      ))}
      {unsettled.map((playerId) => (
        <Banner
          key={playerId}
          large={touchline}
          tone="warning"
          message={`${playerName(rows, playerId)} was sent off.`}
          action={{ label: 'Suspend', onPress: () => suspend(playerId) }}
          onDismiss={() => dismiss([...dismissed, playerId])}
        />
      ))}
      {reviewed && <RecordSheet record={reviewed} onClose={() => review(undefined)} />}
      {suspended && (
        <NewRecordSheet
          playerId={suspended}
          kind="suspended"
          startedOn={matchDay < today ? matchDay : today}
          onClose={() => suspend(undefined)}
        />
      )}
    </>
  );
}
