import { foundClub } from './club';
import { runSeed } from './run';

const club = await foundClub();

process.on('message', async ({ seed, traced }: { seed: number; traced: boolean }) => {
  const result = await runSeed(seed, club);
  process.send?.(traced || result.violations.length > 0 ? result : { ...result, trace: [] });
});
process.send?.('ready');
