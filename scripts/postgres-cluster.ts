import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './free-port';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a));
  const folder = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...newestFirst.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
  if (!folder) throw new Error('Install PostgreSQL, or set DATABASE_URL.');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Returns the cluster's address. It stops and goes when this process ends. */
export async function startCluster({ durable }: { durable: boolean }): Promise<string> {
  const [binaries, user, port] = [findBinaries(), unprivilegedUser(), await freePort()];
  const folder = mkdtempSync(join(tmpdir(), 'gainline-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]): unknown =>
    execFileSync(join(binaries, name), ['--pgdata=cluster', ...args], { ...user, cwd: folder });
  process.once('exit', () => {
    if (existsSync(join(folder, 'cluster/postmaster.pid'))) run('pg_ctl', 'stop', '-mimmediate');
    rmSync(folder, { recursive: true, force: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  const access = ['--username=gainline', '--pwfile=password', '--auth=md5'];
  run('initdb', ...access, '--encoding=UTF8', '--no-locale', '--no-sync');
  const options = `-h 127.0.0.1 -p ${port} -k '' -c fsync=${durable} -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log=log', `--options=${options}`);
  process.env.PATH = [binaries, process.env.PATH].join(delimiter);
  return `postgres://gainline:${password}@127.0.0.1:${port}/postgres`;
}
