import { isMatchAtHand } from '@gainline/shared/match/at-hand';
import type { Engine } from '@gainline/sync/engine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EngineContext, useFromEngine } from '@/hooks/store/use-engine';
import { useSyncStatus } from '@/hooks/store/use-sync-status';
import { useSession } from '@/lib/session';

const changes = (count: number): string => `${count} unsent change${count === 1 ? '' : 's'}`;

/** Tells a coach why they must sign in again, and what has become of their work. */
export function EndedSignIn(): ReactElement | null {
  const { device, lapsedEngine } = useSession();
  if (lapsedEngine) {
    return (
      <EngineContext value={lapsedEngine}>
        <Lapsed />
      </EngineContext>
    );
  }
  if (!device?.removed) return null;
  const { unsent } = device.removed;
  const lost = unsent > 0 ? `, with ${changes(unsent)}` : '';
  return (
    <Banner
      tone="warning"
      title="Your account was removed"
      message={`The program's data has been deleted from this device${lost}. Ask your admin if this is a mistake.`}
    />
  );
}

function nearestMatchAtHand(engine: Engine): string | undefined {
  const [{ rows }, now] = [engine, engine.now()];
  const distance = (id: string): number => Math.abs((rows.get('events', id)?.start ?? 0) - now);
  const unsent = engine.waiting().at(-1)?.entries[0].payload.matchId;
  const ids = rows.all('matches').flatMap(({ id }) => (isMatchAtHand(rows, id, now) ? id : []));
  return ids.find((id) => id === unsent) ?? ids.sort((a, b) => distance(a) - distance(b))[0];
}

function Lapsed(): ReactElement {
  const pending = useSyncStatus((status) => status.pending);
  const matchId = useFromEngine(nearestMatchAtHand);
  const work =
    pending > 0
      ? `This device keeps your ${changes(pending)} until you sign in again.`
      : 'Sign in again to carry on.';
  return (
    <>
      <Banner tone="warning" message={`Your sign-in has ended. ${work}`} />
      {matchId && (
        <Button
          variant="link"
          label="Record the match first"
          onPress={() => router.replace(`/match/${matchId}`)}
        />
      )}
    </>
  );
}
