// Exports the web version to mobile/dist, with a service worker that lets it open offline.
// Further arguments go to `expo export`, such as --source-maps.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('../mobile', import.meta.url));
const dist = join(app, 'dist');
const requireFromApp = createRequire(join(app, 'package.json'));

function exportApp() {
  const expo = requireFromApp.resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', ...process.argv.slice(2)],
    {
      cwd: app,
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}

async function writeServiceWorker() {
  const { warnings } = await requireFromApp('workbox-build').generateSW({
    swDest: join(dist, 'service-worker.js'),
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // Fonts are exported under assets/node_modules, which Workbox skips by default.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|live|socket\.io|health)([/?]|$)/],
    clientsClaim: true,
    // An update waits for the old version's tabs to close, since they still load its chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
}

exportApp();
await writeServiceWorker();
