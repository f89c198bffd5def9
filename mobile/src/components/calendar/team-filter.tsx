import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { CheckRow } from '@/components/ui/check-row';
import { Box } from '@/components/ui/primitives';
import { Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useCalendarTeam } from '@/hooks/calendar/use-calendar-team';
import { useMyTeams } from '@/hooks/players/use-my-teams';

const ALL = { id: undefined, name: 'All teams' };

export function TeamFilter(): ReactElement | null {
  const teams = useMyTeams();
  const [team, setTeamId] = useCalendarTeam();
  const [open, setOpen] = useState(false);
  if (teams.length < 2) return null;

  const choose = (id: string | undefined) => {
    setOpen(false);
    setTeamId(id);
  };
  return (
    <>
      <Button
        size="small"
        variant="outline"
        label={(team ?? ALL).name}
        spokenLabel={`Showing ${(team ?? ALL).name}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      <Sheet visible={open} title="Show" onClose={() => setOpen(false)}>
        <Box role="radiogroup" aria-label="Team">
          <Rows>
            {[ALL, ...teams].map(({ id, name }) => (
              <CheckRow
                radio
                key={id ?? name}
                title={name}
                value={id === team?.id}
                onChange={() => choose(id)}
              />
            ))}
          </Rows>
        </Box>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
