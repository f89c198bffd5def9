import type { ReactElement, ReactNode } from 'react';
import { VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

interface Props {
  name?: string;
  caption: string;
  children?: ReactNode;
}

/** The centred block pinned under a header. */
export function Identity({ name, caption, children }: Props): ReactElement {
  return (
    <VStack gap="xs" align="center">
      {name ? (
        <Text variant="display" heading={2} align="center">
          {name}
        </Text>
      ) : null}
      <Text variant="caption" align="center">
        {caption}
      </Text>
      {children}
    </VStack>
  );
}
