// Starts the server and Expo's dev server for a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import process from 'node:process';

const port = process.env.PORT ?? '8080';
const address = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry.family === 'IPv4' && !entry.internal)?.address;
if (!address) throw new Error('This computer is on no network that a phone could reach.');

const start = (command, args, env, options) =>
  spawn(command, args, { env: { ...process.env, ...env }, ...options });

const children = [
  start(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'],
    { HOST: address, PORT: port, TEST_PURCHASES: '1', CORS_ORIGINS: '*', LOG_LEVEL: 'warn' },
    { stdio: ['ignore', 'inherit', 'inherit'] },
  ),
  start(
    'npx',
    ['expo', 'start', '--lan'],
    { EXPO_PUBLIC_API_URL: `http://${address}:${port}`, EXPO_NO_TELEMETRY: '1' },
    { cwd: 'mobile', stdio: 'inherit' },
  ),
];
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    children.forEach((other) => other.kill());
  });
}
