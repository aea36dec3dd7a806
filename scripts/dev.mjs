// Starts the dev server, Metro for the phone's development build, and the browser preview.
import { execFileSync } from 'node:child_process';
import concurrently from 'concurrently';

const serverAddress = process.env.COUNTERSIGN_DEV_ADDR ?? '127.0.0.1:8080';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

console.log('Compiling the dev server. The first build takes about 3 minutes.');
execFileSync('go', ['-C', 'server', 'build', '-o', 'bin/countersign-dev', './dev'], { stdio: 'inherit' });

console.log(`
  Browser preview   http://localhost:${previewPort}
  Metro (phone)     http://localhost:${metroPort}
  Servers to add    http://${serverAddress}/harbor
                    http://${serverAddress}/northfield

The test logins follow. Ctrl-C stops everything.
`);

// Expo neither calls its API nor downloads DevTools or opens a browser.
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

const { result } = concurrently(
  [
    { name: 'server', command: `server/bin/countersign-dev -data-dir .dev-data -listen ${serverAddress}` },
    { name: 'metro', command: `expo start --dev-client --port ${metroPort}`, env: expoEnvironment },
    {
      name: 'preview',
      command: `expo start dev --web --port ${previewPort}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_DEV_SERVER_URL: `http://${serverAddress}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'magenta', 'green'] },
);

result.catch(() => {
  process.exitCode = 1;
});
