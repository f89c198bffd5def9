import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Box, Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { columnWidth, space } from '@/constants/metrics';
import { fonts } from '@/constants/typography';

export const tabs = [
  { name: '(home)', label: 'Home', icon: 'home' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar' },
  { name: 'players', label: 'Players', icon: 'people' },
  { name: 'evaluate', label: 'Evaluate', icon: 'clipboard' },
  { name: 'standard', label: 'Standard', icon: 'book' },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const current = state.routes[state.index]?.name;
  // A tab leads to its first screen, which a link into its stack may have skipped. Naming that
  // screen costs a second navigation, so it is named only where another is in front.
  const open = (name: string) => {
    const { state: stack, params = {} } = state.routes.find((route) => route.name === name) ?? {};
    const isCovered = stack
      ? stack.routes.some((route) => route.name !== 'index')
      : 'screen' in params;
    navigation.navigate(name, isCovered ? { screen: 'index', pop: true } : undefined);
  };
  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" aria-label="Sections" style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={tab.name === current}
            onPress={() => open(tab.name)}
            style={styles.tab}
          >
            <TabFace tab={tab} active={tab.name === current} />
          </Touchable>
        ))}
      </Box>
    </Box>
  );
}

function TabFace({ tab, active }: { tab: (typeof tabs)[number]; active: boolean }): ReactElement {
  const ink = active ? 'text' : 'muted';
  return (
    <>
      <Icon name={active ? tab.icon : `${tab.icon}-outline`} size={24} color={ink} />
      <Text variant="small" color={ink} maxFontSizeMultiplier={1.1} style={active && styles.active}>
        {tab.label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: columnWidth.regular },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs, minHeight: 56 },
  active: { fontFamily: fonts.semibold },
});
