import type { FitnessTest } from '@gainline/shared/fitness/fitness-test';
import { notationOf, tidy } from '@gainline/shared/fitness/notation';
import { enterResult } from '@gainline/shared/fitness/test-commands';
import { resultsAround } from '@gainline/shared/fitness/test-series';
import type { Player } from '@gainline/shared/people/player';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { dateInBrief } from '@/components/progress/dates';
import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/layout';
import { Box } from '@/components/ui/primitives';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { StatusBadge } from '@/components/welfare/status-badge';
import { space } from '@/constants/metrics';
import { showNotSaved, useSave } from '@/hooks/store/use-record';
import { useRows } from '@/hooks/store/use-rows';
import { Change } from './series-card';

interface Props {
  players: readonly Player[];
  test: FitnessTest;
  date: string;
}

/** A field for each player. Every row stays drawn, so that Next always has somewhere to go. */
export function ResultList({ players, test, date }: Props): ReactElement {
  const rows = useRows();
  const inputs = useRef<(TextInput | null)[]>([]);
  const isDone = players.map(({ id }) => Boolean(resultsAround(rows, id, test, date).current));
  const [firstToDo] = useState(isDone.indexOf(false));
  return (
    <Card title={`${isDone.filter(Boolean).length} of ${players.length} entered`}>
      <Text variant="caption">{`Type ${notationOf(test).hint}. Each is saved as you move on.`}</Text>
      <Rows>
        {players.map((player, index) => (
          <ResultRow
            key={player.id}
            player={player}
            test={test}
            date={date}
            autoFocus={index === firstToDo}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            onNext={() => {
              const next = inputs.current[index + 1];
              if (next) next.focus();
              else inputs.current[index]?.blur();
            }}
          />
        ))}
      </Rows>
    </Card>
  );
}

interface RowProps extends Omit<Props, 'players'> {
  player: Player;
  autoFocus: boolean;
  onNext: () => void;
  ref: Ref<TextInput>;
}

function ResultRow({ player, test, date, onNext, ...input }: RowProps): ReactElement {
  const save = useSave();
  const { current, previous } = resultsAround(useRows(), player.id, test, date);
  const { read, write, show, hint } = notationOf(test);
  const [typed, setTyped] = useState<string>();
  const [opened, setOpened] = useState(current);
  const [wasLeft, setWasLeft] = useState(false);
  const value = typed?.trim() ? read(typed.trim()) : null;
  const isWrong = value === undefined;

  const commit = async () => {
    setWasLeft(true);
    if (typed === undefined || value === undefined) return;
    await save(enterResult(player.id, test, date, value, opened)).then(
      () => setTyped((latest) => (latest === typed ? undefined : latest)),
      showNotSaved,
    );
  };

  // Going back, or on to another test, need not take the focus from the field first.
  const onLeave = useEffectEvent(() => {
    if (isWrong) showToast(`“${typed}” for ${player.name} was not saved. Enter ${hint}.`, 'danger');
    else void commit();
  });
  useEffect(() => () => onLeave(), []);

  return (
    <VStack gap="xs" style={styles.row}>
      <HStack>
        <VStack grow gap="xxs">
          <Text variant="strong">{player.name}</Text>
          <Text variant="caption">
            {previous
              ? `${show(previous.value)} on ${dateInBrief(previous.date, date)}`
              : 'No earlier result'}
          </Text>
          {current && previous && <Change test={test} by={tidy(current.value - previous.value)} />}
          <StatusBadge playerId={player.id} day={date} />
        </VStack>
        <Box style={styles.field}>
          <TextField
            {...input}
            bare
            label={`${test.name}, ${player.name}`}
            kind="decimal"
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            error={wasLeft && isWrong ? `Enter ${hint}.` : undefined}
            value={typed ?? (current ? write(current.value) : '')}
            onChange={(text) => {
              if (typed === undefined) setOpened(current);
              setTyped(text);
              setWasLeft(false);
            }}
            onBlur={commit}
            onSubmitEditing={() => (isWrong ? setWasLeft(true) : onNext())}
          />
        </Box>
      </HStack>
      {wasLeft && isWrong && (
        <Text role="alert" variant="label" color="danger" align="right">
          {`Not saved. Enter ${hint}.`}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm }, field: { width: 104 } });
