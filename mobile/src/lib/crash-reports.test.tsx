import { newId, signInWith, teamId } from '../../testing/signed-in';
import { createServer, request } from 'node:http';
import { newWelfareRecord } from '@gainline/shared/welfare/welfare-record';
import * as Sentry from '@sentry/react-native';
import { act, render, screen } from '@testing-library/react-native';
import { Try } from 'expo-router/build/views/Try';
import { CrashScreen } from '@/components/crash/crash-screen';
import { ProfileScreen } from '@/components/players/profile-screen';
import { EngineContext } from '@/hooks/store/use-engine';
import { startCrashReports } from './crash-reports';
import { signOut } from './session';

jest.unmock('@sentry/react-native');

// In development Sentry would ask Metro to name the frames.
jest.mock('@sentry/react-native/dist/js/integrations/debugsymbolicator', () => ({
  debugSymbolicatorIntegration: () => ({ name: 'DebugSymbolicator' }),
}));

const secrets = {
  name: 'Noor Haddad',
  email: 'noor@example.org',
  dob: '2008-03-04',
  comment: 'Flinches in the tackle',
  token: 'secret-token',
  status: 'stoodDown',
  statusInWords: 'Stood down',
  injuredOn: '2025-11-22',
};

/** The worst case: a fault that quotes everything in every place that a report draws on. */
jest.mock('@/components/players/progress-tab', () => ({
  ProgressTab({ player }) {
    const { useRows } = jest.requireActual('@/hooks/store/use-rows');
    const [record] = useRows().where('welfareRecords', 'playerId', player.id);
    const quoted = `${JSON.stringify([player, record])} Stood down. Flinches in the tackle secret-token`;
    console.log(quoted);
    const fakeFrames = `\n    at ${player.name} (${player.email}:1:1)\n${player.email}/${player.dob}`;
    const cause = Object.assign(new Error(quoted), { name: record.kind });
    const fault = new TypeError(quoted + fakeFrames, { cause });
    throw Object.assign(fault, { player, record });
  },
}));

const received = [];
const receiver = createServer((incoming, reply) => {
  let body = '';
  incoming.on('data', (chunk) => (body += chunk));
  incoming.on('end', () => {
    received.push({ url: incoming.url, headers: incoming.headers, body });
    reply.end('{}');
  });
});

/** Jest's React Native has no network, so its `fetch` is lent Node's. */
const fetchOverLoopback = (url, { method, headers, body }) =>
  new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, (reply) =>
      resolve({ status: reply.resume().statusCode, headers: { get: () => null } }),
    )
      .on('error', reject)
      .end(body);
  });

beforeAll(() => new Promise((resolve) => receiver.listen(0, '127.0.0.1', resolve)));
afterAll(async () => {
  await Sentry.close();
  await new Promise((resolve) => receiver.close(resolve));
});

test('without a DSN, Sentry is never started', () => {
  startCrashReports(undefined);
  expect(Sentry.getClient()).toBeUndefined();
});

test('a crash on a profile is reported with no name, e-mail, birth date, comment, welfare or token', async () => {
  const { name, email, dob, token } = secrets;
  const flags = { archived: false, pathwayShared: false, unsharedAt: 0 };
  const player = { id: newId(), teamId, name, email, dob, position: null, ...flags };
  const record = newWelfareRecord(
    { playerId: player.id, kind: secrets.status, startedOn: secrets.injuredOn, until: null },
    { userId: newId(), stamp: 0 },
  );
  const engine = await signInWith({ players: [player], welfareRecords: [record] }, token);
  const fetchFromServer = globalThis.fetch;
  globalThis.fetch = (url, init) =>
    (url.startsWith('http://127.0.0.1:') ? fetchOverLoopback : fetchFromServer)(url, init);
  for (const level of ['log', 'error']) jest.spyOn(console, level).mockImplementation(() => {});

  startCrashReports(`http://key@127.0.0.1:${receiver.address().port}/1`);
  Sentry.setUser({ email });
  Sentry.setExtra('secrets', secrets);
  render(
    <EngineContext value={engine}>
      <Try catch={CrashScreen}>
        <ProfileScreen playerId={player.id} />
      </Try>
    </EngineContext>,
  );
  screen.getByRole('button', { name: 'Carry on from Home' });
  await act(() => Sentry.flush());
  await act(signOut);

  expect(received).toHaveLength(1);
  const report = JSON.parse(received[0].body.split('\n')[2]);
  const fault = report.exception.values.find(({ type }) => type === 'TypeError');
  expect(fault.stacktrace.frames.map((frame) => frame.function)).toContain('ProgressTab');
  const sent = JSON.stringify(received).toLowerCase();
  for (const secret of [...Object.values(secrets), 'noor', 'haddad', player.id]) {
    expect(sent).not.toContain(secret.toLowerCase());
  }
});
