import { Link } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Screen } from '@/components/ui/screen';
import { AppFrame } from './app-frame';
import { CoachTabs } from './coach-tabs';
import { ScreenStack } from './screen-stack';
import { TabStack } from './tab-stack';

const tabRoutes = ['(home)', 'calendar', 'players', 'evaluate', 'standard'].flatMap((tab) => [
  [`(tabs)/${tab}/_layout`, TabStack],
  [`(tabs)/${tab}/index`, () => <Link href="/players/7">Open from {tab}</Link>],
]);

const routes = {
  ...Object.fromEntries(tabRoutes),
  _layout: () => (
    <AppFrame>
      <ScreenStack />
    </AppFrame>
  ),
  '(tabs)/_layout': CoachTabs,
  '(tabs)/players/[id]': () => <Screen title="Profile" />,
  match: () => <Screen title="Match" />,
};

test('a tab leads to its list, even after a link skipped that list', async () => {
  const app = renderRouter(routes);
  fireEvent.press(await screen.findByText('Open from (home)'));
  expect(app.getPathname()).toBe('/players/7');
  fireEvent.press(screen.getByRole('tab', { name: 'Players', selected: true }));
  expect(app.getPathname()).toBe('/players');
});

test('Back leads Home from a screen that a link opened', async () => {
  const app = renderRouter(routes, { initialUrl: '/match' });
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(app.getPathname()).toBe('/');
});
