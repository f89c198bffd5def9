// Playwright cannot drive the system's WebKit, and the WebDriver clients no longer take Node 20.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { freePort } from '../scripts/free-port';

const ELEMENT_ID = 'element-6066-11e4-a52e-4f735466cecf';
const patiently = { timeout: 30_000, interval: 100 };

async function call(url: string, body: object) {
  const reply = await fetch(url, { method: 'POST', body: JSON.stringify(body) });
  const { value } = await reply.json();
  if (!reply.ok) throw new Error(`${url}: ${value.error} ${value.message}`);
  return value;
}

async function startDriver(): Promise<string> {
  const port = await freePort();
  // A group of its own, so that the display and the browser end with it.
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  await once(driver, 'spawn');
  onTestFinished(() => void process.kill(-driver.pid!));
  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/status`), patiently);
  return url;
}

/** Safari's engine, as WebKitGTK, with a new profile. It closes when the running test ends. */
export class WebKit {
  private constructor(private readonly session: string) {}

  static async open(): Promise<WebKit> {
    const driver = await startDriver();
    const { sessionId } = await call(`${driver}/session`, { capabilities: {} });
    return new WebKit(`${driver}/session/${sessionId}`);
  }

  go(url: string): Promise<void> {
    return call(`${this.session}/url`, { url });
  }

  /** Runs the body of a function in the page, and waits for what it returns. */
  run(script: string): Promise<unknown> {
    return call(`${this.session}/execute/sync`, { script, args: [] });
  }

  text(selector = 'body'): Promise<unknown> {
    return this.run(`return document.querySelector('${selector}')?.textContent`);
  }

  press(name: string): Promise<void> {
    const named = `[@aria-label="${name}" or .="${name}"]`;
    return this.act(`//*[self::button or @role="button"]${named}`, 'click', {});
  }

  type(label: string, text: string): Promise<void> {
    return this.act(`//input[@aria-label="${label}"]`, 'value', { text });
  }

  private act(xpath: string, action: string, body: object): Promise<void> {
    return vi
      .waitFor(async () => {
        const element = await call(`${this.session}/element`, { using: 'xpath', value: xpath });
        await call(`${this.session}/element/${element[ELEMENT_ID]}/${action}`, body);
      }, patiently)
      .catch(async (cause) => {
        throw new Error(`Cannot use ${xpath} on a page that says: ${await this.text()}`, { cause });
      });
  }
}
