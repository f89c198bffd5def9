import type { WorkInWords } from '@gainline/shared/protocol/wording';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/metrics';

interface Props extends WorkInWords {
  message: string;
  onDismiss: () => void;
  action?: { label: string; onPress: () => void };
}

/** What a coach entered, why it does not stand, and what they can do about it. */
export function KeptWork({ title, message, details, onDismiss, action }: Props): ReactElement {
  return (
    <VStack gap="sm" style={{ paddingVertical: space.ms }}>
      <VStack gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="label" color="danger">
          {message}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" selectable>
            {details.join('\n')}
          </Text>
        )}
      </VStack>
      <HStack>
        <Button
          grow
          size="small"
          variant="quiet"
          label="Dismiss"
          spokenLabel={`Dismiss ${title}`}
          onPress={onDismiss}
        />
        {action && (
          <Button
            grow
            size="small"
            variant="outline"
            spokenLabel={`${action.label} ${title}`}
            {...action}
          />
        )}
      </HStack>
    </VStack>
  );
}
