import type { AdminTeam, ProgramOverview } from '@gainline/shared/admin/program-overview';
import { counted } from '@gainline/shared/agenda/when';
import { day } from '@gainline/shared/protocol/fields';
import {
  afterMoves,
  nextAgeGrade,
  seasonNamesSchema,
  staying,
  type TeamMove,
} from '@gainline/shared/season/new-season';
import { seasonsOf, type Season } from '@gainline/shared/season/season';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStartSeason } from '@/api/admin';
import { Shield } from '@/components/identity/emblems';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ToggleRow } from '@/components/ui/check-row';
import { choicesOf } from '@/components/ui/choice';
import { ChoiceField } from '@/components/ui/choice-field';
import { DateField } from '@/components/ui/date-field';
import { dotted } from '@/components/ui/dotted';
import { HStack } from '@/components/ui/layout';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/components/ui/use-form';
import { useToday } from '@/hooks/players/use-today';
import { useRows } from '@/hooks/store/use-rows';
import { newId } from '@/lib/ids';
import { AdminPage } from './admin-page';

const TITLE = 'New season';
const NOWHERE = 'nowhere';

const formSchema = seasonNamesSchema.extend({ startsOn: day });

export function NewSeasonScreen(): ReactElement {
  const [latest] = seasonsOf(useRows());
  // The form starts again if another admin gets there first.
  return (
    <AdminPage title={TITLE}>
      {(program) => <NewSeasonForm key={latest.id} program={program} latest={latest} />}
    </AdminPage>
  );
}

function NewSeasonForm({
  program,
  latest,
}: {
  program: ProgramOverview;
  latest: Season;
}): ReactElement {
  const start = useStartSeason();
  const today = useToday();
  const [id] = useState(newId);
  const follows = latest.id || null;
  const [chosen, setChosen] = useState<Record<string, TeamMove>>({});
  const [previewing, setPreviewing] = useState(false);
  const endingName = follows ? latest.name : '';
  const form = useForm(formSchema, { name: '', endingName, startsOn: today });

  const teams = program.teams.filter(({ archived }) => !archived);
  const moveOf = (team: AdminTeam): TeamMove =>
    chosen[team.id] ?? { ...staying(team.id), playersTo: (nextAgeGrade(team, teams) ?? team).id };
  const moves = teams.map(moveOf);
  const after = afterMoves(program, moves);

  const confirm = async () => {
    const { startsOn, ...names } = formSchema.parse(form.values);
    await start({ ...names, id, follows, moves, startsAt: parseISO(startsOn).getTime() });
    showToast(`${names.name} has started`, 'success');
    router.dismissTo('/admin?tab=teams');
  };

  const preview = form.submit(() => {
    if (after.problem) throw new Error(after.problem);
    setPreviewing(true);
  });

  return (
    <Screen
      title={TITLE}
      pinned={form.error ? <Banner tone="danger" message={form.error} /> : undefined}
      bottomBar={<Button grow label="Preview" onPress={preview} />}
    >
      <Card title="Seasons">
        <HStack align="flex-start">
          <TextField grow label="Ending" placeholder="2026/27" {...form.field('endingName')} />
          <TextField grow label="Starting" placeholder="2027/28" {...form.field('name')} />
        </HStack>
        <DateField
          label="First day"
          hint="Totals start again from this day."
          max={today}
          {...form.field('startsOn')}
        />
      </Card>
      {teams.map((team) => (
        <MoveCard
          key={team.id}
          team={team}
          teams={teams}
          move={moveOf(team)}
          onChange={(move) => setChosen({ ...chosen, [team.id]: move })}
        />
      ))}
      {previewing && (
        <ActionSheet
          title={`Start ${form.values.name}?`}
          message="Everything below happens at once, or nothing does."
          confirmLabel="Start season"
          onConfirm={confirm}
          onClose={() => setPreviewing(false)}
        >
          <Preview before={program} after={{ ...program, ...after }} moves={moves} />
        </ActionSheet>
      )}
    </Screen>
  );
}

interface MoveProps {
  team: AdminTeam;
  teams: AdminTeam[];
  move: TeamMove;
  onChange: (move: TeamMove) => void;
}

function MoveCard({ team, teams, move, onChange }: MoveProps): ReactElement {
  const field = (name: 'playersTo' | 'coachesTo', nowhere: string) => ({
    options: [
      { value: team.id, label: 'Stay' },
      ...choicesOf(teams.filter(({ id }) => id !== team.id)),
      { value: NOWHERE, label: nowhere },
    ],
    value: move[name] ?? NOWHERE,
    onChange: (to: string) => onChange({ ...move, [name]: to === NOWHERE ? null : to }),
  });
  return (
    <Card title={team.name} role="group" aria-label={team.name}>
      <HStack align="flex-start">
        <ChoiceField grow label="Players go to" {...field('playersTo', 'The archive')} />
        <ChoiceField grow label="Coaches go to" {...field('coachesTo', 'No team')} />
      </HStack>
      <ToggleRow
        title="Archive this team"
        value={move.archive}
        onChange={(archive) => onChange({ ...move, archive })}
      />
    </Card>
  );
}

interface PreviewProps {
  before: ProgramOverview;
  after: ProgramOverview;
  moves: TeamMove[];
}

function Preview({ before, after, moves }: PreviewProps): ReactElement {
  const activeIn = ({ players }: ProgramOverview, id?: string) =>
    players.filter(({ teamId, archived }) => !archived && teamId === (id ?? teamId)).length;
  const secondTeams = ({ players }: ProgramOverview) => players.flatMap((it) => it.alsoPlaysFor);
  const leaving = activeIn(before) - activeIn(after);
  const unpaired = secondTeams(before).length - secondTeams(after).length;

  const rowOf = ({ id, name, coachIds, archived }: AdminTeam) => {
    const coaches = after.accounts.flatMap((each) => (coachIds.includes(each.id) ? each.name : []));
    const sources = before.teams.filter(
      (team) =>
        moves.some(({ teamId, playersTo }) => teamId === team.id && playersTo === id) &&
        activeIn(before, team.id) > 0,
    );
    const from = sources.some((team) => team.id !== id)
      ? ` from ${sources.map((it) => it.name).join(' and ')}`
      : '';
    const squad = dotted(
      `${counted(activeIn(after, id), 'player')}${from}`,
      coaches.join(', ') || 'no coach',
    );
    return (
      <Row
        key={id}
        leading={<Shield name={name} />}
        title={name}
        caption={archived ? 'Archived' : squad}
        captionColor={!archived && coaches.length === 0 ? 'warning' : undefined}
      />
    );
  };

  return (
    <>
      <Rows>{after.teams.filter(({ id }) => moves.some((it) => it.teamId === id)).map(rowOf)}</Rows>
      {leaving > 0 && <Text>{`${counted(leaving, 'player')} will be archived.`}</Text>}
      {unpaired > 0 && (
        <Text>{`“Also plays for” ends in ${counted(unpaired, 'case')}, as those squads move on.`}</Text>
      )}
    </>
  );
}
