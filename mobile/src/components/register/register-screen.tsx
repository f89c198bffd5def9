import { programDay } from '@gainline/shared/people/player';
import {
  answerFor,
  clearRegister,
  markAllHere,
  markPlayer,
  putBackRegister,
} from '@gainline/shared/register/register-commands';
import {
  answersInWords,
  presenceInWords,
  registerLines,
  type RegisterLine,
} from '@gainline/shared/register/roll-call';
import type { CalendarEvent } from '@gainline/shared/schedule/event';
import { statusOn } from '@gainline/shared/welfare/status';
import { welfareLabels } from '@gainline/shared/welfare/welfare-record';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { slotText } from '@/components/calendar/event-wording';
import { MissingEvent } from '@/components/calendar/missing-event';
import { Shirt } from '@/components/identity/emblems';
import { OnceLoaded } from '@/components/sync/once-loaded';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { dotted } from '@/components/ui/dotted';
import { Pills } from '@/components/ui/pills';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useRecord } from '@/hooks/store/use-record';
import { useRow, useRows } from '@/hooks/store/use-rows';
import { InOrOut } from './in-or-out';

const tabs = [
  { value: 'register', label: 'Register' },
  { value: 'availability', label: 'Availability' },
];

export function RegisterScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const event = useRow('events', id);
  if (!event) return <MissingEvent title="Register" />;
  return <SquadList event={event} asking={tab === 'availability'} />;
}

function SquadList({ event, asking }: { event: CalendarEvent; asking: boolean }): ReactElement {
  const rows = useRows();
  const record = useRecord();
  const register = rows.get('registers', event.id);
  const everyone = registerLines(rows, event);
  const lines = asking ? everyone.filter(({ inSquad }) => inSquad) : everyone;
  const unmarked = lines.filter(({ here }) => here === undefined).length;
  const isBegun = unmarked < lines.length;
  const day = programDay(rows, event.start);

  const clear = async () => {
    if (!register || !(await record(clearRegister(event.id)))) return;
    showToast('Register cleared', 'neutral', () => record(putBackRegister(register)));
  };

  const rowOf = ({ playerId, name, inSquad, here, available }: RegisterLine) => {
    const status = statusOn(rows, playerId, day);
    const caption = dotted(
      status && welfareLabels[status.kind],
      !asking && available === false && 'Said out',
      !inSquad && 'Has left the squad',
    );
    const content = { title: name, caption, leading: <Shirt name={name} /> };
    if (asking) {
      const answer = (value: boolean | null) => record(answerFor(event.id, playerId, value));
      return (
        <Row {...content} action={<InOrOut label={name} value={available} onChange={answer} />} />
      );
    }
    return (
      <Row
        {...content}
        chevron={false}
        trailing={<Presence here={here} />}
        onPress={() => record(markPlayer(event.id, playerId, here === false))}
      />
    );
  };

  return (
    <Screen
      title={event.title}
      body="list"
      pinned={
        <>
          <Text variant="caption" align="center">
            {dotted(rows.get('teams', event.teamId)?.name, slotText(event))}
          </Text>
          <Text variant="title" align="center" aria-live="polite">
            {asking ? answersInWords(lines) : presenceInWords(lines)}
          </Text>
          <Pills
            label="Lists"
            options={tabs}
            value={asking ? 'availability' : 'register'}
            onChange={(tab) => router.setParams({ tab })}
          />
        </>
      }
      bottomBar={
        !asking &&
        unmarked > 0 && (
          <Button
            grow
            icon="checkmark-done"
            label={isBegun ? 'The rest are here' : 'All here'}
            onPress={() => record(markAllHere(event.id))}
          />
        )
      }
    >
      <CardList
        title={asking ? 'Who can come' : 'Tap whoever is absent'}
        items={lines}
        keyOf={({ playerId }) => playerId}
        renderItem={rowOf}
        footer={
          !asking && isBegun && <Button variant="link" label="Clear register" onPress={clear} />
        }
        empty={
          <OnceLoaded>
            <EmptyState
              icon="people-outline"
              title="No players in this team"
              message="Add players, and they appear on every register."
              action={{ label: 'Go to Players', onPress: () => router.navigate('/players') }}
            />
          </OnceLoaded>
        }
      />
    </Screen>
  );
}

function Presence({ here }: Pick<RegisterLine, 'here'>): ReactElement | null {
  if (here === undefined) return null;
  return here ? (
    <Badge tone="success" icon="checkmark" label="Here" />
  ) : (
    <Badge tone="danger" icon="close" label="Absent" />
  );
}
