import { proposeGoal } from './support/coach-week';
import { expect, goOffline, goOnline, test } from './support/fixtures';

test('the socket comes back with the signal, without waiting for its next try', async ({
  club,
  phoneOf,
}) => {
  const tom = await club.addPlayer('Tom Reilly');
  const page = await phoneOf(club.admin);
  let [tries, isDown] = [0, true];
  await page.routeWebSocket(/socket\.io/, (socket) => {
    tries++;
    if (isDown) void socket.close();
    else socket.connectToServer();
  });
  await page.clock.install();
  await page.reload();
  tries = 0;
  await expect.poll(() => tries).toBeGreaterThan(0);
  await goOffline(page);
  await page.clock.pauseAt(Date.now() + 60_000);

  isDown = false;
  const before = tries;
  await goOnline(page);
  await expect.poll(() => tries).toBeGreaterThan(before);
  await page.clock.resume();
  await proposeGoal(club, tom);
  await expect(page.getByText('Goal from Tom Reilly')).toBeVisible();
});
