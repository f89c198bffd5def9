import type { RowReader } from '@gainline/shared/protocol/rows';
import { earliestDates } from '@gainline/shared/welfare/stand-down';
import { recordsInForce } from '@gainline/shared/welfare/status';
import { welfareLabels, type WelfareRecord } from '@gainline/shared/welfare/welfare-record';
import { useState, type ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Row, Rows } from '@/components/ui/row';
import { useToday } from '@/hooks/players/use-today';
import { useRows } from '@/hooks/store/use-rows';
import { NewRecordSheet } from './new-record-sheet';
import { RecordSheet } from './record-sheet';
import { StatusBanner } from './status-banner';

function endingOf(rows: RowReader, record: WelfareRecord): string {
  const { withdrawnBy, clearedOn, clearedBy, until } = record;
  if (withdrawnBy) return `Withdrawn by ${rows.get('users', withdrawnBy)?.name ?? 'a coach'}`;
  if (clearedOn) return `Cleared ${dateInFull(clearedOn)}${clearedBy ? ` by ${clearedBy}` : ''}`;
  return until ? `Ended ${dateInFull(until)}` : '';
}

/** A player's status, and every entry that has been made. */
export function WelfareCard({ playerId }: { playerId: string }): ReactElement {
  const rows = useRows();
  const inForce = recordsInForce(rows, playerId, useToday());
  const [open, setOpen] = useState<WelfareRecord | 'new'>();
  const close = () => setOpen(undefined);
  const past = rows
    .where('welfareRecords', 'playerId', playerId)
    .filter((record) => !inForce.includes(record))
    .sort((a, b) => b.startedOn.localeCompare(a.startedOn));

  return (
    <Card
      title="Welfare"
      action={{ label: 'Set status', icon: 'add', onPress: () => setOpen('new') }}
    >
      {inForce.length === 0 && <Badge tone="success" icon="checkmark" label="Available" />}
      {inForce.map((record) => (
        <StatusBanner
          key={record.id}
          record={record}
          earliest={earliestDates(rows, record.startedOn)}
          action={{ label: 'Update', onPress: () => setOpen(record) }}
        />
      ))}
      {past.length > 0 && (
        <Rows>
          {past.map((record) => (
            <Row
              key={record.id}
              title={`${welfareLabels[record.kind]}, ${dateInFull(record.startedOn)}`}
              caption={endingOf(rows, record)}
              onPress={() => setOpen(record)}
            />
          ))}
        </Rows>
      )}
      {open === 'new' && <NewRecordSheet playerId={playerId} onClose={close} />}
      {open && open !== 'new' && <RecordSheet record={open} onClose={close} />}
    </Card>
  );
}
