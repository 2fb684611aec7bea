// Playwright drives only its own builds of Firefox and WebKit. These are the ones that people install, over WebDriver.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Builder, By, type WebDriver } from 'selenium-webdriver';
import { freePort } from '../support/free-port';
import { scratchFolder, startProgram, until, type Program } from '../support/programs';
import { enginePrograms } from './programs';

export const ENGINES = ['firefox', 'webkit'] as const;
export type Engine = (typeof ENGINES)[number];
export type Browser = Awaited<ReturnType<typeof startBrowser>>;

/** Beyond what geckodriver turns off itself. */
const FIREFOX_STAYS_AT_HOME = {
  'app.normandy.enabled': false,
  'app.update.disabledForTesting': true,
  'browser.region.network.url': '',
  'browser.safebrowsing.downloads.remote.enabled': false,
  'datareporting.policy.dataSubmissionEnabled': false,
  'dom.push.connection.enabled': false,
  'extensions.getAddons.cache.enabled': false,
  'extensions.systemAddon.update.enabled': false,
  'media.gmp-manager.updateEnabled': false,
  'network.captive-portal-service.enabled': false,
  'network.connectivity-service.enabled': false,
  'network.dns.disabled': true,
  'network.trr.mode': 5,
  'services.settings.server': 'data:,#remote-settings-dummy/v1',
  'toolkit.telemetry.enabled': false,
};

/** A browser with an empty home folder of its own. `prefs` are for Firefox. */
export async function startBrowser(engine: Engine, prefs: Record<string, unknown> = {}) {
  const programs = await enginePrograms();
  const home = scratchFolder();
  const downloads = join(home.path, 'Downloads');
  mkdirSync(downloads);
  mkdirSync(join(home.path, '.config'));
  writeFileSync(join(home.path, '.config/user-dirs.dirs'), `XDG_DOWNLOAD_DIR="${downloads}"\n`);
  const speaker = join(home.path, 'speaker');
  const env = {
    PULSE_SERVER: `unix:${speaker}`,
    PATH: process.env.PATH,
    HOME: home.path,
    TMPDIR: home.path,
    LANG: 'C.UTF-8',
  };
  const port = await freePort();
  const started: Program[] = [];
  function start(...program: Parameters<typeof startProgram>) {
    started.unshift(startProgram(...program));
    return started[0] as Program;
  }

  async function firefox() {
    const args = [`--port=${port}`, `--websocket-port=${await freePort()}`];
    const server = start(programs.geckodriver, args, {
      env: { ...env, MOZ_REMOTE_SETTINGS_DEVTOOLS: '1', MOZ_CRASHREPORTER_DISABLE: '1' },
    });
    const saving = { 'browser.download.folderList': 2, 'browser.download.dir': downloads };
    const options = {
      binary: programs.firefox,
      args: ['-headless'],
      prefs: { ...FIREFOX_STAYS_AT_HOME, ...saving, ...prefs },
    };
    return { server, capabilities: { browserName: 'firefox', 'moz:firefoxOptions': options } };
  }

  async function webkit() {
    // WebKitGTK has no headless mode. Xvfb prints the number of the free display that it took.
    const screen = start(programs.xvfb, '-displayfd 1 -screen 0 1400x1000x24 -nolisten tcp'.split(' '));
    const display = await until('a display', () => /^(\d+)\n/m.exec(screen.output())?.[1]);
    const server = start(programs.webkitDriver, [`--port=${port}`], {
      env: { ...env, DISPLAY: `:${display}`, NO_AT_BRIDGE: '1', WEBKIT_DISABLE_DMABUF_RENDERER: '1' },
    });
    return { server, capabilities: { browserName: 'MiniBrowser' } };
  }

  // With no sound device, a browser refuses to play a voice. This one plays into nothing.
  const modules = ['module-null-sink', `module-native-protocol-unix auth-anonymous=1 socket=${speaker}`];
  const soundArgs = '-n --daemonize=no --exit-idle-time=-1 --use-pid-file=no --disable-shm'.split(' ');
  const sound = start(programs.pulseaudio, [...soundArgs, ...modules.map((name) => `--load=${name}`)], {
    env,
  });
  await sound.ready(() => existsSync(speaker));

  const { server, capabilities } = await { firefox, webkit }[engine]();
  const url = `http://127.0.0.1:${port}`;
  await server.ready(async () => (await fetch(`${url}/status`)).ok);
  const driver: WebDriver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(url)
    .withCapabilities(capabilities)
    .build();
  const find = (locator: By) => until(String(locator), () => driver.findElement(locator));

  return {
    driver,
    downloads,
    /** Waits for an element. */
    find: (css: string) => find(By.css(css)),
    /** Waits for a button or link with this label or text, and clicks it. */
    async press(name: string) {
      const named = `[@aria-label="${name}" or normalize-space()="${name}"]`;
      const control = await find(By.xpath(`//button${named} | //a${named}`));
      // A click is refused while something covers the control, as the shield against double taps does for a moment.
      await until(`${name} to take a click`, async () => {
        await driver.executeScript('arguments[0].scrollIntoView({ block: "center" })', control);
        await control.click();
        return true;
      });
    },
    text: () => driver.executeScript<string>('return document.body.textContent'),
    /** Waits for a download to be whole, and gives its bytes. */
    saved: (fileName: string) =>
      until(`${fileName} to be saved`, () => {
        const isUnderWay = readdirSync(downloads).some((name) => /\.(part|wkdownload)$/.test(name));
        const bytes = isUnderWay ? undefined : readFileSync(join(downloads, fileName));
        // Both browsers first take the name with an empty file.
        return bytes?.length ? bytes : undefined;
      }),
    async close() {
      try {
        await driver.quit();
      } finally {
        for (const program of started) await program.stop();
        home.remove();
      }
    },
  };
}
