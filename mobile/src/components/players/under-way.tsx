import type { Player } from '@gainline/shared/people/player';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { submittedCount } from '@/components/evaluation/wording';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { useUnsealedWindows } from '@/hooks/players/use-unsealed-windows';

/** The player's unsealed evaluations and, unless one is open, the way to a new one. */
export function UnderWay({ player }: { player: Player }): ReactElement {
  const windows = useUnsealedWindows(player.id);
  return (
    <>
      {windows.length > 0 && (
        <Card title="Under way">
          <Rows>
            {windows.map((window) => {
              const { id, status, roundName, closesAt } = window;
              const open = status === 'open';
              const stage = open ? `Closes ${format(closesAt, 'd MMM, HH:mm')}` : 'Not sealed yet';
              return (
                <Row
                  key={id}
                  icon={open ? 'clipboard-outline' : 'lock-open-outline'}
                  title={roundName ?? (open ? 'Open evaluation' : 'Closed evaluation')}
                  caption={`${stage} · ${submittedCount(window)}`}
                  onPress={() => router.push(`/evaluation/${id}`)}
                />
              );
            })}
          </Rows>
        </Card>
      )}
      {!player.archived && !windows.some(({ status }) => status === 'open') && (
        <Button
          label="New evaluation"
          onPress={() => router.push(`/evaluation/new?playerId=${player.id}`)}
        />
      )}
    </>
  );
}
