// The real server, on a clock that the parent process sets by sending an instant.
import { readSettings } from '../../server/src/core/settings';
import { PACKAGE_ROOT } from '../../server/src/domains/content/location';
import { buildServer } from '../../server/src/server';

let shift = 0;
const settings = readSettings(process.env, PACKAGE_ROOT);
const server = await buildServer({ settings, clock: () => Date.now() + shift });

process.on('message', (instant: number) => {
  shift = instant - Date.now();
  process.send?.('set');
});
process.on('disconnect', () => void server.close().then(() => process.exit()));
process.send?.(await server.listen({ host: settings.host, port: settings.port }));
