import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { build } from './ready.js';
import { exitOf, launch, root } from './run.js';

function addressOnThisNetwork() {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|utun)/.test(name))
    .flatMap(([, entries]) => entries)
    .filter(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    );
  if (addresses.length > 0) return addresses[0].address;
  console.error(
    'This machine is on no network. Join the phone’s Wi-Fi, or set PUBLIC_URL to an address that it can reach.',
  );
  process.exit(1);
}

const url = process.env.PUBLIC_URL || `http://${addressOnThisNetwork()}:${process.env.PORT || 8080}`;
await build();
const server = launch(process.execPath, ['apps/server/dist/sealpost.js', 'serve'], {
  env: { HOST: process.env.HOST || '0.0.0.0', PUBLIC_URL: url, LOG_LEVEL: process.env.LOG_LEVEL || 'warn' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = launch(
  process.execPath,
  [join(root, 'node_modules/expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: join(root, 'apps/mobile'),
    env: { EXPO_PUBLIC_SERVER_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(url).hostname },
  },
);

const stopBoth = () => [server, expo].forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
process.exitCode = await Promise.race([exitOf(server), exitOf(expo)]);
stopBoth();
