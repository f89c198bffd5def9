// Installs Gainline in an empty folder, and checks that `serve` and `demo` work there.
// It packs this checkout, unless it is given something else to install, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from './stale.js';

const folder = mkdtempSync(join(tmpdir(), 'gainline-package-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: ['ignore', 2, 2] });

function pack() {
  npm(root, 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.tgz')),
  );
}

/** Runs the command until it prints `ready`, calls `check`, and expects a clean stop. */
async function whileRunning(command, ready, check) {
  const server = spawn(process.execPath, ['node_modules/.bin/gainline', command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 300_000,
  });
  const exited = once(server, 'exit');
  try {
    const output = await new Promise((resolve, reject) => {
      let text = '';
      server.stdout.on('data', (chunk) => ready.test((text += chunk)) && resolve(text));
      exited.then(() => reject(new Error(`gainline ${command} ended early.`)));
    });
    await check(/running at (\S+)/.exec(output)[1], ready.exec(output));
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function request(url, options) {
  const reply = await fetch(url, options);
  assert.equal(reply.status, 200, url);
  return reply;
}

async function post(url, body, token = '') {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return (await request(url, { method: 'POST', headers, body: JSON.stringify(body) })).json();
}

async function checkPage(url) {
  const html = await (await request(url, { headers: { accept: 'text/html' } })).text();
  const assets = [...html.matchAll(/(?:src|href)="(\/[^"]+)"/g)];
  assert.ok(assets.length > 0, `${url} loads nothing.`);
  for (const [, path] of assets) await (await request(new URL(path, url))).arrayBuffer();
}

async function checkServe(server, [, token]) {
  await checkPage(`${server}/set-up`);
  // The service worker installs only if every file that it lists is there.
  const worker = await request(`${server}/service-worker.js`, {
    headers: { 'accept-encoding': 'br' },
  });
  assert.equal(worker.headers.get('content-encoding'), 'br');
  for (const [, path] of (await worker.text()).matchAll(/url:"([^"]+)"/g)) {
    await (await request(`${server}/${path}`)).arrayBuffer();
  }
  const names = { programName: 'Harbour RFC', teamName: 'U18', name: 'Alex Reid' };
  const account = { email: 'alex@example.org', password: 'a long enough password' };
  await post(`${server}/api/set-up`, {
    ...names,
    ...account,
    timeZone: 'UTC',
    client: 'phone',
    token,
  });
}

/** Pages this short come as plain lists, which need no unpacking. */
async function pullUntilMatch(server, caller, token, cursor = null) {
  const pull = { ...caller, stamp: 0, epoch: null, cursor, pageSize: 50 };
  const nothingSent = { unsent: [], groups: [] };
  const reply = await post(`${server}/api/sync`, { ...pull, ...nothingSent }, token);
  if (reply.rows.matches) return reply.rows.matches[0];
  assert.ok(reply.remaining > 0, 'The demo has no match.');
  return pullUntilMatch(server, caller, token, reply.cursor);
}

async function checkDemo(server, [, email, password]) {
  const { userId, token } = await post(`${server}/api/sign-in`, {
    email,
    password,
    client: 'phone',
  });
  const { info } = await (await request(`${server}/api/openapi.json`)).json();
  const caller = { protocol: Number(info.version), userId };
  const { liveSlug } = await pullUntilMatch(server, caller, token);
  await checkPage(`${server}/live/${liveSlug}`);
}

const source = process.argv[2] ?? pack();
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'pkg', 'set', 'allowScripts.better-sqlite3=true', '--json');
npm(folder, 'install', '--no-audit', '--no-fund', source);
npm(folder, 'exec', '--no', '--', 'gainline', '--help');
await whileRunning('serve', /set-up\?token=(\S+)\n/, checkServe);
await whileRunning('demo', /Admin and coach: (\S+)[^]*Password: (\S+)\n/, checkDemo);
console.log('The package installs, serves and runs its demo.');
