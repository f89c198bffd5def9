import { WIDE_GAP, type PillarReview, type Review } from '@gainline/shared/evaluation/review';
import { monograms } from '@gainline/shared/evaluation/staff-names';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { dotted } from '@/components/ui/dotted';
import { HStack, VStack } from '@/components/ui/layout';
import { Rows } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { space } from '@/constants/metrics';
import { useEngine } from '@/hooks/store/use-engine';
import { markInWords } from './wording';

interface Props {
  review: Review;
  /** Final bands by pillar, where they may differ from the default. */
  chosen: Readonly<Record<string, number>>;
  /** Heads the last column. */
  outcome: 'Final' | 'Default';
  onOpen?: (pillarKey: string) => void;
}

function remarksOn({ gap, mean, defaultBand }: PillarReview, final: number | null): string[] {
  if (mean === null) return ['Not observed'];
  const remarks = gap >= WIDE_GAP ? [`${gap} bands apart`] : [];
  if (final !== defaultBand) return [...remarks, `Changed from ${defaultBand}`];
  return remarks.length > 0 || mean === defaultBand ? remarks : [`Mean ${mean.toFixed(1)}`];
}

/** The staff's bands side by side, and what comes of them. */
export function StaffTable({ review, chosen, outcome, onOpen }: Props): ReactElement {
  const { userId } = useEngine();
  const { counted, pillars } = review;
  const letters = monograms(counted.map(({ name }) => name));
  const key = counted.flatMap(({ coachId, name }, index) =>
    coachId === userId ? [] : `${letters[index]} ${name}`,
  );

  // A large staff takes the whole width, under the pillar's name, so that it never wraps.
  const isStacked = counted.length > CELLS_BESIDE_NAME;
  const [staff, cell] = isStacked
    ? [styles.wideStaff, styles.wideCell]
    : [styles.staff, styles.cell];

  return (
    <Card>
      <HStack aria-hidden align="flex-end">
        {!isStacked && (
          <VStack grow>
            <Text variant="overline">Pillar</Text>
          </VStack>
        )}
        <View style={staff}>
          {counted.map(({ coachId }, index) => (
            <Text key={coachId} variant="overline" align="center" style={cell}>
              {coachId === userId ? 'You' : letters[index]}
            </Text>
          ))}
        </View>
        <Text variant="overline" align="center" style={styles.final}>
          {outcome}
        </Text>
      </HStack>
      <Rows>
        {pillars.map((line) => {
          const { key: pillarKey, name } = line.pillar;
          const final = chosen[pillarKey] ?? line.defaultBand;
          const isWide = line.gap >= WIDE_GAP;
          const words = (
            <>
              <Text variant="strong">{name}</Text>
              {remarksOn(line, final).map((remark, index) => (
                <Text
                  key={remark}
                  variant="small"
                  color={(isWide && index === 0) || final === null ? 'warning' : 'secondary'}
                >
                  {remark}
                </Text>
              ))}
            </>
          );
          return (
            <VStack key={pillarKey} gap="xxs" style={styles.line}>
              {isStacked && <HStack wrap>{words}</HStack>}
              <HStack>
                {!isStacked && (
                  <VStack grow gap="xxs">
                    {words}
                  </VStack>
                )}
                <View style={staff}>
                  {counted.map(({ coachId, name: coach, sheet }) => {
                    const mark = sheet.pillars[pillarKey];
                    return (
                      <Tile
                        key={coachId}
                        size="xs"
                        tone={isWide ? 'warning' : 'quiet'}
                        value={typeof mark === 'number' ? mark : '–'}
                        spokenLabel={`${name}, ${coach}: ${markInWords(mark)}`}
                        style={cell}
                      />
                    );
                  })}
                </View>
                <Tile
                  tone={final === null ? 'warning' : onOpen ? 'brand' : 'dark'}
                  value={final ?? '?'}
                  spokenLabel={`${name}, ${outcome.toLowerCase()} band: ${final ?? 'not chosen'}`}
                  onPress={onOpen && (() => onOpen(pillarKey))}
                  style={styles.final}
                />
              </HStack>
            </VStack>
          );
        })}
      </Rows>
      {key.length > 0 && <Text variant="small">{dotted(...key)}</Text>}
      {onOpen && <Text variant="small">Tap a final band to see the detail or change it.</Text>}
    </Card>
  );
}

const CELLS_BESIDE_NAME = 3;

const styles = StyleSheet.create({
  line: { paddingVertical: space.xs },
  staff: { flexDirection: 'row', gap: space.xs },
  cell: { minWidth: 32 },
  wideStaff: { flex: 1, flexDirection: 'row', gap: space.xxs },
  wideCell: { flex: 1, minWidth: 0 },
  final: { minWidth: 54 },
});
