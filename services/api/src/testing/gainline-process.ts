import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleServer } from '../../../../scripts/bundle-server.js';

const bundle = fileURLToPath(new URL(`../../../../.cache/${randomUUID()}.js`, import.meta.url));

/** Call it at the top of a file whose tests run the command. It is built as the package builds it. */
export function buildCommandFirst(): void {
  beforeAll(() => bundleServer(bundle).then(() => {}));
  afterAll(() => rm(bundle, { force: true }));
}

interface Ending {
  status: number | null;
  output: string;
}

export interface RunningServer extends Omit<Ending, 'status'> {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<Ending>;
}

/** The gainline command in real processes, on a data folder that lasts for one test. */
export class Gainline {
  private readonly running = new Map<ChildProcess, Promise<Ending>>();

  private constructor(
    readonly folder: string,
    readonly environment: NodeJS.ProcessEnv,
  ) {}

  static async install(environment: NodeJS.ProcessEnv = {}): Promise<Gainline> {
    const folder = await mkdtemp(join(tmpdir(), 'gainline-process-'));
    const gainline = new Gainline(folder, { PORT: '0', GAINLINE_DATA: folder, ...environment });
    onTestFinished(async () => {
      for (const child of gainline.running.keys()) child.kill('SIGKILL');
      await Promise.all(gainline.running.values());
      await rm(folder, { recursive: true, force: true });
    });
    return gainline;
  }

  run(...words: string[]): Promise<Ending> {
    return this.start(words, () => {}).ended;
  }

  serve(): Promise<RunningServer> {
    return new Promise((resolve, reject) => {
      const { child, ended } = this.start(['serve'], (output) => {
        const url = /running at (\S+)\n/.exec(output)?.[1];
        if (url) resolve({ url, output, stop: (signal) => (child.kill(signal), ended) });
      });
      void ended.then(({ output }) => reject(new Error(output)));
    });
  }

  private start(
    words: string[],
    onOutput: (output: string) => void,
  ): { child: ChildProcess; ended: Promise<Ending> } {
    const options = { cwd: this.folder, env: this.environment };
    const child = spawn(process.execPath, [bundle, ...words], options);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => onOutput((output += chunk)));
    }
    const ended = once(child, 'close').then(([status]) => ({ status, output }));
    this.running.set(child, ended);
    return { child, ended };
  }
}
