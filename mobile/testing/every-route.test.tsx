import { ids, signInToSmallClub } from './small-club';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/api/query-client';
import { beginSession, signOut } from '@/lib/session';

const appFolder = join(__dirname, '../src/app');

/** For each route file: an address that leads to it, and words that it must show. */
type Cases = Record<string, [url: string, words: RegExp]>;

const coachCases: Cases = {
  '(coach)/(tabs)/(home)/index': ['/', /Contact skills/],
  '(coach)/(tabs)/calendar/index': ['/calendar', /^Month$/i],
  '(coach)/(tabs)/evaluate/index': ['/evaluate', /Winter round/],
  '(coach)/(tabs)/(home)/player/[id]': [`/player/${ids.player}`, /Noor Haddad/],
  '(coach)/(tabs)/players/[id]': [`/players/${ids.player}`, /Noor Haddad/],
  '(coach)/(tabs)/players/grid': ['/players/grid', /Noor Haddad/],
  '(coach)/(tabs)/players/index': ['/players', /Noor Haddad/],
  '(coach)/(tabs)/players/season': ['/players/season', /Played \d/],
  '(coach)/(tabs)/standard/index': ['/standard', /Game sense/],
  '(coach)/admin/import': ['/admin/import', /gainline.example.org\/admin/],
  '(coach)/admin/index': ['/admin', /gainline.example.org\/admin/],
  '(coach)/admin/season': ['/admin/season', /gainline.example.org\/admin/],
  '(coach)/admin/standard': ['/admin/standard', /in the web version/],
  '(coach)/evaluation/[id]': [`/evaluation/${ids.seal}`, /Game sense/],
  '(coach)/evaluation/new': [`/evaluation/new?playerId=${ids.player}`, /Noor Haddad|already/],
  '(coach)/event/[id]': [`/event/${ids.training}`, /Cancel event/],
  '(coach)/event/new': ['/event/new', /Save event/],
  '(coach)/import-fixtures': ['/import-fixtures', /gainline.example.org\/import-fixtures/],
  '(coach)/match/[id]/index': [`/match/${ids.match}`, /Conversion/i],
  '(coach)/match/[id]/summary': [`/match/${ids.match}/summary`, /Oakmere/],
  '(coach)/match/[id]/team-sheet': [`/match/${ids.match}/team-sheet`, /Loosehead prop/],
  '(coach)/match/[id]/timeline': [`/match/${ids.match}/timeline`, /Kick.?off/i],
  '(coach)/notifications': ['/notifications', /Notifications/],
  '(coach)/register/[id]': [`/register/${ids.training}`, /All here/],
  '(coach)/report/[id]': [`/report/${ids.seal}`, /Noor Haddad/],
  '(coach)/round/[id]/goals': [`/round/${ids.round}/goals`, /Goals come from/],
  '(coach)/round/[id]/index': [`/round/${ids.round}`, /0 of 1 scored/],
  '(coach)/round/[id]/reports': [`/round/${ids.round}/reports`, /Reports need/],
  '(coach)/round/[id]/summaries': [`/round/${ids.round}/summaries`, /No summaries to write/],
  '(coach)/round/new': ['/round/new', /New round/],
  '(coach)/run-sheet/[id]': [`/run-sheet/${ids.training}`, /Passing lanes/],
  '(coach)/session/[id]': [`/session/${ids.training}`, /Passing lanes/],
  '(coach)/settings': ['/settings', /Change password/],
  '(coach)/testing': ['/testing', /Bronco/],
  '+not-found': ['/no-such-page', /not found|nothing|no such|not exist/i],
};

const playerCases: Cases = {
  '(player)/pathway/account': ['/pathway/account', /Sign out/],
  '(player)/pathway/evaluation/[id]': [`/pathway/evaluation/${ids.seal}`, /Evaluation/i],
  '(player)/pathway/index': ['/pathway', /Noor Haddad/],
  '(player)/pathway/notifications': ['/pathway/notifications', /Notifications/],
};

const guestCases: Cases = {
  '(guest)/choose-password': ['/choose-password?token=abc', /password/i],
  '(guest)/forgot-password': ['/forgot-password', /Send link/],
  '(guest)/invite': ['/invite', /gainline.example.org/],
  '(guest)/player-sign-in': ['/player-sign-in', /Send code/],
  '(guest)/set-up': ['/set-up?token=abc', /program/i],
  '(guest)/sign-in': ['/sign-in', /Are you a player/],
};

async function signInAsPlayer(): Promise<void> {
  const player = { name: 'Noor Haddad', position: null, teamName: 'Seniors', programName: 'RFC' };
  const lists = { standards: [], evaluations: [], schedule: [], matches: [], requests: [] };
  const pathway = { ...lists, player, goals: [], tests: [], notifications: [] };
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, json: async () => pathway });
  await beginSession('https://gainline.example.org', { kind: 'player' }, 'token');
}

test('every route file has a case', () => {
  const routes = readdirSync(appFolder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  expect(Object.keys({ ...coachCases, ...playerCases, ...guestCases }).sort()).toEqual(
    routes.sort(),
  );
});

describe.each([
  ['a coach', coachCases, signInToSmallClub],
  ['a player', playerCases, signInAsPlayer],
  ['a guest', guestCases, signOut],
])('%s', (_who, cases, arrive) => {
  beforeAll(async () => {
    jest.useRealTimers();
    await arrive();
  });
  afterEach(() => queryClient.clear());

  test.each(Object.entries(cases))('sees %s', async (_route, [url, words]) => {
    renderRouter(appFolder, { initialUrl: url });
    expect(await screen.findAllByText(words)).not.toHaveLength(0);
    expect(screen).toHavePathname(url.replace(/\?.*/, ''));
  });
});
