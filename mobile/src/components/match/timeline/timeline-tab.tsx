import { periodTitle } from '@gainline/shared/match/wording';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { HStack } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { MatchProps } from '../match-route';
import { RepairSheet } from '../repair-sheet';
import { AddMissedSheet } from './add-missed-sheet';
import { PlayLine } from './play-line';
import { PlaySheet } from './play-sheet';

const tool = { grow: true, size: 'small', variant: 'outline' } as const;

export function TimelineTab({ day }: MatchProps): ReactElement {
  const { timeline, periods, format } = day.state;
  const [form, setForm] = useState<'add' | 'repair'>();
  const [openId, setOpenId] = useState<string>();
  const sheet = { day, onClose: () => setForm(undefined) };
  return (
    <>
      <CardList
        items={[...timeline].reverse()}
        keyOf={(entry) => entry.action.id}
        sectionOf={(entry) => (periods.length > 0 ? periodTitle(entry.period, format.periods) : '')}
        renderItem={(entry) => (
          <PlayLine day={day} entry={entry} onPress={() => setOpenId(entry.action.id)} />
        )}
        header={
          periods.length > 0 && (
            <>
              <HStack align="stretch">
                <Button
                  {...tool}
                  icon="add"
                  label="Add what was missed"
                  onPress={() => setForm('add')}
                />
                <Button {...tool} label="Fix a period" onPress={() => setForm('repair')} />
              </HStack>
              <Text variant="caption" align="center">
                Tap a line to change or undo it.
              </Text>
            </>
          )
        }
        empty={
          <EmptyState
            icon="list"
            title="Nothing recorded yet"
            message="Scores, subs and cards from every coach’s phone appear here."
          />
        }
      />
      {form === 'add' && <AddMissedSheet {...sheet} />}
      {form === 'repair' && <RepairSheet {...sheet} />}
      {openId && <PlaySheet day={day} actionId={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
