import type { AdminPlayer } from '@gainline/shared/admin/program-overview';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { downloadPlayerRecord, useErasePlayer } from '@/api/admin';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useAttempt, useForm } from '@/components/ui/use-form';

interface Props {
  player: AdminPlayer;
  onClose: () => void;
}

export function PlayerDataSheet({ player, onClose }: Props): ReactElement {
  const [erasing, setErasing] = useState(false);
  const download = useAttempt();
  if (erasing) return <EraseSheet player={player} onClose={onClose} />;
  return (
    <Sheet title={player.name} onClose={onClose}>
      {download.error && <Banner tone="danger" message={download.error} />}
      <Rows>
        <Row
          icon="download-outline"
          title="Download their data"
          caption="Everything that the program holds on this player, as one file"
          onPress={download.submit(() => downloadPlayerRecord(player))}
        />
        <Row
          icon="trash-outline"
          iconColor="danger"
          title="Erase player"
          caption="For good, with their evaluations"
          onPress={() => setErasing(true)}
        />
      </Rows>
    </Sheet>
  );
}

function EraseSheet({ player: { id, name }, onClose }: Props): ReactElement {
  const erasePlayer = useErasePlayer();
  const isConfirmation = (typed: string) => typed.trim().toLowerCase() === 'erase';
  const schema = z.object({ typed: z.string().refine(isConfirmation, 'Type the word ERASE.') });
  const form = useForm(schema, { typed: '' });
  const submit = form.submit(async () => {
    await erasePlayer(id);
    showToast(`${name} was erased`, 'success');
    onClose();
  });
  return (
    <ConfirmSheet
      danger
      title={`Erase ${name}?`}
      message="Their details, sealed evaluations, goals and test results are deleted here, and from every phone at its next sync. This cannot be undone. To keep their history, have a coach archive them instead."
      confirmLabel="Erase for good"
      busy={form.busy}
      onConfirm={submit}
      error={form.error}
      onClose={onClose}
    >
      <TextField label="Type ERASE to confirm" autoCorrect={false} {...form.field('typed')} />
    </ConfirmSheet>
  );
}
