import { isLoopback, type Settings } from '../../platform/settings';
import { writtenVariables } from '../settings-file';
import { installFile, type Layout, thisCommand, type User } from './machine';

const HEADING = '# Written by "sealpost setup", which writes it again each time that it is run.';

/** One word of a systemd setting, where % would begin a specifier. */
const quoted = (text: string) => JSON.stringify(text).replaceAll('%', '%%');

export const systemdUnit = (
  settingsFile: string,
  { dataDir }: Settings,
  { uid, gid }: User,
  command: string[],
) =>
  `${HEADING}
[Unit]
Description=Sealpost
Wants=network-online.target
After=network-online.target time-sync.target
RequiresMountsFor=${quoted(dataDir)}
# It never gives up starting: a disk or database may be back in an hour.
StartLimitIntervalSec=0

[Service]
User=${uid}
Group=${gid}
Environment=${quoted(`SETTINGS_FILE=${settingsFile}`)}
ExecStart=${command.map(quoted).join(' ')} serve
Restart=always
RestartSec=10
TimeoutStopSec=30
UMask=0077
NoNewPrivileges=yes
PrivateDevices=yes
ProtectSystem=yes

[Install]
WantedBy=multi-user.target
`;

export function caddyFile({ publicUrl, port }: Settings): string {
  const isLocal = isLoopback(new URL(publicUrl).hostname);
  return `${HEADING}
{
	admin off
	skip_install_trust
	# An address can hold a link's token or secret, so no request is logged, even when it fails.
	log {
		format filter {
			wrap json
			fields {
				request delete
			}
		}
	}
}

${publicUrl} {${isLocal ? '\n\tbind 127.0.0.1' : ''}
	reverse_proxy 127.0.0.1:${port}
}
`;
}

export async function writeServiceFiles(layout: Layout, settings: Settings, user: User): Promise<void> {
  await installFile(layout.settingsFile, writtenVariables(settings.variables), user);
  await installFile(layout.unitFile, systemdUnit(layout.settingsFile, settings, user, thisCommand()));
  await installFile(layout.caddyFile, caddyFile(settings));
  console.log(`\nWrote ${layout.settingsFile}, ${layout.unitFile} and ${layout.caddyFile}.`);
}

/** Setup starts nothing itself, and leaves alone a Caddy file that may serve other sites. */
export const startingSteps = ({ folder, unitFile, caddyFile }: Layout) =>
  [
    'Start it with these commands. The third replaces Caddy’s own file, so if Caddy serves other sites, add to that instead.',
    `  sudo systemctl enable ${folder ? unitFile : 'sealpost'}`,
    '  sudo systemctl restart sealpost',
    `  sudo cp ${caddyFile} /etc/caddy/Caddyfile`,
    '  sudo systemctl restart caddy',
    ...(folder ? [`Other commands find this vault by SETTINGS_FILE=${folder}/settings.env.`] : []),
  ].join('\n');
