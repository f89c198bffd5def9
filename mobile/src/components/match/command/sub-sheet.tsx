import { cardAgainstSub } from '@gainline/shared/match/countdowns';
import { recordSubs } from '@gainline/shared/match/live-commands';
import { subReasons, type Sub, type SubReason } from '@gainline/shared/match/substitution';
import { reasonNames } from '@gainline/shared/match/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useMatchNow } from '@/hooks/match/use-match-now';
import { useTap } from '@/hooks/match/use-tap';
import { openMatchPage } from '../match-links';
import { playerName, shirtLabel } from '../play-words';
import type { PanelProps } from './panel';
import { ShirtGrid, type Shirt } from './shirt-grid';
import { shirtsOf } from './shirts';

const tool = { stacked: true, grow: true, size: 'large' } as const;

/** Tap everyone who comes off, then who replaces each. The last replacement records them all. */
export function SubSheet({ day, onClose }: PanelProps): ReactElement {
  const { match, state } = day;
  const tap = useTap();
  const now = useMatchNow(state.clock);
  const [subs, setSubs] = useState<Sub[]>([]);
  const [questioned, setQuestioned] = useState<Sub[]>();
  const { lineup, bench } = shirtsOf(day, now);

  if (state.sheet.length === 0) {
    const pickTeam = () => {
      onClose();
      openMatchPage(match.id, 'team-sheet');
    };
    return (
      <Sheet large title="Sub" onClose={onClose}>
        <Text color="secondary">A sub needs players on the team sheet.</Text>
        <Button size="large" icon="shirt-outline" label="Open the team sheet" onPress={pickTeam} />
      </Sheet>
    );
  }

  const cardIn = (all: Sub[]) =>
    all.flatMap(
      (sub) =>
        (sub.playerOnId && sub.playerOffId && cardAgainstSub(state, sub.playerOffId, now)) || [],
    )[0];
  const save = (all: Sub[]) =>
    tap(recordSubs(match.id, all), () => {
      onClose();
      const news = all.flatMap(({ playerOffId, reason }) =>
        playerOffId && reason === 'head' ? `${playerName(day, playerOffId)} is stood down.` : [],
      );
      if (news.length > 0) showToast(`${news.join(' ')} Their profile has the dates.`, 'warning');
    });
  const finish = (all: Sub[]) => (cardIn(all) ? setQuestioned(all) : save(all));

  const card = questioned && cardIn(questioned);
  if (questioned && card?.playerId) {
    return (
      <ConfirmSheet
        large
        title={`Replace ${shirtLabel(day, card.playerId)}?`}
        message={`They ${card.sendsOff ? 'were sent off' : 'are in the sin bin'}, so the side should be playing short. Only the front-row law and some competitions allow a replacement.`}
        confirmLabel="Replace"
        onConfirm={() => save(questioned)}
        onClose={() => setQuestioned(undefined)}
      />
    );
  }

  const waiting = subs.find((sub) => !sub.playerOnId);
  const last = subs[subs.length - 1];
  const change = (which: Sub, fields: Sub) =>
    subs.map((sub) => (sub === which ? { ...sub, ...fields } : sub));
  const subOf = (id: string) => subs.find((sub) => sub.playerOffId === id || sub.playerOnId === id);

  const takeOff = (playerOffId: string) => {
    const own = subOf(playerOffId);
    setSubs(own ? subs.filter((sub) => sub !== own) : [...subs, { playerOffId }]);
  };
  const bringOn = (playerOnId: string) => {
    const own = subOf(playerOnId);
    if (own) return setSubs(change(own, { playerOnId: undefined }));
    if (waiting) {
      const all = change(waiting, { playerOnId });
      return all.every((sub) => sub.playerOnId) ? finish(all) : setSubs(all);
    }
    if (lineup.length < state.format.playersASide) return finish([...subs, { playerOnId }]);
    showToast(
      `${shirtLabel(day, playerOnId)} is not in the lineup. Tap the player coming off first.`,
      'warning',
    );
  };
  const giveReason = (reason: SubReason) =>
    last && setSubs(change(last, { reason: last.reason === reason ? undefined : reason }));

  const marked = (shirt: Shirt): Shirt => {
    const own = subOf(shirt.playerId);
    if (!own?.playerOffId) return shirt;
    const isOff = own.playerOffId === shirt.playerId;
    const note = isOff
      ? own.reason && reasonNames[own.reason]
      : `for ${shirtLabel(day, own.playerOffId)}`;
    return { ...shirt, chosen: true, note: note ?? shirt.note };
  };

  const title = waiting?.playerOffId
    ? `Who replaces ${shirtLabel(day, waiting.playerOffId)}?`
    : 'Who comes off?';
  return (
    <Sheet
      large
      title={title}
      onClose={onClose}
      footer={
        <>
          {subReasons.map((reason) => (
            <Button
              {...tool}
              key={reason}
              variant={last?.reason === reason ? 'danger' : 'outline'}
              label={reason === 'head' ? 'Head' : reasonNames[reason]}
              disabled={!last}
              onPress={() => giveReason(reason)}
            />
          ))}
          <Button
            {...tool}
            variant="quiet"
            label={last && !waiting ? 'Save' : 'Nobody on'}
            disabled={!last}
            onPress={() => finish(subs)}
          />
        </>
      }
    >
      <ShirtGrid day={day} title="In the lineup" shirts={lineup.map(marked)} onPick={takeOff} />
      <ShirtGrid day={day} title="On the bench" shirts={bench.map(marked)} onPick={bringOn} />
    </Sheet>
  );
}
