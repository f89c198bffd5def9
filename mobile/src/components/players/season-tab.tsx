import { counted } from '@gainline/shared/agenda/when';
import type { PlayerLine } from '@gainline/shared/match/player-lines';
import type { Player } from '@gainline/shared/people/player';
import { teamNameIn } from '@gainline/shared/season/season';
import { columns } from '@gainline/shared/season/team-season';
import { playerSeason } from '@gainline/shared/season/totals';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ResultRow } from '@/components/season/result-row';
import { useSeasonPicker } from '@/components/season/season-picker';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { Box } from '@/components/ui/primitives';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { WelfareCard } from '@/components/welfare/welfare-card';
import { space } from '@/constants/metrics';
import { useMayArrive } from '@/hooks/store/use-may-arrive';
import { useRows } from '@/hooks/store/use-rows';

function partOf(line: PlayerLine | undefined): string {
  if (!line?.appeared) return 'did not play';
  return dotted(`${line.minutes} min`, line.points > 0 && counted(line.points, 'point'));
}

export function SeasonTab({ player }: { player: Player }): ReactElement {
  const rows = useRows();
  const mayArrive = useMayArrive();
  const [season, picker] = useSeasonPicker();
  const { matches, totals } = playerSeason(rows, player.id, season);
  const { attended, of } = totals.attendance;

  return (
    <>
      <WelfareCard playerId={player.id} />
      {picker}
      <Card title={season.name}>
        <Box style={styles.figures}>
          {columns.map(({ name, show }) => (
            <Box
              key={name}
              accessible
              role="img"
              aria-label={`${name} ${show(totals)}`}
              style={styles.figure}
            >
              <Text variant="numeral">{show(totals)}</Text>
              <Text variant="small">{name}</Text>
            </Box>
          ))}
        </Box>
        {of > 0 && (
          <Text variant="caption">{`Here for ${attended} of ${counted(of, 'register')}.`}</Text>
        )}
        {mayArrive && <Text variant="caption">Earlier matches are still loading.</Text>}
      </Card>
      {matches.length > 0 && (
        <Card title="Matches">
          <Rows>
            {matches.map((match) => (
              <ResultRow
                key={match.event.id}
                match={match}
                detail={dotted(
                  teamNameIn(rows, season, match.event.teamId),
                  partOf(match.lines.find(({ playerId }) => playerId === player.id)),
                )}
              />
            ))}
          </Rows>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.ms },
  figure: { minWidth: '33.3%' },
});
