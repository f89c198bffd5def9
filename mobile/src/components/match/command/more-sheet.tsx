import { cardTypes, sides } from '@gainline/shared/match/scoring';
import { actionNames } from '@gainline/shared/match/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { openMatchPage } from '../match-links';
import { sideName } from '../play-words';
import { EndMatchButton } from './clock-sheet';
import type { PanelProps } from './panel';
import { ScoreButton } from './scoring-buttons';

const option = { size: 'large', variant: 'quiet' } as const;

export function MoreSheet({ day, onOpen, onClose }: PanelProps): ReactElement {
  const { match, state } = day;
  const leaveFor = (page: 'team-sheet' | 'summary') => () => {
    onClose();
    openMatchPage(match.id, page);
  };
  return (
    <Sheet large title="More" onClose={onClose}>
      {state.status !== 'finished' && (
        <VStack>
          <HStack>
            {sides.map((side) => (
              <VStack key={side} grow gap="xs">
                <Text aria-hidden variant="overline" numberOfLines={1}>
                  {sideName(day, side)}
                </Text>
                <HStack>
                  <ScoreButton
                    matchId={match.id}
                    opponent={match.opponent}
                    type="penaltyTry"
                    side={side}
                    onSaved={onClose}
                  />
                </HStack>
              </VStack>
            ))}
          </HStack>
          <HStack>
            {cardTypes.map((type) => (
              <VStack key={type} grow>
                <Button {...option} label={actionNames[type]} onPress={() => onOpen(type)} />
              </VStack>
            ))}
          </HStack>
        </VStack>
      )}
      <VStack>
        {state.status === 'halftime' && <EndMatchButton onOpen={onOpen} />}
        <Button
          {...option}
          icon="shirt-outline"
          label="Team sheet"
          onPress={leaveFor('team-sheet')}
        />
        <Button
          {...option}
          icon="time-outline"
          label="Minutes played"
          onPress={leaveFor('summary')}
        />
      </VStack>
    </Sheet>
  );
}
