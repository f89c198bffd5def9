import type { ProgramOverview } from '@gainline/shared/admin/program-overview';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { VStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { AccountSheet } from './account-sheet';
import { LinkSheet, type IssuedLink } from './link-sheet';
import { NewAccountSheet } from './new-account-sheet';

export function AccountsTab({ program }: { program: ProgramOverview }): ReactElement {
  const [open, setOpen] = useState<string>();
  const [issued, setIssued] = useState<IssuedLink>();
  const account = program.accounts.find(({ id }) => id === open);
  const onClose = () => setOpen(undefined);
  const onLink = (link: IssuedLink) => {
    onClose();
    setIssued(link);
  };
  const teamsOf = (id: string): string =>
    program.teams.flatMap((team) => (team.coachIds.includes(id) ? team.name : [])).join(', ');

  return (
    <Card
      title="Coaches and admins"
      action={{ label: 'Issue account', icon: 'add', onPress: () => setOpen('new') }}
    >
      <Rows>
        {program.accounts.map(({ id, name, email, role, hasPassword }) => (
          <Row
            key={id}
            title={name}
            caption={`${email}\n${teamsOf(id) || 'No team'}`}
            trailing={
              <VStack gap="xs" align="flex-end">
                {role === 'admin' && <Badge label="Admin" />}
                {!hasPassword && <Badge tone="warning" label="Link unused" />}
              </VStack>
            }
            onPress={() => setOpen(id)}
          />
        ))}
      </Rows>
      {open === 'new' && (
        <NewAccountSheet teams={program.teams} onLink={onLink} onClose={onClose} />
      )}
      {account && <AccountSheet account={account} onLink={onLink} onClose={onClose} />}
      {issued && <LinkSheet {...issued} onClose={() => setIssued(undefined)} />}
    </Card>
  );
}
