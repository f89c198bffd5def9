import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/screen';
import { MatchPrompts } from '@/components/welfare/match-prompts';
import { space } from '@/constants/metrics';
import { useNaming } from '@/hooks/match/use-naming';
import { useScreenAwake } from '@/lib/keep-awake';
import type { MatchProps } from '../match-route';
import { QuestionSheet } from '../questions/question-sheet';
import { RepairSheet } from '../repair-sheet';
import { ResultSheet } from '../result-sheet';
import { CardSheet } from './card-sheet';
import { ClockSheet, EndMatchSheet, ResetClockSheet } from './clock-sheet';
import { CorrectClockSheet } from './correct-clock-sheet';
import { FullTimePanel } from './full-time-panel';
import { LatestPlayBar } from './latest-play-bar';
import { LiveLinkSheet } from './live-link-sheet';
import { MoreSheet } from './more-sheet';
import type { PanelName } from './panel';
import { Scoreboard } from './scoreboard';
import { ScorerGrid } from './scorer-grid';
import { ScoringButtons } from './scoring-buttons';
import { SubSheet } from './sub-sheet';
import { Toolbar } from './toolbar';

/** Below this height the gaps close up, so that every button still fits at full size. */
const ROOMY_HEIGHT = 740;

export function MatchCommand({ day }: MatchProps): ReactElement {
  useScreenAwake();
  const { top, bottom } = useSafeAreaInsets();
  const compact = useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
  const [panel, setPanel] = useState<PanelName>();
  const naming = useNaming(day.state);
  const sheet = { day, onOpen: setPanel, onClose: () => setPanel(undefined) };

  return (
    <Screen
      large
      body="list"
      title={`${day.team.name} v ${day.match.opponent}`}
      right={{ icon: 'qr-code-outline', label: 'Share live link', onPress: () => setPanel('link') }}
    >
      <Scoreboard day={day} compact={compact} />
      <ScrollView contentContainerStyle={[styles.controls, compact && styles.compact]}>
        <MatchPrompts touchline day={day} />
        {day.state.status === 'finished' ? (
          !naming && <FullTimePanel day={day} />
        ) : (
          <ScoringButtons day={day} gap={compact ? 'xs' : 'ms'} folded={Boolean(naming)} />
        )}
        <LatestPlayBar day={day} naming={naming} onOpen={setPanel} />
        {naming && <ScorerGrid day={day} entry={naming.entry} />}
        {!(naming && compact) && <Toolbar day={day} onOpen={setPanel} />}
      </ScrollView>

      {panel === 'sub' && <SubSheet {...sheet} />}
      {panel === 'clock' && <ClockSheet {...sheet} />}
      {panel === 'correct' && <CorrectClockSheet {...sheet} />}
      {panel === 'repair' && <RepairSheet {...sheet} />}
      {panel === 'reset' && <ResetClockSheet {...sheet} />}
      {panel === 'question' && <QuestionSheet {...sheet} />}
      {panel === 'result' && <ResultSheet {...sheet} />}
      {panel === 'end' && <EndMatchSheet {...sheet} />}
      {panel === 'more' && <MoreSheet {...sheet} />}
      {panel === 'link' && <LiveLinkSheet {...sheet} />}
      {(panel === 'yellowCard' || panel === 'redCard') && <CardSheet {...sheet} type={panel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, gap: space.ms, paddingHorizontal: space.md, paddingVertical: space.ms },
  compact: { gap: space.xs, paddingVertical: space.sm },
});
