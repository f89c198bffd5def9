import { z } from 'zod';
import { callApi } from './client';

jest.useFakeTimers();

const never = () => new Promise(() => {});

function callWith(fetch) {
  globalThis.fetch = jest.fn(fetch);
  const call = { server: 'https://gainline.example.org', anonymous: true };
  return callApi('/api/pathway', z.string(), call).catch(({ code }) => code);
}

test.each([
  ['its headers', never],
  ['its body', async () => ({ ok: true, json: never })],
  ['the body of a refusal', async () => ({ ok: false, json: never })],
])('a call that is still waiting for %s after 30 seconds is given up', async (_part, fetch) => {
  const onSettled = jest.fn();
  void callWith(fetch).then(onSettled);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(onSettled).toHaveBeenCalledWith('offline');
  expect(globalThis.fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a reply that is not JSON is told apart from having no signal', async () => {
  const json = async () => JSON.parse('<html>');
  expect(await callWith(async () => ({ ok: true, json }))).toBe('unreadable');
});
