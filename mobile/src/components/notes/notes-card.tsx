import { observationsOf } from '@gainline/shared/evaluation/evidence';
import { setObservationRemoved } from '@gainline/shared/evaluation/observation-commands';
import type { Player } from '@gainline/shared/people/player';
import { currentStandard } from '@gainline/shared/standard/standard';
import { useState, type ReactElement } from 'react';
import { dateInBrief } from '@/components/progress/dates';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useToday } from '@/hooks/players/use-today';
import { useEngine } from '@/hooks/store/use-engine';
import { useRecord } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { NoteSheet } from './note-sheet';

const NOTES_AT_FIRST = 3;

/** The reader's own notes on a player. */
export function NotesCard({ player }: { player: Player }): ReactElement {
  const rows = useRows();
  const today = useToday();
  const record = useRecord();
  const notes = observationsOf(rows, player.id, useEngine().userId);
  const [adding, setAdding] = useState(false);
  const [shown, setShown] = useState(NOTES_AT_FIRST);
  const pillars = currentStandard(rows)?.pillars ?? [];

  const remove = async (id: string) => {
    if (!(await record(setObservationRemoved(id, true)))) return;
    showToast('Note removed', 'neutral', () => record(setObservationRemoved(id, false)));
  };
  return (
    <Card
      title="Your notes"
      action={{ label: 'Add note', icon: 'add', onPress: () => setAdding(true) }}
    >
      {notes.length === 0 ? (
        <Text variant="caption">Note what you see, and it will be to hand when you score.</Text>
      ) : (
        <Rows>
          {notes.slice(0, shown).map(({ id, text, pillarKey, createdAt }) => (
            <Row
              key={id}
              title={text}
              caption={dotted(
                pillars.find(({ key }) => key === pillarKey)?.name,
                dateInBrief(createdAt, today),
              )}
              action={
                <IconButton
                  icon="trash-outline"
                  label={`Remove note: ${text}`}
                  onPress={() => remove(id)}
                />
              }
            />
          ))}
        </Rows>
      )}
      {notes.length > shown && (
        <Button
          size="small"
          variant="link"
          label="Show earlier notes"
          onPress={() => setShown(shown + 20)}
        />
      )}
      {adding && <NoteSheet player={player} onClose={() => setAdding(false)} />}
    </Card>
  );
}
