import { drillsOf, plannedMinutes } from '@gainline/shared/schedule/plan';
import {
  hasBegun,
  movedOn,
  paused,
  resumed,
  withExtraMinute,
  type Run,
  type RunPlace,
} from '@gainline/shared/schedule/run';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MissingEvent } from '@/components/calendar/missing-event';
import { NoteSheet } from '@/components/notes/note-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { dotted } from '@/components/ui/dotted';
import { Icon } from '@/components/ui/icon';
import { HStack, VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/components/ui/use-go-back';
import { useRun } from '@/hooks/session/use-run';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRow } from '@/hooks/store/use-rows';
import { haptic } from '@/lib/haptics';
import { useScreenAwake } from '@/lib/keep-awake';
import { Countdown } from './countdown';

const control = { grow: true, stacked: true, size: 'large' } as const;

export function RunSheetScreen({ eventId }: { eventId: string }): ReactElement {
  useScreenAwake();
  const goBack = useGoBack(`/event/${eventId}`);
  const event = useRow('events', eventId);
  const session = useRow('sessions', eventId);
  const awaitsSession = useMayArrive() && !session;
  const blocks = session?.blocks ?? [];
  const { place, setRun, goToPrevious } = useRun(eventId, blocks);
  const [restarting, setRestarting] = useState(false);
  const [noting, setNoting] = useState(false);

  if (!event || awaitsSession) return <MissingEvent title="Run sheet" />;
  if (!session || drillsOf(blocks).length === 0) {
    const plan = () => router.replace(`/session/${eventId}`);
    return (
      <Screen
        large
        title="Run sheet"
        right="none"
        bottomBar={<Button grow size="large" label="Plan session" onPress={plan} />}
      >
        <EmptyState
          icon="stopwatch-outline"
          title="No drills yet"
          message="Add a drill to this session, and its countdown appears here."
        />
      </Screen>
    );
  }

  return (
    <Screen
      large
      title={session.title}
      right={{ icon: 'refresh', label: 'Start again', onPress: () => setRestarting(true) }}
      pinned={place && <CurrentDrill place={place} />}
      bottomBar={
        <>
          <Button
            {...control}
            variant="outline"
            icon="play-skip-back"
            label="Previous"
            disabled={!goToPrevious}
            onPress={() => goToPrevious?.()}
          />
          {place ? (
            <Controls place={place} setRun={setRun} />
          ) : (
            <Button {...control} icon="checkmark" label="Done" onPress={goBack} />
          )}
        </>
      }
    >
      {place ? (
        <DrillNotes place={place} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="Session complete"
          message={`You have been through the whole plan of ${plannedMinutes(blocks)} minutes.`}
        />
      )}
      <Button
        size="large"
        variant="outline"
        icon="create-outline"
        label="Note on a player"
        onPress={() => setNoting(true)}
      />
      {noting && <NoteSheet teamId={event.teamId} onClose={() => setNoting(false)} />}
      <ConfirmSheet
        large
        visible={restarting}
        title="Start again?"
        message="The run sheet goes back to the first drill and waits for you to start."
        confirmLabel="Start again"
        onConfirm={() => {
          void setRun(undefined);
          setRestarting(false);
        }}
        onClose={() => setRestarting(false)}
      />
    </Screen>
  );
}

/** How many letters of a drill's name fit at full size. */
const TWO_LINES = 40;

function CurrentDrill({ place }: { place: RunPlace }): ReactElement {
  const { block, drill, number, count } = place;
  return (
    <>
      <VStack gap="xxs" aria-live="polite">
        <Text variant="caption" align="center" numberOfLines={1}>
          {`Drill ${number} of ${count} · ${block.name}`}
        </Text>
        <Text
          variant={drill.name.length > TWO_LINES ? 'title' : 'display'}
          heading={2}
          align="center"
          numberOfLines={3}
        >
          {drill.name}
        </Text>
      </VStack>
      <Countdown key={drill.id} place={place} />
    </>
  );
}

function DrillNotes({ place: { drill, next } }: { place: RunPlace }): ReactElement {
  const points = drill.points.split('\n').filter((point) => point.trim());
  return (
    <>
      <Card title="Coaching points">
        {points.map((point, index) => (
          <HStack key={index}>
            <Icon name="ellipse" size={8} color="brand" />
            <VStack grow>
              <Text variant="strong">{point}</Text>
            </VStack>
          </HStack>
        ))}
        {points.length === 0 && <Text color="secondary">None for this drill.</Text>}
        {drill.equipment ? <Text variant="caption">Equipment: {drill.equipment}</Text> : null}
      </Card>
      <Card title="Up next">
        {next ? (
          <Rows>
            <Row title={next.name} caption={dotted(next.equipment)} value={`${next.minutes} min`} />
          </Rows>
        ) : (
          <Text color="secondary">This is the last drill.</Text>
        )}
      </Card>
    </>
  );
}

interface ControlsProps {
  place: RunPlace;
  setRun: (run: Run) => unknown;
}

function Controls({ place, setRun }: ControlsProps): ReactElement {
  const { run, drill, next } = place;
  const isRunning = run.runningSince !== null;
  const begun = hasBegun(place);
  const change = (after: (now: number) => Run) => () => {
    haptic('select');
    setRun(after(Date.now()));
  };

  return (
    <>
      <Button
        {...control}
        variant={isRunning ? 'outline' : 'primary'}
        icon={isRunning ? 'pause' : 'play'}
        label={isRunning ? 'Pause' : begun ? 'Resume' : 'Start'}
        onPress={change((now) => (isRunning ? paused : resumed)(run, now))}
      />
      <Button
        {...control}
        variant="outline"
        icon="timer-outline"
        label="+1 min"
        spokenLabel="+1 minute"
        onPress={change((now) => withExtraMinute(run, drill, now))}
      />
      <Button
        {...control}
        variant={isRunning ? 'primary' : 'outline'}
        icon={next ? 'play-skip-forward' : 'flag'}
        label={next ? 'Next' : 'Finish'}
        onPress={change((now) => movedOn(place, now))}
      />
    </>
  );
}
