import { counted } from '@gainline/shared/agenda/when';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { moveBack } from '@gainline/shared/schedule/event-commands';
import { minutesIn, dayOf } from '@gainline/shared/schedule/local-time';
import { plannedMinutes } from '@gainline/shared/schedule/plan';
import { clearPlans, copyPlan, unplannedAfter } from '@gainline/shared/schedule/reuse';
import type { Plan } from '@gainline/shared/schedule/session';
import { useState, type ReactElement } from 'react';
import { hoursText } from '@/components/calendar/event-wording';
import { MissingEvent } from '@/components/calendar/missing-event';
import { OffBanner } from '@/components/calendar/off-banner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DateField } from '@/components/ui/date-field';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useRun } from '@/hooks/session/use-run';
import { useSessionDraft } from '@/hooks/session/use-session-draft';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRecord } from '@/hooks/store/use-record';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { CopyFromSheet, CopyToSheet } from './copy-sheets';
import { EquipmentCard, WeakestPillarCard } from './plan-advice';
import { PlanEditor } from './plan-editor';
import { SlotTotal } from './slot-total';

const TITLE = 'Session builder';

export function BuilderScreen({ eventId }: { eventId: string }): ReactElement {
  const event = useRow('events', eventId);
  const session = useRow('sessions', eventId);
  // A draft begun on a blank plan would replace the saved one.
  const awaitsSession = useMayArrive() && !session;
  if (event?.type !== 'training' || awaitsSession) return <MissingEvent title={TITLE} />;
  return <Builder event={event} />;
}

function Builder({ event }: { event: CalendarEvent }): ReactElement {
  const record = useRecord();
  const rows = useRows();
  const draft = useSessionDraft(event);
  const run = useRun(event.id, draft.blocks);
  const [sheet, setSheet] = useState<'discard' | 'copyFrom' | 'copyTo'>();
  const [replacing, setReplacing] = useState<{ afterSave: () => void }>();
  const planned = plannedMinutes(draft.blocks);
  const stored = rows.get('sessions', event.id);
  const isSaved = stored !== undefined && !draft.unsaved;
  const hasLater = unplannedAfter(rows, event).length > 0;
  const close = () => setSheet(undefined);
  const askToDiscard = () => setSheet('discard');

  const save = async (afterSave: () => void) => {
    setReplacing(undefined);
    if (await draft.save()) afterSave();
  };
  const saveThen = (afterSave: () => void) =>
    draft.overtaken ? setReplacing({ afterSave }) : save(afterSave);

  const saySaved = () =>
    draft.day === dayOf(event.start)
      ? showToast('Session saved', 'success')
      : showToast('Session saved, and moved', 'success', () => record(moveBack([event])));

  const copyFrom = (plan: Plan) => {
    const { title, blocks } = draft;
    const undo = draft.unsaved ? () => draft.change({ title, blocks }) : draft.discard;
    draft.change(plan);
    close();
    showToast('Session copied', 'success', undo);
  };
  const copyTo = async (trainings: CalendarEvent[]) => {
    close();
    if (!(await record(copyPlan(event, draft, trainings)))) return;
    showToast(`Copied to ${counted(trainings.length, 'training')}`, 'success', () =>
      record(clearPlans(trainings)),
    );
  };

  return (
    <Screen
      title={TITLE}
      body="list"
      right={
        draft.unsaved
          ? { icon: 'arrow-undo-outline', label: 'Discard changes', onPress: askToDiscard }
          : 'none'
      }
      pinned={
        <>
          <SlotTotal planned={planned} slot={minutesIn(event)} />
          <OffBanner event={event} />
          {draft.overtaken && (
            <Banner
              tone="warning"
              message="This session was changed on another device."
              action={{ label: 'Use theirs', onPress: askToDiscard }}
            />
          )}
        </>
      }
      bottomBar={
        <>
          <Button
            grow
            variant={isSaved ? 'quiet' : 'primary'}
            icon={isSaved ? 'checkmark' : undefined}
            label={isSaved ? 'Saved' : 'Save session'}
            disabled={isSaved}
            onPress={() => saveThen(saySaved)}
          />
          <Button
            grow
            variant={isSaved ? 'primary' : 'quiet'}
            label={run.openLabel}
            disabled={planned === 0}
            onPress={() => saveThen(run.open)}
          />
        </>
      }
    >
      <PlanEditor
        blocks={draft.blocks}
        onChange={(blocks) => draft.change({ blocks })}
        header={
          <Card>
            <TextField
              label="Title"
              value={draft.title}
              error={draft.errors.title}
              onChange={(title) => draft.change({ title })}
            />
            <DateField
              label="Date"
              hint={`${hoursText(event)}. A new date moves the training.`}
              value={draft.day}
              error={draft.errors.day}
              onChange={(day) => draft.change({ day })}
            />
          </Card>
        }
      >
        <Button
          variant="outline"
          icon="copy-outline"
          label="Copy a previous session"
          onPress={() => setSheet('copyFrom')}
        />
        {planned > 0 && hasLater && (
          <Button
            variant="outline"
            icon="repeat"
            label="Use for later trainings"
            onPress={() => saveThen(() => setSheet('copyTo'))}
          />
        )}
        <WeakestPillarCard
          teamId={event.teamId}
          blocks={draft.blocks}
          onChange={(blocks) => draft.change({ blocks })}
        />
        <EquipmentCard blocks={draft.blocks} />
      </PlanEditor>
      {sheet === 'copyFrom' && <CopyFromSheet event={event} onChoose={copyFrom} onClose={close} />}
      {sheet === 'copyTo' && <CopyToSheet event={event} onChoose={copyTo} onClose={close} />}
      {replacing && (
        <ConfirmSheet
          danger
          title="Replace the other version?"
          message={`${rows.get('users', stored?.updatedBy ?? '')?.name ?? 'A coach'} saved this session on another device after you began. Saving yours replaces it.`}
          confirmLabel="Replace it"
          cancelLabel="Not now"
          onConfirm={() => save(replacing.afterSave)}
          onClose={() => setReplacing(undefined)}
        />
      )}
      <ConfirmSheet
        danger
        visible={sheet === 'discard'}
        title="Discard your changes?"
        message="The session goes back to how it was last saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => {
          draft.discard();
          close();
        }}
        onClose={close}
      />
    </Screen>
  );
}
