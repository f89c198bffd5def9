import { sealBefore } from '@gainline/shared/evaluation/evidence';
import type { EvaluationWindow } from '@gainline/shared/evaluation/window';
import { goalsWorkedOn } from '@gainline/shared/progress/goals';
import { changeInWords } from '@gainline/shared/progress/standing';
import type { Pillar } from '@gainline/shared/standard/pillar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';
import { useRows } from '@/hooks/store/use-rows';

interface Props {
  window: EvaluationWindow;
  finals: readonly { pillar: Pillar; band: number | null | undefined }[];
}

/** Each goal that the player had on a pillar, beside what became of that pillar's band. */
export function GoalOutcomes({ window, finals }: Props): ReactElement | null {
  const rows = useRows();
  const last = sealBefore(rows, window);
  const goals = goalsWorkedOn(rows, window.playerId, last?.closedAt).filter(
    ({ createdAt }) => createdAt < window.closesAt,
  );
  const outcomes = finals.flatMap(({ pillar, band }) => {
    const before = last?.finalBands[pillar.key];
    if (!band || !before) return [];
    const own = goals.filter(({ pillarKey }) => pillarKey === pillar.key);
    return own.map((goal) => ({
      goal,
      title: `${pillar.name} ${before} to ${band}`,
      change: band - before,
    }));
  });
  if (outcomes.length === 0) return null;

  return (
    <Card title="Goals since the last evaluation">
      <Rows>
        {outcomes.map(({ goal, title, change }) => (
          <VStack key={goal.id} gap="xs" style={styles.outcome}>
            <HStack wrap>
              <Text variant="strong">{title}</Text>
              <Badge
                tone={change > 0 ? 'success' : change < 0 ? 'warning' : 'neutral'}
                label={changeInWords(change)}
              />
              {goal.status === 'achieved' && <Badge icon="checkmark" label="Achieved" />}
            </HStack>
            <Text color="secondary">{goal.text}</Text>
          </VStack>
        ))}
      </Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ outcome: { paddingVertical: space.ms } });
