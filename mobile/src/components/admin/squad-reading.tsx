import type { SquadPreview } from '@gainline/shared/admin/squad-import';
import { counted } from '@gainline/shared/agenda/when';
import type { RosterColumn, RosterRemark } from '@gainline/shared/people/roster';
import type { ReactElement } from 'react';
import { dateInFull } from '@/components/progress/dates';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { HStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/colors';

const readings: Record<RosterColumn['readAs'], string> = {
  name: 'name',
  firstName: 'first name',
  lastName: 'last name',
  dob: 'date of birth',
  email: 'e-mail',
  position: 'position',
  ignored: 'left out',
};

/** How a squad list was read: its problems, its columns and each player. */
export function SquadReading({ preview }: { preview: SquadPreview }): ReactElement {
  const { problems, notes, columns, players, known } = preview;
  return (
    <>
      <Remarks title="Problems" tone="danger" remarks={problems} />
      <Remarks title="Worth a look" tone="warning" remarks={notes} />
      {columns.length > 0 && (
        <Card title="Columns">
          <HStack wrap>
            {columns.map(({ heading, readAs }, index) => (
              <Badge
                key={index}
                tone={readAs === 'ignored' ? 'neutral' : 'success'}
                label={`${heading || `Column ${index + 1}`}: ${readings[readAs]}`}
              />
            ))}
          </HStack>
        </Card>
      )}
      {players.length > 0 && (
        <Card title={counted(players.length, 'player')}>
          {known.length > 0 && (
            <Text variant="caption">Those already in the program are left as they are.</Text>
          )}
          <Rows>
            {players.map(({ row, name, dob, email, position }) => {
              const held = known.find((each) => each.row === row);
              const place = held && `${held.archived ? 'Archived in' : 'In'} ${held.teamName}`;
              return (
                <Row
                  key={row}
                  title={name}
                  caption={dotted(dateInFull(dob), position, email)}
                  trailing={<Badge label={place ?? 'New'} tone={place ? 'neutral' : 'success'} />}
                />
              );
            })}
          </Rows>
        </Card>
      )}
    </>
  );
}

function Remarks(props: { title: string; tone: Tone; remarks: RosterRemark[] }) {
  if (props.remarks.length === 0) return null;
  return (
    <Card title={props.title}>
      {props.remarks.map(({ row, message }, index) => (
        <Banner
          key={index}
          tone={props.tone}
          message={row === null ? message : `Row ${row}: ${message}`}
        />
      ))}
    </Card>
  );
}
