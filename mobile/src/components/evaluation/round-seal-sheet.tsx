import { idsOf } from '@gainline/shared/evaluation/round';
import { COMMENT_LIMIT } from '@gainline/shared/evaluation/score-sheet';
import { isUnderWay, type EvaluationWindow } from '@gainline/shared/evaluation/window';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useSummaries } from '@/hooks/evaluation/use-seal-choices';
import { useRows } from '@/hooks/store/use-rows';
import { except, LeftOut } from './left-out';
import type { RoundEntry } from './round-entries';
import { SealSheet, type Seen } from './seal-sheet';
import { playerNames } from './wording';

interface Props {
  seen: readonly Seen[];
  entries: readonly RoundEntry[];
  onClose: () => void;
}

const windowsIn = (some: readonly { window: EvaluationWindow }[]): EvaluationWindow[] =>
  some.map(({ window }) => window);

/** Seals the players on whom the staff agree, and says what is missing first. */
export function RoundSealSheet({ seen, entries, onClose }: Props): ReactElement {
  const rows = useRows();
  const summaries = useSummaries(idsOf(windowsIn(seen)));
  const fit = seen.filter((_, index) => (summaries[index] ?? '').trim().length <= COMMENT_LIMIT);
  const blank = windowsIn(seen.filter((_, index) => !summaries[index]?.trim()));
  const why = ({ id }: EvaluationWindow): string => {
    const section = entries.find(({ window }) => window.id === id)?.section ?? '';
    return seen.some(({ window }) => window.id === id) ? 'Summary too long' : section;
  };
  const write = () => {
    onClose();
    router.push(`/round/${seen[0]?.window.roundId}/summaries`);
  };

  return (
    <SealSheet seen={fit} onClose={onClose}>
      {blank.length > 0 && (
        <Banner
          tone="warning"
          icon="create-outline"
          title={`No summary for ${blank.length} of ${seen.length}`}
          message={`${blank.length < seen.length ? `${playerNames(rows, blank)}. ` : ''}It cannot be added after the seal.`}
          action={{ label: 'Write', onPress: write }}
        />
      )}
      <LeftOut windows={except(windowsIn(entries).filter(isUnderWay), windowsIn(fit))} why={why} />
      <Text>
        The staff are within one band on every pillar. Each takes its default bands, with any
        override or summary that you entered.
      </Text>
      <Text variant="caption">{playerNames(rows, windowsIn(fit))}</Text>
    </SealSheet>
  );
}
