// Runs the server's and the sync engine's tests on PostgreSQL: the one at DATABASE_URL, where they
// make and drop databases of their own, or else a throwaway cluster. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres-cluster';

const TEST_DATABASE_URL = process.env.DATABASE_URL || (await startCluster({ durable: false }));
const vitest = ['node_modules/vitest/vitest.mjs', 'run', '--config=postgres/vitest.config.js'];
const { status } = spawnSync(process.execPath, [...vitest, ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, DATABASE_URL: '', TEST_DATABASE_URL },
});
process.exit(status ?? 1);
