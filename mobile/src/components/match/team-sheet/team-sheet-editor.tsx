import { startersOf, type SheetPlace } from '@gainline/shared/match/team-sheet';
import { byName } from '@gainline/shared/people/player-search';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { Pills } from '@/components/ui/pills';
import { Row, Rows } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/components/ui/use-go-back';
import type { MatchProps } from '../match-route';
import { CopyLastSheet } from './copy-last-sheet';
import { FormatSheet } from './format-sheet';
import { SelectionLine } from './selection-line';
import { ShirtSheet } from './shirt-sheet';

const views = [
  { value: 'squad', label: 'Squad' },
  { value: 'lineup', label: 'Line-up' },
] as const;

/** Every change is saved as it is made. The squad keeps its order, so rows stay under the thumb. */
export function TeamSheetEditor({ day }: MatchProps): ReactElement {
  const { sheet, format, status } = day.state;
  const goBack = useGoBack(`/match/${day.match.id}`);
  const [view, setView] = useState<'squad' | 'lineup'>(sheet.length > 0 ? 'lineup' : 'squad');
  const [numbering, setNumbering] = useState<SheetPlace>();
  const [formatting, setFormatting] = useState(false);

  const places = new Map(sheet.map((place) => [place.playerId, place]));
  const starters = startersOf(sheet).length;
  const squad = day.players
    .filter((player) => !player.archived || places.has(player.id))
    .sort(byName)
    .map((player) => player.id);
  const lineup = [...sheet]
    .sort((a, b) => Number(b.starts) - Number(a.starts) || a.shirt - b.shirt)
    .map((place) => place.playerId);

  const sectionOf = (playerId: string) => {
    if (view === 'squad') return 'Squad';
    return places.get(playerId)?.starts ? 'Starters' : 'Bench';
  };

  const empty =
    squad.length === 0 ? (
      <EmptyState
        icon="people-outline"
        title="No players yet"
        message={`Add players to ${day.team.name}, then pick them here. Scoring works without them.`}
        action={{ label: 'Go to Players', onPress: () => router.dismissTo('/players') }}
      />
    ) : (
      <EmptyState
        icon="shirt-outline"
        title="Nobody picked yet"
        action={{ label: 'Pick from the squad', onPress: () => setView('squad') }}
      />
    );

  return (
    <Screen
      title="Team sheet"
      body="list"
      onBack={goBack}
      pinned={
        <>
          <Text
            variant="label"
            align="center"
            color={starters > format.playersASide ? 'danger' : 'secondary'}
            aria-live="polite"
          >
            {starters} of {format.playersASide} starting · {sheet.length - starters} on the bench
          </Text>
          <Pills label="Team sheet" options={views} value={view} onChange={setView} />
        </>
      }
      bottomBar={<Button grow label="Done" onPress={goBack} />}
    >
      <CardList
        items={view === 'squad' ? squad : lineup}
        keyOf={(playerId) => playerId}
        sectionOf={sectionOf}
        empty={empty}
        header={
          <>
            {status !== 'scheduled' && (
              <Banner message="This is who started the match. Record a change during play as a sub." />
            )}
            <Card>
              <Rows>
                <Row
                  icon="options-outline"
                  title="Match format"
                  caption={`${format.playersASide} a side · ${format.halfMinutes} min halves · ${format.sinBinMinutes} min sin bin`}
                  onPress={() => setFormatting(true)}
                />
              </Rows>
              <CopyLastSheet day={day} onCopied={() => setView('lineup')} />
            </Card>
          </>
        }
        renderItem={(playerId) => (
          <SelectionLine
            day={day}
            playerId={playerId}
            place={places.get(playerId)}
            onNumber={setNumbering}
          />
        )}
      />
      {numbering && (
        <ShirtSheet day={day} place={numbering} onClose={() => setNumbering(undefined)} />
      )}
      {formatting && <FormatSheet day={day} onClose={() => setFormatting(false)} />}
    </Screen>
  );
}
