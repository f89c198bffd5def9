import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack, VStack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/metrics';

interface Props {
  by: string;
  text: string;
  isReply?: boolean;
  /** An action beside it. */
  children?: ReactNode;
}

/** A take or a reply to one, the same for coach and player. */
export function Remark({ by, text, isReply, children }: Props): ReactElement {
  return (
    <HStack style={[styles.remark, isReply && styles.reply]}>
      <VStack grow gap="xxs">
        <Text variant="small">{by}</Text>
        <Text>{text}</Text>
      </VStack>
      {children}
    </HStack>
  );
}

const styles = StyleSheet.create({
  remark: { padding: space.ms, borderRadius: radius.sm, backgroundColor: colors.page },
  reply: { marginLeft: space.lg, backgroundColor: colors.brandTint },
});
