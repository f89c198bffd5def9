import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Box, Touchable } from '@/components/ui/primitives';
import { colors } from '@/constants/colors';
import { columnWidth, space } from '@/constants/metrics';
import { fonts } from '@/constants/typography';

const tabs = [
  { name: '(home)', label: 'Home', icon: 'home' },
  { name: 'calendar', label: 'Calendar', icon: 'calendar' },
  { name: 'players', label: 'Players', icon: 'people' },
  { name: 'evaluate', label: 'Evaluate', icon: 'clipboard' },
  { name: 'standard', label: 'Standard', icon: 'book' },
] as const;

export function CoachTabs(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" aria-label="Sections" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const active = name === current;
          const ink = active ? 'text' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={active}
              // Always the tab's first screen, which a link into its stack may have skipped.
              onPress={() => navigation.navigate(name, { screen: 'index', pop: true })}
              style={styles.tab}
            >
              <Icon name={active ? icon : `${icon}-outline`} size={24} color={ink} />
              <Text
                variant="small"
                color={ink}
                maxFontSizeMultiplier={1.1}
                style={active && styles.active}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: columnWidth.regular },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs, minHeight: 56 },
  active: { fontFamily: fonts.semibold },
});
